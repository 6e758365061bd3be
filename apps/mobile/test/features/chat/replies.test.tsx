import { screen } from '@testing-library/react-native';

import {
  deleteConversation,
  FIRST_SENTENCE,
  listRerenderedTexts,
  openConversation,
  queryTypingIndicator,
  renderChat,
  renderConversation,
  REPLY_TEXT,
  sendMessage,
  waitForReply,
} from './chat-helpers';
import { tables } from '../../../src/storage/tables';
import { advanceTime, pressButton } from '../../support/interactions';
import { REQUEST_DELAY_MS } from '../../support/render-app';

const REPLY_ANNOUNCEMENT = `${REPLY_TEXT} Exercise: Box breathing.`;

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

  it('is announced once, with its card', async () => {
    const app = await renderConversation();

    await sendMessage('I feel tense');
    await waitForReply();

    expect(app.fakes.deviceLog.announcements).toEqual([REPLY_ANNOUNCEMENT]);
  });

  it('is not announced over Panic help', async () => {
    const app = await renderConversation();
    await sendMessage('I feel tense');

    await pressButton('Panic help');
    await waitForReply();

    expect(app.fakes.deviceLog.announcements).not.toContain(REPLY_ANNOUNCEMENT);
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

  it('is cancelled when its conversation is deleted', async () => {
    const app = await renderConversation();
    const chatSpy = jest.spyOn(app.fakes.aiClient, 'chat');
    await sendMessage('I feel tense');
    await pressButton('Back');

    await deleteConversation();

    const [, { signal }] = chatSpy.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('opens the player from its exercise card', async () => {
    const app = await renderChat();
    await sendMessage('I feel tense');
    await waitForReply();

    await pressButton(/^Box breathing/);

    expect(app.getPathname()).toBe('/exercise/anx-box-breath/play');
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
