import { type } from 'arktype';
import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';

import { defaultAiLimits, type AiLimits } from '../ai/ai-service';
import type { LogOptions } from '../logging';
import { parseEnvironment } from './parse-environment';

export interface ServerSettings {
  log: LogOptions;
  /** The addresses and CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  addressRequestsPerMinute: number;
  addressAiRequestsPerHour: number;
  /** The number of AI requests that all free ids together can make, across instances. */
  freeRequestsPerHour: number;
  aiLimits?: Partial<AiLimits>;
}

interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  settings: ServerSettings;
}

const limitSchema = type('string.integer.parse').to('0 < number <= 1000000000');

const addressListSchema = type('string')
  .pipe((list) => list.split(/[\s,]+/).filter(Boolean))
  .narrow(
    (addresses, context) =>
      addresses.every(isAddressOrRange) ||
      context.mustBe('a comma-separated list of IP addresses or CIDR ranges'),
  );

const serverVariablesSchema = type({
  DATABASE_URL: type(/^postgres(ql)?:\/\//).describe('a postgres:// URL'),
  HOST: "string = '0.0.0.0'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  LOG_LEVEL: "'silent' | 'error' | 'warn' | 'info' = 'info'",
  TRUSTED_PROXIES: addressListSchema.default(''),
  ADDRESS_REQUESTS_PER_MINUTE: limitSchema.default('300'),
  ADDRESS_AI_REQUESTS_PER_HOUR: limitSchema.default('600'),
  FREE_REQUESTS_PER_HOUR: limitSchema.default('3000'),
  MODEL_CONCURRENCY: limitSchema.default(String(defaultAiLimits.concurrency)),
  MODEL_QUEUE_SIZE: limitSchema.default(String(defaultAiLimits.maxQueueSize)),
});

/** Reads the variables that the production and dev entries share. */
export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    settings: {
      log: { level: variables.LOG_LEVEL },
      trustedProxies: variables.TRUSTED_PROXIES,
      addressRequestsPerMinute: variables.ADDRESS_REQUESTS_PER_MINUTE,
      addressAiRequestsPerHour: variables.ADDRESS_AI_REQUESTS_PER_HOUR,
      freeRequestsPerHour: variables.FREE_REQUESTS_PER_HOUR,
      aiLimits: {
        concurrency: variables.MODEL_CONCURRENCY,
        maxQueueSize: variables.MODEL_QUEUE_SIZE,
      },
    },
  };
}

// isIP is stricter than ipaddr.isValid, which reads a hop count such as "1" as 0.0.0.1.
function isAddressOrRange(value: string): boolean {
  return isIP(value) !== 0 || (ipaddr.isValidCIDR(value) && !value.endsWith('/0'));
}
