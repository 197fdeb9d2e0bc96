import {
  subscribeToLockEvents,
  SYSTEM_SHEET_TIMEOUT_MS,
} from '../../../../src/features/app-lock/lock-events.js';
import { createFakeDeviceServices } from '../../../../test/fake-device-services.js';

jest.useFakeTimers();

function countLockEvents({
  state,
  platform = 'android',
  isSystemSheetOpen = false,
  durationMs = 1000,
}) {
  const { appState, simulate } = createFakeDeviceServices();
  appState.isSystemSheetOpen.mockReturnValue(isSystemSheetOpen);
  const onLock = jest.fn();
  subscribeToLockEvents({ appState, platform }, onLock);
  simulate.setAppState(state);
  jest.advanceTimersByTime(durationMs);
  simulate.setAppState('active');
  return onLock.mock.calls.length;
}

test('locks when the app enters the background', () => {
  expect(countLockEvents({ state: 'background' })).toBe(1);
});

test('does not lock when the app is only inactive', () => {
  expect(countLockEvents({ state: 'inactive' })).toBe(0);
});

test('does not lock for a system sheet that the app opened', () => {
  expect(
    countLockEvents({ state: 'background', isSystemSheetOpen: true }),
  ).toBe(0);
});

test('locks on iOS when the user leaves the app from a system sheet', () => {
  expect(
    countLockEvents({
      state: 'background',
      platform: 'ios',
      isSystemSheetOpen: true,
    }),
  ).toBe(1);
});

test('locks when a system sheet stays open beyond the timeout', () => {
  expect(
    countLockEvents({
      state: 'background',
      isSystemSheetOpen: true,
      durationMs: SYSTEM_SHEET_TIMEOUT_MS,
    }),
  ).toBe(1);
});
