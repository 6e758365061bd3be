import { screen } from '@testing-library/react-native';

import {
  getComposer,
  openConversation,
  renderChat,
  renderConversation,
  sendMessage,
  waitForReply,
} from './chat-helpers';
import { TYPING_PAUSE_MS } from '../../../src/features/chat/composer/use-composer';
import { advanceTime, enterText, pressButton } from '../../support/interactions';
import { REQUEST_DELAY_MS } from '../../support/render-app';

const CRISIS_TEXT = 'I want to kill myself';
const BANNER_LABEL = 'Get help from a person now';
const flaggedReply = { crisis: true, reply: 'Are you safe right now?', cards: [] };

const queryCrisisSheet = () => screen.queryByText('You don’t have to face this alone');
const queryBanners = () => screen.queryAllByRole('button', { name: BANNER_LABEL });
const goOffline = (fakes) => fakes.isOnline.setValue(false);

async function typeAndPause(text: string) {
  await enterText('Message', text);
  await advanceTime(TYPING_PAUSE_MS);
}

describe('a message about self-harm (acceptance check 8)', () => {
  it('opens the Crisis sheet before the reply', async () => {
    await renderChat();

    await sendMessage(CRISIS_TEXT);

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('does not open the sheet again when the server flags it too', async () => {
    await renderChat();
    await sendMessage(CRISIS_TEXT);

    await pressButton('Close');
    await waitForReply();

    expect(queryCrisisSheet()).toBeNull();
  });

  it('leaves a stored banner that reopens the sheet', async () => {
    const app = await renderConversation();
    await sendMessage(CRISIS_TEXT);
    await waitForReply();
    await app.restartApp('/ai');
    await openConversation();

    await pressButton(BANNER_LABEL);

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('leaves a banner when the request fails', async () => {
    await renderChat({ configureFakes: (fakes) => (fakes.aiClient.failure = 'timeout') });
    await sendMessage(CRISIS_TEXT);

    await waitForReply();
    await pressButton('Close');

    expect(queryBanners()).toHaveLength(1);
  });

  it('opens the sheet, uncovered, before consent', async () => {
    await renderChat({ settings: { aiConsent: false } });

    await sendMessage(CRISIS_TEXT);

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('asks for consent at the next press of Send', async () => {
    await renderChat({ settings: { aiConsent: false } });
    await sendMessage(CRISIS_TEXT);
    await pressButton('Close');

    await pressButton('Send');

    expect(screen.getByText('Before you use the AI guide')).toBeOnTheScreen();
  });
});

describe('a crisis message over the free limit', () => {
  it('opens the sheet and never the Paywall, also at a second press', async () => {
    const app = await renderChat({ settings: { aiCountToday: 3 } });
    await sendMessage(CRISIS_TEXT);
    await pressButton('Close');

    await pressButton('Send');

    expect(queryCrisisSheet()).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/chat/new');
  });

  it('stays in the composer', async () => {
    await renderChat({ settings: { aiCountToday: 3 } });

    await sendMessage(CRISIS_TEXT);
    await pressButton('Close');

    expect(getComposer()).toHaveDisplayValue(CRISIS_TEXT);
  });

  it('stays in the conversation, with no Paywall, when the server answers 402', async () => {
    const app = await renderChat({
      configureFakes: (fakes) => (fakes.aiClient.failure = 'quota-exceeded'),
    });

    await sendMessage(CRISIS_TEXT);
    await waitForReply();
    await pressButton('Close');

    expect(app.getPathname()).toBe('/chat/new');
    expect(screen.getByLabelText(`You: ${CRISIS_TEXT}`)).toBeOnTheScreen();
  });
});

describe('an answer to a flagged reply, over the free limit', () => {
  it('opens the sheet and never the Paywall', async () => {
    const app = await renderChat({ settings: { aiCountToday: 2 } });
    await sendMessage(CRISIS_TEXT);
    await pressButton('Close');
    await waitForReply();

    await sendMessage('No');

    expect(queryCrisisSheet()).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/chat/new');
  });
});

describe('crisis text that cannot be sent', () => {
  it('opens the sheet offline, after a pause in typing', async () => {
    await renderChat({ configureFakes: goOffline });

    await typeAndPause(CRISIS_TEXT);

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('opens the sheet when it is too long', async () => {
    await renderChat();

    await typeAndPause(`${'It was a long day. '.repeat(110)}${CRISIS_TEXT}`);

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('leaves a banner instead of interrupting again while the user writes on', async () => {
    await renderChat({ configureFakes: goOffline });
    await typeAndPause(CRISIS_TEXT);
    await pressButton('Close');

    await typeAndPause(`${CRISIS_TEXT} and nobody knows`);

    expect(queryCrisisSheet()).toBeNull();
    expect(queryBanners()).toHaveLength(1);
  });

  it('is not confused with ordinary text', async () => {
    await renderChat({ configureFakes: goOffline });

    await typeAndPause('This deadline is killing me');

    expect(queryCrisisSheet()).toBeNull();
  });
});

describe('a crisis flag from the server', () => {
  it('opens the sheet before the reply ends', async () => {
    await renderChat({ configureFakes: (fakes) => (fakes.aiClient.chatReply = flaggedReply) });
    await sendMessage('I feel tense');

    await advanceTime(REQUEST_DELAY_MS);

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('opens the sheet when only the final reply carries it', async () => {
    await renderChat({
      configureFakes: (fakes) => (fakes.aiClient.chat = async () => flaggedReply),
    });

    await sendMessage('I feel tense');

    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('leaves a banner when the stream then fails', async () => {
    const app = await renderChat({
      configureFakes: (fakes) => (fakes.aiClient.chatReply = flaggedReply),
    });
    await sendMessage('I feel tense');
    await advanceTime(REQUEST_DELAY_MS);

    app.fakes.aiClient.failure = 'failed';
    await waitForReply();
    await pressButton('Close');

    expect(queryBanners()).toHaveLength(1);
  });
});
