import { type } from 'arktype';

import { defaultAiLimits, type AiLimits } from '../ai/ai-service';
import type { LogOptions } from '../logging';
import { parseEnvironment } from './parse-environment';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  log: LogOptions;
  aiLimits: Partial<AiLimits>;
}

const serverVariablesSchema = type({
  DATABASE_URL: type(/^postgres(ql)?:\/\//).describe('a postgres:// URL'),
  HOST: "string = '0.0.0.0'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  MODEL_CONCURRENCY: type('string.integer.parse')
    .to('number >= 1')
    .default(String(defaultAiLimits.concurrency)),
  MODEL_QUEUE_SIZE: type('string.integer.parse')
    .to('number >= 0')
    .default(String(defaultAiLimits.maxQueueSize)),
  LOG_LEVEL: "'silent' | 'error' | 'warn' | 'info' = 'info'",
});

/** Reads the variables that the production and dev entries share. */
export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    log: { level: variables.LOG_LEVEL },
    aiLimits: {
      concurrency: variables.MODEL_CONCURRENCY,
      maxQueueSize: variables.MODEL_QUEUE_SIZE,
    },
  };
}
