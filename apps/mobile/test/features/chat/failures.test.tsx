import { screen } from '@testing-library/react-native';

import {
  FIRST_SENTENCE,
  getComposer,
  openConversation,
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

describe('offline chat (acceptance check 9)', () => {
  it('disables Send and shows the offline note', async () => {
    await renderChat({ configureFakes: (fakes) => fakes.isOnline.setValue(false) });

    await enterText('Message', 'I feel tense');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('sends a failed message that is retried once back online', async () => {
    const app = await renderConversation([{ text: 'I feel tense', state: 'failed' }]);
    await applyChange(() => app.fakes.isOnline.setValue(false));
    await applyChange(() => app.fakes.isOnline.setValue(true));

    await pressButton('Retry');
    await waitForReply();

    expect(await app.readRecords(tables.messages)).toMatchObject([
      { text: 'I feel tense', state: 'sent' },
      { text: REPLY_TEXT, state: 'sent' },
    ]);
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('a failed request', () => {
  it.each([
    ['timeout', 'That took too long. Please try again.'],
    ['busy', 'Busy, try again shortly'],
    ['fair-use-exceeded', /fair-use limit/],
    ['unreachable', /couldn’t connect/],
    ['failed', /went wrong on our side/],
  ] as const)('explains "%s" and offers Retry', async (failure, expectedText) => {
    await renderChat({ configureFakes: (fakes) => (fakes.aiClient.failure = failure) });

    await sendMessage('I feel tense');
    await waitForReply();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('shows no toast over Panic help', async () => {
    await renderChat({ configureFakes: (fakes) => (fakes.aiClient.failure = 'busy') });
    await sendMessage('I feel tense');

    await pressButton('Panic help');
    await waitForReply();

    expect(screen.queryByText('Busy, try again shortly')).toBeNull();
  });

  it('stores the message as failed', async () => {
    const app = await renderChat({ configureFakes: (fakes) => (fakes.aiClient.failure = 'busy') });

    await sendMessage('I feel tense');
    await waitForReply();

    expect(await app.readRecords(tables.messages)).toMatchObject([{ state: 'failed' }]);
  });

  it('discards the sentences that were already shown', async () => {
    const app = await renderChat();
    await sendMessage('I feel tense');
    await advanceTime(REQUEST_DELAY_MS);
    const firstSentence = screen.getByText(FIRST_SENTENCE);

    app.fakes.aiClient.failure = 'failed';
    await waitForReply();

    expect(firstSentence).not.toBeOnTheScreen();
  });

  it('offers Retry after a process kill in mid-request', async () => {
    const app = await renderConversation();
    await sendMessage('I feel tense');

    await app.restartApp('/ai');
    await openConversation();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

describe('a failed write', () => {
  async function receiveUnsavedReply() {
    const app = await renderConversation();
    await sendMessage('I feel tense');
    app.fakes.databaseFile.faults.write = 'fail';
    await waitForReply();
    return app;
  }

  it('says that unsent text is not saved', async () => {
    const app = await renderChat();
    app.fakes.databaseFile.faults.write = 'fail';

    await enterText('Message', 'Half a thought');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  it('leaves the message in the composer and says so', async () => {
    const app = await renderChat();
    app.fakes.databaseFile.faults.write = 'fail';

    await sendMessage('I feel tense');

    expect(getComposer()).toHaveDisplayValue('I feel tense');
    expect(screen.getByText(/^Not sent, but your words are still here/)).toBeOnTheScreen();
  });

  it('keeps the reply, marked as unsaved, when the user leaves and comes back', async () => {
    await receiveUnsavedReply();

    await pressButton('Back');
    await openConversation();

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('This reply isn’t saved yet')).toBeOnTheScreen();
  });

  it('stores an unsaved reply when the user tries again', async () => {
    const app = await receiveUnsavedReply();
    app.fakes.databaseFile.faults.write = undefined;

    await pressButton('Save reply');

    expect(await app.readRecords(tables.messages)).toContainEqual(
      expect.objectContaining({ text: REPLY_TEXT }),
    );
  });

  it('offers Retry when not even the failure of a request can be stored', async () => {
    const app = await renderChat({ configureFakes: (fakes) => (fakes.aiClient.failure = 'busy') });
    await sendMessage('I feel tense');

    app.fakes.databaseFile.faults.write = 'fail';
    await waitForReply();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
