import { buildEntitlement } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { AGREE, ANALYSE, renderEntry, runAnalysis } from './analysis-helpers';
import { AUTOSAVE_RETRY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import { advanceTime, applyChange, pressButton } from '../../support/interactions';
import { REQUEST_DELAY_MS } from '../../support/render-app';

describe('requesting an analysis', () => {
  it('sends the text fields and emotions, and nothing else', async () => {
    const { fakes } = await renderEntry();

    await runAnalysis();

    expect(fakes.aiClient.analysisRequests).toEqual([
      {
        situation: 'My manager moved our one-to-one.',
        automaticThoughts: 'They think I can’t do this job.',
        emotions: [{ name: 'anxious', before: 80 }],
        bodySensations: '',
        evidenceFor: '',
        evidenceAgainst: '',
        newPerspective: '',
      },
    ]);
  });

  it('sends one request after a double tap', async () => {
    const { fakes } = await renderEntry();
    const analyseButton = screen.getByRole('button', { name: ANALYSE });

    fireEvent.press(analyseButton);
    fireEvent.press(analyseButton);
    await advanceTime(REQUEST_DELAY_MS);

    expect(fakes.aiClient.analysisRequests).toHaveLength(1);
  });

  it('shows that the request is pending', async () => {
    await renderEntry();

    await pressButton(ANALYSE);

    expect(screen.getByText('Reading your entry')).toBeOnTheScreen();
  });

  it('finishes after the user leaves', async () => {
    const app = await renderEntry();
    await pressButton(ANALYSE);

    await pressButton('Back');
    await pressButton('Back');
    await advanceTime(REQUEST_DELAY_MS);

    expect(await app.readRecords(tables.analyses)).toMatchObject([{ state: 'done' }]);
  });

  it('is dropped if the entry was deleted meanwhile', async () => {
    const app = await renderEntry();
    await pressButton(ANALYSE);
    await pressButton('Back');

    await pressButton('Delete entry');
    await pressButton('Delete');
    await advanceTime(REQUEST_DELAY_MS);

    expect(await app.readRecords(tables.analyses)).toEqual([]);
    expect(await app.readRecords(tables.entries)).toEqual([]);
  });

  it('has failed after a restart during the request', async () => {
    const app = await renderEntry();
    await pressButton(ANALYSE);

    await app.restartApp('/entry/entry/analysis');

    expect(screen.getByText('The analysis didn’t finish')).toBeOnTheScreen();
  });

  it.each([
    ['timeout', 'That took too long. Please try again.'],
    ['busy', 'Busy, try again shortly'],
  ])('reports the failure "%s"', async (failure, expectedMessage) => {
    const app = await renderEntry();
    app.fakes.aiClient.failure = failure;

    await runAnalysis();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.readRecords(tables.analyses)).toMatchObject([{ state: 'failed' }]);
  });

  it('stores a result once a failed write can be repeated', async () => {
    const app = await renderEntry();
    await pressButton(ANALYSE);
    app.fakes.databaseFile.faults.write = 'fail';
    await advanceTime(REQUEST_DELAY_MS);

    app.fakes.databaseFile.faults.write = undefined;
    await advanceTime(AUTOSAVE_RETRY_MS);

    expect(await app.readRecords(tables.analyses)).toMatchObject([{ state: 'done' }]);
  });

  it('saves the entry but sends nothing while offline', async () => {
    const app = await renderEntry({ url: '/entry/entry/edit', entry: { status: 'draft' } });
    await applyChange(() => app.fakes.isOnline.setValue(false));

    await runAnalysis();

    expect(await app.readRecords(tables.entries)).toMatchObject([{ status: 'saved' }]);
    expect(app.fakes.aiClient.analysisRequests).toEqual([]);
  });
});

describe('AI consent', () => {
  const settings = { aiConsent: false };

  it.each([
    [AGREE, 1],
    ['Not now', 0],
    ['Close', 0],
  ])('after "%s" sends %i requests', async (answer, expectedCount) => {
    const { fakes } = await renderEntry({ settings });
    await pressButton(ANALYSE);

    await pressButton(answer);

    expect(fakes.aiClient.analysisRequests).toHaveLength(expectedCount);
  });

  it('is stored once given', async () => {
    const app = await renderEntry({ settings });
    await pressButton(ANALYSE);

    await pressButton(AGREE);

    expect(await app.readRecords(tables.settings)).toMatchObject([{ aiConsent: true }]);
  });

  it('is asked for again after a refusal', async () => {
    await renderEntry({ settings, url: '/entry/entry/edit' });
    await pressButton(ANALYSE);
    await pressButton('Not now');

    await pressButton(ANALYSE);

    expect(screen.getByRole('button', { name: AGREE })).toBeOnTheScreen();
  });
});

describe('free analysis quota', () => {
  const settings = { analysisCountThisWeek: 1 };

  it('is shown before the request', async () => {
    await renderEntry();

    expect(screen.getByText('1 free analysis left this week')).toBeOnTheScreen();
  });

  it.each([
    [undefined, 1],
    ['failed', 0],
  ])('with failure %s counts %i', async (failure, expectedCount) => {
    const app = await renderEntry();
    app.fakes.aiClient.failure = failure;

    await runAnalysis();

    expect(await app.readRecords(tables.settings)).toMatchObject([
      { analysisCountThisWeek: expectedCount },
    ]);
  });

  it('opens the Paywall once used', async () => {
    const app = await renderEntry({ settings });

    await runAnalysis();

    expect(app.getPathname()).toBe('/paywall');
    expect(app.fakes.aiClient.analysisRequests).toEqual([]);
  });

  it('starts again on Monday', async () => {
    const { fakes } = await renderEntry({
      now: new Date(2027, 0, 11, 0, 1),
      settings: { ...settings, analysisWeekStart: '2027-01-04' },
    });

    await runAnalysis();

    expect(fakes.aiClient.analysisRequests).toHaveLength(1);
  });

  it('is read at the moment of the tap', async () => {
    const { fakes } = await renderEntry({ settings });

    jest.setSystemTime(new Date(2027, 0, 11));
    await runAnalysis();

    expect(fakes.aiClient.analysisRequests).toHaveLength(1);
  });

  it('does not limit a subscriber', async () => {
    const { fakes } = await renderEntry({
      settings,
      records: { entitlements: [buildEntitlement()] },
    });

    await runAnalysis();

    expect(fakes.aiClient.analysisRequests).toHaveLength(1);
  });

  it('offers Premium when the server reports it as used', async () => {
    const app = await renderEntry();
    app.fakes.aiClient.failure = 'quota-exceeded';
    await runAnalysis();

    await pressButton('See Premium');

    expect(app.getPathname()).toBe('/paywall');
  });
});
