import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { createFakeOutput } from '../../dev/fake-model-client';
import type { CompletionRequest, JsonSchema } from '../../src/ai/model-client';

const TOKEN_LENGTH = 4;

// The statuses and error objects are those of llama-server.
const refusals = {
  loading: { code: 503, type: 'unavailable_error', message: 'Loading model' },
  overflow: {
    code: 400,
    type: 'exceed_context_size_error',
    message: 'request exceeds the available context size',
  },
  'server-error': { code: 500, type: 'server_error', message: 'Failed to parse input' },
};

export interface EngineScript {
  /** Raw text, or an object to serialise. Defaults to the fake model's output. */
  output?: string | object;
  /** Defaults to no delay. A token is four characters. */
  tokensPerSecond?: number;
  /** Responds with an error status instead of a stream. */
  refusal?: keyof typeof refusals;
  /** Interrupts the stream. A stall lasts until `resumeStreams` is called or the client leaves. */
  fault?: 'stall' | 'error' | 'truncation' | 'disconnect';
  /** The fault follows the first occurrence of this text. Defaults to the start of the output. */
  faultAfter?: string;
}

interface EngineRequest {
  headers: IncomingHttpHeaders;
  body: {
    messages: CompletionRequest['turns'];
    response_format: { json_schema: { name: CompletionRequest['outputName']; schema: JsonSchema } };
  };
  /** True once the client has closed the connection before the end of the response. */
  isCancelled: boolean;
}

export type MockEngine = Awaited<ReturnType<typeof startMockEngine>>;

/**
 * Starts an OpenAI-compatible engine on a loopback port. Each request follows the next script
 * passed to `enqueueScripts`, or else `defaultScript`. The caller must call `close`.
 */
export async function startMockEngine(defaultScript: EngineScript = {}) {
  const scripts: EngineScript[] = [];
  const requests: EngineRequest[] = [];
  const resumeCallbacks: (() => void)[] = [];

  async function sendResponse(response: ServerResponse, request: EngineRequest) {
    const script = scripts.shift() ?? defaultScript;
    // Real engines quote their input in errors, which the server must not pass on or log.
    const input = request.body.messages.at(-1)?.content;
    if (script.refusal) {
      const error = { ...refusals[script.refusal], input };
      return response.writeHead(error.code).end(JSON.stringify({ error }));
    }

    const output = createOutput(script, request);
    const { fault, faultAfter = '', tokensPerSecond } = script;
    const faultIndex = output.indexOf(faultAfter) + faultAfter.length;
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    response.write(formatChunk({ role: 'assistant', content: null }));
    await streamTokens(response, output.slice(0, faultIndex), tokensPerSecond);
    if (fault === 'error') return response.end(formatEvent({ error: { code: 500, input } }));
    if (fault === 'truncation') return finishStream(response, 'length');
    if (fault === 'disconnect') return response.socket?.end();
    if (fault === 'stall') await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    await streamTokens(response, output.slice(faultIndex), tokensPerSecond);
    finishStream(response, 'stop');
  }

  const server = createServer(async (message, response) => {
    const body = JSON.parse(await readText(message));
    const request = { headers: message.headers, body, isCancelled: false };
    requests.push(request);
    response.on('close', () => {
      request.isCancelled = !response.writableEnded;
    });
    await sendResponse(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    /** The argument for `createHttpModelClient`. */
    config: { baseUrl: `http://127.0.0.1:${port}/v1`, modelName: 'mock' },
    requests,
    enqueueScripts(...nextScripts: EngineScript[]) {
      scripts.push(...nextScripts);
    },
    /** Resumes the `streamCount` streams that have been stalled longest. */
    resumeStreams(streamCount = Infinity) {
      for (const resumeStream of resumeCallbacks.splice(0, streamCount)) resumeStream();
    },
    closeConnections() {
      server.closeAllConnections();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createOutput({ output }: EngineScript, { body }: EngineRequest) {
  if (typeof output === 'object') return JSON.stringify(output);
  const outputName = body.response_format.json_schema.name;
  return output ?? createFakeOutput({ outputName, turns: body.messages });
}

/** Each token is due at a fixed offset from the start, so that late timers do not accumulate. */
async function streamTokens(response: ServerResponse, text: string, tokensPerSecond = Infinity) {
  let dueTimeMs = performance.now();
  for (let index = 0; index < text.length && !response.destroyed; index += TOKEN_LENGTH) {
    dueTimeMs += 1000 / tokensPerSecond;
    const delayMs = dueTimeMs - performance.now();
    if (delayMs > 0) await setTimeout(delayMs);
    response.write(formatChunk({ content: text.slice(index, index + TOKEN_LENGTH) }));
  }
}

function finishStream(response: ServerResponse, finishReason: string) {
  response.write(formatChunk({}, finishReason));
  response.write(formatEvent({ choices: [], usage: {} }));
  response.end('data: [DONE]\n\n');
}

function formatChunk(delta: object, finishReason: string | null = null) {
  return formatEvent({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

function formatEvent(data: object) {
  return `data: ${JSON.stringify(data)}\n\n`;
}
