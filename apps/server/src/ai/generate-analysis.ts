import {
  detectCrisisRisk,
  entryTextFields,
  type AnalysisEntry,
  type AnalysisResult,
} from '@cbt/core';

import { listAllowedExercises, type GenerationContext } from './generation-context';
import { parseAnalysisOutput } from './output/analysis-output';
import { buildAnalysisRequest } from './prompts/analysis-request';

export async function generateAnalysis(
  entry: AnalysisEntry,
  { modelClient, isSubscriber, signal }: GenerationContext,
): Promise<AnalysisResult> {
  const exercises = listAllowedExercises(isSubscriber);
  const request = buildAnalysisRequest(entry, exercises);
  let output = '';
  for await (const token of modelClient.streamCompletion(request, signal)) output += token;

  const analysis = parseAnalysisOutput(output, exercises);
  const crisis = analysis.crisis || detectEntryRisk(entry);
  return crisis ? { ...analysis, crisis, distortions: [] } : analysis;
}

function detectEntryRisk(entry: AnalysisEntry): boolean {
  const texts = [
    ...entryTextFields.map((field) => entry[field] ?? ''),
    ...entry.emotions.map((emotion) => emotion.name),
  ];
  return texts.some((text) => detectCrisisRisk(text));
}
