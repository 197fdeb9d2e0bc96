import { DeviceEventEmitter } from 'react-native';
import { nativeModules, setPlatform } from '../../../test/native-modules.js';
import { createBilling } from '../../../src/services/billing.js';

const { StoreBilling } = nativeModules;
const STANDARD = {
  productId: 'drawerdex.standard.yearly',
  receipt: 'standard-receipt',
};
const PRO = {
  productId: 'drawerdex.pro.monthly',
  receipt: 'pro-receipt',
  transactionId: '7',
};

test('adds the plan and period to each store product', async () => {
  StoreBilling.getProducts.mockResolvedValue([
    { productId: PRO.productId, displayPrice: '5,99 €' },
  ]);

  expect(await createBilling().getOffers()).toEqual([
    {
      productId: PRO.productId,
      plan: 'pro',
      period: 'month',
      displayPrice: '5,99 €',
    },
  ]);
});

test('reports the purchase of the highest plan as current', async () => {
  StoreBilling.listPurchases.mockResolvedValue([STANDARD, PRO]);

  expect(await createBilling().getCurrentEntitlement()).toEqual(PRO);
});

test('syncs with the App Store when restoring', async () => {
  StoreBilling.listPurchases.mockResolvedValue([PRO]);

  expect(await createBilling().restorePurchases()).toEqual([PRO]);
  expect(StoreBilling.syncPurchases).toHaveBeenCalled();
});

test('finishes an App Store purchase by its transaction id', async () => {
  await createBilling().finishPurchase(PRO);

  expect(StoreBilling.finishTransaction).toHaveBeenCalledWith('7');
});

test('delivers purchase events until unsubscribed', () => {
  const onPurchase = jest.fn();
  const unsubscribe = createBilling().subscribeToPurchases(onPurchase);

  DeviceEventEmitter.emit('purchaseUpdated', PRO);
  unsubscribe();
  DeviceEventEmitter.emit('purchaseUpdated', STANDARD);

  expect(onPurchase.mock.calls).toEqual([[PRO]]);
});

describe('a Play purchase', () => {
  async function getReplacement(currentPurchases, { productId }) {
    setPlatform('android');
    StoreBilling.listPurchases.mockResolvedValue(currentPurchases);
    await createBilling().purchasePlan({ productId, accountToken: 'token' });
    return StoreBilling.purchase.mock.lastCall[2];
  }

  test('replaces nothing without a current subscription', async () => {
    expect(await getReplacement([], PRO)).toBeNull();
  });

  test('replaces a lower plan at once', async () => {
    expect(await getReplacement([STANDARD], PRO)).toEqual({
      productId: STANDARD.productId,
      purchaseToken: STANDARD.receipt,
      isDeferred: false,
    });
  });

  test('replaces a higher plan at its renewal', async () => {
    expect(await getReplacement([PRO], STANDARD)).toMatchObject({
      isDeferred: true,
    });
  });
});
