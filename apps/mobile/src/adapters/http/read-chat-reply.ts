import { chatEventSchema, isBlank, type ChatEvent, type ChatReply } from '@cbt/core';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { findFailureByCode } from './read-failure';
import type { ChatOptions } from '../../services/ai-client';
import { RequestError } from '../../services/request-error';

type ChatListeners = Pick<ChatOptions, 'onCrisis' | 'onText'>;

function parseChatEvent({ event, data }: EventSourceMessage): ChatEvent {
  const parsedData: unknown = JSON.parse(data);
  return chatEventSchema.assert({ event, data: parsedData });
}

/** Reads server-sent events up to `done`. Rejects if the stream ends without it or it is empty. */
export async function readChatReply(
  response: Response,
  { onCrisis, onText }: ChatListeners,
): Promise<ChatReply> {
  if (!response.body) throw new RequestError('failed');
  let chatReply: ChatReply | undefined;
  const parser = createParser({
    onEvent(message) {
      const { event, data } = parseChatEvent(message);
      if (event === 'error') throw new RequestError(findFailureByCode(data.code) ?? 'failed');
      if (event === 'crisis' && data.crisis) onCrisis();
      if (event === 'text') onText(data.text);
      if (event === 'done') chatReply = data;
    },
  });

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  while (!chatReply) {
    const { done, value } = await reader.read();
    if (done) throw new RequestError('failed');
    parser.feed(decoder.decode(value, { stream: true }));
  }
  if (isBlank(chatReply.reply)) throw new RequestError('failed');
  return chatReply;
}
