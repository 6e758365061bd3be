import { analysisRequestSchema, chatRequestSchema } from '@cbt/core';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { AiService } from './ai-service';
import { ChatEventStream } from './chat-event-stream';
import { ApiError } from '../http/api-error';
import { toApiError } from '../http/error-handler';
import { parseBody } from '../http/parse-body';

export function registerAiRoutes(scope: FastifyInstance, aiService: AiService): void {
  scope.post('/v1/analyses', (request, reply) => {
    const { entry, localDate } = parseBody(analysisRequestSchema, request.body);
    const disconnectSignal = createDisconnectSignal(reply);
    return aiService.analyseEntry(entry, { anonId: request.anonId, localDate, disconnectSignal });
  });

  scope.post('/v1/chat', async (request, reply) => {
    const { messages, localDate } = parseBody(chatRequestSchema, request.body);
    if (!messages.some(({ role }) => role === 'user')) {
      throw new ApiError('invalid_input', 'messages must include one whose role is user');
    }
    const disconnectSignal = createDisconnectSignal(reply);
    const stream = new ChatEventStream(reply);
    try {
      const chatReply = await aiService.streamReply(
        messages,
        { anonId: request.anonId, localDate, disconnectSignal },
        (event) => stream.sendEvent(event),
      );
      stream.sendEvent({ event: 'done', data: chatReply });
    } catch (error) {
      if (!stream.hasStarted) throw error;
      if (!disconnectSignal.aborted) request.log.error({ err: error }, 'chat failed in mid-stream');
      stream.sendEvent({ event: 'error', data: toApiError(error).toBody() });
    }
    return reply;
  });
}

// Fastify's `request.signal` follows the request stream, which closes once the body is read.
function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  function abortRequest(): void {
    // Nobody receives this error. Its 4xx status keeps a disconnection out of the error log.
    controller.abort(new ApiError('invalid_input', 'the client closed the connection'));
  }
  if (response.destroyed) abortRequest();
  else response.once('close', abortRequest);
  return controller.signal;
}
