import { type } from 'arktype';
import { EventSourceParserStream } from 'eventsource-parser/stream';

import {
  ModelError,
  type CompletionRequest,
  type ModelClient,
  type ModelErrorReason,
} from './model-client';

export interface EngineConfig {
  /** The engine's OpenAI-compatible API, ending in `/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  /** Defaults to `none`, because thinking delays the first sentence and uses up `maxTokens`. */
  reasoningEffort?: 'none' | 'low' | 'medium' | 'high';
}

// Low, because the crisis flag is sampled like any other token.
const TEMPERATURE = 0.3;
const MAX_EVENT_LENGTH = 1_000_000;
// Matches the wording of llama-server, vLLM and Ollama, which share no error code for it.
const CONTEXT_OVERFLOW_PATTERN = /context[ _](size|length)|maximum model length/i;

const chunkSchema = type('string.json.parse').to({
  choices: type({
    'delta?': { 'content?': 'string | null' },
    'finish_reason?': 'string | null',
  }).array(),
});

/** Creates a client of a self-hosted engine: llama-server, Ollama or vLLM. */
export function createHttpModelClient(config: EngineConfig): ModelClient {
  return {
    async *streamCompletion(request, signal) {
      try {
        yield* readContent(await openStream(config, request, signal));
      } catch (error) {
        signal.throwIfAborted();
        if (error instanceof ModelError) throw error;
        // The cause is omitted because a parser's error can quote the response.
        throw new ModelError('unavailable', 'the connection to the engine failed');
      }
    },
  };
}

async function openStream(
  config: EngineConfig,
  request: CompletionRequest,
  signal: AbortSignal,
): Promise<ReadableStream<string>> {
  const response = await fetch(`${config.baseUrl}/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(config.apiKey && { authorization: `Bearer ${config.apiKey}` }),
    },
    body: JSON.stringify({
      model: config.modelName,
      messages: [{ role: 'system', content: request.systemPrompt }, ...request.turns],
      response_format: {
        type: 'json_schema',
        json_schema: { name: request.outputName, strict: true, schema: request.outputSchema },
      },
      max_tokens: request.maxTokens,
      temperature: TEMPERATURE,
      reasoning_effort: config.reasoningEffort ?? 'none',
      stream: true,
    }),
    // A redirect would send the user's text to an address that the operator did not configure.
    redirect: 'manual',
    signal,
  });
  if (!response.ok || !response.body) {
    const reason = classifyFailure(response.status, await response.text());
    throw new ModelError(reason, `the engine responded with status ${response.status}`);
  }
  return response.body.pipeThrough(new TextDecoderStream());
}

function classifyFailure(status: number, body: string): ModelErrorReason {
  if (status === 429) return 'busy';
  if (status === 503) return 'unavailable';
  return status === 400 && CONTEXT_OVERFLOW_PATTERN.test(body) ? 'context_overflow' : 'failed';
}

async function* readContent(stream: ReadableStream<string>): AsyncIterable<string> {
  const parser = new EventSourceParserStream({ maxBufferSize: MAX_EVENT_LENGTH });
  for await (const { data } of stream.pipeThrough(parser)) {
    if (data === '[DONE]') return;
    const chunk = chunkSchema(data);
    if (chunk instanceof type.errors) {
      throw new ModelError('failed', 'the engine sent an error or an unknown event in mid-stream');
    }
    const [choice] = chunk.choices;
    if (choice?.finish_reason && choice.finish_reason !== 'stop') {
      throw new ModelError('truncated', 'the engine stopped before the output was complete');
    }
    if (choice?.delta?.content) yield choice.delta.content;
  }
  throw new ModelError('failed', 'the engine closed the stream before [DONE]');
}
