import fc from 'fast-check';

import { distortions, type JournalEntry } from '../src';

const syntaxCharacter = fc.constantFrom(...'"\',;:|=+-@#*_`~<>&[]()!\\/.1 \t\r\n\0\uFEFF\uFFFD');

/** Any well-formed text, rich in the characters that CSV, HTML and Markdown give a meaning to. */
export const anyText = fc.string({
  unit: fc.oneof(syntaxCharacter, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});

export const anyTimestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

export const anyLocalDate = anyTimestamp.map((timestamp) => timestamp.slice(0, 10));

const anyEmotion = fc.record(
  { name: anyText.filter((name) => name.trim() !== ''), before: fc.nat(100), after: fc.nat(100) },
  { requiredKeys: ['name', 'before'] },
);

export const anySavedEntry: fc.Arbitrary<JournalEntry> = fc.record({
  id: fc.noBias(fc.uuid()),
  createdAt: anyTimestamp,
  updatedAt: anyTimestamp,
  localDate: anyLocalDate,
  status: fc.constant('saved'),
  situation: anyText,
  automaticThoughts: anyText,
  emotions: fc.uniqueArray(anyEmotion, {
    minLength: 1,
    maxLength: 3,
    selector: ({ name }) => name,
  }),
  bodySensations: anyText,
  distortions: fc.shuffledSubarray(distortions.map(({ id }) => id)),
  evidenceFor: anyText,
  evidenceAgainst: anyText,
  newPerspective: anyText,
});
