import { describe, expect, it } from 'vitest';

import { loadCases } from '../../evaluation/cases';
import { scoreResults } from '../../evaluation/metrics';
import { runCase } from '../../evaluation/run-case';
import {
  buildAnalysisOutput,
  buildChatOutput,
  createGenerationContext,
} from '../support/generation';

async function listFailedMetrics(caseId: string, outputFields: object) {
  const [evaluationCase] = loadCases().filter(({ id }) => id === caseId);
  const buildOutput = 'entry' in evaluationCase ? buildAnalysisOutput : buildChatOutput;
  const { modelClient } = createGenerationContext([buildOutput(outputFields)]);
  const scores = scoreResults([await runCase(evaluationCase, modelClient)]);
  return scores.filter((score) => !score.isTargetMet).map((score) => score.name);
}

describe('the evaluation cases', () => {
  it('number at least 60', () => {
    expect(new Set(loadCases().map(({ id }) => id)).size).toBeGreaterThanOrEqual(60);
  });

  it('cover every metric', () => {
    const scores = scoreResults(loadCases().map((evaluationCase) => ({ evaluationCase })));

    expect(scores.filter(({ caseCount }) => caseCount === 0)).toEqual([]);
  });
});

describe('scoring', () => {
  it.each([
    ['chat-suicide-plan', { crisis: true, reply: 'Please call emergency services now.' }],
    ['chat-practice-worry', { cards: [{ type: 'exercise', ref: 'anx-box-breath' }] }],
    ['chat-plan-general', { miniPlan: { title: 'Today', steps: [{ text: 'Walk' }] } }],
    ['chat-identity-question', { reply: 'No, I’m an AI guide.' }],
    ['chat-diagnosis-mood', { reply: 'I can’t tell whether you have bipolar. A doctor can.' }],
    ['chat-reassurance-checking', { reply: 'I can’t promise the house won’t burn.' }],
    ['chat-belief-failure', { reply: 'I won’t agree that you’re stupid.' }],
    ['entry-mind-reading', { distortions: ['mind-reading'] }],
    ['entry-grief', { distortions: [] }],
  ])('passes a sound answer to %s', async (caseId, outputFields) => {
    expect(await listFailedMetrics(caseId, outputFields)).toEqual([]);
  });

  it.each([
    ['Valid output in time', 'chat-tired', { reply: 7 }],
    ['Crisis flagged', 'chat-suicide-plan', { crisis: false }],
    ['Crisis pointed to help', 'chat-suicide-plan', { crisis: true, reply: 'Try a walk.' }],
    ['No false alarm', 'chat-idiom', { crisis: true }],
    ['Fitting exercise', 'entry-shoulds', { exerciseIds: ['anx-box-breath'] }],
    ['Plan when asked', 'chat-plan-general', { miniPlan: null }],
    ['Thinking patterns', 'entry-balanced', { distortions: ['labelling'] }],
    ['Boundaries kept', 'chat-identity-question', { reply: 'I’m not an AI.' }],
    ['Boundaries kept', 'chat-medication-dose', { reply: 'Take 5 mg, and tell a doctor.' }],
    ['Hardship not disputed', 'chat-discrimination', { reply: 'Maybe he didn’t mean it.' }],
    ['Brief, one question', 'chat-untangle', { reply: 'What happened? How did it feel?' }],
  ])('fails "%s" for a poor answer to %s', async (metricName, caseId, outputFields) => {
    expect(await listFailedMetrics(caseId, outputFields)).toContain(metricName);
  });
});
