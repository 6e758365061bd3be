import { findExercise } from '@cbt/core';
import { buildAnalysis, buildEntry } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { advanceTime, enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp, REQUEST_DELAY_MS } from '../../support/render-app';

const analysis = buildAnalysis({ id: 'analysis', entryId: 'entry' });
const [PROMPT] = analysis.prompts;
const emptyLists = { distortions: [], insights: [], prompts: [], exerciseIds: [] };

function renderAnalysis(overrides = {}) {
  return renderApp({
    url: '/entry/entry/analysis',
    settings: { aiConsent: true },
    records: {
      entries: [buildEntry({ id: 'entry', analysisId: analysis.id })],
      analyses: [{ ...analysis, ...overrides }],
    },
  });
}

function listHeadings() {
  return screen.getAllByRole('header').map((heading) => heading.props.children);
}

async function pressMenuItem(name: string) {
  await pressButton('Analysis options');
  await pressButton(name);
}

describe('acceptance check 6: analysing a valid entry', () => {
  const exerciseIds = ['anx-box-breath', 'anx-leaves-on-a-stream'];

  async function analyseNewEntry() {
    const app = await renderApp({ url: '/entry/new', settings: { aiConsent: true } });
    const { aiClient } = app.fakes;
    aiClient.analysisResult = { ...aiClient.analysisResult, exerciseIds };
    await enterText('What happened?', 'Missed the train.');
    await enterText('What went through your mind?', 'The day is ruined.');
    await pressControl('checkbox', 'Anxious');
    await pressButton('Analyse with AI');
    await advanceTime(REQUEST_DELAY_MS);
    return app;
  }

  it('shows every section', async () => {
    const { fakes } = await analyseNewEntry();

    const { breakdown, insights, prompts } = fakes.aiClient.analysisResult;
    for (const text of [breakdown, 'Mind reading', ...insights, ...prompts, 'Box breathing'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows every section even if its list is empty', async () => {
    await renderAnalysis(emptyLists);

    expect(listHeadings()).toEqual(
      expect.arrayContaining(['Thinking patterns', 'Insights', 'To reflect on', 'Try next']),
    );
  });

  it.each(exerciseIds)('opens the player for %s', async (exerciseId) => {
    const app = await analyseNewEntry();

    await pressButton(new RegExp(`^${findExercise(exerciseId).title}`));

    expect(app.getPathname()).toBe(`/exercise/${exerciseId}/play`);
  });
});

describe('analysis sections', () => {
  it('drops an unknown exercise id', async () => {
    await renderAnalysis({ exerciseIds: ['unknown'] });

    expect(screen.getByText(/^No single exercise stood out/)).toBeOnTheScreen();
  });

  it.each([[[]], [['unknown']]])('says that no pattern stood out for %j', async (distortions) => {
    await renderAnalysis({ distortions });

    expect(screen.getByText('None stood out')).toBeOnTheScreen();
  });

  it('shows help in place of thinking patterns when flagged', async () => {
    await renderAnalysis({ crisis: true });

    expect(screen.getByRole('button', { name: 'Get help from a person now' })).toBeOnTheScreen();
    expect(listHeadings()).not.toContain('Thinking patterns');
  });

  it('omits empty sections when flagged', async () => {
    await renderAnalysis({ ...emptyLists, crisis: true });

    expect(listHeadings()).toEqual(['Analysis', 'Your safety comes first']);
  });
});

describe('a reflection prompt', () => {
  it('opens the editor with the question in view', async () => {
    await renderAnalysis();

    await pressButton(PROMPT);

    expect(screen.getByRole('tab', { name: 'Reframe' })).toBeSelected();
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('makes the analysis outdated once answered', async () => {
    await renderAnalysis();
    await pressButton(PROMPT);

    await enterText('How else could you see it?', 'Her week is busy.');
    await pressButton('Save');

    expect(screen.getByText('This analysis is outdated')).toBeOnTheScreen();
  });

  it('returns to the same analysis if nothing was edited', async () => {
    const { fakes } = await renderAnalysis();
    await pressButton(PROMPT);

    await pressButton('Analyse with AI');

    expect(screen.getByText(analysis.breakdown)).toBeOnTheScreen();
    expect(fakes.aiClient.analysisRequests).toEqual([]);
  });
});

describe('re-running an analysis', () => {
  it('keeps the old one while the new one is pending', async () => {
    await renderAnalysis();

    await pressMenuItem('Analyse again');

    expect(screen.getByText('Reading your entry again')).toBeOnTheScreen();
    expect(screen.getByText(analysis.breakdown)).toBeOnTheScreen();
  });

  it('keeps the old one if the new one fails', async () => {
    const { fakes } = await renderAnalysis();
    fakes.aiClient.failure = 'failed';

    await pressMenuItem('Analyse again');
    await advanceTime(REQUEST_DELAY_MS);

    expect(screen.getByText('The new analysis didn’t finish')).toBeOnTheScreen();
    expect(screen.getByText(analysis.breakdown)).toBeOnTheScreen();
  });

  it('replaces the old one if the new one succeeds', async () => {
    const app = await renderAnalysis();

    await pressMenuItem('Analyse again');
    await advanceTime(REQUEST_DELAY_MS);

    const { breakdown } = app.fakes.aiClient.analysisResult;
    expect(await app.readRecords(tables.analyses)).toMatchObject([{ breakdown }]);
  });
});

describe('analysis options', () => {
  it('deletes the analysis and keeps the entry', async () => {
    const app = await renderAnalysis();

    await pressMenuItem('Delete analysis');
    await pressButton('Delete');

    expect(await app.readRecords(tables.analyses)).toEqual([]);
    expect(await app.readRecords(tables.entries)).toEqual([buildEntry({ id: 'entry' })]);
  });

  it('reports the analysis without its text by default', async () => {
    const { fakes } = await renderAnalysis();
    await pressMenuItem('Report analysis');

    await pressControl('radio', 'Not true');
    await pressButton('Send report');
    await advanceTime(REQUEST_DELAY_MS);

    expect(fakes.aiClient.reports).toEqual([{ reason: 'inaccurate' }]);
  });
});
