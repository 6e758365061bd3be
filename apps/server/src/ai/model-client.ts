import type { ChatTurn } from '@cbt/core';

export type JsonSchema = Record<string, unknown>;

export interface CompletionRequest {
  systemPrompt: string;
  /** Alternating turns that start and end with the user. */
  turns: ChatTurn[];
  outputName: 'chat_reply' | 'analysis';
  outputSchema: JsonSchema;
  maxTokens: number;
}

export interface ModelClient {
  /**
   * Yields the output text as the engine generates it. Throws `ModelError` unless the output is
   * complete. Aborting `signal` or ending the iteration early cancels the generation.
   */
  streamCompletion(request: CompletionRequest, signal: AbortSignal): AsyncIterable<string>;
}

export type ModelErrorReason =
  | 'busy'
  | 'context_overflow'
  | 'failed'
  | 'malformed_output'
  | 'timeout'
  | 'truncated'
  | 'unavailable';

/** `message` is logged, so it must never quote a prompt, model output or an engine's error body. */
export class ModelError extends Error {
  override readonly name = 'ModelError';

  constructor(
    readonly reason: ModelErrorReason,
    message: string,
  ) {
    super(message);
  }
}
