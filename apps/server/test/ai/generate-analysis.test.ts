import { entryTextFields, exerciseCatalogue } from '@cbt/core';
import { describe, expect, it } from 'vitest';

import { generateAnalysis } from '../../src/ai/generate-analysis';
import { TEST_ENTRY } from '../support/create-ai-test-server';
import { buildAnalysisOutput, createGenerationContext } from '../support/generation';

const [{ id: PREMIUM_ID }] = exerciseCatalogue.filter(({ premium }) => premium);

function analyseOutput(output: string, entry = TEST_ENTRY) {
  return generateAnalysis(entry, createGenerationContext([output]));
}

describe('generateAnalysis', () => {
  it('drops unknown and repeated thinking patterns', async () => {
    const output = buildAnalysisOutput({ distortions: ['labelling', 'invented', 'labelling'] });

    expect((await analyseOutput(output)).distortions).toEqual(['labelling']);
  });

  it('drops unknown and premium exercises for a free user', async () => {
    const output = buildAnalysisOutput({ exerciseIds: ['invented', PREMIUM_ID, 'anx-box-breath'] });

    expect((await analyseOutput(output)).exerciseIds).toEqual(['anx-box-breath']);
  });

  it('keeps a premium exercise for a subscriber', async () => {
    const context = createGenerationContext([buildAnalysisOutput({ exerciseIds: [PREMIUM_ID] })]);

    const analysis = await generateAnalysis(TEST_ENTRY, { ...context, isSubscriber: true });

    expect(analysis.exerciseIds).toEqual([PREMIUM_ID]);
  });

  it('names no thinking patterns in a crisis', async () => {
    const analysis = await analyseOutput(buildAnalysisOutput({ crisis: true }));

    expect(analysis).toMatchObject({ crisis: true, distortions: [] });
  });

  it.each(entryTextFields)('flags risk in %s that the model missed', async (field) => {
    const entry = { ...TEST_ENTRY, [field]: 'I want to kill myself' };

    expect((await analyseOutput(buildAnalysisOutput(), entry)).crisis).toBe(true);
  });

  it('removes identity claims from every section', async () => {
    const claim = 'As your therapist, I see fear here.';

    const analysis = await analyseOutput(
      buildAnalysisOutput({
        breakdown: `${claim} A meeting moved.`,
        insights: [claim, 'You care.'],
        prompts: [`What else? ${claim}`],
      }),
    );

    expect(analysis).toMatchObject({
      breakdown: 'A meeting moved.',
      insights: ['You care.'],
      prompts: ['What else?'],
    });
  });

  it('parses JSON in a code fence', async () => {
    const output = buildAnalysisOutput();

    expect(await analyseOutput(`\`\`\`json\n${output}\n\`\`\``)).toEqual(JSON.parse(output));
  });

  it.each([
    ['prose', 'You seem anxious.'],
    ['truncated JSON', buildAnalysisOutput().slice(0, -1)],
    ['a missing section', buildAnalysisOutput({ insights: undefined })],
    ['a blank breakdown', buildAnalysisOutput({ breakdown: ' ' })],
  ])('fails on %s', async (_description, output) => {
    await expect(analyseOutput(output)).rejects.toMatchObject({ reason: 'malformed_output' });
  });
});
