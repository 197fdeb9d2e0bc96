import {
  RETRY_DELAY_MS,
  startPurchaseUpdates,
} from '../../../src/jobs/purchase-updates.js';
import { createNetworkError } from '../../../test/fake-backend.js';
import { createFakeDeviceServices } from '../../../test/fake-device-services.js';

const PURCHASE = {
  productId: 'drawerdex.pro.monthly',
  receipt: 'signed-receipt',
};

let services;
let stopJob;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function deliverPurchase() {
  services.simulate.updatePurchase(PURCHASE);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = {
    ...createFakeDeviceServices(),
    backend: { callFunction: jest.fn(async () => ({ plan: 'pro' })) },
  };
  stopJob = startPurchaseUpdates({ services });
  await flushPromises();
});

afterEach(() => stopJob());

test('submits a purchase that the store delivers', async () => {
  await deliverPurchase();

  expect(services.backend.callFunction).toHaveBeenCalledWith('billing', {
    action: 'verifyPurchase',
    storeId: 'app-store',
    receipt: 'signed-receipt',
  });
});

test('submits the current entitlement once across foregrounds', async () => {
  services.billing.getCurrentEntitlement.mockResolvedValue(PURCHASE);

  services.simulate.setAppState('active');
  services.simulate.setAppState('active');
  await flushPromises();

  expect(services.backend.callFunction).toHaveBeenCalledTimes(1);
});

test('does not retry a receipt that the server rejected', async () => {
  services.backend.callFunction.mockRejectedValue({
    code: 'functions/invalid-argument',
  });
  await deliverPurchase();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(services.backend.callFunction).toHaveBeenCalledTimes(1);
});

describe('after a failed request', () => {
  beforeEach(() => {
    services.backend.callFunction.mockRejectedValueOnce(createNetworkError());
    return deliverPurchase();
  });

  test('leaves the purchase unfinished', () => {
    expect(services.billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('finishes the purchase on reconnect', async () => {
    services.simulate.setOnline(true);
    await flushPromises();

    expect(services.billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  test('finishes the purchase after the retry delay', async () => {
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(services.billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  test('does not retry once stopped', async () => {
    stopJob();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(services.backend.callFunction).toHaveBeenCalledTimes(1);
  });
});
