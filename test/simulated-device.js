import { selectItem } from '../src/store/selectors.js';
import { createNetworkError } from './fake-backend.js';
import { createTestServices, launchSession } from './test-session.js';

/** One phone. A disconnected phone has no listeners and sends no requests. */
export async function createSimulatedDevice({ server, userId, getDeviceTime }) {
  const services = createTestServices({ server, userId });
  const { callFunction } = services.backend;
  const sendRequest = callFunction.getMockImplementation();
  let stopSync;

  const device = {
    services,
    storage: services.openStorage(`user-${userId}`),

    restartApp() {
      stopSync?.();
      ({ session: device.session, stopSync } = launchSession(services, {
        userId,
        getDeviceTime,
      }));
    },
    disconnectNetwork: () => services.simulate.setOnline(false),
    /** Connects, runs the sync loop until it is idle, and disconnects. */
    async syncOnce() {
      services.simulate.setOnline(true);
      await device.session.sync.requestSync();
      device.disconnectNetwork();
    },
    /** Like `syncOnce`, but the first request's response is lost, and every retry too. */
    async syncWithLostResponses() {
      callFunction.mockImplementation(async (...args) => {
        callFunction.mockRejectedValue(createNetworkError());
        await sendRequest(...args);
        throw createNetworkError();
      });
      await device.syncOnce();
      callFunction.mockImplementation(sendRequest);
    },
    /** Like `syncOnce`, but `runBeforeResponse` completes before the response arrives. */
    async syncWithDelayedResponse(runBeforeResponse) {
      callFunction.mockImplementationOnce(async (...args) => {
        const response = await sendRequest(...args);
        await runBeforeResponse();
        return response;
      });
      await device.syncOnce();
    },
    stopApp: () => stopSync(),
    getItem: (itemId = 'item-1') =>
      selectItem(device.session.inventory, itemId),
  };
  device.restartApp();
  await device.syncOnce();
  return device;
}
