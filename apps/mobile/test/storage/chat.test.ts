import { createDraftConversation } from '@cbt/core';
import { buildConversation, buildMessage, buildMiniPlan, TEST_NOW } from '@cbt/core/test/builders';

import {
  allConversationsSelection,
  readDraftConversation,
  renameConversation,
  saveUnsentText,
} from '../../src/storage/conversations';
import {
  appendMessages,
  readContextMessages,
  selectConversationMessages,
} from '../../src/storage/messages';
import { addMiniPlan, allPlansSelection, currentPlanSelection } from '../../src/storage/mini-plans';
import { createStorage } from '../../src/storage/storage';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

const EARLIER_TIMESTAMP = '2026-06-01T10:00:00.000Z';

describe('conversation storage', () => {
  it('deletes a draft when its text is erased', async () => {
    const { storage } = await openTestStorage();
    const draft = createDraftConversation('draft-id', TEST_NOW);
    await saveUnsentText(storage, { ...draft, unsentText: 'Half a thought' });

    await saveUnsentText(storage, { ...draft, unsentText: ' ' });

    expect(await storage.readRecords(tables.conversations)).toEqual([]);
  });

  it('keeps the title when an autosave from before the first message arrives late', async () => {
    const { storage } = await openTestStorage();
    const draft = createDraftConversation('draft-id', TEST_NOW);
    await appendMessages(storage, [buildMessage({ conversationId: draft.id, text: 'Hello' })]);

    await saveUnsentText(storage, draft);

    expect(await storage.readRecords(tables.conversations)).toMatchObject([{ title: 'Hello' }]);
  });

  it('does not restore a deleted conversation for a late autosave', async () => {
    const { storage } = await openTestStorage();

    await saveUnsentText(storage, buildConversation({ unsentText: 'Half a thought' }));

    expect(await storage.readRecords(tables.conversations)).toEqual([]);
  });

  it('leaves a renamed conversation at its position in the list', async () => {
    const older = buildConversation({ lastMessageAt: EARLIER_TIMESTAMP });
    const newer = buildConversation({ title: 'Newer' });
    const { storage } = await openTestStorage({ records: { conversations: [older, newer] } });

    await renameConversation(storage, older.id, 'Renamed', new Date(2027, 5, 1));

    const conversations = await storage.readRecords(
      tables.conversations,
      allConversationsSelection,
    );
    expect(conversations.map(({ title }) => title)).toEqual(['Newer', 'Renamed']);
  });
});

describe('message storage', () => {
  const first = buildMessage({ conversationId: 'chat-id', text: 'First' });
  const second = buildMessage({ conversationId: 'chat-id', text: 'Second' });

  async function appendAndReadTexts(messages) {
    const { storage } = await openTestStorage();
    await appendMessages(storage, messages);
    return (await readContextMessages(storage, 'chat-id')).map(({ text }) => text);
  }

  it('keeps the order of messages when the clock is set back', async () => {
    const backdated = { ...second, createdAt: EARLIER_TIMESTAMP, updatedAt: EARLIER_TIMESTAMP };

    expect(await appendAndReadTexts([first, backdated])).toEqual(['First', 'Second']);
  });

  it('moves a retried message to the end', async () => {
    expect(await appendAndReadTexts([first, second, first])).toEqual(['Second', 'First']);
  });
});

describe('mini-plan storage', () => {
  it('keeps the progress of a plan that is added again', async () => {
    const plan = buildMiniPlan({ steps: [{ text: 'Make tea', done: true }] });
    const { storage } = await openTestStorage({ records: { miniPlans: [plan] } });

    await addMiniPlan(storage, buildMiniPlan({ id: plan.id }));

    expect(await storage.readRecords(tables.miniPlans)).toEqual([plan]);
  });

  it.each([
    { name: 'a finished plan', steps: [{ text: 'Make tea', done: true }] },
    { name: 'a plan with no steps', steps: [] },
  ])('does not select $name as the current one', async ({ steps }) => {
    const expectedPlan = buildMiniPlan({ updatedAt: EARLIER_TIMESTAMP });
    const miniPlans = [expectedPlan, buildMiniPlan({ steps })];
    const { storage } = await openTestStorage({ records: { miniPlans } });

    const plans = await storage.readRecords(tables.miniPlans, currentPlanSelection);

    expect(plans).toEqual([expectedPlan]);
  });
});

describe('chat queries', () => {
  it.each([
    [
      'conversations_by_date',
      (storage) => storage.loadRecords(tables.conversations, allConversationsSelection),
    ],
    ['draft_conversations', (storage) => readDraftConversation(storage, TEST_NOW)],
    [
      'messages_by_conversation',
      (storage) => storage.loadRecords(tables.messages, selectConversationMessages('chat-id')),
    ],
    ['messages_by_conversation', (storage) => readContextMessages(storage, 'chat-id')],
    ['mini_plans_by_date', (storage) => storage.loadRecords(tables.miniPlans, allPlansSelection)],
    [
      'mini_plans_by_date',
      (storage) => storage.loadRecords(tables.miniPlans, currentPlanSelection),
    ],
  ])('filters and sorts with the index %s (query %#)', async (indexName, runQuery) => {
    const { databaseFile } = await openTestStorage();
    const connection = await databaseFile.open();
    const query = jest.fn(connection.query);
    await runQuery(createStorage({ ...connection, query }, databaseFile.open));

    const [sql, parameters] = query.mock.calls[0];
    const queryPlan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(queryPlan).toMatchObject([{ detail: expect.stringContaining(indexName) }]);
  });
});
