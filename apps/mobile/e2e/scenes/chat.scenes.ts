import { buildConversation, buildEntitlement, buildMessage } from '@cbt/core/test/builders';
import { expect, type Page } from '@playwright/test';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { scrollUntilVisible } from '../support/scroll-until-visible';

const conversation = buildConversation();

function buildMessages(overrides) {
  return overrides.map((fields, sequenceNumber) =>
    buildMessage({
      conversationId: conversation.id,
      sequenceNumber,
      role: sequenceNumber % 2 === 0 ? 'user' : 'assistant',
      ...fields,
    }),
  );
}

const messages = buildMessages([
  { text: 'I have to present tomorrow and I keep picturing going blank.' },
  {
    text: 'That sounds tiring to carry all evening. Let’s settle your body first, then make tomorrow a little smaller.',
    cards: [{ type: 'exercise', ref: 'anx-box-breath' }],
  },
]);

const chatOptions = {
  url: `/chat/${conversation.id}`,
  settings: { aiConsent: true },
  records: { conversations: [conversation], messages },
};

function enterMessage(page: Page, text: string) {
  return page.getByRole('textbox', { name: 'Message' }).fill(text);
}

async function sendMessage(page: Page, text: string) {
  await enterMessage(page, text);
  await pressButton(page, 'Send');
}

defineScenes('chat first use', { url: '/ai' }, async (page, recordScene) => {
  await waitForText(page, 'Talk it through');
  await recordScene('chat-list-empty');
  await pressButton(page, 'New conversation');
  await waitForText(page, 'Start wherever you are');
  await recordScene('chat-new');
  await page.evaluate(() => fakes.isOnline.setValue(false));
  await recordScene('chat-new-offline');
  await pressButton(page, 'Breathe with me');
  await waitForText(page, 'Box breathing');
  await recordScene('chat-breathing-offline');
});

defineScenes('chat replies', chatOptions, async (page, recordScene) => {
  await pressButton(page, 'Make a mini-plan');
  await expect(page.getByRole('button', { name: 'Save plan' })).toBeInViewport({ ratio: 1 });
  await recordScene('chat-cards');
  await page.getByRole('button', { name: 'Options for this reply' }).last().click();
  await recordScene('chat-reply-options');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Not helpful' }).click();
  await recordScene('chat-report');
  await pressButton(page, 'Close');
  await page.evaluate(() => {
    fakes.aiClient.chat = (_messages, { onText }) =>
      new Promise(() => onText('That is a lot to picture at once.'));
  });
  await sendMessage(page, 'Everyone stares and I have to leave the room.');
  await expect(page.getByRole('progressbar', { name: 'The AI guide is writing' })).toBeInViewport();
  await recordScene('chat-streaming');
});

defineScenes('chat failures', chatOptions, async (page, recordScene) => {
  await waitForText(page, 'Box breathing');
  await page.evaluate(() => (fakes.aiClient.failure = 'timeout'));
  await sendMessage(page, 'Everyone stares and I have to leave the room.');
  await waitForText(page, 'Not sent');
  await recordScene('chat-timeout');
  await expect(page.getByText('That took too long')).toBeHidden();
  await page.evaluate(() => fakes.isOnline.setValue(false));
  await recordScene('chat-offline');
  await enterMessage(page, 'I don’t want to be here any more');
  await pressButton(page, 'Close');
  await recordScene('chat-offline-crisis');
  await page.evaluate(() => {
    fakes.isOnline.setValue(true);
    fakes.aiClient.failure = undefined;
  });
  await pressButton(page, 'Send');
  await waitForText(page, '2 free messages left today');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await recordScene('chat-crisis-reply');
  await enterMessage(page, 'And then there is everything else. '.repeat(60));
  await recordScene('chat-too-long');
  await page.evaluate(() => {
    fakes.aiClient.chat = async () => {
      fakes.databaseFile.faults.write = 'fail';
      return {
        crisis: false,
        reply: 'That is a hard picture to hold. What happens next?',
        cards: [],
      };
    };
  });
  await enterMessage(page, '');
  await pressButton(page, 'Retry');
  await waitForText(page, 'Save reply');
  await recordScene('chat-reply-unsaved');
});

defineScenes(
  'chat long conversation',
  {
    ...chatOptions,
    records: {
      conversations: [conversation],
      entitlements: [buildEntitlement()],
      messages: buildMessages(
        Array.from({ length: 100 }, (_, index) => ({
          text: `${'It keeps coming back to the same worry. '.repeat(index % 5)}Message ${index}.`,
        })),
      ),
    },
  },
  async (page, recordScene) => {
    await expect(page.getByText('Message 99.')).toBeInViewport({ ratio: 1 });
    await recordScene('chat-long');
    await scrollUntilVisible(page, 'Message 0.', -1500);
    await pressButton(page, 'Make a mini-plan');
    await expect(page.getByRole('button', { name: 'Save plan' })).toBeInViewport({ ratio: 1 });
  },
);

defineScenes('chat load states', { url: '/chat/unknown' }, async (page, recordScene) => {
  await waitForText(page, 'This conversation isn’t here');
  await recordScene('chat-missing');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'fail'));
  await pressButton(page, 'New conversation');
  await waitForText(page, 'This didn’t load');
  await recordScene('chat-load-failure');
});

defineScenes('chat loading', { ...chatOptions, url: '/ai' }, async (page, recordScene) => {
  await waitForText(page, 'My presentation');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'hang'));
  await pressButton(page, /^My presentation/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await recordScene('chat-loading');
});
