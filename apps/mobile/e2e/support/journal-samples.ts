import { createPendingAnalysis, toLocalDate, type Analysis, type JournalEntry } from '@cbt/core';
import { buildAnalysis, buildEntry, TEST_NOW } from '@cbt/core/test/builders';

function buildDatedEntry(date: Date, overrides: Partial<JournalEntry>) {
  return buildEntry({ createdAt: date.toISOString(), localDate: toLocalDate(date), ...overrides });
}

export const fullEntry = buildDatedEntry(new Date(2027, 0, 8, 8, 12), {
  id: 'full',
  analysisId: 'analysis',
  emotions: [
    { name: 'anxious', before: 80, after: 45 },
    { name: 'ashamed', before: 55, after: 20 },
  ],
  bodySensations: 'Tight chest, hot face.',
  evidenceFor: 'She gave no reason.',
  evidenceAgainst: 'She praised my report on Tuesday, and she moved two other meetings as well.',
  newPerspective: 'Her week is busy. If I’m unsure, I can ask.',
  distortions: ['mind-reading'],
});

export const shortEntry = buildDatedEntry(new Date(2027, 0, 6, 21, 40), {
  id: 'short',
  situation: 'Cancelled dinner because I was worn out.',
  automaticThoughts: 'I always let people down.',
  emotions: [{ name: 'sad', before: 70, after: 40 }],
});

export const longEntry = buildEntry({
  id: 'long',
  situation: 'The meeting ran on and nobody asked what I thought. '.repeat(76),
  automaticThoughts: 'I should have said something, and now it is too late. '.repeat(74),
  emotions: [
    'homesick for somewhere i have never been',
    'overwhelmed',
    'angry',
    'calm',
    'numb',
  ].map((name) => ({ name, before: 100, after: 100 })),
});

export const olderEntries = [new Date(2027, 0, 2, 17, 5), new Date(2026, 11, 14, 9, 30)].map(
  (date) =>
    buildDatedEntry(date, {
      situation: 'Came back to 140 unread emails.',
      automaticThoughts: 'I’ll never catch up.',
      emotions: [{ name: 'overwhelmed', before: 85 }],
    }),
);

export function buildDraft(situation = 'Couldn’t sleep before the presentation') {
  return buildEntry({ status: 'draft', situation, automaticThoughts: '', emotions: [] });
}

export function buildFullAnalysis(overrides: Partial<Analysis> = {}) {
  return buildAnalysis({
    id: 'analysis',
    entryId: fullEntry.id,
    analysedFields: createPendingAnalysis(fullEntry, TEST_NOW).analysedFields,
    breakdown:
      'A meeting moved with no reason given, and your mind filled the gap with the answer you fear most.',
    distortions: ['mind-reading', 'catastrophising'],
    insights: [
      'The evidence you listed against the thought is recent and specific. The evidence for it is a feeling.',
    ],
    ...overrides,
  });
}
