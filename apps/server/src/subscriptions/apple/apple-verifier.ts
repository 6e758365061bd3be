import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { type } from 'arktype';

import { parseTransaction, toStorePurchase } from './apple-purchase';
import { ApiError } from '../../http/api-error';
import { parseBody } from '../../http/parse-body';
import type {
  NotificationRequest,
  PurchaseReference,
  PurchaseVerifier,
  StoreEnvironment,
  StoreNotification,
  StorePurchase,
} from '../purchase-verifier';

export interface AppleConfig {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
}

interface AppleClients {
  api: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

const ENABLE_REVOCATION_CHECKS = true;

// A sandbox notification has no appAppleId, so the production verifier rejects its identifier.
const sandboxStatuses = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const notificationBodySchema = type({ signedPayload: 'string' });

/** `ApiClient` is a parameter because subclassing is the library's only way to change its host. */
export function createAppleVerifier(
  config: AppleConfig,
  ApiClient = AppStoreServerAPIClient,
): PurchaseVerifier {
  const { bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificate } = config;

  function createClients(environment: Environment): AppleClients {
    return {
      api: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
      verifier: new SignedDataVerifier(
        [rootCertificate],
        ENABLE_REVOCATION_CHECKS,
        environment,
        bundleId,
        appAppleId,
      ),
    };
  }

  // Never add the Xcode or LocalTesting environments: their verifiers accept unsigned data.
  const clients: Record<StoreEnvironment, AppleClients> = {
    production: createClients(Environment.PRODUCTION),
    sandbox: createClients(Environment.SANDBOX),
  };

  /** App Review and TestFlight buy in the sandbox while they use the production server. */
  async function decodeInEitherEnvironment<Payload>(
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<{ payload: Payload; environment: StoreEnvironment }> {
    try {
      return { payload: await decode(clients.production.verifier), environment: 'production' };
    } catch (error) {
      const mayBeSandbox =
        error instanceof VerificationException && sandboxStatuses.includes(error.status);
      if (!mayBeSandbox) throw error;
      return { payload: await decode(clients.sandbox.verifier), environment: 'sandbox' };
    }
  }

  async function fetchPurchase(reference: PurchaseReference): Promise<StorePurchase> {
    const { storePurchaseId, environment } = reference;
    const { api, verifier } = clients[environment];
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(storePurchaseId);
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((candidate) => candidate.originalTransactionId === storePurchaseId);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      throw new ApiError('unavailable', 'the store returned no status for the subscription');
    }
    return toStorePurchase({
      environment,
      status: item.status,
      transaction: await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
      renewal: await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
    });
  }

  async function verifyPurchase(signedTransaction: string): Promise<StorePurchase> {
    const { payload, environment } = await decodeInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    ).catch((error: unknown) => throwRefusal('purchase_refused', error));
    // A transaction's signature stays valid after a refund, so only the fetched status counts.
    return fetchPurchase({
      storePurchaseId: parseTransaction(payload).storePurchaseId,
      environment,
    });
  }

  async function verifyNotification({ body }: NotificationRequest): Promise<StoreNotification> {
    const { signedPayload } = parseBody(notificationBodySchema, body);
    const { payload, environment } = await decodeInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    ).catch((error: unknown) => throwRefusal('unauthorised', error));
    const { notificationUUID: notificationId, data } = payload;
    if (!notificationId) throw new ApiError('invalid_input', 'notificationUUID must be present');
    if (!data?.signedTransactionInfo) return { notificationId };

    // verifyAndDecodeNotification does not check the nested transaction.
    const { originalTransactionId } = await clients[environment].verifier
      .verifyAndDecodeTransaction(data.signedTransactionInfo)
      .catch((error: unknown) => throwRefusal('unauthorised', error));
    if (!originalTransactionId) return { notificationId };
    return { notificationId, purchase: { storePurchaseId: originalTransactionId, environment } };
  }

  return { verifyPurchase, fetchPurchase, verifyNotification };
}

/** Rethrows an outage of Apple's revocation service unchanged, so that the caller retries. */
function throwRefusal(code: 'purchase_refused' | 'unauthorised', error: unknown): never {
  const isRefusal =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  if (!isRefusal) throw error;
  throw new ApiError(code, `the signed data is invalid: ${VerificationStatus[error.status]}`);
}
