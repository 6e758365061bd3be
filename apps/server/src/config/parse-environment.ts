import { ArkErrors, type ArkError } from 'arktype';

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Treats an empty variable as unset. The error names each variable but not its secret value. */
export function parseEnvironment<Variables>(
  schema: (variables: unknown) => Variables | ArkErrors,
  environment: NodeJS.ProcessEnv,
): Variables {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = schema(Object.fromEntries(setVariables));
  if (!(result instanceof ArkErrors)) return result;
  throw new ConfigError([...result].map(describeError).join('\n'));
}

function describeError({ propString, code, expected }: ArkError): string {
  return `${propString} must be ${code === 'required' ? 'set' : expected}`;
}
