import Fastify, { type FastifyInstance } from 'fastify';

import { registerAiRoutes } from './ai/ai-routes';
import { createAiService, type AiLimits } from './ai/ai-service';
import type { ModelClient } from './ai/model-client';
import type { Clock } from './clock';
import type { Database } from './database/database';
import { ApiError } from './http/api-error';
import { requireAnonId } from './http/authentication';
import { handleError } from './http/error-handler';
import { MAX_BODY_BYTES } from './http/parse-body';
import { createLoggerOptions, type LogOptions } from './logging';
import { createQuotaService } from './quota/quota-service';
import { registerReportRoutes } from './reports/report-routes';
import type { PurchaseVerifiers } from './subscriptions/purchase-verifier';
import { createSubscriptionService } from './subscriptions/subscription-service';

export interface ServerOptions {
  database: Database;
  modelClient: ModelClient;
  purchaseVerifiers: PurchaseVerifiers;
  clock: Clock;
  log: LogOptions;
  aiLimits?: Partial<AiLimits>;
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { database, clock } = options;
  const server = Fastify({ logger: createLoggerOptions(options.log), bodyLimit: MAX_BODY_BYTES });
  const logger = server.log;
  const subscriptionService = createSubscriptionService({ database, clock });
  const quotaService = createQuotaService({ database, subscriptionService, clock, logger });
  const aiService = createAiService({ ...options, quotaService });

  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });

  // The routes that the app calls.
  await server.register((appScope, _options, done) => {
    requireAnonId(appScope);
    registerAiRoutes(appScope, aiService);
    registerReportRoutes(appScope, { database, clock });
    appScope.get('/v1/entitlement', (request) =>
      subscriptionService.getEntitlement(request.anonId),
    );
    done();
  });

  return server;
}
