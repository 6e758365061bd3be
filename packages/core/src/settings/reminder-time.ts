import { format } from 'date-fns/format';

export const DEFAULT_REMINDER_TIME = '20:00';

/** `reminderTime` has the format `HH:mm`. */
export function parseReminderTime(reminderTime: string): { hour: number; minute: number } {
  return { hour: Number(reminderTime.slice(0, 2)), minute: Number(reminderTime.slice(3)) };
}

export function formatReminderTime(instant: Date): string {
  return format(instant, 'HH:mm');
}
