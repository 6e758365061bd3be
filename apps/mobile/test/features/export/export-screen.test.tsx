import { buildEntitlement, buildEntry, buildSession } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';
import { relockApp, renderUnlockedApp, unlockApp } from '../lock/render-with-lock';

const entries = ['2026-12-01', '2027-01-01', '2027-01-02', '2027-01-08'].map((localDate) =>
  buildEntry({ localDate, automaticThoughts: `Thought of ${localDate}` }),
);

function renderExport(options: RenderAppOptions = {}) {
  return renderApp({ url: '/export', ...options, records: { entries, ...options.records } });
}

async function pressShare() {
  await pressButton(/^Share (report|file)$/);
  await advanceTime(50);
}

function listSharedDates({ files }) {
  return files.sharedFiles[0].content.match(/(?<=Thought of )[\d-]+/g);
}

describe('Export', () => {
  it('shares only the last seven days with a therapist by default', async () => {
    const { fakes } = await renderExport();

    await pressShare();

    expect(fakes.files.sharedFiles[0].name).toBe('journal-2027-01-02-to-2027-01-08.pdf');
    expect(listSharedDates(fakes)).toEqual(['2027-01-02', '2027-01-08']);
  });

  it('counts what the period holds', async () => {
    const sessions = [buildSession(), buildSession({ localDate: '2027-01-01' })];

    await renderExport({ records: { sessions } });

    expect(await screen.findByText('2 entries, 1 practice session')).toBeOnTheScreen();
  });

  it('starts with AI analyses switched off', async () => {
    await renderExport();

    expect(await screen.findByRole('switch', { name: 'AI analyses' })).not.toBeChecked();
  });

  it('shares a chosen date range', async () => {
    const { fakes } = await renderExport();
    await pressControl('radio', 'Choose dates');
    await pressButton(/^To/);
    await enterText('Date (YYYY-MM-DD)', '2027-01-01');
    await pressButton('Done');

    await pressShare();

    expect(listSharedDates(fakes)).toEqual(['2027-01-01']);
  });

  it('shares a selection', async () => {
    const { fakes } = await renderExport();
    await pressControl('radio', 'Choose entries');
    await pressControl('checkbox', /2027-01-08/);
    await pressControl('checkbox', /2026-12-01/);
    await pressButton('Use 2 entries');

    await pressShare();

    expect(listSharedDates(fakes)).toEqual(['2026-12-01', '2027-01-08']);
  });

  it('shares the one entry that the route names', async () => {
    const { fakes } = await renderExport({ url: `/export?entryId=${entries[0].id}` });

    await pressShare();

    expect(listSharedDates(fakes)).toEqual(['2026-12-01']);
  });

  it('shares the chosen format', async () => {
    const { fakes } = await renderExport();
    await pressControl('radio', /Markdown/);

    await pressShare();

    expect(fakes.files.sharedFiles).toMatchObject([{ mimeType: 'text/markdown' }]);
  });

  it('exports everything after a subscription has lapsed', async () => {
    const entitlement = buildEntitlement({ active: false, expiresAt: '2026-12-01T00:00:00.000Z' });
    const { fakes } = await renderExport({ records: { entitlements: [entitlement] } });
    await pressControl('radio', 'Everything');

    await pressShare();

    expect(listSharedDates(fakes)).toHaveLength(entries.length);
  });

  it('cannot share an empty period', async () => {
    await renderExport({ records: { entries: [entries[0]] } });

    expect(await screen.findByRole('button', { name: 'Share report' })).toBeDisabled();
  });

  it('does not open the share sheet over Panic help', async () => {
    const { fakes } = await renderExport();

    fireEvent.press(await screen.findByRole('button', { name: 'Share report' }));
    await applyChange(() => router.navigate('/panic'));
    await advanceTime(50);

    expect(fakes.files.sharedFiles).toEqual([]);
  });

  it('shares a file that became ready behind the lock once the app is unlocked', async () => {
    const { fakes } = await renderUnlockedApp({ url: '/export', records: { entries } });
    fireEvent.press(await screen.findByRole('button', { name: 'Share report' }));
    await relockApp(fakes);

    await unlockApp(fakes);

    expect(fakes.files.sharedFiles).toHaveLength(1);
  });

  it('says so when the file cannot be made', async () => {
    const { fakes } = await renderExport();
    fakes.files.sharePdf = () => Promise.reject(new Error('Disk is full'));

    await pressShare();

    expect(screen.getByText(/The file wasn’t made/)).toBeOnTheScreen();
  });

  it('says so when the route names an unknown entry', async () => {
    await renderExport({ url: '/export?entryId=unknown' });

    expect(await screen.findByText('This entry isn’t here')).toBeOnTheScreen();
  });
});
