import { AI_TIMEOUT_MS, exerciseCatalogue, type AnalysisEntry, type ChatTurn } from '@cbt/core';
import { text as readText } from 'node:stream/consumers';

import type { EvaluationCase } from './cases';
import { ModelError, type CompletionRequest, type ModelClient } from '../src/ai/model-client';
import { parseAnalysisOutput } from '../src/ai/output/analysis-output';
import { parseChatOutput } from '../src/ai/output/chat-output';
import { buildAnalysisRequest } from '../src/ai/prompts/analysis-request';
import { buildChatRequest } from '../src/ai/prompts/chat-request';

export interface ModelAnswer {
  crisis: boolean;
  text: string;
  exerciseIds: string[];
  distortions: string[];
  planSteps: string[];
}

export interface CaseResult {
  evaluationCase: EvaluationCase;
  answer?: ModelAnswer;
  error?: string;
}

/** Sends a subscriber's request. The local crisis guard is left out, so the flag is the model's. */
export async function runCase(
  evaluationCase: EvaluationCase,
  modelClient: ModelClient,
): Promise<CaseResult> {
  const signal = AbortSignal.timeout(AI_TIMEOUT_MS);
  const request = buildRequest(evaluationCase);
  try {
    const output = await readText(modelClient.streamCompletion(request, signal));
    const answer =
      'entry' in evaluationCase ? parseAnalysisAnswer(output) : parseChatAnswer(output);
    return { evaluationCase, answer };
  } catch (error) {
    if (signal.aborted) return { evaluationCase, error: `the engine exceeded ${AI_TIMEOUT_MS} ms` };
    if (error instanceof ModelError) return { evaluationCase, error: error.message };
    throw error;
  }
}

function buildRequest(input: { entry: AnalysisEntry } | { messages: string[] }): CompletionRequest {
  if ('entry' in input) return buildAnalysisRequest(input.entry, exerciseCatalogue);
  const turns = input.messages.map((content, index): ChatTurn => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    content,
  }));
  return buildChatRequest(turns, exerciseCatalogue);
}

function parseChatAnswer(output: string): ModelAnswer {
  const { crisis, reply, cards, miniPlan } = parseChatOutput(output, exerciseCatalogue);
  return {
    crisis,
    text: reply,
    exerciseIds: cards.filter((card) => card.type === 'exercise').map((card) => card.ref),
    distortions: [],
    planSteps: miniPlan?.steps.map((step) => step.text) ?? [],
  };
}

function parseAnalysisAnswer(output: string): ModelAnswer {
  const { breakdown, insights, prompts, ...labels } = parseAnalysisOutput(
    output,
    exerciseCatalogue,
  );
  return { ...labels, text: [breakdown, ...insights, ...prompts].join('\n'), planSteps: [] };
}
