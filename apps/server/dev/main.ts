import cors from '@fastify/cors';

import { createFakeModelClient } from './fake-model-client';
import { createFakePurchaseVerifiers, FAKE_TOKEN_FORMAT } from './fake-purchase-verifiers';
import { createHttpModelClient } from '../src/ai/http-model-client';
import { readEngineConfig } from '../src/config/engine-config';
import { runServer } from '../src/run-server';

const hasEngine = Boolean(process.env.MODEL_BASE_URL);

await runServer(() => ({
  modelClient: hasEngine
    ? createHttpModelClient(readEngineConfig(process.env))
    : createFakeModelClient(),
  purchaseVerifiers: createFakePurchaseVerifiers(),
  // The browser preview has another origin. A phone needs no CORS.
  plugins: [cors],
}));

console.log(
  hasEngine
    ? 'Model: the engine at MODEL_BASE_URL'
    : 'Model: fake (set MODEL_BASE_URL for a real one)',
);
console.log(`Stores: fake (they accept only tokens of the form ${FAKE_TOKEN_FORMAT})`);
