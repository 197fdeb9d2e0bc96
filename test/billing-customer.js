import { callAs, createTestUser, readDocument } from './emulator.js';

/** A new user who has prepared a purchase in `storeId` through the `billing` callable. */
export async function createCustomer(billing, storeId) {
  const user = await createTestUser();
  const { accountToken } = await callAs(billing, user, {
    action: 'preparePurchase',
    storeId,
  });
  return {
    ...user,
    accountToken,
    verifyPurchase: receipt =>
      callAs(billing, user, { action: 'verifyPurchase', storeId, receipt }),
    readEntitlement: () => readDocument(`entitlements/${user.userId}`),
  };
}
