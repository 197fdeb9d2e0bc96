import {
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  SignedDataVerifier,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APPLE_ROOT_CERTIFICATE } from './apple-root-certificate.js';
import {
  createInvalidPurchaseError,
  createStoreUnreachableError,
} from './purchase-errors.js';

// App Review buys in the sandbox against the production server. The library's
// other environments skip signature verification and must not be listed.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

function convertTransaction(transaction) {
  const isFamilyShared =
    transaction.inAppOwnershipType === InAppOwnershipType.FAMILY_SHARED;
  return {
    subscriptionId: transaction.originalTransactionId,
    productId: transaction.productId,
    // A token on a family member's transaction would be the purchaser's.
    accountToken: isFamilyShared ? null : (transaction.appAccountToken ?? null),
    source: isFamilyShared ? 'family' : 'purchase',
    expiresAt: transaction.expiresDate ?? 0,
    isRevoked: Boolean(transaction.revocationDate),
    periodStartedAt: transaction.purchaseDate,
    observedAt: transaction.signedDate,
  };
}

function convertRenewalInfo({ autoRenewStatus, gracePeriodExpiresDate = 0 }) {
  return {
    willRenew: autoRenewStatus === AutoRenewStatus.ON,
    graceExpiresAt: gracePeriodExpiresDate,
  };
}

export function createAppStore({
  bundleId,
  appAppleId,
  rootCertificate = APPLE_ROOT_CERTIFICATE,
  shouldCheckRevocation = true,
}) {
  const verifiers = ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(
        [rootCertificate],
        shouldCheckRevocation,
        environment,
        bundleId,
        Number(appAppleId),
      ),
  );

  async function verifyInAnyEnvironment(verify) {
    try {
      return await Promise.any(verifiers.map(verify));
    } catch ({ errors }) {
      const statuses = errors.map(error => error.status);
      const message = `Verification failed with statuses ${statuses.join(', ')}`;
      throw statuses.includes(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
        ? createStoreUnreachableError(message)
        : createInvalidPurchaseError(message);
    }
  }

  async function readSubscription(signedTransaction) {
    return convertTransaction(
      await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      ),
    );
  }

  /** Returns null for a notification that concerns no transaction. */
  async function readNotification(signedPayload) {
    const { data } = await verifyInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!data?.signedTransactionInfo) {
      return null;
    }
    const subscription = await readSubscription(data.signedTransactionInfo);
    if (!data.signedRenewalInfo) {
      return subscription;
    }
    const renewalInfo = await verifyInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo),
    );
    return { ...subscription, ...convertRenewalInfo(renewalInfo) };
  }

  return { readSubscription, readNotification };
}
