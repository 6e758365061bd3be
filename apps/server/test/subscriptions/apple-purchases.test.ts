import { Environment, Status } from '@apple/app-store-server-library';
import { describe, expect, it } from 'vitest';

import { createCertificateChain, encodeJwsPart } from '../support/certificate-chain';
import { createStoreTestServer, NO_ENTITLEMENT } from '../support/create-store-test-server';
import {
  buildTransaction,
  ORIGINAL_TRANSACTION_ID,
  startMockAppStore,
} from '../support/mock-app-store';
import { TEST_EXPIRY, TEST_NOW } from '../support/test-clock';

async function startServers(leafOid?: string) {
  const appStore = await startMockAppStore(leafOid);
  return { appStore, ...(await createStoreTestServer('apple', appStore.verifier)) };
}

function buildRefusal(reason: string) {
  return { code: 'purchase_refused', message: expect.stringContaining(reason) };
}

describe('an App Store purchase', () => {
  it('unlocks the plan until the expiry that Apple reports', async () => {
    const { appStore, postPurchase } = await startServers();

    const response = await postPurchase(appStore.signTransaction());

    expect(response.json()).toEqual({
      active: true,
      plan: 'monthly',
      expiresAt: TEST_EXPIRY,
      willRenew: true,
    });
  });

  it('is accepted from the sandbox, where App Review buys', async () => {
    const { appStore, postPurchase } = await startServers();
    const environment = Environment.SANDBOX;
    appStore.state.subscription = { environment };

    const response = await postPurchase(appStore.signTransaction({ environment }));

    expect(response.json().active).toBe(true);
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }, 'INVALID_APP_IDENTIFIER'],
    ['an unknown product', { productId: 'tip_jar' }, 'not one of the plans'],
    ['the Xcode environment', { environment: Environment.XCODE }, 'INVALID_ENVIRONMENT'],
    [
      'the LocalTesting environment',
      { environment: Environment.LOCAL_TESTING },
      'INVALID_ENVIRONMENT',
    ],
  ])('is refused when it is for %s', async (_description, overrides, expectedReason) => {
    const { appStore, postPurchase } = await startServers();

    const response = await postPurchase(appStore.signTransaction(overrides));

    expect(response.json()).toEqual(buildRefusal(expectedReason));
  });

  it('is refused when its payload was changed after signing', async () => {
    const { appStore, postPurchase } = await startServers();
    const [header, , signature] = appStore.signTransaction().split('.');
    const payload = encodeJwsPart(buildTransaction({ productId: 'premium_yearly' }));

    const response = await postPurchase(`${header}.${payload}.${signature}`);

    expect(response.json()).toEqual(buildRefusal('VERIFICATION_FAILURE'));
  });

  it('is refused when its chain has another root', async () => {
    const { appStore, postPurchase } = await startServers();
    const otherChain = createCertificateChain(appStore.ocspUrl);

    const response = await postPurchase(otherChain.signPayload(buildTransaction()));

    expect(response.json()).toEqual(buildRefusal('VERIFICATION_FAILURE'));
  });

  it('is refused when its certificate was not issued for signing receipts', async () => {
    const { appStore, postPurchase } = await startServers('1.2.3.4');

    const response = await postPurchase(appStore.signTransaction());

    expect(response.json()).toEqual(buildRefusal('VERIFICATION_FAILURE'));
  });

  it.each([
    [
      'unsigned',
      `${encodeJwsPart({ alg: 'none' })}.${encodeJwsPart(buildTransaction())}.`,
      'INVALID_CERTIFICATE',
    ],
    ['a token of the fake store', 'fake:yearly:1', 'VERIFICATION_FAILURE'],
  ])('is refused when it is %s', async (_description, purchaseToken, expectedReason) => {
    const { postPurchase } = await startServers();

    const response = await postPurchase(purchaseToken);

    expect(response.json()).toEqual(buildRefusal(expectedReason));
  });

  it.each([
    ['expired', { status: Status.EXPIRED }],
    ['in billing retry', { status: Status.BILLING_RETRY }],
    ['refunded', { status: Status.REVOKED }],
    ['active but revoked', { transaction: { revocationDate: TEST_NOW.getTime() } }],
    ['active but past its expiry', { transaction: { expiresDate: TEST_NOW.getTime() - 1 } }],
  ])('unlocks nothing when Apple reports it %s', async (_description, subscription) => {
    const { appStore, postPurchase } = await startServers();
    appStore.state.subscription = subscription;

    const response = await postPurchase(appStore.signTransaction());

    expect(response.json()).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ['the revocation service is down', { ocspStatusCode: 503 }],
    ['the API is down', { apiStatusCode: 500 }],
    ['the API refuses the server’s key', { apiStatusCode: 401 }],
  ])('gets a 503 when %s', async (_description, state) => {
    const { appStore, postPurchase } = await startServers();
    Object.assign(appStore.state, state);

    const response = await postPurchase(appStore.signTransaction());

    expect(response.statusCode).toBe(503);
  });

  it('logs the status of a failed API request, without the transaction id', async () => {
    const { appStore, postPurchase, logLines } = await startServers();
    appStore.state.apiStatusCode = 401;

    await postPurchase(appStore.signTransaction());

    expect(logLines.join('')).toContain('"httpStatusCode":401');
    expect(logLines.join('')).not.toContain(ORIGINAL_TRANSACTION_ID);
  });
});
