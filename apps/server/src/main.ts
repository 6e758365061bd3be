import { createHttpModelClient } from './ai/http-model-client';
import { readEngineConfig } from './config/engine-config';
import { runServer } from './run-server';

await runServer(() => ({
  modelClient: createHttpModelClient(readEngineConfig(process.env)),
  purchaseVerifiers: {},
}));
