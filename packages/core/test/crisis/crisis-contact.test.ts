import { describe, expect, it } from 'vitest';

import { MAX_CONTACT_NAME_LENGTH, validateContact } from '../../src';
import { buildCrisisContact } from '../builders';

describe('validateContact', () => {
  it.each([
    [{ name: 'a'.repeat(MAX_CONTACT_NAME_LENGTH) }, []],
    [{ name: 'a'.repeat(MAX_CONTACT_NAME_LENGTH + 1) }, ['name']],
    [{ name: ' ' }, ['name']],
    [{ phoneNumber: 'ask Sam' }, ['phoneNumber']],
    [{ name: '', phoneNumber: '' }, ['name', 'phoneNumber']],
  ])('given %j reports the fields %j', (fields, expectedFields) => {
    expect(Object.keys(validateContact(buildCrisisContact(fields)))).toEqual(expectedFields);
  });
});
