import { type } from 'arktype';

import type { ChatReply, ChatTurn } from '../api';
import { baseRecordSchema, generateId, isBlank, timestampSchema } from '../common';
import { findExercise, type Exercise } from '../exercises';
import { proposedPlanSchema, removeUnknownExercises } from './mini-plan';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_CONTEXT_MESSAGES = 20;

export const cardSchema = type({ type: "'exercise' | 'plan'", ref: 'string' });
export type MessageCard = typeof cardSchema.infer;

export const messageSchema = baseRecordSchema.merge({
  conversationId: 'string',
  createdAt: timestampSchema,
  // Orders a conversation's messages. `createdAt` cannot, because the clock can be set back.
  sequenceNumber: 'number.integer >= 0',
  role: "'user' | 'assistant'",
  text: 'string',
  cards: cardSchema.array(),
  'miniPlan?': proposedPlanSchema,
  crisis: 'boolean',
  state: "'sending' | 'sent' | 'failed'",
});
export type Message = typeof messageSchema.infer;

/** A message before storage has appended it to its conversation. */
export type UnsequencedMessage = Omit<Message, 'sequenceNumber'>;

/** The device's own answer to "Breathe with me". Its exercise is free. */
export const breathingReply: ChatReply = {
  crisis: false,
  reply: 'Let’s slow things down together. Get comfortable, and start whenever you’re ready.',
  cards: [{ type: 'exercise', ref: 'anx-box-breath' }],
};

export function createUserMessage(
  { conversationId, text, crisis }: Pick<Message, 'conversationId' | 'text' | 'crisis'>,
  now: Date,
): UnsequencedMessage {
  return {
    id: generateId(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    conversationId,
    role: 'user',
    text: text.trim(),
    cards: [],
    crisis,
    state: 'sending',
  };
}

/** Drops references to exercises that this version lacks. The reply inherits a crisis flag. */
export function createReplyMessage(
  userMessage: UnsequencedMessage,
  { reply, crisis, cards, miniPlan }: ChatReply,
  now: Date,
): UnsequencedMessage {
  return {
    id: generateId(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    conversationId: userMessage.conversationId,
    role: 'assistant',
    text: reply.trim(),
    cards: cards.filter((card) => (card.type === 'plan' ? miniPlan : findExercise(card.ref))),
    ...(miniPlan && { miniPlan: removeUnknownExercises(miniPlan) }),
    crisis: crisis || userMessage.crisis,
    state: 'sent',
  };
}

export function listCardExercises({ cards }: UnsequencedMessage): Exercise[] {
  return cards
    .filter((card) => card.type === 'exercise')
    .flatMap((card) => findExercise(card.ref) ?? []);
}

/** The text of `reply` and the title of each of its cards, for a screen reader. */
export function describeReply(reply: Message): string {
  const lines = listCardExercises(reply).map(({ title }) => `Exercise: ${title}.`);
  if (reply.miniPlan) lines.push(`Mini-plan: ${reply.miniPlan.title}.`);
  return [reply.text, ...lines].join(' ');
}

/** Includes a proposed plan, so that the model can answer a message about one of its steps. */
function formatTurnContent({ text, miniPlan }: UnsequencedMessage): string {
  if (!miniPlan) return text.trim();
  const stepLines = miniPlan.steps.map((step, stepIndex) => `${stepIndex + 1}. ${step.text}`);
  return [text.trim(), miniPlan.title, ...stepLines].join('\n');
}

/** The server refuses a request with a blank or over-long turn, even one that it wrote itself. */
export function createChatTurns(messages: readonly UnsequencedMessage[]): ChatTurn[] {
  return messages
    .filter(({ text }) => !isBlank(text))
    .slice(-MAX_CONTEXT_MESSAGES)
    .map((message) => ({
      role: message.role,
      content: formatTurnContent(message).slice(0, MAX_MESSAGE_LENGTH),
    }));
}
