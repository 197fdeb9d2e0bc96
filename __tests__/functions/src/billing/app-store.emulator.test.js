import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { getActivePlan } from '#domain/plans';
import { createAppStore } from '../../../../functions/src/billing/app-store.js';
import { deleteBillingData } from '../../../../functions/src/billing/billing-accounts.js';
import { createBillingFunctions } from '../../../../functions/src/billing/functions.js';
import { createAppStoreSigner } from '../../../../test/app-store-signer.js';
import { createCustomer } from '../../../../test/billing-customer.js';
import { createTestDependencies } from '../../../../test/emulator.js';

jest.mock('firebase-functions/logger');

const NOW = Date.now();
const APP = { bundleId: 'com.drawerdex.app', appAppleId: 123 };
const INVALID_PURCHASE = { code: 'invalid-argument' };

const { rootCertificate, signPayload } = createAppStoreSigner();
const forger = createAppStoreSigner();
const dependencies = createTestDependencies({
  billingStores: {
    'app-store': createAppStore({
      ...APP,
      rootCertificate,
      shouldCheckRevocation: false,
    }),
  },
});
const { billing, receiveAppStoreNotification } =
  createBillingFunctions(dependencies);

let customer;
let transaction;

beforeEach(async () => {
  customer = await createCustomer(billing, 'app-store');
  transaction = {
    bundleId: APP.bundleId,
    environment: 'Production',
    originalTransactionId: randomUUID(),
    productId: 'drawerdex.pro.monthly',
    appAccountToken: customer.accountToken,
    inAppOwnershipType: 'PURCHASED',
    purchaseDate: NOW - millisecondsInDay,
    signedDate: NOW - millisecondsInDay,
    expiresDate: NOW + millisecondsInDay,
  };
});

const createReceipt = fields => signPayload({ ...transaction, ...fields });

async function postNotification(signedPayload) {
  const response = { sendStatus: jest.fn() };
  await receiveAppStoreNotification(
    { headers: {}, body: { signedPayload } },
    response,
  );
  return response.sendStatus.mock.lastCall[0];
}

function sendNotification(transactionFields, renewalFields) {
  const environment = 'Production';
  return postNotification(
    signPayload({
      data: {
        ...APP,
        environment,
        signedTransactionInfo: createReceipt({
          signedDate: NOW,
          ...transactionFields,
        }),
        signedRenewalInfo: signPayload({
          environment,
          autoRenewStatus: 1,
          ...renewalFields,
        }),
      },
    }),
  );
}

describe('a receipt', () => {
  test.each(['Production', 'Sandbox'])(
    'from %s grants its plan',
    async environment => {
      await customer.verifyPurchase(createReceipt({ environment }));

      expect(await customer.readEntitlement()).toMatchObject({
        plan: 'pro',
        source: 'purchase',
        renewsAt: NOW + millisecondsInDay,
      });
    },
  );

  test.each([
    [1.9, 'pro'],
    [2, 'free'],
  ])(
    'whose renewal is %d days overdue gives the plan %s',
    async (dayCount, expected) => {
      await customer.verifyPurchase(createReceipt());
      const now = transaction.expiresDate + dayCount * millisecondsInDay;

      expect(getActivePlan(await customer.readEntitlement(), now)).toBe(
        expected,
      );
    },
  );

  test('of a family member grants Pro with the source family', async () => {
    const member = await createCustomer(billing, 'app-store');

    await member.verifyPurchase(
      createReceipt({ inAppOwnershipType: 'FAMILY_SHARED' }),
    );

    expect(await member.readEntitlement()).toMatchObject({
      plan: 'pro',
      source: 'family',
    });
  });

  test('signed by another certificate chain is rejected', async () => {
    await expect(
      customer.verifyPurchase(forger.signPayload(transaction)),
    ).rejects.toMatchObject(INVALID_PURCHASE);
  });

  test('whose payload was altered after signing is rejected', async () => {
    const [header, , signature] = createReceipt().split('.');
    const [, payload] = createReceipt({
      expiresDate: NOW + 999 * millisecondsInDay,
    }).split('.');

    await expect(
      customer.verifyPurchase(`${header}.${payload}.${signature}`),
    ).rejects.toMatchObject(INVALID_PURCHASE);
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['an unknown product', { productId: 'drawerdex.lifetime' }],
    ['the unverified Xcode environment', { environment: 'Xcode' }],
  ])('of %s is rejected', async (description, fields) => {
    await expect(
      customer.verifyPurchase(createReceipt(fields)),
    ).rejects.toMatchObject(INVALID_PURCHASE);
  });

  test.each([
    ['expired', { expiresDate: NOW - 1 }],
    ['refunded', { revocationDate: NOW - 1 }],
  ])('that is %s grants nothing', async (description, fields) => {
    await customer.verifyPurchase(createReceipt(fields));

    expect(await customer.readEntitlement()).toBeUndefined();
  });

  test('replayed after its refund grants nothing', async () => {
    await sendNotification({ revocationDate: NOW });

    await customer.verifyPurchase(createReceipt());

    expect(await customer.readEntitlement()).toBeUndefined();
  });

  test('for a lower plan leaves a higher subscription in effect', async () => {
    await customer.verifyPurchase(createReceipt());

    const { plan } = await customer.verifyPurchase(
      createReceipt({
        originalTransactionId: randomUUID(),
        productId: 'drawerdex.standard.yearly',
      }),
    );

    expect(plan).toBe('pro');
  });
});

