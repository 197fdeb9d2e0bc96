/** Accepts the unsigned receipts of dev/stand-ins/fake-billing.js. */
export const testStore = {
  async readSubscription(receipt) {
    const { subscriptionId, productId, accountToken, expiresAt } =
      JSON.parse(receipt);
    return {
      subscriptionId,
      productId,
      accountToken,
      expiresAt,
      source: 'purchase',
      isRevoked: false,
      periodStartedAt: 0,
      observedAt: Date.now(),
    };
  },
};
