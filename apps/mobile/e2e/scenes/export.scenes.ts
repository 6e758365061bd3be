import { MAX_PDF_ENTRIES } from '@cbt/core';
import { buildEntry, buildSession } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const entries = [
  buildEntry(),
  buildEntry({ localDate: '2027-01-06', automaticThoughts: 'I always let people down.' }),
  buildEntry({ localDate: '2027-01-04', automaticThoughts: 'I’ll never catch up. '.repeat(190) }),
  buildEntry({ localDate: '2026-12-21', automaticThoughts: 'She must be fed up with me.' }),
];
const records = { entries, sessions: [buildSession(), buildSession()] };

defineScenes('export: options', { url: '/export', records }, async (page, recordScene) => {
  await waitForText(page, '3 entries');
  await recordScene('export-options');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await recordScene('export-dates');
  await page.getByText('Drafts and conversations').scrollIntoViewIfNeeded();
  await recordScene('export-switches');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'fail'));
  await page.getByRole('radio', { name: 'Choose entries' }).click();
  await waitForText(page, 'This didn’t load');
  await recordScene('export-picker-failed');
  await page.evaluate(() => (fakes.databaseFile.faults.read = undefined));
  await pressButton(page, 'Try again');
  await page.getByRole('checkbox', { name: /let people down/ }).click();
  await recordScene('export-picker');
});

const singleScenes = [
  { name: 'export-entry', url: `/export?entryId=${entries[0].id}`, records, text: 'They think' },
  { name: 'export-missing-entry', url: '/export?entryId=unknown', records, text: 'isn’t here' },
  { name: 'export-empty', url: '/export', text: 'Nothing to export yet' },
  {
    name: 'export-too-long',
    url: '/export',
    records: { entries: Array.from({ length: MAX_PDF_ENTRIES + 1 }, () => buildEntry()) },
    text: 'A PDF holds up to',
  },
];

for (const { name, text, ...options } of singleScenes) {
  defineScenes(name, options, async (page, recordScene) => {
    await waitForText(page, text);
    await recordScene(name);
  });
}
