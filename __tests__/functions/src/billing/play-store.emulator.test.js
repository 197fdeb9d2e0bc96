import { randomUUID } from 'node:crypto';
import { auth as googleAuth } from '@googleapis/androidpublisher';
import { createBillingFunctions } from '../../../../functions/src/billing/functions.js';
import { createPlayStore } from '../../../../functions/src/billing/play-store.js';
import { createCustomer } from '../../../../test/billing-customer.js';
import { createTestDependencies } from '../../../../test/emulator.js';
import { startLoopbackServer } from '../../../../test/loopback-server.js';

jest.mock('firebase-functions/logger');

const PACKAGE_NAME = 'com.drawerdex.app';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PRO_LINE_ITEM = {
  productId: 'drawerdex.pro.monthly',
  expiryTime: '2099-01-01T00:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};
const STANDARD_LINE_ITEM = {
  ...PRO_LINE_ITEM,
  productId: 'drawerdex.standard.monthly',
};
const UNACKNOWLEDGED = {
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
};

let playServer;
let functions;
let customer;
let purchaseToken;

beforeEach(async () => {
  playServer = await startLoopbackServer();
  const auth = new googleAuth.OAuth2();
  auth.setCredentials({ access_token: 'test-access-token' });
  const playStore = createPlayStore({
    packageName: PACKAGE_NAME,
    rootUrl: playServer.url,
    auth,
  });
  functions = createBillingFunctions(
    createTestDependencies({ billingStores: { 'play-store': playStore } }),
  );
  customer = await createCustomer(functions.billing, 'play-store');
  purchaseToken = randomUUID();
});

afterEach(() => playServer.close());

function setPlayReply(reply) {
  playServer.replies[0] = reply;
}

function setPlayState(state, fields) {
  setPlayReply({
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      externalAccountIdentifiers: {
        obfuscatedExternalAccountId: customer.accountToken,
      },
      lineItems: [PRO_LINE_ITEM],
      ...fields,
    },
  });
}

function publishNotification(
  fields = { subscriptionNotification: { purchaseToken } },
) {
  const json = { packageName: PACKAGE_NAME, ...fields };
  return functions.receivePlayNotification.run({ data: { message: { json } } });
}

const listPostedUrls = () =>
  playServer.requests
    .filter(({ method }) => method === 'POST')
    .map(({ url }) => url);

describe('a purchase token', () => {
  test('is read from the API with the service account’s credentials', async () => {
    setPlayState('ACTIVE');

    await customer.verifyPurchase(purchaseToken);

    expect(playServer.requests).toMatchObject([
      {
        url: `${PURCHASES_PATH}/subscriptionsv2/tokens/${purchaseToken}`,
        headers: { authorization: 'Bearer test-access-token' },
      },
    ]);
  });

  test('stays one path segment', async () => {
    setPlayState('EXPIRED');

    await customer.verifyPurchase(`${purchaseToken}/a?b`);

    expect(playServer.requests[0].url).toContain(
      `/tokens/${purchaseToken}%2Fa%3Fb`,
    );
  });

  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'in the state %s grants its plan',
    async state => {
      setPlayState(state);

      await customer.verifyPurchase(purchaseToken);

      expect(await customer.readEntitlement()).toMatchObject({
        plan: 'pro',
        source: 'purchase',
        renewsAt: Date.UTC(2099, 0, 1, 0, 0, 0, 123),
      });
    },
  );

  test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'in the state %s is neither granted nor acknowledged',
    async state => {
      setPlayState(state, UNACKNOWLEDGED);

      await customer.verifyPurchase(purchaseToken);

      expect(await customer.readEntitlement()).toBeUndefined();
      expect(listPostedUrls()).toEqual([]);
    },
  );

  test('is acknowledged once it is granted', async () => {
    setPlayState('ACTIVE', UNACKNOWLEDGED);

    await customer.verifyPurchase(purchaseToken);

    expect(listPostedUrls()).toEqual([
      `${PURCHASES_PATH}/subscriptions/drawerdex.pro.monthly/tokens/${purchaseToken}:acknowledge`,
    ]);
  });

  test.each([
    ['forged', 400, 'invalid-argument'],
    ['of another app', 404, 'invalid-argument'],
    ['long expired', 410, 'invalid-argument'],
    ['read without API access', 403, 'unavailable'],
    ['read during an outage', 503, 'unavailable'],
  ])(
    'that is %s (status %i) fails as %s',
    async (description, status, code) => {
      setPlayReply({
        status,
        body: { error: { code: status, message: description } },
      });

      await expect(
        customer.verifyPurchase(purchaseToken),
      ).rejects.toMatchObject({ code });
    },
  );

  test('grants nothing to an account that did not make the purchase', async () => {
    const otherCustomer = await createCustomer(functions.billing, 'play-store');
    setPlayState('ACTIVE');

    expect(await otherCustomer.verifyPurchase(purchaseToken)).toEqual({
      belongsToOtherAccount: true,
      plan: 'free',
    });
  });

  test('grants nothing after a plan change has replaced it', async () => {
    setPlayState('ACTIVE', {
      lineItems: [STANDARD_LINE_ITEM],
      linkedPurchaseToken: purchaseToken,
    });
    await customer.verifyPurchase(randomUUID());
    setPlayState('ACTIVE');

    expect(await customer.verifyPurchase(purchaseToken)).toMatchObject({
      plan: 'standard',
    });
  });

  test('stays valid while its replacement awaits payment', async () => {
    setPlayState('ACTIVE');
    await customer.verifyPurchase(purchaseToken);
    setPlayState('PENDING', { linkedPurchaseToken: purchaseToken });

    expect(await customer.verifyPurchase(randomUUID())).toMatchObject({
      plan: 'pro',
    });
  });

  test('with a deferred downgrade keeps the current plan', async () => {
    setPlayState('ACTIVE', {
      lineItems: [{ productId: STANDARD_LINE_ITEM.productId }, PRO_LINE_ITEM],
    });

    expect(await customer.verifyPurchase(purchaseToken)).toMatchObject({
      plan: 'pro',
    });
  });
});

describe('a notification', () => {
  test('grants a purchase that the app never submitted', async () => {
    setPlayState('ACTIVE');

    await publishNotification();

    expect(await customer.readEntitlement()).toMatchObject({ plan: 'pro' });
  });

  test('grants a resubscription made in the Play Store app', async () => {
    setPlayState('ACTIVE', {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: {
          obfuscatedExternalAccountId: customer.accountToken,
        },
      },
    });

    await publishNotification();

    expect(await customer.readEntitlement()).toMatchObject({ plan: 'pro' });
  });

  test('does not acknowledge a purchase that belongs to no account', async () => {
    setPlayState('ACTIVE', {
      ...UNACKNOWLEDGED,
      externalAccountIdentifiers: undefined,
    });

    await publishNotification();

    expect(listPostedUrls()).toEqual([]);
  });

  test('of a refund removes the entitlement', async () => {
    setPlayState('ACTIVE');
    await customer.verifyPurchase(purchaseToken);
    setPlayState('EXPIRED');

    await publishNotification({
      voidedPurchaseNotification: { purchaseToken },
    });

    expect(await customer.readEntitlement()).toBeUndefined();
  });

  test('without a purchase token makes no request', async () => {
    await publishNotification({ testNotification: { version: '1.0' } });

    expect(playServer.requests).toEqual([]);
  });

  test('throws during an outage, so that Pub/Sub delivers it again', async () => {
    setPlayReply({ status: 503, body: {} });

    await expect(publishNotification()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
