import rateLimit from '@fastify/rate-limit';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance, FastifyPluginCallback } from 'fastify';

import { registerAiRoutes } from './ai/ai-routes';
import { createAiService } from './ai/ai-service';
import type { ModelClient } from './ai/model-client';
import type { Clock } from './clock';
import type { ServerSettings } from './config/server-config';
import type { Database } from './database/database';
import { registerHealthRoutes } from './health-routes';
import { limitEachAddress, warnOnceOfUntrustedProxy } from './http/address-limits';
import { requireAnonId } from './http/authentication';
import { addScope, createHttpServer } from './http/http-server';
import { pruneExpiredRows } from './maintenance/prune-expired-rows';
import { scheduleTask } from './maintenance/schedule-task';
import { createQuotaService } from './quota/quota-service';
import { registerReportRoutes } from './reports/report-routes';
import type { PurchaseVerifiers } from './subscriptions/purchase-verifier';
import {
  registerNotificationRoutes,
  registerSubscriptionRoutes,
} from './subscriptions/subscription-routes';
import { createSubscriptionService } from './subscriptions/subscription-service';

export interface ServerOptions extends ServerSettings {
  database: Database;
  modelClient: ModelClient;
  purchaseVerifiers: PurchaseVerifiers;
  clock: Clock;
  /** Registered first, so that their hooks also apply to refused requests. */
  plugins?: FastifyPluginCallback[];
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { database, clock, plugins = [] } = options;
  const server = createHttpServer(options);
  const logger = server.log;
  const subscriptionService = createSubscriptionService({ ...options, logger });
  const quotaService = createQuotaService({ ...options, subscriptionService, logger });
  const aiService = createAiService({ ...options, quotaService });

  for (const plugin of plugins) await server.register(plugin);
  await server.register(rateLimit, { global: false });

  registerHealthRoutes(server, database);
  addScope(server, (apiScope) => {
    warnOnceOfUntrustedProxy(apiScope);
    limitEachAddress(apiScope, options.addressRequestsPerMinute, '1 minute');
    registerNotificationRoutes(apiScope, subscriptionService);

    addScope(apiScope, (appScope) => {
      requireAnonId(appScope);
      registerSubscriptionRoutes(appScope, subscriptionService);

      addScope(appScope, (aiScope) => {
        // Stops one address from using up the free budget, or filling the database, with new ids.
        limitEachAddress(aiScope, options.addressAiRequestsPerHour, '1 hour');
        registerAiRoutes(aiScope, aiService);
        registerReportRoutes(aiScope, { database, clock });
      });
    });
  });

  scheduleTask(server, {
    name: 'refresh purchases',
    intervalMs: millisecondsInMinute,
    run: (signal) => subscriptionService.refreshDuePurchases(signal),
  });
  scheduleTask(server, {
    name: 'prune expired rows',
    intervalMs: millisecondsInHour,
    run: () => pruneExpiredRows(database, clock.now()),
  });
  server.addHook('onClose', async () => {
    await aiService.waitForRequests();
    await quotaService.waitForPendingReleases();
  });
  return server;
}
