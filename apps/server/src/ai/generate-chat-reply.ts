import {
  detectCrisisRisk,
  type ChatEvent,
  type ChatReply,
  type ChatTurn,
  type Exercise,
} from '@cbt/core';

import { listAllowedExercises, type GenerationContext } from './generation-context';
import { ModelError } from './model-client';
import { parseChatOutput } from './output/chat-output';
import { ReplyDecoder } from './output/reply-decoder';
import { ReplyText } from './output/reply-text';
import { buildChatRequest } from './prompts/chat-request';
import { normaliseTurns } from './prompts/turns';

interface ReplyListeners {
  /** Receives one `crisis` event, and then a `text` event for each sentence. */
  onEvent?: (event: ChatEvent) => void;
  /** Called after the last streamed sentence, while the model still writes the cards and plan. */
  onTextEnd?: () => void;
}

/** The result's `crisis` can turn true late, if an unconstrained model writes it after the reply. */
export async function generateChatReply(
  messages: readonly ChatTurn[],
  context: GenerationContext,
  { onEvent, onTextEnd }: ReplyListeners = {},
): Promise<ChatReply> {
  const exercises = listAllowedExercises(context.isSubscriber);
  // Earlier turns were checked when they were answered. Checking them would flag every later reply.
  let crisis = detectCrisisRisk(normaliseTurns(messages).at(-1)?.content ?? '');
  let isCrisisReported = false;

  function reportCrisis(modelCrisis: boolean): void {
    crisis ||= modelCrisis;
    if (!isCrisisReported) onEvent?.({ event: 'crisis', data: { crisis } });
    isCrisisReported = true;
  }

  const decoder = new ReplyDecoder();
  const replyText = new ReplyText((text) => onEvent?.({ event: 'text', data: { text } }));
  let output = '';
  let isReplyStreamed = false;
  for await (const token of streamChatOutput(messages, exercises, context)) {
    output += token;
    const fragment = decoder.push(token);
    if (!fragment) continue;
    isReplyStreamed = true;
    reportCrisis(fragment.crisis);
    replyText.push(fragment.text);
    if (fragment.isLast) {
      replyText.finish();
      onTextEnd?.();
    }
  }

  const parsedOutput = parseChatOutput(output, exercises);
  reportCrisis(parsedOutput.crisis);
  if (!isReplyStreamed) replyText.push(parsedOutput.reply);
  const reply = replyText.finish();
  if (reply === '') throw new ModelError('malformed_output', 'the reply has no usable sentence');
  return { ...parsedOutput, crisis, reply };
}

/** Retries with the newer half of `messages` for as long as they overflow the engine's context. */
async function* streamChatOutput(
  messages: readonly ChatTurn[],
  exercises: readonly Exercise[],
  context: GenerationContext,
): AsyncIterable<string> {
  const request = buildChatRequest(messages, exercises);
  try {
    yield* context.modelClient.streamCompletion(request, context.signal);
  } catch (error) {
    const isOverflow = error instanceof ModelError && error.reason === 'context_overflow';
    const newerMessages = messages.slice(Math.ceil(messages.length / 2));
    if (!isOverflow || !newerMessages.some(({ role }) => role === 'user')) throw error;
    yield* streamChatOutput(newerMessages, exercises, context);
  }
}
