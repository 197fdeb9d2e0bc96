import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findProduct, PRODUCTS } from '#domain/products';
import { pressButtons } from '../../../../test/buttons.js';
import { createInventory } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { renderApp } from '../../../../test/render-app.js';

const ENTITLEMENT_PATH = `entitlements/${TEST_ACCOUNT.id}`;
const STANDARD_MONTHLY = 'drawerdex.standard.monthly';
const PRO_MONTHLY = 'drawerdex.pro.monthly';
const PRICES = {
  standard: { month: 3, year: 27 },
  pro: { month: 6, year: 48 },
};
const OFFERS = PRODUCTS.map(product => {
  const price = PRICES[product.plan][product.period];
  return {
    ...product,
    price,
    displayPrice: `${price} €`,
    isFamilyShareable: false,
  };
});

const createPurchase = productId => ({ productId, receipt: productId });

function createEntitlement(productId, fields) {
  return {
    plan: findProduct(productId).plan,
    productId,
    source: 'purchase',
    storeId: 'app-store',
    expiresAt: new Date(2099, 2, 31).getTime(),
    renewsAt: new Date(2099, 2, 29).getTime(),
    ...fields,
  };
}

/** By default the server grants the product that a receipt names. */
async function renderPlans({
  entitlement,
  offers = OFFERS,
  verifyPurchase,
  inventory,
} = {}) {
  function grantProduct({ receipt }) {
    app.server.setDocument(ENTITLEMENT_PATH, createEntitlement(receipt));
    return { plan: findProduct(receipt).plan, belongsToOtherAccount: false };
  }
  const handlers = {
    preparePurchase: () => ({ accountToken: 'account-token' }),
    verifyPurchase: verifyPurchase ?? grantProduct,
  };
  const app = await renderApp({
    plan: 'free',
    inventory,
    initialRoute: { name: 'Plans' },
    functions: { billing: request => handlers[request.action](request) },
    prepareSession({ services: { billing } }) {
      billing.getOffers.mockResolvedValue(offers);
      billing.purchasePlan.mockImplementation(async ({ productId }) => ({
        status: 'purchased',
        purchase: createPurchase(productId),
      }));
    },
  });
  await act(() => app.server.setDocument(ENTITLEMENT_PATH, entitlement));
  await screen.findByRole('radio', { name: /Standard/ });
  await waitFor(() => expect(screen.queryByText('Loading prices')).toBeNull());
  return {
    ...app.services,
    user: app.user,
  };
}

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

describe('offers', () => {
  test('shows the store’s yearly price with the smallest saving', async () => {
    const { user } = await renderPlans();

    await pressButtons(user, 'Yearly · save 25%');

    await expectText('Get Standard for 27 € a year');
  });

  test.each([true, false])(
    'follows isFamilyShareable=%s in advertising family sharing',
    async isFamilyShareable => {
      await renderPlans({
        offers: OFFERS.map(offer =>
          offer.plan === 'pro' ? { ...offer, isFamilyShareable } : offer,
        ),
      });

      expect(screen.queryByText(/family members/) !== null).toBe(
        isFamilyShareable,
      );
    },
  );

  test('can be requested again after the store returned none', async () => {
    const { billing, user } = await renderPlans({ offers: [] });
    billing.getOffers.mockResolvedValue(OFFERS);

    await pressButtons(user, 'Try again');

    await expectText('Get Standard for 3 € a month');
  });

  test('need a connection', async () => {
    const { simulate } = await renderPlans({
      entitlement: createEntitlement(STANDARD_MONTHLY),
    });

    await act(() => simulate.setOnline(false));

    await expectText(/Connection needed to see prices/);
  });
});

