import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  Status,
} from '@apple/app-store-server-library';
import Fastify from 'fastify';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { createCertificateChain, generateEcKeyPair } from './certificate-chain';
import { TEST_EXPIRY } from './test-clock';
import { createAppleVerifier } from '../../src/subscriptions/apple/apple-verifier';

const BUNDLE_ID = 'com.example.journal';
const APP_APPLE_ID = 1234567890;
export const ORIGINAL_TRANSACTION_ID = '2000000111222333';

interface Subscription {
  status?: Status;
  environment?: Environment;
  transaction?: object;
  renewal?: object;
}

export function buildTransaction(overrides: object = {}) {
  return {
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    bundleId: BUNDLE_ID,
    productId: 'premium_monthly',
    expiresDate: Date.parse(TEST_EXPIRY),
    environment: Environment.PRODUCTION,
    ...overrides,
  };
}

/**
 * Serves one subscription through the App Store Server API, and a generated chain's status
 * through OCSP, on a loopback port. `verifier` is the real one, with its revocation checks on.
 */
export async function startMockAppStore(leafOid?: string) {
  const state = {
    subscription: {} as Subscription,
    apiStatusCode: 200,
    ocspStatusCode: 200,
    apiRequestCount: 0,
  };

  const server = Fastify({ forceCloseConnections: true });
  onTestFinished(() => server.close());
  server.addContentTypeParser('application/ocsp-request', (_request, _body, done) => done(null));
  server.post<{ Params: { name: string } }>('/ocsp/:name', ({ params }, reply) =>
    reply.code(state.ocspStatusCode).send(chain.createOcspResponse(params.name)),
  );
  server.get<{ Params: { environment: string; id: string } }>(
    '/:environment/inApps/v1/subscriptions/:id',
    ({ params }, reply) => {
      state.apiRequestCount += 1;
      const response = createStatusResponse();
      if (params.id !== ORIGINAL_TRANSACTION_ID || params.environment !== response.environment) {
        return reply.code(404).send({ errorCode: 4040010 });
      }
      return reply.code(state.apiStatusCode).send(response);
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const ocspUrl = `${url}/ocsp`;
  const chain = createCertificateChain(ocspUrl, leafOid);

  function signTransaction(overrides?: object) {
    return chain.signPayload(buildTransaction(overrides));
  }

  function signNotification(notificationType: string, data: object = {}) {
    return chain.signPayload({
      notificationType,
      notificationUUID: randomUUID(),
      data: {
        bundleId: BUNDLE_ID,
        appAppleId: APP_APPLE_ID,
        environment: Environment.PRODUCTION,
        signedTransactionInfo: signTransaction(),
        ...data,
      },
    });
  }

  function createStatusResponse() {
    const { status = Status.ACTIVE, environment = Environment.PRODUCTION } = state.subscription;
    const item = {
      status,
      originalTransactionId: ORIGINAL_TRANSACTION_ID,
      signedTransactionInfo: signTransaction({ environment, ...state.subscription.transaction }),
      signedRenewalInfo: chain.signPayload({
        environment,
        autoRenewStatus: AutoRenewStatus.ON,
        ...state.subscription.renewal,
      }),
    };
    return { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [item] }] };
  }

  const config = {
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    issuerId: randomUUID(),
    keyId: 'TESTKEY123',
    privateKey: generateEcKeyPair().privateKey,
    rootCertificate: chain.rootCertificate,
  };
  const verifier = createAppleVerifier(config, createLoopbackApiClientClass(url));
  return { verifier, state, ocspUrl, signTransaction, signNotification };
}

function createLoopbackApiClientClass(url: string) {
  return class extends AppStoreServerAPIClient {
    readonly #environment;

    constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
      super(...parameters);
      this.#environment = parameters.at(-1);
    }

    protected override makeFetchRequest(path: string) {
      return fetch(`${url}/${this.#environment}${path}`);
    }
  };
}