describe('account binding', () => {
  let otherCustomer;

  beforeEach(async () => {
    otherCustomer = await createCustomer(billing, 'app-store');
  });

  test('grants nothing to an account that did not make the purchase', async () => {
    const receipt = createReceipt({
      appAccountToken: customer.accountToken.toUpperCase(),
    });

    expect(await otherCustomer.verifyPurchase(receipt)).toEqual({
      belongsToOtherAccount: true,
      plan: 'free',
    });
  });

  test('gives a receipt without a token to one of two concurrent claimants', async () => {
    const receipt = createReceipt({ appAccountToken: undefined });

    const results = await Promise.all([
      customer.verifyPurchase(receipt),
      otherCustomer.verifyPurchase(receipt),
    ]);

    expect(results.map(({ plan }) => plan).sort()).toEqual(['free', 'pro']);
  });

  test('moves a subscription to the account that pays for it next', async () => {
    await customer.verifyPurchase(createReceipt());

    await otherCustomer.verifyPurchase(
      createReceipt({
        appAccountToken: otherCustomer.accountToken,
        purchaseDate: NOW,
      }),
    );

    expect(await customer.readEntitlement()).toBeUndefined();
    expect(await otherCustomer.readEntitlement()).toMatchObject({
      plan: 'pro',
    });
  });

  test('does not move a subscription back for an earlier receipt', async () => {
    await otherCustomer.verifyPurchase(
      createReceipt({
        appAccountToken: otherCustomer.accountToken,
        purchaseDate: NOW,
      }),
    );

    expect(await customer.verifyPurchase(createReceipt())).toMatchObject({
      plan: 'free',
    });
  });

  test('lets another account restore the subscription of a deleted account', async () => {
    await customer.verifyPurchase(createReceipt());
    await deleteBillingData(dependencies, customer.userId);

    expect(await otherCustomer.verifyPurchase(createReceipt())).toMatchObject({
      plan: 'pro',
    });
  });
});

describe('a notification', () => {
  const renewal = {
    purchaseDate: NOW,
    expiresDate: NOW + 30 * millisecondsInDay,
  };

  beforeEach(() => customer.verifyPurchase(createReceipt()));

  test('of a renewal extends the entitlement', async () => {
    await sendNotification(renewal);

    expect(await customer.readEntitlement()).toMatchObject({
      renewsAt: renewal.expiresDate,
    });
  });

  test('of a cancellation keeps the plan without renewal', async () => {
    await sendNotification({}, { autoRenewStatus: 0 });

    expect(await customer.readEntitlement()).toMatchObject({
      plan: 'pro',
      renewsAt: null,
      expiresAt: transaction.expiresDate,
    });
  });

  test('of a grace period outlasts a later receipt of the expired period', async () => {
    const expiresDate = NOW - 1;
    await sendNotification(
      { expiresDate },
      { gracePeriodExpiresDate: NOW + 16 * millisecondsInDay },
    );

    await customer.verifyPurchase(
      createReceipt({ expiresDate, signedDate: NOW + 1 }),
    );

    expect(await customer.readEntitlement()).toMatchObject({
      renewsAt: NOW + 16 * millisecondsInDay,
    });
  });

  test.each([
    ['expiry', { expiresDate: NOW - 1 }],
    ['refund or revocation', { revocationDate: NOW }],
  ])('of %s removes the entitlement', async (description, fields) => {
    await sendNotification(fields);

    expect(await customer.readEntitlement()).toBeUndefined();
  });

  test('of a refund for an earlier period keeps the current one', async () => {
    await sendNotification(renewal);

    await sendNotification({ revocationDate: NOW, signedDate: NOW + 1 });

    expect(await customer.readEntitlement()).toMatchObject({ plan: 'pro' });
  });

  test('without a transaction is acknowledged', async () => {
    const payload = {
      notificationType: 'TEST',
      data: { ...APP, environment: 'Sandbox' },
    };

    expect(await postNotification(signPayload(payload))).toBe(200);
  });

  test('signed by another certificate chain is refused', async () => {
    const payload = { data: { ...APP, environment: 'Production' } };

    expect(await postNotification(forger.signPayload(payload))).toBe(400);
  });

  test('without a payload is refused', async () => {
    expect(await postNotification(undefined)).toBe(400);
  });
});
