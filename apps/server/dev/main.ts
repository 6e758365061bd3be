import { createHttpModelClient } from '../src/ai/http-model-client';
import { readEngineConfig } from '../src/config/engine-config';
import { runServer } from '../src/run-server';
import { createFakeModelClient } from './fake-model-client';

const hasEngine = Boolean(process.env.MODEL_BASE_URL);

await runServer(() => ({
  modelClient: hasEngine
    ? createHttpModelClient(readEngineConfig(process.env))
    : createFakeModelClient(),
  purchaseVerifiers: {},
}));
