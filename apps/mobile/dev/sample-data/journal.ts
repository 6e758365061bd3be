import { toLocalDate, type Analysis, type JournalEntry } from '@cbt/core';

import { sampleEntries } from './entries';
import { getPastInstant } from './past-instant';

interface JournalRecords {
  entries: JournalEntry[];
  analyses: Analysis[];
}

const emptyFields = {
  bodySensations: '',
  evidenceFor: '',
  evidenceAgainst: '',
  newPerspective: '',
};

export function createSampleJournal(now: Date): JournalRecords {
  const records: JournalRecords = { entries: [], analyses: [] };
  for (const sampleEntry of sampleEntries) {
    const { daysAgo, analysis, distortions = [], status = 'saved', ...content } = sampleEntry;
    const instant = getPastInstant(now, daysAgo, 20);
    const timestamps = { createdAt: instant.toISOString(), updatedAt: instant.toISOString() };
    const fields = { ...emptyFields, ...content };
    const entryId = `sample-entry-${daysAgo}`;
    const analysisId = `sample-analysis-${daysAgo}`;
    records.entries.push({
      ...timestamps,
      ...fields,
      id: entryId,
      localDate: toLocalDate(instant),
      status,
      distortions,
      analysisId: analysis && analysisId,
    });
    if (!analysis) continue;
    records.analyses.push({
      ...timestamps,
      ...analysis,
      id: analysisId,
      entryId,
      state: 'done',
      crisis: false,
      distortions,
      analysedFields: fields,
    });
  }
  return records;
}
