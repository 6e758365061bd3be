import { type } from 'arktype';

import { parseEnvironment } from './parse-environment';
import type { EngineConfig } from '../ai/http-model-client';

const engineVariablesSchema = type({
  MODEL_BASE_URL: type(/^https?:\/\/\S+\/v1$/).describe('an http(s) URL that ends in /v1'),
  MODEL_NAME: 'string',
  'MODEL_API_KEY?': 'string',
  'MODEL_REASONING_EFFORT?': "'none' | 'low' | 'medium' | 'high'",
});

export function readEngineConfig(environment: NodeJS.ProcessEnv): EngineConfig {
  const variables = parseEnvironment(engineVariablesSchema, environment);
  return {
    baseUrl: variables.MODEL_BASE_URL,
    modelName: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
    reasoningEffort: variables.MODEL_REASONING_EFFORT,
  };
}
