import { readFileSync } from 'node:fs';
import memoize from 'lodash/memoize.js';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { createEmitter } from '../dev/emitter.js';
import { createFakeFiles } from './fake-files.js';
import { createMemoryStorage } from './memory-storage.js';

const createAsyncMock = value => jest.fn(async () => value);

// Host elements keep react-native out of the imports, so Node tests load this module.
function FakeDatePicker({ value, onChange }) {
  return createElement('TextInput', {
    'aria-label': 'Date picker',
    value: value ?? '',
    onChangeText: onChange,
  });
}

function createFakeCameraView(scannedCodes, createFile) {
  return function FakeCameraView({
    ref,
    isActive = true,
    isTorchOn,
    onCodes,
    onError,
  }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => ({ uri: createFile('captured photo') }),
    }));
    useEffect(
      () => (isActive && onCodes ? scannedCodes.subscribe(onCodes) : undefined),
      [isActive, onCodes],
    );
    return createElement('View', {
      'aria-label': 'Camera',
      isTorchOn,
      onError,
    });
  };
}

function createFakeNotifications(presses) {
  const scheduledById = new Map();
  let permission = 'undetermined';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = 'granted';
      return permission;
    }),
    show: createAsyncMock(),
    schedule: jest.fn(async notification => {
      scheduledById.set(notification.id, notification);
    }),
    listScheduled: jest.fn(async () => [...scheduledById.values()]),
    cancel: jest.fn(async id => {
      scheduledById.delete(id);
    }),
    cancelAll: jest.fn(async () => scheduledById.clear()),
    subscribeToPresses: presses.subscribe,
  };
}

function createFakeBilling(purchases) {
  return {
    storeId: 'app-store',
    getOffers: createAsyncMock([]),
    purchasePlan: createAsyncMock({ status: 'cancelled' }),
    restorePurchases: createAsyncMock([]),
    getCurrentEntitlement: createAsyncMock(null),
    finishPurchase: createAsyncMock(),
    subscribeToPurchases: purchases.subscribe,
    openSubscriptionSettings: createAsyncMock(),
  };
}

/** Every device service as Jest mocks. `simulate` raises the phone's events. */
export function createFakeDeviceServices() {
  const { files, createFile, setDownload } = createFakeFiles();
  const networkChanges = createEmitter();
  const appStateChanges = createEmitter();
  const openedLinks = createEmitter();
  const globalErrors = createEmitter();
  const scannedCodes = createEmitter();
  const notificationPresses = createEmitter();
  const purchases = createEmitter();
  const backListeners = new Set();
  let isOnline = true;
  let appState = 'active';

  return {
    config: { linkHost: 'drawerdex.test', appVersion: '1.0.0' },
    openStorage: memoize(() => createMemoryStorage()),
    network: {
      subscribe(listener) {
        listener(isOnline);
        return networkChanges.subscribe(listener);
      },
    },
    appState: {
      getState: () => appState,
      subscribe: appStateChanges.subscribe,
      isSystemSheetOpen: jest.fn(() => false),
    },
    backHandler: {
      subscribe(listener) {
        backListeners.add(listener);
        return () => {
          backListeners.delete(listener);
        };
      },
    },
    haptics: { trigger: jest.fn() },
    links: {
      getInitialUrl: createAsyncMock(null),
      subscribe: openedLinks.subscribe,
      openUrl: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    locale: { getRegion: jest.fn(() => 'US') },
    globalErrors: { subscribe: globalErrors.subscribe },
    DatePicker: FakeDatePicker,
    camera: {
      getPermission: jest.fn(() => 'granted'),
      requestPermission: createAsyncMock('granted'),
    },
    CameraView: createFakeCameraView(scannedCodes, createFile),
    imagePicker: { pickImages: createAsyncMock([]) },
    images: {
      createJpeg: jest.fn(async (uri, { maxSize }) => ({
        uri: createFile(await files.readBytes(uri)),
        width: maxSize,
        height: maxSize,
      })),
    },
    barcodeReader: { readCodes: createAsyncMock([]) },
    files,
    documentPicker: { pickDocument: createAsyncMock(null) },
    share: { shareFile: createAsyncMock(), shareText: createAsyncMock() },
    printer: { printPdf: createAsyncMock() },
    labelFont: {
      loadBytes: jest.fn(async () =>
        Uint8Array.from(readFileSync('fonts/IBMPlexSans-SemiBold.ttf')),
      ),
      renderTextImage: jest.fn(),
    },
    biometrics: {
      isAvailable: createAsyncMock(true),
      authenticateUser: createAsyncMock('success'),
    },
    privacyScreen: { setEnabled: jest.fn() },
    notifications: createFakeNotifications(notificationPresses),
    billing: createFakeBilling(purchases),
    simulate: {
      setOnline(value) {
        isOnline = value;
        networkChanges.emit(value);
      },
      setAppState(value) {
        appState = value;
        appStateChanges.emit(value);
      },
      pressBack: () =>
        [...backListeners].reverse().some(listener => listener()),
      openLink: openedLinks.emit,
      pressNotification: notificationPresses.emit,
      throwGlobalError: globalErrors.emit,
      scanCodes: codes =>
        scannedCodes.emit(
          codes.map(code => ({ center: { x: 0.5, y: 0.5 }, ...code })),
        ),
      updatePurchase: purchases.emit,
      createFile,
      setDownload,
    },
  };
}