describe('a purchase', () => {
  test('carries the account token to the store', async () => {
    const { billing, user } = await renderPlans();

    await pressButtons(user, /Get Standard/);

    await expectText(/Your new plan is active/);
    expect(billing.purchasePlan).toHaveBeenCalledWith({
      productId: STANDARD_MONTHLY,
      accountToken: 'account-token',
    });
  });

  test('is no longer announced once another plan is selected', async () => {
    const { user } = await renderPlans();
    await pressButtons(user, /Get Standard/);
    await expectText(/Your new plan is active/);

    await fireEvent.press(screen.getByRole('radio', { name: /Pro/ }));

    await waitFor(() =>
      expect(screen.queryByText(/Your new plan is active/)).toBeNull(),
    );
  });

  test('that was cancelled says that nothing was charged', async () => {
    const { billing, user } = await renderPlans();
    billing.purchasePlan.mockResolvedValue({ status: 'cancelled' });

    await pressButtons(user, /Get Standard/);

    await expectText(/You weren’t charged/);
  });

  test('that failed is explained in plain words', async () => {
    const { billing, user } = await renderPlans();
    billing.purchasePlan.mockRejectedValue({ code: 'store-error' });

    await pressButtons(user, /Get Standard/);

    await expectText(/Check your store account and payment method/);
  });

  test('that is pending takes effect when the store approves it', async () => {
    const { billing, simulate, user } = await renderPlans();
    billing.purchasePlan.mockResolvedValue({ status: 'pending' });
    await pressButtons(user, /Get Standard/);
    await expectText(/waiting for approval/);

    await act(() => simulate.updatePurchase(createPurchase(STANDARD_MONTHLY)));

    await expectText(/Your new plan is active/);
  });

  test('that was paid but not confirmed does not ask for another', async () => {
    const { user } = await renderPlans({
      verifyPurchase: () => Promise.reject(createNetworkError()),
    });

    await pressButtons(user, /Get Standard/);

    await expectText(/no need to buy again/);
  });

  test('of a lower plan starts at the next renewal', async () => {
    const { billing, user } = await renderPlans({
      entitlement: createEntitlement(PRO_MONTHLY),
    });
    billing.purchasePlan.mockResolvedValue({
      status: 'purchased',
      purchase: createPurchase(PRO_MONTHLY),
    });

    await fireEvent.press(screen.getByRole('radio', { name: /Standard/ }));
    await pressButtons(user, /Get Standard/);

    await expectText(/changes at the next renewal/);
  });
});

describe('restoring', () => {
  test.each([
    ['an active subscription', [createPurchase(PRO_MONTHLY)], /is restored/],
    ['no subscription', [], /has no active subscription/],
  ])('reports %s', async (description, purchases, expected) => {
    const { billing, user } = await renderPlans();
    billing.restorePurchases.mockResolvedValue(purchases);

    await pressButtons(user, /Restore purchases/);

    await expectText(expected);
  });

  test('reports a subscription of another account', async () => {
    const { billing, user } = await renderPlans({
      verifyPurchase: () => ({ plan: 'free', belongsToOtherAccount: true }),
    });
    billing.restorePurchases.mockResolvedValue([createPurchase(PRO_MONTHLY)]);

    await pressButtons(user, /Restore purchases/);

    await expectText(/belongs to another Drawerdex account/);
  });
});

describe('the current plan', () => {
  test('shows its renewal date', async () => {
    await renderPlans({ entitlement: createEntitlement(PRO_MONTHLY) });

    await expectText(/Renews Mar 29, 2099/);
  });

  test('shows its end date after a cancellation', async () => {
    await renderPlans({
      entitlement: createEntitlement(PRO_MONTHLY, { renewsAt: null }),
    });

    await expectText(/Ends Mar 31, 2099/);
  });

  test.each([
    [{ source: 'family' }, /family member who subscribed/],
    [{ storeId: 'play-store' }, /You subscribed through Google Play/],
  ])('with %j cannot be changed on this phone', async (fields, expected) => {
    await renderPlans({ entitlement: createEntitlement(PRO_MONTHLY, fields) });

    await expectText(expected);
    expect(screen.queryByRole('button', { name: /^Get / })).toBeNull();
  });

  test('explains that organizers above its limit keep working', async () => {
    await renderPlans({ inventory: createInventory({ organizers: [{}, {}] }) });

    await expectText(/They all keep working/);
  });
});
