import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import PQueue from 'p-queue';

import { decrementUsageCounter, type UsageUnit } from './counters';
import type { Database } from '../database/database';

const RETRY_INTERVAL_MS = 500;
const RETRY_PERIOD_MS = 10 * millisecondsInMinute;

/** Returns units to their counters, and retries so that a database outage costs no user a unit. */
export class UsageReleaser {
  readonly #database: Database;
  readonly #logger: FastifyBaseLogger;
  readonly #retryQueue = new PQueue({ concurrency: 1 });

  constructor(database: Database, logger: FastifyBaseLogger) {
    this.#database = database;
    this.#logger = logger;
  }

  /** Resolves after the first attempt, and never rejects. */
  async releaseUnit(unit: UsageUnit): Promise<void> {
    try {
      await decrementUsageCounter(this.#database, unit);
    } catch (error) {
      this.#logger.warn({ err: error }, 'quota release deferred');
      const deadlineMs = performance.now() + RETRY_PERIOD_MS;
      void this.#retryQueue.add(() => this.#retryRelease(unit, deadlineMs));
    }
  }

  waitForRetries(): Promise<void> {
    return this.#retryQueue.onIdle();
  }

  async #retryRelease(unit: UsageUnit, deadlineMs: number): Promise<void> {
    while (performance.now() < deadlineMs) {
      try {
        return await decrementUsageCounter(this.#database, unit);
      } catch {
        await setTimeout(RETRY_INTERVAL_MS);
      }
    }
    this.#logger.error(`quota release abandoned after ${RETRY_PERIOD_MS} ms`);
  }
}
