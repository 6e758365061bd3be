import { freeQuotaLimits, getWeekStart, type LocalDate, type QuotaKind } from '@cbt/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { SubscriptionService } from '../subscriptions/subscription-service';
import { decrementUsageCounter, incrementUsageCounter, type UsageCounterKey } from './counters';
import { resolveQuotaDate } from './quota-date';

export const dailyFairUseLimits: Record<QuotaKind, number> = { message: 300, analysis: 50 };

export interface QuotaRequest {
  anonId: string;
  kind: QuotaKind;
  localDate: LocalDate;
}

export interface QuotaReservation {
  isSubscriber: boolean;
  /** Returns the reserved unit. Call it once, when the request fails. It never rejects. */
  release(): Promise<void>;
}

export interface QuotaService {
  /** Counts one request before the model is called, or throws the ApiError that refuses it. */
  reserveQuota(request: QuotaRequest): Promise<QuotaReservation>;
}

interface QuotaServiceOptions {
  database: Database;
  subscriptionService: SubscriptionService;
  clock: Clock;
  logger: FastifyBaseLogger;
}

export function createQuotaService(options: QuotaServiceOptions): QuotaService {
  const { database, subscriptionService, clock, logger } = options;

  async function countSubscriberRequest(key: UsageCounterKey): Promise<void> {
    const limit = dailyFairUseLimits[key.kind];
    if (!(await incrementUsageCounter(database, key, limit))) {
      throw new ApiError('fair_use_exceeded', `the daily ${key.kind} limit of ${limit} is used`);
    }
  }

  async function countFreeRequest(key: UsageCounterKey): Promise<void> {
    const limit = freeQuotaLimits[key.kind];
    if (!(await incrementUsageCounter(database, key, limit))) {
      throw new ApiError('quota_exceeded', `the free ${key.kind} limit of ${limit} is used`);
    }
  }

  async function releaseQuota(key: UsageCounterKey): Promise<void> {
    try {
      await decrementUsageCounter(database, key);
    } catch (error) {
      logger.error({ err: error }, 'quota release failed');
    }
  }

  return {
    async reserveQuota({ anonId, kind, localDate }) {
      const quotaDate = resolveQuotaDate(localDate, clock.now());
      const { active: isSubscriber } = await subscriptionService.getEntitlement(anonId);
      const isWeekly = kind === 'analysis' && !isSubscriber;
      const key: UsageCounterKey = {
        anonId,
        kind,
        tier: isSubscriber ? 'subscriber' : 'free',
        periodStart: isWeekly ? getWeekStart(quotaDate) : quotaDate,
      };
      await (isSubscriber ? countSubscriberRequest(key) : countFreeRequest(key));
      return { isSubscriber, release: () => releaseQuota(key) };
    },
  };
}
