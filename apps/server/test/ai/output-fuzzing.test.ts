import { analysisResultSchema, chatRequestSchema } from '@cbt/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { generateAnalysis } from '../../src/ai/generate-analysis';
import { ModelError } from '../../src/ai/model-client';
import { listSentences } from '../support/chat-response';
import { TEST_ENTRY } from '../support/create-ai-test-server';
import {
  buildAnalysisOutput,
  buildChatOutput,
  createGenerationContext,
  generateFromTokens,
} from '../support/generation';
import { TEST_DATE } from '../support/test-clock';

const FUZZ_OPTIONS = { numRuns: 500 };

const syntaxArbitrary = fc.constantFrom(
  '. ',
  '?',
  '"',
  '\\',
  '\n',
  '}',
  '```',
  '。',
  '😔',
  '\ud83d',
);
const textArbitrary = fc.string({ unit: fc.oneof(syntaxArbitrary, fc.string({ unit: 'binary' })) });
const replyArbitrary = fc
  .array(fc.oneof(textArbitrary, fc.constantFrom(' I am a therapist. ', 'word '.repeat(150))))
  .map((parts) => `Hello. ${parts.join('')}`);
const tokenLengthArbitrary = fc.integer({ min: 1, max: 12 });

function splitTokens(output: string, tokenLength: number) {
  return output.match(new RegExp(`.{1,${tokenLength}}`, 'gs')) ?? [];
}

function escapeNonAscii(json: string) {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Generates a valid output with one field or one range of characters replaced. */
function createCorruptOutputArbitrary(buildOutput: (overrides?: object) => string) {
  const output = buildOutput();
  return fc.oneof(
    fc
      .tuple(fc.constantFrom(...Object.keys(JSON.parse(output))), fc.jsonValue())
      .map(([key, value]) => buildOutput({ [key]: value })),
    fc
      .tuple(fc.nat(output.length), textArbitrary, fc.nat(output.length))
      .map(([start, text, end]) => output.slice(0, start) + text + output.slice(end)),
  );
}

describe('any reply', () => {
  it('is the concatenation of its text events', async () => {
    const property = fc.asyncProperty(
      replyArbitrary,
      tokenLengthArbitrary,
      async (reply, length) => {
        const result = await generateFromTokens(splitTokens(buildChatOutput({ reply }), length));

        expect(listSentences(result.events).join('')).toBe(result.reply);
      },
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });

  it('does not depend on token boundaries or escaping', async () => {
    const property = fc.asyncProperty(
      replyArbitrary,
      tokenLengthArbitrary,
      async (reply, length) => {
        const output = buildChatOutput({ reply });

        const result = await generateFromTokens(splitTokens(escapeNonAscii(output), length));

        expect(result).toEqual(await generateFromTokens([output]));
      },
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });

  it('is valid as a turn of the next request', async () => {
    const property = fc.asyncProperty(replyArbitrary, async (reply) => {
      const result = await generateFromTokens([buildChatOutput({ reply })]);

      const messages = [{ role: 'assistant', content: result.reply }];
      expect(chatRequestSchema.allows({ messages, localDate: TEST_DATE })).toBe(true);
    });

    await fc.assert(property, FUZZ_OPTIONS);
  });
});

describe('corrupt output', () => {
  it('gives a consistent chat reply or a ModelError', async () => {
    const outputArbitrary = createCorruptOutputArbitrary(buildChatOutput);
    const property = fc.asyncProperty(outputArbitrary, tokenLengthArbitrary, (output, length) =>
      generateFromTokens(splitTokens(output, length)).then(
        ({ events, reply }) => reply !== '' && listSentences(events).join('') === reply,
        (error) => error instanceof ModelError,
      ),
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });

  it('gives a valid analysis or a ModelError', async () => {
    const property = fc.asyncProperty(createCorruptOutputArbitrary(buildAnalysisOutput), (output) =>
      generateAnalysis(TEST_ENTRY, createGenerationContext([output])).then(
        (analysis) => analysisResultSchema.allows(analysis),
        (error) => error instanceof ModelError,
      ),
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });
});
