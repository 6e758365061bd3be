import { fireEvent, screen } from '@testing-library/react-native';

import {
  deleteConversation,
  FIRST_SENTENCE,
  getComposer,
  openConversation,
  queryTypingIndicator,
  renderChat,
  renderConversation,
  REPLY_TEXT,
  sendMessage,
  waitForReply,
} from './chat-helpers';
import { AUTOSAVE_DELAY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import { advanceTime, applyChange, enterText, pressButton } from '../../support/interactions';
import { REQUEST_DELAY_MS } from '../../support/render-app';

/** Returns the messages' texts that `action` renders again, which gives them new props objects. */
async function listRerenderedTexts(action: () => Promise<void>) {
  const getMessageTexts = () => screen.getAllByLabelText(/^(You|AI guide): /);
  const propsBefore = getMessageTexts().map((element) => element.props);
  await action();
  return getMessageTexts()
    .filter((element) => !propsBefore.includes(element.props))
    .map((element) => element.props.children);
}

describe('a streamed reply', () => {
  it('shows the typing indicator before the first sentence', async () => {
    await renderChat();

    await sendMessage('I feel tense');

    expect(queryTypingIndicator()).toBeOnTheScreen();
  });

  it('appears a sentence at a time', async () => {
    await renderChat();
    await sendMessage('I feel tense');

    await advanceTime(REQUEST_DELAY_MS);

    expect(screen.getByText(FIRST_SENTENCE)).toBeOnTheScreen();
  });

  it('renders no other message for a sentence', async () => {
    await renderConversation();
    await sendMessage('I feel tense');
    await advanceTime(REQUEST_DELAY_MS);

    const rerenderedTexts = await listRerenderedTexts(() => advanceTime(REQUEST_DELAY_MS));

    expect(rerenderedTexts).toEqual([REPLY_TEXT]);
  });

  it('is announced once, and earlier replies are not', async () => {
    const app = await renderConversation();

    await sendMessage('I feel tense');
    await waitForReply();

    expect(app.fakes.deviceLog.announcements).toEqual([REPLY_TEXT]);
  });

  it('is not announced over Panic help', async () => {
    const app = await renderConversation();
    await sendMessage('I feel tense');

    await pressButton('Panic help');
    await waitForReply();

    expect(app.fakes.deviceLog.announcements).not.toContain(REPLY_TEXT);
  });

  it('is still streaming when the user comes back', async () => {
    await renderConversation();
    await sendMessage('I feel tense');
    await pressButton('Back');
    await advanceTime(REQUEST_DELAY_MS);

    await openConversation();

    expect(screen.getByText(FIRST_SENTENCE)).toBeOnTheScreen();
    expect(queryTypingIndicator()).toBeOnTheScreen();
  });

  it('is stored after the user has left the screen', async () => {
    const app = await renderConversation();
    await sendMessage('I feel tense');

    await pressButton('Back');
    await waitForReply();

    expect(await app.readRecords(tables.messages)).toContainEqual(
      expect.objectContaining({ role: 'assistant', text: REPLY_TEXT }),
    );
  });

  it('is dropped if its conversation was deleted', async () => {
    const app = await renderConversation();
    await sendMessage('I feel tense');
    await pressButton('Back');

    await deleteConversation();
    await waitForReply();

    expect(await app.readRecords(tables.messages)).toEqual([]);
    expect(await app.readRecords(tables.conversations)).toEqual([]);
  });

  it('opens the player from its exercise card', async () => {
    const app = await renderChat();
    await sendMessage('I feel tense');
    await waitForReply();

    await pressButton(/^Box breathing/);

    expect(app.getPathname()).toBe('/exercise/anx-box-breath/play');
  });
});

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

describe('the context of a request', () => {
  it('is the last 20 messages', async () => {
    const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    const app = await renderConversation(texts.map((text) => ({ text })));

    await sendMessage('Newest');

    const [turns] = app.fakes.aiClient.chatRequests;
    expect(turns.map((turn) => turn.content)).toEqual([...texts.slice(6), 'Newest']);
  });

  it('omits a message that is marked as not sent', async () => {
    const app = await renderConversation([{ text: 'Never delivered', state: 'failed' }]);

    await sendMessage('Newest');

    expect(app.fakes.aiClient.chatRequests).toEqual([[{ role: 'user', content: 'Newest' }]]);
  });
});
