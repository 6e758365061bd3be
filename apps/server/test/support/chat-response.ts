import { apiErrorBodySchema, chatEventSchema, type ChatEvent } from '@cbt/core';
import { createParser } from 'eventsource-parser';

/** Reads a response of `POST /v1/chat`, and calls `onEvent` as each event arrives. */
export async function readChatResponse(response: Response, onEvent: (event: ChatEvent) => void) {
  const { status, headers, body } = response;
  const events: ChatEvent[] = [];
  if (!response.ok || !body) {
    return { status, headers, events, error: apiErrorBodySchema.assert(await response.json()) };
  }
  const parser = createParser({
    onEvent({ event, data }) {
      const chatEvent = chatEventSchema.assert({ event, data: JSON.parse(data) });
      events.push(chatEvent);
      onEvent(chatEvent);
    },
  });
  for await (const chunk of body.pipeThrough(new TextDecoderStream())) parser.feed(chunk);
  return { status, headers, events };
}

export function listSentences(events: ChatEvent[]) {
  return events.filter((event) => event.event === 'text').map(({ data }) => data.text);
}
