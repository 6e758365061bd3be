import {
  AI_TIMEOUT_MS,
  type AnalysisEntry,
  type AnalysisResult,
  type ApiErrorCode,
  type ChatEvent,
  type ChatReply,
  type ChatTurn,
  type LocalDate,
  type QuotaKind,
} from '@cbt/core';

import { createEngineQueue, type QueueLimits } from './engine-queue';
import { generateAnalysis } from './generate-analysis';
import { generateChatReply } from './generate-chat-reply';
import type { GenerationContext } from './generation-context';
import { ModelError, type ModelClient, type ModelErrorReason } from './model-client';
import { ApiError } from '../http/api-error';
import type { QuotaService } from '../quota/quota-service';

export interface AiLimits extends QueueLimits {
  /** The limit for a whole analysis, and for each gap in the text of a chat reply. */
  timeoutMs: number;
}

export const defaultAiLimits: AiLimits = {
  concurrency: 4,
  maxQueueSize: 32,
  maxWaitMs: 15_000,
  timeoutMs: AI_TIMEOUT_MS,
};

interface RequestContext {
  anonId: string;
  localDate: LocalDate;
  signal: AbortSignal;
}

/** Generation under the quota, the queue and the timeout. A request that fails is not counted. */
export interface AiService {
  analyseEntry(entry: AnalysisEntry, request: RequestContext): Promise<AnalysisResult>;
  streamReply(
    messages: ChatTurn[],
    request: RequestContext,
    onEvent: (event: ChatEvent) => void,
  ): Promise<ChatReply>;
}

interface AiServiceOptions {
  modelClient: ModelClient;
  quotaService: QuotaService;
  aiLimits?: Partial<AiLimits>;
}

const apiErrorCodes: Record<ModelErrorReason, ApiErrorCode> = {
  busy: 'busy',
  context_overflow: 'engine_failure',
  failed: 'engine_failure',
  malformed_output: 'engine_failure',
  timeout: 'engine_timeout',
  truncated: 'engine_failure',
  unavailable: 'unavailable',
};

export function createAiService(options: AiServiceOptions): AiService {
  const { modelClient, quotaService } = options;
  const { timeoutMs, ...queueLimits } = { ...defaultAiLimits, ...options.aiLimits };
  const queue = createEngineQueue(queueLimits);

  async function runGeneration<Result>(
    kind: QuotaKind,
    { anonId, localDate, signal: requestSignal }: RequestContext,
    generate: (context: GenerationContext, timer: NodeJS.Timeout) => Promise<Result>,
  ): Promise<Result> {
    const reservation = await quotaService.reserveQuota({ anonId, kind, localDate });
    const { isSubscriber } = reservation;
    const timeoutController = new AbortController();
    const timer = setTimeout(() => {
      timeoutController.abort(new ModelError('timeout', `the engine exceeded ${timeoutMs} ms`));
    }, timeoutMs);
    const signal = AbortSignal.any([requestSignal, timeoutController.signal]);
    const context = { modelClient, isSubscriber, signal };
    try {
      return await queue.enqueueTask(() => generate(context, timer), context);
    } catch (error) {
      await reservation.release();
      if (!(error instanceof ModelError)) throw error;
      throw new ApiError(apiErrorCodes[error.reason], error.message);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    analyseEntry: (entry, request) =>
      runGeneration('analysis', request, (context) => generateAnalysis(entry, context)),

    streamReply: (messages, request, onEvent) =>
      runGeneration('message', request, (context, timer) =>
        generateChatReply(messages, context, (event) => {
          if (event.event === 'text') timer.refresh();
          onEvent(event);
        }),
      ),
  };
}
