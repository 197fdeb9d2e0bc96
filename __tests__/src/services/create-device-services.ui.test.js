import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { DeviceEventEmitter, Linking } from 'react-native';
import sharp from 'sharp';
import { nativeModules, setPlatform } from '../../../test/native-modules.js';
import { createDeviceServices } from '../../../src/services/create-device-services.js';
import { createFakeDeviceServices } from '../../../test/fake-device-services.js';

const services = createDeviceServices({ linkHost: 'drawerdex.test' });

test('has the same services and methods as the test fakes', () => {
  const listMembers = deviceServices =>
    mapValues(deviceServices, service =>
      typeof service === 'function' ? [] : Object.keys(service).sort(),
    );

  expect(listMembers(services)).toEqual(
    listMembers(omit(createFakeDeviceServices(), 'simulate')),
  );
});

test('openStorage keeps the values of each id separate', () => {
  services.openStorage('first').set('key', 'value');

  expect(services.openStorage('first').getString('key')).toBe('value');
  expect(services.openStorage('second').getAllKeys()).toEqual([]);
});

test.each([
  [false, false],
  [true, true],
  [null, true],
])('network reports isConnected=%s as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  const unsubscribe = services.network.subscribe(listener);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
  unsubscribe();

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('links passes the URL of an opened link', () => {
  const listener = jest.fn();
  services.links.subscribe(listener);

  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'https://drawerdex.test/d/1' });

  expect(listener).toHaveBeenCalledWith('https://drawerdex.test/d/1');
});

test('haptics uses the library’s name for the feedback', () => {
  services.haptics.trigger('success');

  expect(nativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe(
    'notificationSuccess',
  );
});

test('locale reports the phone’s region', () => {
  expect(services.locale.getRegion()).toBe('DE');
});

test('globalErrors reports a fatal error without ending the process', () => {
  const [defaultHandler, listener] = [jest.fn(), jest.fn()];
  const error = new Error('Uncaught');
  ErrorUtils.setGlobalHandler(defaultHandler);
  services.globalErrors.subscribe(listener);

  ErrorUtils.reportFatalError(error);

  expect(listener).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

describe('labelFont', () => {
  test.each([
    ['ios', 'bundle-assets://IBMPlexSans-SemiBold.ttf'],
    ['android', 'bundle-assets://fonts/IBMPlexSans-SemiBold.ttf'],
  ])('reads the bundled font on %s', async (platform, expectedPath) => {
    const { readFile } = nativeModules.ReactNativeBlobUtil;
    setPlatform(platform);
    readFile.mockResolvedValueOnce('AQI=');

    expect(await services.labelFont.loadBytes()).toEqual(Uint8Array.of(1, 2));
    expect(readFile.mock.lastCall[0]).toBe(expectedPath);
  });

  test('renders text as a PNG of the reported size', async () => {
    // Skia's WebAssembly build has no system fonts.
    const fontProvider = Skia.TypefaceFontProvider.Make();
    const fontData = Skia.Data.fromBytes(
      readFileSync('fonts/Barlow-SemiBold.ttf'),
    );
    fontProvider.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(fontData),
      'sans-serif',
    );
    jest
      .spyOn(Skia.ParagraphBuilder, 'Make')
      .mockReturnValueOnce(Skia.ParagraphBuilder.Make({}, fontProvider));

    const { pngBytes, width, height } =
      await services.labelFont.renderTextImage('Screws', { fontSize: 48 });

    expect(await sharp(pngBytes).metadata()).toMatchObject({
      format: 'png',
      width,
      height,
    });
    expect((await sharp(pngBytes).stats()).channels.at(-1)).toMatchObject({
      min: 0,
      max: 255,
    });
  });
});
