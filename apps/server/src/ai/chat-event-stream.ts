import type { ChatEvent } from '@cbt/core';
import type { FastifyReply } from 'fastify';
import { PassThrough } from 'node:stream';

const EVENT_STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  // Stops nginx from buffering the response.
  'x-accel-buffering': 'no',
};

/** Starts the response at the first event, so that an earlier failure can set the HTTP status. */
export class ChatEventStream {
  readonly #reply: FastifyReply;
  #body: PassThrough | undefined;

  constructor(reply: FastifyReply) {
    this.#reply = reply;
  }

  get hasStarted(): boolean {
    return this.#body !== undefined;
  }

  sendEvent({ event, data }: ChatEvent): void {
    if (!this.#body) {
      this.#body = new PassThrough();
      void this.#reply.headers(EVENT_STREAM_HEADERS).send(this.#body);
    }
    this.#body.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    if (event === 'done' || event === 'error') this.#body.end();
  }
}
