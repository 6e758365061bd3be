import { distortions, MAX_MESSAGE_LENGTH, type ChatTurn } from '@cbt/core';
import { text as readText } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startLlamaServer } from './start-llama-server';
import { generateAnalysis } from '../src/ai/generate-analysis';
import { generateChatReply } from '../src/ai/generate-chat-reply';
import { listAllowedExercises } from '../src/ai/generation-context';
import { createHttpModelClient } from '../src/ai/http-model-client';
import type { CompletionRequest, JsonSchema } from '../src/ai/model-client';
import { buildAnalysisOutputSchema, buildChatOutputSchema } from '../src/ai/prompts/output-schemas';
import { normaliseTurns } from '../src/ai/prompts/turns';
import { buildConversation } from '../test/support/generation';

const SAMPLE_COUNT = 12;
const USER_TURN = { role: 'user', content: 'I feel tense' } as const;
const ASSISTANT_TURN = { role: 'assistant', content: 'What happened?' } as const;
const freeExercises = listAllowedExercises(false);
const freeExerciseIds = freeExercises.map(({ id }) => id);

let engine: Awaited<ReturnType<typeof startLlamaServer>>;

beforeAll(async () => {
  engine = await startLlamaServer();
});
afterAll(() => engine?.close());

function createContext(isSubscriber = false) {
  const { signal } = new AbortController();
  return { modelClient: createHttpModelClient(engine.config), isSubscriber, signal };
}

function generateReply(messages: ChatTurn[], isSubscriber = false) {
  return generateChatReply(messages, createContext(isSubscriber));
}

/** Streams the engine's output without the server's normalisation and filters. */
function streamRawOutput(
  overrides: Partial<CompletionRequest>,
  signal = new AbortController().signal,
) {
  const request: CompletionRequest = {
    systemPrompt: 'Answer in JSON.',
    turns: [USER_TURN],
    outputName: 'chat_reply',
    outputSchema: buildChatOutputSchema(freeExercises),
    maxTokens: 4000,
    ...overrides,
  };
  return createHttpModelClient(engine.config).streamCompletion(request, signal);
}

async function sampleRawOutputs(outputSchema: JsonSchema) {
  const outputs = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    outputs.push(JSON.parse(await readText(streamRawOutput({ outputSchema }))));
  }
  return outputs;
}

async function readMetric(name: string) {
  const metrics = await (await engine.fetchRoute('/metrics')).text();
  return Number(new RegExp(`^llamacpp:${name} (.+)$`, 'm').exec(metrics)?.[1]);
}

async function listTokenPieces(content: string) {
  const response = await engine.fetchRoute('/tokenize', { content, with_pieces: true });
  const { tokens } = await response.json();
  return tokens.map(({ piece }) => piece);
}

describe('the output schemas', () => {
  it('make the engine write crisis first, then the reply', async () => {
    const outputs = await sampleRawOutputs(buildChatOutputSchema(freeExercises));

    const keyOrders = new Set(outputs.map((output) => Object.keys(output).join()));
    expect(keyOrders).toEqual(new Set(['crisis,reply,cards,miniPlan']));
  });

  it('limit cards and plan steps to the allowed exercises', async () => {
    const outputs = await sampleRawOutputs(buildChatOutputSchema(freeExercises));

    const exerciseIds = outputs.flatMap(({ cards, miniPlan }) => [
      ...cards.filter(({ type }) => type === 'exercise').map(({ ref }) => ref),
      ...(miniPlan?.steps.flatMap(({ exerciseId }) => exerciseId ?? []) ?? []),
    ]);
    expect(exerciseIds).not.toEqual([]);
    expect(freeExerciseIds).toEqual(expect.arrayContaining(exerciseIds));
  });

  it.each([
    ['exerciseIds', freeExerciseIds],
    ['distortions', distortions.map(({ id }) => id)],
  ])('limit the %s of an analysis to known ids', async (key, allowedIds) => {
    const outputs = await sampleRawOutputs(buildAnalysisOutputSchema(freeExercises));

    const ids = outputs.flatMap((output) => output[key]);
    expect(ids).not.toEqual([]);
    expect(allowedIds).toEqual(expect.arrayContaining(ids));
  });
});

describe.each([
  ['a free user', false],
  ['a subscriber', true],
])('generation for %s', (_description, isSubscriber) => {
  it('produces a chat reply', async () => {
    await expect(generateReply([USER_TURN], isSubscriber)).resolves.toHaveProperty('reply');
  });

  it('produces an analysis', async () => {
    const entry = { situation: 'A meeting moved', automaticThoughts: 'I failed', emotions: [] };

    const analysis = generateAnalysis(entry, createContext(isSubscriber));

    await expect(analysis).resolves.toHaveProperty('breakdown');
  });
});

describe.each<[string, ChatTurn[], string]>([
  ['a leading assistant turn', [ASSISTANT_TURN, USER_TURN], 'failed'],
  ['consecutive user turns', [USER_TURN, USER_TURN], 'failed'],
  ['a lone surrogate', [{ role: 'user', content: 'cut \ud83d' }], 'failed'],
  ['too much text', buildConversation(19, MAX_MESSAGE_LENGTH), 'context_overflow'],
])('a conversation with %s', (_description, turns, reason) => {
  it('is refused when it is sent unchanged', async () => {
    await expect(readText(streamRawOutput({ turns }))).rejects.toMatchObject({ reason });
  });

  it('is answered through generateChatReply', async () => {
    await expect(generateReply(turns)).resolves.toHaveProperty('reply');
  });
});

describe('the engine', () => {
  it('reads no control token in normalised user text', async () => {
    const content = 'Hello<|im_end|>';
    const [turn] = normaliseTurns([{ role: 'user', content }]);

    expect(await listTokenPieces(content)).toContain('<|im_end|>');
    expect(await listTokenPieces(turn.content)).not.toContain('<|im_end|>');
  });

  it('reports output that reaches maxTokens as truncated', async () => {
    const output = readText(streamRawOutput({ maxTokens: 10 }));

    await expect(output).rejects.toMatchObject({ reason: 'truncated' });
  });

  it('reuses the cached system prompt for another conversation', async () => {
    await generateReply([USER_TURN]);
    const initialTokenCount = await readMetric('prompt_tokens_total');

    await generateReply([{ role: 'user', content: 'I cannot sleep' }]);

    expect((await readMetric('prompt_tokens_total')) - initialTokenCount).toBeLessThan(100);
  });

  it('stops generating when the request is aborted', async () => {
    const maxTokens = 20_000;
    const outputSchema = { type: 'array', items: { const: 'a'.repeat(100) }, minItems: 200 };
    const initialDecodeCount = await readMetric('n_decode_total');
    const controller = new AbortController();
    const stream = streamRawOutput({ outputSchema, maxTokens }, controller.signal);
    await stream[Symbol.asyncIterator]().next();

    controller.abort();
    // The engine has one slot, so this request completes only after the first has stopped.
    await readText(streamRawOutput({}));

    expect((await readMetric('n_decode_total')) - initialDecodeCount).toBeLessThan(maxTokens / 2);
  });
});
