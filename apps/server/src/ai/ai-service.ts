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
import { GenerationController } from './generation-controller';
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
  disconnectSignal: AbortSignal;
}

/** Generation under the quota, the queue and the timeout. A request that fails is not counted. */
export interface AiService {
  analyseEntry(entry: AnalysisEntry, request: RequestContext): Promise<AnalysisResult>;
  streamReply(
    messages: ChatTurn[],
    request: RequestContext,
    onEvent: (event: ChatEvent) => void,
  ): Promise<ChatReply>;
  /** A request outlives its connection when the client disconnects. */
  waitForRequests(): Promise<void>;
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
  const activeRequests = new Set<Promise<unknown>>();

  async function runGeneration<Result>(
    kind: QuotaKind,
    { anonId, localDate, disconnectSignal }: RequestContext,
    generate: (context: GenerationContext, controller: GenerationController) => Promise<Result>,
  ): Promise<Result> {
    const reservation = await quotaService.reserveQuota({ anonId, kind, localDate });
    const { isSubscriber } = reservation;
    const controller = new GenerationController(disconnectSignal, timeoutMs);
    const context = { modelClient, isSubscriber, signal: controller.signal };
    try {
      return await queue.enqueueTask(() => generate(context, controller), context);
    } catch (error) {
      await reservation.releaseUsage();
      // Otherwise clients that disconnect could use the engine beyond the budget.
      if (!disconnectSignal.aborted) await reservation.releaseBudget();
      if (!(error instanceof ModelError)) throw error;
      throw new ApiError(apiErrorCodes[error.reason], error.message);
    } finally {
      controller.clearTimeout();
    }
  }

  function trackRequest<Result>(result: Promise<Result>): Promise<Result> {
    activeRequests.add(result);
    return result.finally(() => activeRequests.delete(result));
  }

  return {
    analyseEntry: (entry, request) =>
      trackRequest(
        runGeneration('analysis', request, (context) => generateAnalysis(entry, context)),
      ),

    streamReply(messages, request, onEvent) {
      const chatReply = runGeneration('message', request, (context, controller) =>
        generateChatReply(messages, context, {
          onEvent(event) {
            if (event.event === 'text') controller.restartTimeout();
            onEvent(event);
          },
          // The client has the whole text, so the request counts unless the engine now fails.
          onTextEnd: () => controller.ignoreDisconnect(),
        }),
      );
      return trackRequest(chatReply);
    },

    async waitForRequests() {
      await Promise.allSettled(activeRequests);
    },
  };
}
