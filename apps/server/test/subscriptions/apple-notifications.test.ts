import { AutoRenewStatus, Environment, Status } from '@apple/app-store-server-library';
import { describe, expect, it } from 'vitest';

import { createCertificateChain } from '../support/certificate-chain';
import { createStoreTestServer, NO_ENTITLEMENT } from '../support/create-store-test-server';
import { buildTransaction, startMockAppStore } from '../support/mock-app-store';

const LATER_EXPIRY = '2027-05-10T12:00:00.000Z';

async function startWithSubscriber(environment = Environment.PRODUCTION) {
  const appStore = await startMockAppStore();
  const testServer = await createStoreTestServer('apple', appStore.verifier);
  appStore.state.subscription = { environment };
  await testServer.postPurchase(appStore.signTransaction({ environment }));
  expect(await testServer.getEntitlement()).toMatchObject({ active: true });

  function sendNotification(notificationType: string, data?: object) {
    return testServer.postNotification({
      signedPayload: appStore.signNotification(notificationType, data),
    });
  }
  return { ...testServer, appStore, sendNotification };
}

describe('an App Store notification', () => {
  it.each([
    {
      event: 'a renewal',
      type: 'DID_RENEW',
      subscription: { transaction: { expiresDate: Date.parse(LATER_EXPIRY) } },
      expected: { active: true, expiresAt: LATER_EXPIRY },
    },
    {
      event: 'a cancellation',
      type: 'DID_CHANGE_RENEWAL_STATUS',
      subscription: { renewal: { autoRenewStatus: AutoRenewStatus.OFF } },
      expected: { active: true, willRenew: false },
    },
    {
      event: 'a plan change',
      type: 'DID_CHANGE_RENEWAL_PREF',
      subscription: { transaction: { productId: 'premium_yearly' } },
      expected: { active: true, plan: 'yearly' },
    },
    {
      event: 'a grace period',
      type: 'DID_FAIL_TO_RENEW',
      subscription: {
        status: Status.BILLING_GRACE_PERIOD,
        renewal: { gracePeriodExpiresDate: Date.parse(LATER_EXPIRY) },
      },
      expected: { active: true, expiresAt: LATER_EXPIRY },
    },
    {
      event: 'a billing retry',
      type: 'GRACE_PERIOD_EXPIRED',
      subscription: { status: Status.BILLING_RETRY },
      expected: NO_ENTITLEMENT,
    },
    {
      event: 'a refund',
      type: 'REFUND',
      subscription: { status: Status.REVOKED },
      expected: NO_ENTITLEMENT,
    },
  ])('applies $event', async ({ type, subscription, expected }) => {
    const { appStore, sendNotification, getEntitlement } = await startWithSubscriber();
    appStore.state.subscription = subscription;

    await sendNotification(type);

    expect(await getEntitlement()).toMatchObject(expected);
  });

  it('restores access when a refund is reversed', async () => {
    const { appStore, sendNotification, getEntitlement } = await startWithSubscriber();
    appStore.state.subscription = { status: Status.REVOKED };
    await sendNotification('REFUND');
    appStore.state.subscription = { status: Status.ACTIVE };

    await sendNotification('REFUND_REVERSED');

    expect(await getEntitlement()).toMatchObject({ active: true });
  });

  it('does not undo a refund when an earlier renewal arrives after it', async () => {
    const { appStore, sendNotification, getEntitlement } = await startWithSubscriber();
    appStore.state.subscription = { status: Status.REVOKED };
    await sendNotification('REFUND');

    await sendNotification('DID_RENEW', { status: Status.ACTIVE });

    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('is accepted from the sandbox, which omits appAppleId', async () => {
    const environment = Environment.SANDBOX;
    const { appStore, sendNotification, getEntitlement } = await startWithSubscriber(environment);
    appStore.state.subscription = { environment, transaction: { productId: 'premium_yearly' } };
    const signedTransactionInfo = appStore.signTransaction({ environment });

    await sendNotification('DID_RENEW', {
      environment,
      appAppleId: undefined,
      signedTransactionInfo,
    });

    expect(await getEntitlement()).toMatchObject({ plan: 'yearly' });
  });

  it('is processed once when it is delivered twice', async () => {
    const { appStore, postNotification } = await startWithSubscriber();
    const body = { signedPayload: appStore.signNotification('DID_RENEW') };
    await postNotification(body);
    const { apiRequestCount } = appStore.state;

    await postNotification(body);

    expect(appStore.state.apiRequestCount).toBe(apiRequestCount);
  });

  it('gets a 200 when it is a duplicate', async () => {
    const { appStore, postNotification } = await startWithSubscriber();
    const body = { signedPayload: appStore.signNotification('DID_RENEW') };
    await postNotification(body);

    expect((await postNotification(body)).statusCode).toBe(200);
  });

  it('gets a 503, which causes redelivery, when the API fails', async () => {
    const { appStore, sendNotification } = await startWithSubscriber();
    appStore.state.apiStatusCode = 500;

    expect((await sendNotification('REFUND')).statusCode).toBe(503);
  });

  it('is processed on redelivery after the API failed', async () => {
    const { appStore, postNotification, getEntitlement } = await startWithSubscriber();
    const body = { signedPayload: appStore.signNotification('REFUND') };
    appStore.state.subscription = { status: Status.REVOKED };
    appStore.state.apiStatusCode = 500;
    await postNotification(body);
    appStore.state.apiStatusCode = 200;

    await postNotification(body);

    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('gets a 200 when it is a test without a transaction', async () => {
    const { sendNotification } = await startWithSubscriber();

    const response = await sendNotification('TEST', { signedTransactionInfo: undefined });

    expect(response.statusCode).toBe(200);
  });

  it.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }])(
    'is refused with %o',
    async (data) => {
      const { sendNotification } = await startWithSubscriber();

      const response = await sendNotification('DID_RENEW', data);

      expect(response.statusCode).toBe(401);
    },
  );

  it('is refused when its nested transaction has another root', async () => {
    const { appStore, sendNotification } = await startWithSubscriber();
    const otherChain = createCertificateChain(appStore.ocspUrl);
    const signedTransactionInfo = otherChain.signPayload(buildTransaction());

    const response = await sendNotification('DID_RENEW', { signedTransactionInfo });

    expect(response.statusCode).toBe(401);
  });

  it('is refused when it is not signed', async () => {
    const { postNotification } = await startWithSubscriber();

    const response = await postNotification({ signedPayload: 'DID_RENEW' });

    expect(response.statusCode).toBe(401);
  });
});
