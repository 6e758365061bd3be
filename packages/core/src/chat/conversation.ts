import { type } from 'arktype';

import { baseRecordSchema, timestampSchema } from '../common';
import { proposedPlanSchema } from './mini-plan';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_CONTEXT_MESSAGES = 20;

export const conversationSchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  title: 'string',
  unsentText: 'string',
});
export type Conversation = typeof conversationSchema.infer;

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
