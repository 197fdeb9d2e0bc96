import fc from 'fast-check';
import { createNetworkError } from '../fake-backend.js';

function syncDevice(device) {
  return device.syncOnce();
}

function dropResponses(device) {
  return device.syncWithLostResponses();
}

function restartApp(device) {
  device.restartApp();
}

async function dropRequests(device) {
  const { callFunction } = device.services.backend;
  const sendRequest = callFunction.getMockImplementation();
  callFunction.mockRejectedValue(createNetworkError());
  await device.syncOnce();
  callFunction.mockImplementation(sendRequest);
}

/** Delivers one of the device's earlier requests again, dropped ones included. */
function duplicateRequest(device, expected, { choice }, server) {
  const { calls } = device.services.backend.callFunction.mock;
  const [, request] = calls.at(-1 - (choice % calls.length));
  return server.commitChanges(device.session.userId, request);
}

export const networkEventArbitrary = fc.oneof(
  fc.constant(syncDevice),
  fc.constantFrom(dropRequests, dropResponses, duplicateRequest, restartApp),
);
