import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  analysisRequestSchema,
  createPendingAnalysis,
  entryTextFields,
  validateEntry,
} from '../../src';
import { buildEntry, TEST_NOW, TEST_TODAY } from '../builders';

function listInvalidFields(overrides, action) {
  return validateEntry(buildEntry(overrides), action).map((error) => error.field);
}

describe('validateEntry', () => {
  it('allows saving an entry that has only an emotion', () => {
    expect(listInvalidFields({ situation: '', automaticThoughts: '' }, 'save')).toEqual([]);
  });

  it.each(['save', 'analyse'])('refuses to %s an entry with no emotion', (action) => {
    expect(listInvalidFields({ emotions: [] }, action)).toEqual(['emotions']);
  });

  it.each(['situation', 'automaticThoughts'])('refuses to analyse with a blank %s', (field) => {
    expect(listInvalidFields({ [field]: ' \n' }, 'analyse')).toEqual([field]);
  });

  it.each(entryTextFields)('allows 4,000 characters in %s', (field) => {
    expect(listInvalidFields({ [field]: 'a'.repeat(4000) }, 'save')).toEqual([]);
  });

  it.each(entryTextFields)('refuses 4,001 characters in %s', (field) => {
    expect(validateEntry(buildEntry({ [field]: 'a'.repeat(4001) }), 'save')).toEqual([
      { field, message: expect.stringContaining('1 character too long') },
    ]);
  });

  it('allows an analysis exactly when the server accepts its request', () => {
    const text = fc.oneof(fc.string(), fc.constantFrom(' ', 'a'.repeat(4000), 'a'.repeat(4001)));
    const emotion = fc.record({
      name: fc.constantFrom('sad', 'a'.repeat(40), 'a'.repeat(41)),
      before: fc.nat(100),
    });
    const fields = fc.record({
      situation: text,
      automaticThoughts: text,
      evidenceFor: text,
      emotions: fc.array(emotion, { minLength: 1, maxLength: 2 }),
    });

    fc.assert(
      fc.property(fields, (overrides) => {
        const entry = buildEntry(overrides);
        const { analysedFields } = createPendingAnalysis(entry, TEST_NOW);

        expect(validateEntry(entry, 'analyse').length === 0).toBe(
          analysisRequestSchema.allows({ entry: analysedFields, localDate: TEST_TODAY }),
        );
      }),
    );
  });
});
