import { X509Certificate } from 'node:crypto';
import { PRODUCTS } from '#domain/products';
import { testStore } from '../../../../dev/functions/stand-ins/test-store.js';
import { createFakeBilling } from '../../../../dev/stand-ins/fake-billing.js';
import { APPLE_ROOT_CERTIFICATE } from '../../../../functions/src/billing/apple-root-certificate.js';
import { createBillingFunctions } from '../../../../functions/src/billing/functions.js';
import { createOutsideServices } from '../../../../functions/src/outside-services.js';
import { createCustomer } from '../../../../test/billing-customer.js';
import { callAs, createTestDependencies } from '../../../../test/emulator.js';
import { createMemoryStorage } from '../../../../test/memory-storage.js';

async function createFakeReceipt(
  { accountToken },
  productId = 'drawerdex.pro.yearly',
) {
  const fakeBilling = createFakeBilling({ storage: createMemoryStorage() });
  const { purchase } = await fakeBilling.purchasePlan({
    productId,
    accountToken,
  });
  return purchase.receipt;
}

describe('in development', () => {
  const { billing } = createBillingFunctions(
    createTestDependencies({ billingStores: { 'test-store': testStore } }),
  );

  test.each(PRODUCTS)(
    'the fake’s receipt for $productId grants $plan',
    async ({ productId, plan }) => {
      const customer = await createCustomer(billing, 'test-store');

      await customer.verifyPurchase(
        await createFakeReceipt(customer, productId),
      );

      expect(await customer.readEntitlement()).toMatchObject({
        plan,
        productId,
      });
    },
  );
});

describe('in production', () => {
  const { billingStores } = createOutsideServices({
    APP_STORE_APP_ID: '123',
    APP_STORE_BUNDLE_ID: 'com.drawerdex.app',
  });
  const { billing } = createBillingFunctions(
    createTestDependencies({ billingStores }),
  );

  test.each([
    ['test-store', 'failed-precondition'],
    ['app-store', 'invalid-argument'],
  ])('the fake’s receipt sent as %s fails as %s', async (storeId, code) => {
    const customer = await createCustomer(billing, 'app-store');
    const receipt = await createFakeReceipt(customer);

    await expect(
      callAs(billing, customer, { action: 'verifyPurchase', storeId, receipt }),
    ).rejects.toMatchObject({ code });
  });

  test('a purchase cannot start in a store that is not configured', async () => {
    await expect(createCustomer(billing, 'play-store')).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('the trust anchor is the self-signed Apple Root CA - G3', () => {
    const certificate = new X509Certificate(APPLE_ROOT_CERTIFICATE);

    expect(certificate.subject).toContain('CN=Apple Root CA - G3');
    expect(certificate.verify(certificate.publicKey)).toBe(true);
  });
});
