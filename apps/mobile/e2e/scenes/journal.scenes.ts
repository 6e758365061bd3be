import { defineScenes } from '../support/define-scenes';
import {
  buildDraft,
  fullEntry,
  longEntry,
  olderEntries,
  shortEntry,
} from '../support/journal-samples';
import { pressButton, waitForText } from '../support/open-app';

const records = { entries: [fullEntry, shortEntry, ...olderEntries, buildDraft()] };

defineScenes('journal: empty', { url: '/journal' }, async (page, recordScene) => {
  await waitForText(page, 'Start with one thought');
  await recordScene('journal-empty');
});

defineScenes(
  'journal: only a draft',
  { url: '/journal', records: { entries: [buildDraft()] } },
  async (page, recordScene) => {
    await waitForText(page, 'Whenever you’re ready');
    await recordScene('journal-only-draft');
  },
);

defineScenes('journal: list', { url: '/journal', records }, async (page, recordScene) => {
  await waitForText(page, 'This week');
  await recordScene('journal-list');
  await pressButton(page, 'More');
  await page.getByRole('dialog').getByRole('radio', { name: 'Sad' }).waitFor();
  await recordScene('journal-emotion-filter');
  await pressButton(page, 'Close');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('holiday');
  await waitForText(page, 'Nothing matches');
  await recordScene('journal-no-results');
  await page.getByRole('searchbox').fill('dinner');
  await waitForText(page, 'Cancelled dinner');
  await recordScene('journal-search');
});

defineScenes('journal: failed', { url: '/settings', records }, async (page, recordScene) => {
  const journalTab = page.getByRole('tab', { name: 'Journal' });
  await journalTab.waitFor();
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'fail'));
  await journalTab.click();
  await waitForText(page, 'This didn’t load');
  await recordScene('journal-failed');
});

defineScenes(
  'journal: unreadable record',
  { url: '/settings', records },
  async (page, recordScene) => {
    const journalTab = page.getByRole('tab', { name: 'Journal' });
    await journalTab.waitFor();
    await page.evaluate(async () => {
      const connection = await fakes.databaseFile.open();
      await connection.execute("UPDATE entries SET json = '{' WHERE id = 'short'");
    });
    await journalTab.click();
    await waitForText(page, '1 record couldn’t be read');
    await recordScene('journal-unreadable');
  },
);

defineScenes('journal: loading', { url: '/settings', records }, async (page, recordScene) => {
  const journalTab = page.getByRole('tab', { name: 'Journal' });
  await journalTab.waitFor();
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'hang'));
  await journalTab.click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await recordScene('journal-loading');
});

defineScenes(
  'journal: longest text',
  { url: '/journal', records: { entries: [longEntry, buildDraft(), buildDraft(), buildDraft()] } },
  async (page, recordScene) => {
    await waitForText(page, 'This week');
    await recordScene('journal-list-long');
    await pressButton(page, /I should have said/);
    await waitForText(page, 'Automatic thoughts');
    await recordScene('journal-entry-long');
  },
);

defineScenes('journal: entry', { url: '/entry/full', records }, async (page, recordScene) => {
  await waitForText(page, 'Automatic thoughts');
  await recordScene('journal-entry');
  await pressButton(page, 'Delete entry');
  await recordScene('journal-entry-delete');
});

defineScenes(
  'journal: entry with unsaved edits',
  {
    url: '/entry/short',
    records: { ...records, workingCopies: [{ ...shortEntry, evidenceFor: 'I cancelled.' }] },
  },
  async (page, recordScene) => {
    await waitForText(page, 'You have unsaved edits');
    await recordScene('journal-entry-unsaved-edits');
  },
);

defineScenes('journal: unknown entry', { url: '/entry/unknown' }, async (page, recordScene) => {
  await waitForText(page, 'This entry isn’t here');
  await recordScene('journal-entry-missing');
});

defineScenes(
  'journal: filtered entries',
  { url: '/entries?distortion=mind-reading&from=2026-11-16', records },
  async (page, recordScene) => {
    await waitForText(page, 'They think');
    await recordScene('journal-filtered');
  },
);

defineScenes(
  'journal: no filtered entries',
  { url: '/entries?emotion=lonely&from=2026-11-16', records },
  async (page, recordScene) => {
    await waitForText(page, 'No entries here');
    await recordScene('journal-filtered-empty');
  },
);
