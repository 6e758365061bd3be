import type { AnalysisEntry, AnalysisResult, ChatReply, ChatTurn, ReportRequest } from '@cbt/core';

interface RequestOptions {
  anonId: string;
  signal?: AbortSignal;
}

export interface ChatOptions extends RequestOptions {
  /** Called as soon as the server flags the reply, before its text. */
  onCrisis: () => void;
  /** Called with each further sentence of the reply. */
  onText: (text: string) => void;
}

/** The implementation enforces `AI_TIMEOUT_MS` and rejects an empty reply. */
export interface AiClient {
  chat: (messages: ChatTurn[], options: ChatOptions) => Promise<ChatReply>;
  analyse: (entry: AnalysisEntry, options: RequestOptions) => Promise<AnalysisResult>;
  sendReport: (report: ReportRequest, options: RequestOptions) => Promise<void>;
}
