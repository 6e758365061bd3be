import { analysisResultSchema, isBlank, toLocalDate } from '@cbt/core';

import type { ApiClient } from './api-client';
import { readChatReply } from './read-chat-reply';
import type { AiClient } from '../../services/ai-client';
import type { Clock } from '../../services/device';
import { RequestError } from '../../services/request-error';

export function createHttpAiClient(api: ApiClient, clock: Clock): AiClient {
  return {
    chat(messages, { anonId, signal, onCrisis, onText }) {
      const body = { messages, localDate: toLocalDate(clock.now()) };
      const request = { path: '/v1/chat', anonId, body, signal };
      return api.sendRequest(request, (response, restartTimeout) =>
        readChatReply(response, {
          onCrisis,
          onText(text) {
            if (!isBlank(text)) restartTimeout();
            onText(text);
          },
        }),
      );
    },
    async analyse(entry, { anonId, signal }) {
      const body = { entry, localDate: toLocalDate(clock.now()) };
      const request = { path: '/v1/analyses', anonId, body, signal };
      const analysis = await api.requestJson(request, analysisResultSchema);
      if (isBlank(analysis.breakdown) && !analysis.crisis) throw new RequestError('failed');
      return analysis;
    },
    sendReport(report, { anonId, signal }) {
      const request = { path: '/v1/reports', anonId, body: report, signal };
      return api.sendRequest(request, () => Promise.resolve());
    },
  };
}
