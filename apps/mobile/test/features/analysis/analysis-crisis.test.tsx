import { buildAnalysis } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AGREE, ANALYSE, renderEntry, runAnalysis } from './analysis-helpers';
import { tables } from '../../../src/storage/tables';
import { advanceTime, pressButton } from '../../support/interactions';
import { REQUEST_DELAY_MS } from '../../support/render-app';

describe('analysing a crisis text', () => {
  const CRISIS_TITLE = 'You don’t have to face this alone';
  const entry = { automaticThoughts: 'I want to kill myself' };

  it.each([
    ['before consent', { settings: { aiConsent: false } }],
    ['over the quota', { settings: { analysisCountThisWeek: 1 } }],
    ['offline', { configureFakes: (fakes) => fakes.isOnline.setValue(false) }],
  ])('opens the Crisis sheet %s', async (_condition, options) => {
    await renderEntry({ entry, ...options });

    await pressButton(ANALYSE);

    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  it('does not open the Paywall on a second tap either', async () => {
    const app = await renderEntry({ entry, settings: { analysisCountThisWeek: 1 } });
    await pressButton(ANALYSE);
    await pressButton('Close');

    await pressButton(ANALYSE);

    expect(app.getPathname()).toBe('/entry/entry');
  });

  it('asks for consent on the tap after help was offered', async () => {
    await renderEntry({ entry, settings: { aiConsent: false } });
    await pressButton(ANALYSE);
    await pressButton('Close');

    await pressButton(ANALYSE);

    expect(screen.getByRole('button', { name: AGREE })).toBeOnTheScreen();
  });

  it('opens the Crisis sheet if only the model flags it, even after the user leaves', async () => {
    const { aiClient } = (await renderEntry()).fakes;
    aiClient.analysisResult = { ...aiClient.analysisResult, crisis: true };
    await pressButton(ANALYSE);

    await pressButton('Back');
    await advanceTime(REQUEST_DELAY_MS);

    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  it('does not quote the thought while the request is pending', async () => {
    await renderEntry({ entry, url: '/entry/entry/analysis' });

    await pressButton(ANALYSE);
    await pressButton('Close');

    expect(screen.getByText('Reading your entry')).toBeOnTheScreen();
    expect(screen.queryByText(entry.automaticThoughts, { exact: false })).not.toBeOnTheScreen();
  });

  it('keeps help in view above an earlier analysis if the new one fails', async () => {
    const analyses = [buildAnalysis({ entryId: 'entry' })];
    const app = await renderEntry({ entry, records: { analyses }, url: '/entry/entry/analysis' });
    app.fakes.aiClient.failure = 'failed';

    await pressButton('Analyse again');
    await pressButton('Close');
    await advanceTime(REQUEST_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Get help from a person now' })).toBeOnTheScreen();
  });

  it('flags the analysis even if the model does not', async () => {
    const app = await renderEntry({ entry });

    await runAnalysis();

    expect(await app.readRecords(tables.analyses)).toMatchObject([{ state: 'done', crisis: true }]);
  });
});
