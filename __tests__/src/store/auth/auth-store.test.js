import { createAuthStore } from '../../../../src/store/auth/auth-store.js';
import {
  createFakeAuth,
  handleFakeAccountsCall,
  storeSignedInUser,
  TEST_ACCOUNT,
} from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { createFakeDeviceServices } from '../../../../test/fake-device-services.js';

function createServices({ signedInUserId } = {}) {
  const callFunction = jest.fn(async (name, data) =>
    handleFakeAccountsCall(data),
  );
  return {
    ...createFakeDeviceServices(),
    auth: createFakeAuth({ signedInUserId }),
    backend: { callFunction },
  };
}

function createSignedInServices() {
  const services = createServices({ signedInUserId: TEST_ACCOUNT.id });
  storeSignedInUser(services);
  return services;
}

function launchStore(services) {
  const store = createAuthStore(services);
  store.getState().watchCredential();
  return store;
}

test('launches with the stored user while Firebase Auth is unresponsive', async () => {
  const services = createServices();
  await launchStore(services).getState().signIn(TEST_ACCOUNT);

  const store = launchStore({ ...services, auth: { subscribe: jest.fn() } });

  expect(store.getState()).toMatchObject({
    user: { id: TEST_ACCOUNT.id },
    isPasswordRequired: false,
  });
});

test('stores nothing when the account cannot be initialized', async () => {
  const services = createServices();
  services.backend.callFunction.mockRejectedValue(createNetworkError());
  const store = launchStore(services);

  await expect(store.getState().signIn(TEST_ACCOUNT)).rejects.toThrow();

  expect(services.openStorage('auth').getAllKeys()).toEqual([]);
  expect(services.auth.signOut).toHaveBeenCalled();
});

test('removes the tokens of a sign-in that never completed', () => {
  const services = createServices({ signedInUserId: TEST_ACCOUNT.id });

  launchStore(services);

  expect(services.auth.signOut).toHaveBeenCalled();
});

test('keeps the user and asks for the password after a revocation', () => {
  const services = createSignedInServices();
  const store = launchStore(services);

  services.auth.simulate.revokeSignIn();

  expect(store.getState()).toMatchObject({
    user: { id: TEST_ACCOUNT.id },
    isPasswordRequired: true,
  });
});

test('does not require a code for the denial that a revocation causes', () => {
  const services = createSignedInServices();
  const store = launchStore(services);
  services.auth.simulate.revokeSignIn();

  store.getState().requireSecondFactor();

  expect(store.getState().isSecondFactorRequired).toBe(false);
});

test('asks for the password when the server requires it', async () => {
  const services = createSignedInServices();
  const error = Object.assign(new Error('unauthenticated'), {
    details: { isPasswordRequired: true },
  });
  services.backend.callFunction.mockRejectedValue(error);
  const store = launchStore(services);

  await expect(store.getState().deleteAccount()).rejects.toBe(error);

  expect(store.getState()).toMatchObject({
    user: { id: TEST_ACCOUNT.id },
    isPasswordRequired: true,
  });
});

test('still requires the second factor after a restart', () => {
  const services = createSignedInServices();
  launchStore(services).getState().requireSecondFactor();

  const store = launchStore(services);

  expect(store.getState().isSecondFactorRequired).toBe(true);
});

test('ignores the denial that enabling two-factor causes on this device', async () => {
  const services = createSignedInServices();
  services.backend.callFunction.mockResolvedValue({ customToken: 'token' });
  const store = launchStore(services);

  const verification = store
    .getState()
    .verifyCode({ purpose: 'enable', code: '123456' });
  store.getState().requireSecondFactor();

  expect(store.getState().isSecondFactorRequired).toBe(false);
  await verification;
});

test('stays signed in for a retry when its own deletion request fails', async () => {
  const services = createSignedInServices();
  services.backend.callFunction.mockRejectedValue(createNetworkError());
  const store = launchStore(services);
  await expect(store.getState().deleteAccount()).rejects.toThrow();

  store.getState().handleAccountDeletion();

  expect(store.getState().user).toMatchObject({ id: TEST_ACCOUNT.id });
});

test('launches signed out after a sign-out', async () => {
  const services = createSignedInServices();
  await launchStore(services).getState().signOut();

  const store = launchStore(services);

  expect(store.getState().user).toBeNull();
});
