import { freeQuotaLimits, getWeekStart, type LocalDate, type QuotaKind } from '@cbt/core';
import type { FastifyBaseLogger } from 'fastify';
import { randomUUID } from 'node:crypto';

import type { Clock } from '../clock';
import {
  decrementFreeTrafficCounter,
  incrementFreeTrafficCounter,
  incrementUsageCounter,
  type UsageUnit,
} from './counters';
import { getUtcHourStart, resolveQuotaDate } from './quota-date';
import { UsageReleaser } from './usage-releaser';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { SubscriptionService } from '../subscriptions/subscription-service';

export const dailyFairUseLimits: Record<QuotaKind, number> = { message: 300, analysis: 50 };

interface QuotaRequest {
  anonId: string;
  kind: QuotaKind;
  localDate: LocalDate;
}

/** Neither method rejects. */
interface QuotaReservation {
  isSubscriber: boolean;
  /** Returns the request's unit to the user's quota. */
  releaseUsage(): Promise<void>;
  /** Returns a free request's unit to the hourly budget that all free ids share. */
  releaseBudget(): Promise<void>;
}

export interface QuotaService {
  /** Counts one request before the model is called, or throws the ApiError that refuses it. */
  reserveQuota(request: QuotaRequest): Promise<QuotaReservation>;
  waitForPendingReleases(): Promise<void>;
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
  const releaser = new UsageReleaser(database, logger);

  async function reserveUnit(unit: UsageUnit, limit: number): Promise<boolean> {
    try {
      return await incrementUsageCounter(database, unit, limit);
    } catch (error) {
      // The statement may have committed before the connection was lost.
      await releaser.releaseUnit(unit);
      throw error;
    }
  }

  async function reserveSubscriberQuota(unit: UsageUnit): Promise<QuotaReservation> {
    const limit = dailyFairUseLimits[unit.kind];
    if (!(await reserveUnit(unit, limit))) {
      throw new ApiError('fair_use_exceeded', `the daily ${unit.kind} limit of ${limit} is used`);
    }
    return {
      isSubscriber: true,
      releaseUsage: () => releaser.releaseUnit(unit),
      releaseBudget: () => Promise.resolve(),
    };
  }

  async function reserveFreeQuota(unit: UsageUnit): Promise<QuotaReservation> {
    const limit = freeQuotaLimits[unit.kind];
    if (!(await reserveUnit(unit, limit))) {
      throw new ApiError('quota_exceeded', `the free ${unit.kind} limit of ${limit} is used`);
    }
    // No transaction: an instance that stalled in one would hold the row that all free ids share.
    const hourStart = getUtcHourStart(clock.now());
    try {
      if (!(await incrementFreeTrafficCounter(database, hourStart, freeRequestsPerHour))) {
        throw new ApiError('busy', 'the hourly budget for free requests is used');
      }
    } catch (error) {
      await releaser.releaseUnit(unit);
      throw error;
    }
    return {
      isSubscriber: false,
      releaseUsage: () => releaser.releaseUnit(unit),
      // Not retried: the statement is not idempotent, and the budget resets within an hour.
      releaseBudget: () =>
        decrementFreeTrafficCounter(database, hourStart).catch((error: unknown) =>
          logger.warn({ err: error }, 'budget release failed'),
        ),
    };
  }

  return {
    async reserveQuota({ anonId, kind, localDate }) {
      const quotaDate = resolveQuotaDate(localDate, clock.now());
      const purchase = await subscriptionService.findActivePurchase(anonId);
      const unit = { reservationId: randomUUID(), kind };
      // Counting by purchase stops a subscriber from resetting the limit with a new id.
      if (purchase) {
        return reserveSubscriberQuota({ ...unit, ownerId: purchase.id, periodStart: quotaDate });
      }
      const periodStart = kind === 'analysis' ? getWeekStart(quotaDate) : quotaDate;
      return reserveFreeQuota({ ...unit, ownerId: anonId, periodStart });
    },

    waitForPendingReleases: () => releaser.waitForRetries(),
  };
}
