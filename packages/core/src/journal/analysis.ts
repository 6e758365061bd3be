import { type } from 'arktype';

import { baseRecordSchema, generateId, timestampSchema } from '../common';
import { hasSameTextAndEmotions } from './entry-content';
import { entryTextFields, journalEntrySchema, type JournalEntry } from './journal-entry';

export const analysisResultSchema = type({
  crisis: 'boolean',
  breakdown: 'string',
  distortions: 'string[]',
  insights: 'string[]',
  prompts: 'string[]',
  exerciseIds: 'string[]',
});
export type AnalysisResult = typeof analysisResultSchema.infer;

export const analysisSchema = baseRecordSchema.merge(analysisResultSchema).merge({
  entryId: 'string',
  createdAt: timestampSchema,
  state: "'pending' | 'done' | 'failed'",
  // The fields as they were sent. The analysis is outdated when the entry differs from them.
  analysedFields: journalEntrySchema.pick(...entryTextFields, 'emotions'),
});
export type Analysis = typeof analysisSchema.infer;

export function createPendingAnalysis(entry: JournalEntry, now: Date): Analysis {
  return {
    id: generateId(),
    entryId: entry.id,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    state: 'pending',
    // Listed one by one, because these fields and no others leave the phone.
    analysedFields: {
      situation: entry.situation,
      automaticThoughts: entry.automaticThoughts,
      emotions: entry.emotions,
      bodySensations: entry.bodySensations,
      evidenceFor: entry.evidenceFor,
      evidenceAgainst: entry.evidenceAgainst,
      newPerspective: entry.newPerspective,
    },
    crisis: false,
    breakdown: '',
    distortions: [],
    insights: [],
    prompts: [],
    exerciseIds: [],
  };
}

export function isAnalysisOutdated(analysis: Analysis, entry: JournalEntry): boolean {
  return !hasSameTextAndEmotions(analysis.analysedFields, entry);
}
