import { fireEvent, screen } from '@testing-library/react-native';

import {
  getComposer,
  listRerenderedTexts,
  openConversation,
  renderChat,
  renderConversation,
  sendMessage,
  waitForReply,
} from './chat-helpers';
import { AUTOSAVE_DELAY_MS } from '../../../src/storage/autosaver';
import { advanceTime, applyChange, enterText, pressButton } from '../../support/interactions';

describe('the composer', () => {
  it('renders no message for a keystroke or its autosave', async () => {
    await renderConversation();

    const rerenderedTexts = await listRerenderedTexts(async () => {
      await enterText('Message', 'E');
      await advanceTime(AUTOSAVE_DELAY_MS);
    });

    expect(rerenderedTexts).toEqual([]);
  });

  it.each([
    { name: 'blank text', text: ' \n', requestCount: 0 },
    { name: '1 character', text: 'a', requestCount: 1 },
    { name: '2,000 characters', text: 'a'.repeat(2000), requestCount: 1 },
    { name: '2,001 characters', text: 'a'.repeat(2001), requestCount: 0 },
  ])('makes $requestCount requests for $name', async ({ text, requestCount }) => {
    const app = await renderChat();

    await sendMessage(text);

    expect(app.fakes.aiClient.chatRequests).toHaveLength(requestCount);
  });

  it('keeps over-long text whole and shows its length', async () => {
    await renderChat();

    await sendMessage('a'.repeat(2001));

    expect(getComposer()).toHaveDisplayValue('a'.repeat(2001));
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  });

  it('sends once for a double tap', async () => {
    const app = await renderChat();
    await enterText('Message', 'I feel tense');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await waitForReply();

    expect(app.fakes.aiClient.chatRequests).toHaveLength(1);
  });

  it('keeps what is typed while the message is being stored', async () => {
    await renderChat();
    await enterText('Message', 'I feel tense');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.changeText(getComposer(), 'I feel tenseAnd');
    await waitForReply();

    expect(getComposer()).toHaveDisplayValue('And');
  });

  it('keeps unsent text when the user leaves the screen', async () => {
    await renderConversation();
    await enterText('Message', 'Half a thought');

    await pressButton('Back');
    await openConversation();

    expect(getComposer()).toHaveDisplayValue('Half a thought');
  });

  it('keeps the unsent text of a new conversation through a process kill', async () => {
    const app = await renderChat();
    await enterText('Message', 'Half a thought');
    await applyChange(() => app.fakes.appStatus.setValue('background'));

    await app.restartApp('/chat/new');

    expect(getComposer()).toHaveDisplayValue('Half a thought');
  });

  it('is empty after its text was sent', async () => {
    const app = await renderConversation();
    await enterText('Message', 'I feel tense');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await pressButton('Send');

    await app.restartApp('/ai');
    await openConversation();

    expect(getComposer()).toHaveDisplayValue('');
  });
});

describe('quick actions', () => {
  it.each(['Suggest a practice', 'Make a mini-plan', 'Untangle a thought'])(
    'sends "%s" as a message',
    async (label) => {
      const app = await renderChat();

      await pressButton(label);

      expect(app.fakes.aiClient.chatRequests).toEqual([[{ role: 'user', content: label }]]);
    },
  );

  it('answers "Breathe with me" offline, over the limit and without consent', async () => {
    const app = await renderChat({
      settings: { aiConsent: false, aiCountToday: 3 },
      configureFakes: (fakes) => fakes.isOnline.setValue(false),
    });

    await pressButton('Breathe with me');

    expect(screen.getByRole('button', { name: 'Box breathing, 3 min · CBT' })).toBeOnTheScreen();
    expect(app.fakes.aiClient.chatRequests).toEqual([]);
  });
});
