import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildContactUrl, parsePhoneNumber } from '../../src';

describe('buildContactUrl', () => {
  it.each([
    ['07700 900123', 'tel:07700900123'],
    ['(202) 555-0142', 'tel:2025550142'],
    ['202.555.0142', 'tel:2025550142'],
    ['030 / 23125 000', 'tel:03023125000'],
    ['(+44) 7700 900123', 'tel:+447700900123'],
    ['+44 (0)20 7946 0018', 'tel:+442079460018'],
    ['0044 (0) 20 7946 0018', 'tel:00442079460018'],
    ['(0)20 7946 0018', 'tel:02079460018'],
    ['\u202a+1\u00a0(202)\u00a0555\u20110142\u202c', 'tel:+12025550142'],
    ['Tel: 020 7946 0018', 'tel:02079460018'],
    ['＋４４ ７７００ ９００１２３', 'tel:+447700900123'],
    ['٠٧٧٠٠ ۹۰۰۱۲۳', 'tel:07700900123'],
    ['020 7946 0018 ext. 204', 'tel:02079460018,204'],
    ['202-555-0142 x7', 'tel:2025550142,7'],
    ['2025550142,,7', 'tel:2025550142,7'],
    ['111, option 2', 'tel:111'],
    ['988 (then press 1)', 'tel:988'],
    ['15', 'tel:15'],
    ['*4141', 'tel:*4141'],
    ['#7119', 'tel:%237119'],
  ])('calls %j as %s', (phoneNumber, expectedUrl) => {
    expect(buildContactUrl('call', phoneNumber)).toBe(expectedUrl);
  });

  it('leaves the extension out of a text message URL', () => {
    expect(buildContactUrl('text', '+1 202 555 0142 x7')).toBe('sms:+12025550142');
  });

  it('keeps every digit in order whatever the separators', () => {
    const group = fc.tuple(fc.stringMatching(/^\d{1,3}$/), fc.constantFrom(...' -–./'));
    fc.assert(
      fc.property(fc.array(group, { minLength: 2, maxLength: 5 }), (groups) => {
        const expectedDigits = groups.map(([digits]) => digits).join('');

        expect(buildContactUrl('call', groups.flat().join(''))).toBe(`tel:${expectedDigits}`);
      }),
    );
  });

  it('puts nothing but a number in the URL', () => {
    const unit = fc.constantFrom('12', '345', '6', ...' +*#,;x?&=%:\n');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 5 }), (phoneNumber) => {
        const url = buildContactUrl('call', phoneNumber);
        fc.pre(url !== undefined);

        expect(url).toMatch(/^tel:(\+|\*|%23)?\d+(,\d+)?$/);
      }),
    );
  });
});

describe('parsePhoneNumber', () => {
  it.each([
    [' ', 'missing'],
    ['1-800-555-HELP', 'letters'],
    ['07700900123?body=hello', 'letters'],
    ['**21*07700900123#', 'format'],
    ['07700+900123', 'format'],
    ['7', 'length'],
    ['07700 900123 / 07700 900456', 'length'],
  ])('rejects %j with the problem %s', (input, expectedProblem) => {
    expect(parsePhoneNumber(input).problem).toBe(expectedProblem);
  });
});
