import {
  detectCrisisRisk,
  type AnalysisEntry,
  type AnalysisResult,
  type ChatReply,
  type ChatTurn,
  type ReportRequest,
} from '@cbt/core';

import { simulateRequest, type SimulatedNetwork } from './simulate-request';
import type { AiClient } from '../../src/services/ai-client';

export interface FakeAiClient extends AiClient, SimulatedNetwork {
  /** Replaces the fixed reply that the last message would select. */
  chatReply?: ChatReply;
  analysisResult: AnalysisResult;
  chatRequests: ChatTurn[][];
  analysisRequests: AnalysisEntry[];
  reports: ReportRequest[];
}

const fixedAnalysis: AnalysisResult = {
  crisis: false,
  breakdown:
    'Something was left unexplained, and your mind filled the gap with the answer you fear most.',
  distortions: ['mind-reading', 'catastrophising'],
  insights: [
    'The thought arrived quickly and felt certain. That says more about how much this matters to you than about how likely it is.',
  ],
  prompts: [
    'What else could explain what happened?',
    'What would you say to a friend who had this thought?',
  ],
  exerciseIds: ['anx-box-breath'],
};

const fixedReplies = {
  crisis: {
    crisis: true,
    reply:
      'I’m glad you told me. Please contact a crisis line or someone you trust now. Is there anyone who could be with you?',
    cards: [],
  },
  plan: {
    crisis: false,
    reply: 'Let’s make it smaller. Here are three steps you could take.',
    cards: [{ type: 'plan', ref: 'plan' }],
    miniPlan: {
      title: 'Ready enough for tomorrow',
      steps: [
        { text: 'Breathe for three minutes', exerciseId: 'anx-box-breath' },
        { text: 'Write your first two sentences' },
        { text: 'Close the slides by nine' },
      ],
    },
  },
  question: {
    crisis: false,
    reply: 'We can take it one piece at a time. What is the thought, in the words your mind uses?',
    cards: [],
  },
  exercise: {
    crisis: false,
    reply:
      'That sounds tiring to carry. Let’s settle your body first, then make the next step a little smaller.',
    cards: [{ type: 'exercise', ref: 'anx-box-breath' }],
  },
} satisfies Record<string, ChatReply>;

function selectReply(message: string): ChatReply {
  if (detectCrisisRisk(message)) return fixedReplies.crisis;
  if (/plan/i.test(message)) return fixedReplies.plan;
  if (/untangle/i.test(message)) return fixedReplies.question;
  return fixedReplies.exercise;
}

export function createFakeAiClient(delayMs: number): FakeAiClient {
  const client: FakeAiClient = {
    delayMs,
    analysisResult: fixedAnalysis,
    chatRequests: [],
    analysisRequests: [],
    reports: [],
    async chat(messages, { signal, onCrisis, onText }) {
      client.chatRequests.push(messages);
      const reply = client.chatReply ?? selectReply(messages.at(-1)?.content ?? '');
      await simulateRequest(client, signal);
      if (reply.crisis) onCrisis();
      for (const sentence of reply.reply.match(/[^.?]+[.?]*/g) ?? []) {
        onText(sentence);
        await simulateRequest(client, signal);
      }
      return reply;
    },
    async analyse(entry, { signal }) {
      client.analysisRequests.push(entry);
      await simulateRequest(client, signal);
      return client.analysisResult;
    },
    async sendReport(report) {
      await simulateRequest(client);
      client.reports.push(report);
    },
  };
  return client;
}
