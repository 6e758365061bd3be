import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createDefaultSettings,
  formatReminderTime,
  parseReminderTime,
  settingsSchema,
} from '../../src';
import { TEST_NOW } from '../builders';

describe('createDefaultSettings', () => {
  it('creates a valid record', () => {
    expect(settingsSchema.allows(createDefaultSettings(TEST_NOW))).toBe(true);
  });

  it('presumes no consent', () => {
    expect(createDefaultSettings(TEST_NOW)).toMatchObject({
      aiConsent: false,
      showSafetyPlanWhenLocked: false,
    });
  });

  it('generates a new anonId each time', () => {
    expect(createDefaultSettings(TEST_NOW).anonId).not.toBe(createDefaultSettings(TEST_NOW).anonId);
  });
});

describe('settingsSchema', () => {
  it.each([
    { focusAreas: ['anxiety', 'stress', 'change', 'motivation'] },
    { focusAreas: ['panic'] },
    { reminderTime: '24:00' },
    { reminderTime: '8:30' },
    { appLock: undefined },
  ])('rejects %o', (fields) => {
    expect(settingsSchema.allows({ ...createDefaultSettings(TEST_NOW), ...fields })).toBe(false);
  });
});

describe('reminder time', () => {
  it('parses every formatted time back to its hour and minute', () => {
    fc.assert(
      fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
        const reminderTime = formatReminderTime(new Date(2027, 0, 8, hour, minute));

        expect(parseReminderTime(reminderTime)).toEqual({ hour, minute });
      }),
    );
  });
});
