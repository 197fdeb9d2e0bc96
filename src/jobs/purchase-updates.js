import pLimit from 'p-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  isRejectedPurchase,
  submitPurchase,
} from '../store/billing/purchases.js';

export const RETRY_DELAY_MS = 5 * millisecondsInMinute;

/**
 * Submits the purchases that happen outside the Plans screen: renewals, approved
 * pending payments, family shares, and purchases whose confirmation was interrupted.
 */
export function startPurchaseUpdates({ services }) {
  const { appState, billing, network } = services;
  const queuedPurchases = new Set();
  const processedReceipts = new Set();
  const runSerially = pLimit(1);
  let retryTimer;
  let isStopped = false;

  async function submitOnce(purchase) {
    // After sign-out, the request would carry the next user's credentials.
    if (isStopped || processedReceipts.has(purchase.receipt)) {
      return;
    }
    try {
      await submitPurchase(services, purchase);
    } catch (error) {
      if (!isRejectedPurchase(error)) {
        throw error;
      }
    }
    processedReceipts.add(purchase.receipt);
  }

  async function submitPurchases() {
    clearTimeout(retryTimer);
    try {
      for (const purchase of queuedPurchases) {
        await submitOnce(purchase);
        queuedPurchases.delete(purchase);
      }
      const currentPurchase = await billing.getCurrentEntitlement();
      if (currentPurchase) {
        await submitOnce(currentPurchase);
      }
    } catch {
      if (!isStopped) {
        retryTimer = setTimeout(requestSubmission, RETRY_DELAY_MS);
      }
    }
  }

  function requestSubmission() {
    runSerially(submitPurchases);
  }

  const stopFunctions = [
    billing.subscribeToPurchases(purchase => {
      queuedPurchases.add(purchase);
      requestSubmission();
    }),
    network.subscribe(isOnline => isOnline && requestSubmission()),
    appState.subscribe(state => state === 'active' && requestSubmission()),
  ];

  return function stopPurchaseUpdates() {
    isStopped = true;
    clearTimeout(retryTimer);
    stopFunctions.forEach(stop => stop());
  };
}
