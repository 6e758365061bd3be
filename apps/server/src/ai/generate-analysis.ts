import {
  detectCrisisRisk,
  entryTextFields,
  type AnalysisEntry,
  type AnalysisResult,
} from '@cbt/core';

import { listAllowedExercises, type GenerationContext } from './generation-context';
import type { CompletionRequest } from './model-client';
import { parseAnalysisOutput } from './output/analysis-output';
import { buildAnalysisPrompt } from './prompts/analysis-prompt';
import { buildAnalysisOutputSchema } from './prompts/output-schemas';
import { createEntryTurn } from './prompts/turns';

const MAX_ANALYSIS_TOKENS = 1200;

export async function generateAnalysis(
  entry: AnalysisEntry,
  { modelClient, isSubscriber, signal }: GenerationContext,
): Promise<AnalysisResult> {
  const exercises = listAllowedExercises(isSubscriber);
  const request: CompletionRequest = {
    systemPrompt: buildAnalysisPrompt(exercises),
    turns: [createEntryTurn(entry)],
    outputName: 'analysis',
    outputSchema: buildAnalysisOutputSchema(exercises),
    maxTokens: MAX_ANALYSIS_TOKENS,
  };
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
