import type { Analysis } from '@cbt/core';
import { buildAnalysis } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { buildFullAnalysis, fullEntry, shortEntry } from '../support/journal-samples';
import { pressButton, waitForText } from '../support/open-app';

function createOptions(overrides: Partial<Analysis> = {}) {
  return {
    url: '/entry/full/analysis',
    settings: { aiConsent: true },
    records: { entries: [fullEntry], analyses: [buildFullAnalysis(overrides)] },
  };
}

const unanalysedOptions = { url: '/entry/short/analysis', records: { entries: [shortEntry] } };

defineScenes('analysis: result', createOptions(), async (page, recordScene) => {
  await waitForText(page, 'Thinking patterns');
  await recordScene('analysis-result');
  await pressButton(page, /^Catastrophising/);
  await recordScene('analysis-pattern');
  await pressButton(page, 'Close');
  await pressButton(page, 'Analysis options');
  await recordScene('analysis-menu');
  await pressButton(page, 'Delete analysis');
  await recordScene('analysis-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'What else could explain the change?');
  await waitForText(page, 'How else could you see it?');
  await recordScene('analysis-prompt');
});

defineScenes('analysis: first request', unanalysedOptions, async (page, recordScene) => {
  await waitForText(page, 'See it from another angle');
  await recordScene('analysis-none');
  await page.evaluate(() => (fakes.aiClient.failure = 'timeout'));
  await pressButton(page, 'Analyse with AI');
  await recordScene('analysis-consent');
  await pressButton(page, 'I’m 18 or over and I agree');
  await waitForText(page, 'The analysis didn’t finish');
  await recordScene('analysis-failed');
  await page.evaluate(() => fakes.isOnline.setValue(false));
  await page.getByText('That took too long').waitFor({ state: 'hidden' });
  await recordScene('analysis-offline');
  await page.evaluate(() => {
    fakes.isOnline.setValue(true);
    fakes.aiClient.delayMs = 600_000;
  });
  await pressButton(page, 'Try again');
  await waitForText(page, 'Reading your entry');
  await recordScene('analysis-pending');
});

defineScenes(
  'analysis: quota used',
  { ...unanalysedOptions, settings: { analysisCountThisWeek: 1 } },
  async (page, recordScene) => {
    await waitForText(page, 'You’ve used this week’s free analysis');
    await recordScene('analysis-quota-used');
  },
);

defineScenes(
  'analysis: outdated',
  createOptions({ analysedFields: buildAnalysis().analysedFields, distortions: [] }),
  async (page, recordScene) => {
    await waitForText(page, 'This analysis is outdated');
    await recordScene('analysis-outdated');
    await page.evaluate(() => (fakes.aiClient.delayMs = 600_000));
    await pressButton(page, 'Analyse again');
    await waitForText(page, 'Reading your entry again');
    await recordScene('analysis-rerun');
  },
);

defineScenes(
  'analysis: empty sections',
  createOptions({ distortions: [], insights: [], prompts: [], exerciseIds: [] }),
  async (page, recordScene) => {
    await waitForText(page, 'None stood out');
    await recordScene('analysis-empty-sections');
  },
);

defineScenes(
  'analysis: crisis',
  createOptions({
    crisis: true,
    breakdown: 'I take this seriously. Please contact a crisis line or someone you trust now.',
    insights: [],
    prompts: ['Who could be with you tonight?'],
  }),
  async (page, recordScene) => {
    await waitForText(page, 'Your safety comes first');
    await recordScene('analysis-crisis');
  },
);
