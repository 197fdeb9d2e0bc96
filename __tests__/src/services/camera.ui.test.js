import { setPlatform } from '../../../test/native-modules.js';
import { fileURLToPath } from 'node:url';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { camera, CameraView } from '../../../src/services/camera.js';
import { files } from '../../../src/services/files.js';

const getCameraProps = () => Camera.mock.lastCall[0];

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission status %s as %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.getPermission()).toBe(expected);
});

test('keeps a captured photo in the directory that sign-out erases', async () => {
  const sourceUri = await files
    .openDirectory('user')
    .writeBytes('shot.jpg', Uint8Array.of(1));
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({ filePath: fileURLToPath(sourceUri) }),
  });
  const ref = createRef();
  await render(<CameraView ref={ref} />);

  const { uri } = await ref.current.capturePhoto();

  expect(uri).toMatch(/^file:.*\/temporary\/.*\.jpg$/);
  expect(await files.readBytes(uri)).toEqual(Uint8Array.of(1));
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'with hasTorch=%s, sets the torch mode %s once the camera runs',
  async (hasTorch, expected) => {
    useCameraDevice.mockReturnValue({ hasTorch });
    await render(<CameraView isTorchOn />);
    expect(getCameraProps().torchMode).toBeUndefined();

    await act(getCameraProps().onStarted);

    expect(getCameraProps().torchMode).toBe(expected);
  },
);

describe('scanning', () => {
  const onCodes = jest.fn();

  async function scanFrame(barcodes) {
    useBarcodeScannerOutput.mockReturnValue({
      currentResolution: { width: 1280, height: 720 },
    });
    await render(<CameraView symbologies={['qr']} onCodes={onCodes} />);
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);
  }

  test.each([
    ['ios', { left: 600, right: 680, top: 320, bottom: 400 }],
    ['android', { left: 320, right: 400, top: 600, bottom: 680 }],
  ])(
    'normalizes the position of a centered code on %s',
    async (platform, boundingBox) => {
      setPlatform(platform);

      await scanFrame([{ rawValue: 'link', format: 'qr-code', boundingBox }]);

      expect(onCodes).toHaveBeenCalledWith([
        { value: 'link', symbology: 'qr', center: { x: 0.5, y: 0.5 } },
      ]);
    },
  );

  test('ignores a frame without codes', async () => {
    await scanFrame([]);

    expect(onCodes).not.toHaveBeenCalled();
  });
});
