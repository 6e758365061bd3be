import { analysisResultSchema, distortions, type AnalysisResult, type Exercise } from '@cbt/core';
import { type } from 'arktype';

import { ModelError } from '../model-client';
import { removeIdentityClaims } from './identity-claims';
import { parseEmbeddedObject } from './json-output';
import { selectKnownIds } from './known-ids';

const analysisOutputSchema = analysisResultSchema.merge({ 'crisis?': 'boolean' });

export function parseAnalysisOutput(
  output: string,
  exercises: readonly Exercise[],
): AnalysisResult {
  const analysis = analysisOutputSchema(parseEmbeddedObject(output));
  if (analysis instanceof type.errors) {
    throw new ModelError('malformed_output', 'the model output does not match the analysis schema');
  }
  const breakdown = removeIdentityClaims(analysis.breakdown);
  if (breakdown === '') throw new ModelError('malformed_output', 'the breakdown is empty');
  return {
    crisis: analysis.crisis ?? false,
    breakdown,
    distortions: selectKnownIds(analysis.distortions, distortions),
    insights: cleanTextList(analysis.insights),
    prompts: cleanTextList(analysis.prompts),
    exerciseIds: selectKnownIds(analysis.exerciseIds, exercises),
  };
}

function cleanTextList(texts: string[]): string[] {
  return [...new Set(texts.map(removeIdentityClaims))].filter((text) => text !== '');
}
