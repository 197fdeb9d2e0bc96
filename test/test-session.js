import { createSession } from '../src/store/session.js';
import { TEST_ACCOUNT } from './fake-auth.js';
import { createFakeBackend } from './fake-backend.js';
import { createFakeDeviceServices } from './fake-device-services.js';
import { createMemoryServer } from './memory-server.js';
import { seedAccount } from './server-accounts.js';

const stopFunctions = new Set();

afterEach(() => stopFunctions.forEach(stop => stop()));

/** The services of one device. `backend.callFunction` is a `jest.fn`. */
export function createTestServices({
  server,
  userId = TEST_ACCOUNT.id,
  functions,
}) {
  const deviceServices = createFakeDeviceServices();
  const { backend, database } = createFakeBackend({
    server,
    network: deviceServices.network,
    userId,
    functions,
  });
  jest.spyOn(backend, 'callFunction');
  return { ...deviceServices, backend, database };
}

/** Starts the real store and sync loop on `services`. Call it again for a restart. */
export function launchSession(services, options) {
  const session = createSession({
    userId: TEST_ACCOUNT.id,
    services,
    ...options,
  });
  const stopLoop = session.sync.startSync();
  function stopSync() {
    stopFunctions.delete(stopSync);
    stopLoop();
  }
  stopFunctions.add(stopSync);
  return { session, stopSync };
}

/** Returns a synced session of a new account. `account` is passed to `seedAccount`. */
export async function createTestSession({
  server = createMemoryServer(),
  userId = TEST_ACCOUNT.id,
  functions,
  getDeviceTime,
  ...account
} = {}) {
  await seedAccount(server, userId, account);
  const services = createTestServices({ server, userId, functions });
  const { session, stopSync } = launchSession(services, {
    userId,
    getDeviceTime,
  });
  await session.sync.requestSync();
  return { session, services, server, stopSync };
}
