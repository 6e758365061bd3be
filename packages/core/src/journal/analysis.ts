import { type } from 'arktype';

import { baseRecordSchema, timestampSchema } from '../common';
import { entryTextFields, journalEntrySchema } from './journal-entry';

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
