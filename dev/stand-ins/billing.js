import { showSystemDialog } from './dom.js';
import { createFakeBilling } from './fake-billing.js';

const PURCHASE_STATUSES = {
  Buy: 'purchased',
  'Leave pending': 'pending',
  'Decline payment': 'declined',
  Cancel: 'cancelled',
};

async function confirmPurchase({ productId, displayPrice }) {
  const buttonLabel = await showSystemDialog({
    title: 'Test store',
    content: `${productId} for ${displayPrice}. Nothing is charged.`,
    buttonLabels: Object.keys(PURCHASE_STATUSES),
  });
  return PURCHASE_STATUSES[buttonLabel] ?? 'cancelled';
}

/** The fake store, with dialogs in place of the store's own sheets. */
export function createBilling(storage) {
  const billing = createFakeBilling({ storage, confirmPurchase });
  return {
    ...billing,
    async openSubscriptionSettings() {
      const buttonLabel = await showSystemDialog({
        title: 'Test store',
        content: 'Manage the test subscription.',
        buttonLabels: ['End subscription', 'Close'],
      });
      if (buttonLabel === 'End subscription') {
        await billing.openSubscriptionSettings();
      }
    },
  };
}
