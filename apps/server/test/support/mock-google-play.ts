import Fastify from 'fastify';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { signJws } from './certificate-chain';
import { TEST_EXPIRY } from './test-clock';
import type { GoogleSubscription } from '../../src/subscriptions/google/google-purchase';
import { createGoogleVerifier } from '../../src/subscriptions/google/google-verifier';

const PACKAGE_NAME = 'com.example.journal';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = 'test-access-token';
const KEY_ID = 'test-key';
const push = { audience: 'journal-notifications', email: 'push@example.iam.gserviceaccount.com' };

const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

export function buildLineItem(overrides: object = {}) {
  return {
    productId: 'premium_monthly',
    expiryTime: TEST_EXPIRY,
    autoRenewingPlan: { autoRenewEnabled: true },
    ...overrides,
  };
}

/** Serves the Play Developer API and Google's OAuth routes, on loopback, to the real verifier. */
export async function startMockGooglePlay() {
  const subscriptions = new Map<string, GoogleSubscription>();
  const state = {
    apiStatusCode: 200,
    acknowledgeStatusCode: 200,
    isKeyRevoked: false,
    apiRequestCount: 0,
    acknowledgedTokens: [] as string[],
  };

  const server = Fastify({ forceCloseConnections: true });
  onTestFinished(() => server.close());
  server.addContentTypeParser('*', (_request, _body, done) => done(null));
  server.get('/oauth2/v1/certs', () => ({ [KEY_ID]: publicKey }));
  server.post('/token', (_request, reply) => {
    if (state.isKeyRevoked) return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' };
  });
  server.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({ params, headers }, reply) => {
      state.apiRequestCount += 1;
      const sendError = (code: number) =>
        reply.code(code).send({ error: { code, message: params.token } });
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return sendError(401);
      if (state.apiStatusCode !== 200) return sendError(state.apiStatusCode);
      return subscriptions.get(params.token) ?? sendError(400);
    },
  );
  server.post<{ Params: { action: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`,
    ({ params }, reply) => {
      const token = params.action.replace(/:acknowledge$/, '');
      if (state.acknowledgeStatusCode === 200) {
        state.acknowledgedTokens.push(token);
        const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        subscriptions.set(token, { ...subscriptions.get(token), acknowledgementState });
      }
      return reply.code(state.acknowledgeStatusCode).send();
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  function setSubscription(token: string, overrides: GoogleSubscription = {}) {
    subscriptions.set(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      lineItems: [buildLineItem()],
      ...overrides,
    });
  }

  const serviceAccount = { email: 'server@example.iam.gserviceaccount.com', key: privateKey };
  const verifier = createGoogleVerifier(
    { packageName: PACKAGE_NAME, serviceAccount, push },
    (googleUrl, options) => fetch(url + new URL(googleUrl).pathname, options),
  );
  return { verifier, state, setSubscription };
}

export function signPushToken(overrides: object = {}, signingKey = privateKey) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    iss: 'https://accounts.google.com',
    aud: push.audience,
    email: push.email,
    email_verified: true,
    iat: issuedAt,
    exp: issuedAt + 3600,
    ...overrides,
  };
  return signJws({ alg: 'RS256', kid: KEY_ID }, claims, signingKey);
}

export function buildPushBody(notification: object) {
  const data = JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification });
  return { message: { messageId: randomUUID(), data: Buffer.from(data).toString('base64') } };
}
