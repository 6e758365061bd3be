import { buildConversation, TEST_NOW } from '@cbt/core/test/builders';
import { subHours } from 'date-fns/subHours';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { scrollUntilVisible } from '../support/scroll-until-visible';

const conversations = [
  { title: 'My presentation' },
  { title: 'I can’t switch off after work', unsentText: 'It happened again last night when I' },
  { title: 'My sister hasn’t answered for three days and I keep…' },
  { title: 'Untangle a thought' },
  { title: 'Sunday evenings' },
  { title: 'Moving house' },
].map((fields, index) =>
  buildConversation({ ...fields, updatedAt: subHours(TEST_NOW, index ** 3 * 13).toISOString() }),
);

defineScenes('chat list', { url: '/ai', records: { conversations } }, async (page, recordScene) => {
  await waitForText(page, 'My presentation');
  await recordScene('chat-list');
  await pressButton(page, 'Options for My presentation');
  await recordScene('chat-list-options');
  await pressButton(page, 'Rename');
  await recordScene('chat-list-rename');
  await pressButton(page, 'Close');
  const { y } = await page.getByText('My presentation').boundingBox();
  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 12 });
  await page.mouse.up();
  await recordScene('chat-list-swiped');
  await page.getByText('Delete', { exact: true }).first().click();
  await waitForText(page, 'Delete for good?');
  await recordScene('chat-list-delete');
});

defineScenes(
  'chat many conversations',
  {
    url: '/ai',
    records: {
      conversations: Array.from({ length: 70 }, (_, index) =>
        buildConversation({
          title: `Conversation ${index}`,
          lastMessageAt: subHours(TEST_NOW, index * 640).toISOString(),
        }),
      ),
    },
  },
  async (page, recordScene) => {
    await scrollUntilVisible(page, 'Conversation 69', 1500);
    await recordScene('chat-list-oldest');
  },
);
