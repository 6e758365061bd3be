import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { createCertificateChain, generateEcKeyPair } from './certificate-chain';

/** Writes generated credentials for both stores, and returns the variables that name them. */
export function createStoreVariables() {
  const directory = mkdtempSync(join(tmpdir(), 'cbt-credentials-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));

  function writeCredential(name: string, content: string | Buffer) {
    const path = join(directory, name);
    writeFileSync(path, content);
    return path;
  }

  const { privateKey } = generateEcKeyPair();
  const { rootCertificate } = createCertificateChain('http://ocsp.invalid');
  const serviceAccountKey = { client_email: 'server@example.com', private_key: privateKey };
  return {
    APP_STORE_BUNDLE_ID: 'com.example.journal',
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_PRIVATE_KEY_FILE: writeCredential('key.p8', privateKey),
    APP_STORE_ROOT_CERTIFICATE_FILE: writeCredential('root.cer', rootCertificate),
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.journal',
    GOOGLE_PLAY_KEY_FILE: writeCredential('key.json', JSON.stringify(serviceAccountKey)),
    GOOGLE_PLAY_PUSH_AUDIENCE: 'journal-notifications',
    GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
  };
}
