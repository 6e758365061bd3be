import { freeQuotaLimits, getWeekStart, type LocalDate, type QuotaKind } from '@cbt/core';
import { startOfHour } from 'date-fns/startOfHour';
import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import {
  decrementFreeTrafficCounter,
  decrementUsageCounter,
  incrementFreeTrafficCounter,
  incrementUsageCounter,
  type UsageCounterKey,
} from './counters';
import { resolveQuotaDate } from './quota-date';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { SubscriptionService } from '../subscriptions/subscription-service';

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
  freeRequestsPerHour: number;
  clock: Clock;
  logger: FastifyBaseLogger;
}

export function createQuotaService(options: QuotaServiceOptions): QuotaService {
  const { database, subscriptionService, freeRequestsPerHour, clock, logger } = options;

  function logReleaseFailure(error: unknown): void {
    logger.error({ err: error }, 'quota release failed');
  }

  function releaseUsage(key: UsageCounterKey): Promise<void> {
    return decrementUsageCounter(database, key).catch(logReleaseFailure);
  }

  async function reserveSubscriberQuota(key: UsageCounterKey): Promise<QuotaReservation> {
    const limit = dailyFairUseLimits[key.kind];
    if (!(await incrementUsageCounter(database, key, limit))) {
      throw new ApiError('fair_use_exceeded', `the daily ${key.kind} limit of ${limit} is used`);
    }
    return {
      isSubscriber: true,
      release: () => releaseUsage(key),
    };
  }

  async function reserveFreeQuota(key: UsageCounterKey): Promise<QuotaReservation> {
    const limit = freeQuotaLimits[key.kind];
    if (!(await incrementUsageCounter(database, key, limit))) {
      throw new ApiError('quota_exceeded', `the free ${key.kind} limit of ${limit} is used`);
    }
    // No transaction: an instance that stalled in one would hold the row that all free ids share.
    const hourStart = startOfHour(clock.now());
    try {
      if (!(await incrementFreeTrafficCounter(database, hourStart, freeRequestsPerHour))) {
        throw new ApiError('busy', 'the hourly budget for free requests is used');
      }
    } catch (error) {
      await releaseUsage(key);
      throw error;
    }
    return {
      isSubscriber: false,
      async release() {
        await releaseUsage(key);
        await decrementFreeTrafficCounter(database, hourStart).catch(logReleaseFailure);
      },
    };
  }

  return {
    async reserveQuota({ anonId, kind, localDate }) {
      const quotaDate = resolveQuotaDate(localDate, clock.now());
      const purchase = await subscriptionService.findActivePurchase(anonId);
      // Counting by purchase stops a subscriber from resetting the limit with a new id.
      if (purchase) {
        return reserveSubscriberQuota({ ownerId: purchase.id, kind, periodStart: quotaDate });
      }
      const periodStart = kind === 'analysis' ? getWeekStart(quotaDate) : quotaDate;
      return reserveFreeQuota({ ownerId: anonId, kind, periodStart });
    },
  };
}
