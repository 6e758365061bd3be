import { describe, expect, it } from 'vitest';

import {
  decodeRecoveryCode,
  generateRecoveryCode,
  isRecoveryCode,
  normaliseRecoveryCode,
} from '../../src';

const CODE = '0123456789ABCDEF0123456789ABCDEF';

describe('recovery codes', () => {
  it('generates distinct valid codes', () => {
    const codes = Array.from({ length: 100 }, generateRecoveryCode);

    expect(new Set(codes.filter(isRecoveryCode)).size).toBe(100);
  });

  it('decodes to the 128 bits that its digits spell', () => {
    expect(Buffer.from(decodeRecoveryCode(CODE))).toEqual(Buffer.from(CODE, 'hex'));
  });

  it.each([
    ['dashes', '0123-4567-89AB-CDEF–0123—4567-89AB-CDEF'],
    ['lower case and line breaks', ' 0123 4567\n89ab cdef\n0123 4567\n89ab cdef '],
    ['lookalike letters', 'OIZ34SG789ABCDEFol23456789ABCDEF'],
  ])('accepts a code typed with %s', (_spelling, typedText) => {
    expect(normaliseRecoveryCode(typedText)).toBe(CODE);
  });

  it.each([CODE.slice(1), `${CODE}0`, `X${CODE.slice(1)}`])('rejects %s', (text) => {
    expect(isRecoveryCode(normaliseRecoveryCode(text))).toBe(false);
  });
});
