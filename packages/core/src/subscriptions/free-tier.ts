import { getWeekStart, type LocalDate } from '../common';
import type { Settings } from '../settings';

export const FREE_MESSAGES_PER_DAY = 3;
const FREE_ANALYSES_PER_WEEK = 1;

export type QuotaKind = 'message' | 'analysis';

export const freeQuotaLimits: Record<QuotaKind, number> = {
  message: FREE_MESSAGES_PER_DAY,
  analysis: FREE_ANALYSES_PER_WEEK,
};

export function getUsageCount(settings: Settings, kind: QuotaKind, today: LocalDate): number {
  if (kind === 'message') return settings.aiCountDate === today ? settings.aiCountToday : 0;
  return settings.analysisWeekStart === getWeekStart(today) ? settings.analysisCountThisWeek : 0;
}

export function createUsageChanges(
  kind: QuotaKind,
  usageCount: number,
  today: LocalDate,
): Partial<Settings> {
  if (kind === 'message') return { aiCountToday: usageCount, aiCountDate: today };
  return { analysisCountThisWeek: usageCount, analysisWeekStart: getWeekStart(today) };
}
