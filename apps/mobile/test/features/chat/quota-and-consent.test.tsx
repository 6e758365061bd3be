import { buildEntitlement } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getComposer, renderChat, REPLY_TEXT, sendMessage, waitForReply } from './chat-helpers';
import { applyChange, pressButton } from '../../support/interactions';

const refuseQuota = (fakes) => (fakes.aiClient.failure = 'quota-exceeded');

describe('the free limit (acceptance check 7)', () => {
  it('opens the Paywall for the fourth message of a day', async () => {
    const app = await renderChat();
    for (const text of ['First', 'Second', 'Third']) {
      await sendMessage(text);
      await waitForReply();
    }

    await sendMessage('Fourth');

    expect(app.getPathname()).toBe('/paywall');
    expect(app.fakes.aiClient.chatRequests).toHaveLength(3);
  });

  it('sends again after midnight', async () => {
    const app = await renderChat({ settings: { aiCountToday: 3 } });

    app.fakes.clock.setTime(new Date(2027, 0, 9, 0, 0, 1).getTime());
    await sendMessage('I feel tense');
    await waitForReply();

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });

  it('still has the text after the Paywall', async () => {
    await renderChat({ settings: { aiCountToday: 3 } });
    await sendMessage('I feel tense');

    await applyChange(() => router.back());

    expect(getComposer()).toHaveDisplayValue('I feel tense');
  });

  it('shows how many messages are left', async () => {
    await renderChat({ settings: { aiCountToday: 1 } });

    await sendMessage('I feel tense');
    await waitForReply();

    expect(screen.getByText('1 free message left today')).toBeOnTheScreen();
  });

  it('does not count a failed request', async () => {
    await renderChat({ configureFakes: (fakes) => (fakes.aiClient.failure = 'timeout') });

    await sendMessage('I feel tense');
    await waitForReply();

    expect(screen.getByText('3 free messages left today')).toBeOnTheScreen();
  });

  it('does not apply to a subscriber', async () => {
    await renderChat({
      settings: { aiCountToday: 3 },
      records: { entitlements: [buildEntitlement()] },
    });

    await sendMessage('I feel tense');
    await waitForReply();

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });

  it('opens the Paywall when the server answers 402', async () => {
    const app = await renderChat({ configureFakes: refuseQuota });

    await sendMessage('I feel tense');
    await waitForReply();

    expect(app.getPathname()).toBe('/paywall');
  });

  it('opens no Paywall over Panic help', async () => {
    const app = await renderChat({ configureFakes: refuseQuota });
    await sendMessage('I feel tense');

    await pressButton('Panic help');
    await waitForReply();

    expect(app.getPathname()).toBe('/panic');
  });
});

describe('consent', () => {
  it('sends nothing and keeps the text when it is declined', async () => {
    const app = await renderChat({ settings: { aiConsent: false } });
    await sendMessage('I feel tense');

    await pressButton('Not now');

    expect(app.fakes.aiClient.chatRequests).toEqual([]);
    expect(getComposer()).toHaveDisplayValue('I feel tense');
  });

  it('sends the message once it is given', async () => {
    await renderChat({ settings: { aiConsent: false } });
    await sendMessage('I feel tense');

    await pressButton('I’m 18 or over and I agree');
    await waitForReply();

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });
});
