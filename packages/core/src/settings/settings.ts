import {
  baseRecordSchema,
  generateId,
  getWeekStart,
  localDateSchema,
  timestampSchema,
  toLocalDate,
} from '../common';
import { focusAreaSchema, MAX_FOCUS_AREAS } from '../exercises';

export const SETTINGS_ID = 'settings';

export const settingsSchema = baseRecordSchema.merge({
  onboarded: 'boolean',
  focusAreas: focusAreaSchema.array().atMostLength(MAX_FOCUS_AREAS),
  'reminderTime?': /^([01]\d|2[0-3]):[0-5]\d$/,
  appLock: 'boolean',
  anonId: 'string.uuid',
  aiCountToday: 'number.integer >= 0',
  aiCountDate: localDateSchema,
  analysisCountThisWeek: 'number.integer >= 0',
  analysisWeekStart: localDateSchema,
  aiConsent: 'boolean',
  appearance: "'system' | 'light' | 'dark'",
  haptics: 'boolean',
  hideStreak: 'boolean',
  readAloud: 'boolean',
  showSafetyPlanWhenLocked: 'boolean',
  'lastBackupAt?': timestampSchema,
  // Reused for later backups, so that the user has one code to keep.
  'recoveryCode?': /^[0-9A-F]{32}$/,
});
export type Settings = typeof settingsSchema.infer;

export function createDefaultSettings(now: Date): Settings {
  const today = toLocalDate(now);
  return {
    id: SETTINGS_ID,
    updatedAt: now.toISOString(),
    onboarded: false,
    focusAreas: [],
    appLock: false,
    anonId: generateId(),
    aiCountToday: 0,
    aiCountDate: today,
    analysisCountThisWeek: 0,
    analysisWeekStart: getWeekStart(today),
    aiConsent: false,
    appearance: 'system',
    haptics: true,
    hideStreak: false,
    readAloud: false,
    showSafetyPlanWhenLocked: false,
  };
}
