import { type } from 'arktype';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { ConfigError, parseEnvironment } from './parse-environment';
import type { AppleConfig } from '../subscriptions/apple/apple-verifier';
import type { GoogleConfig } from '../subscriptions/google/google-verifier';

const appleVariablesSchema = type({
  APP_STORE_BUNDLE_ID: 'string',
  APP_STORE_APP_ID: 'string.integer.parse',
  APP_STORE_ISSUER_ID: 'string',
  APP_STORE_KEY_ID: 'string',
  APP_STORE_PRIVATE_KEY_FILE: 'string',
  APP_STORE_ROOT_CERTIFICATE_FILE: 'string',
});

const googleVariablesSchema = type({
  GOOGLE_PLAY_PACKAGE_NAME: 'string',
  GOOGLE_PLAY_KEY_FILE: 'string',
  GOOGLE_PLAY_PUSH_AUDIENCE: 'string',
  GOOGLE_PLAY_PUSH_EMAIL: 'string.email',
});

const serviceAccountKeySchema = type('string.json.parse').to({
  client_email: 'string',
  private_key: 'string',
});

/** Returns undefined when no APP_STORE_ variable is set. Once one is set, all are required. */
export function readAppleConfig(environment: NodeJS.ProcessEnv): AppleConfig | undefined {
  if (!hasVariableWithPrefix(environment, 'APP_STORE_')) return undefined;
  const variables = parseEnvironment(appleVariablesSchema, environment);
  return {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: parseFile(
      variables.APP_STORE_PRIVATE_KEY_FILE,
      parsePrivateKey,
      'APP_STORE_PRIVATE_KEY_FILE must be the path of a readable .p8 private key',
    ),
    rootCertificate: parseFile(
      variables.APP_STORE_ROOT_CERTIFICATE_FILE,
      (content) => new X509Certificate(content).raw,
      'APP_STORE_ROOT_CERTIFICATE_FILE must be the path of a readable certificate',
    ),
  };
}

/** Returns undefined when no GOOGLE_PLAY_ variable is set. Once one is set, all are required. */
export function readGoogleConfig(environment: NodeJS.ProcessEnv): GoogleConfig | undefined {
  if (!hasVariableWithPrefix(environment, 'GOOGLE_PLAY_')) return undefined;
  const variables = parseEnvironment(googleVariablesSchema, environment);
  return {
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: parseFile(
      variables.GOOGLE_PLAY_KEY_FILE,
      parseServiceAccountKey,
      'GOOGLE_PLAY_KEY_FILE must be the path of a readable service account key in JSON',
    ),
    push: {
      audience: variables.GOOGLE_PLAY_PUSH_AUDIENCE,
      email: variables.GOOGLE_PLAY_PUSH_EMAIL,
    },
  };
}

function hasVariableWithPrefix(environment: NodeJS.ProcessEnv, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}

function parseFile<Value>(
  path: string,
  parse: (content: Buffer) => Value,
  errorMessage: string,
): Value {
  try {
    return parse(readFileSync(path));
  } catch {
    // The cause is omitted because a parser's error can quote the key.
    throw new ConfigError(errorMessage);
  }
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseServiceAccountKey(content: Buffer): GoogleConfig['serviceAccount'] {
  const fields = serviceAccountKeySchema.assert(content.toString());
  return { email: fields.client_email, key: parsePrivateKey(fields.private_key) };
}
