import { useImperativeHandle, useMemo, useState } from 'react';
import { Dimensions, Platform } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { convertBarcodes, getBarcodeFormats } from './barcode-reader.js';
import { convertPathToUri, moveToTemporaryDirectory } from './file-system.js';
import { trackSystemSheet } from './system-sheets.js';

const PERMISSIONS_BY_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera = {
  getPermission: () =>
    PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    const isGranted = await trackSystemSheet(() =>
      VisionCamera.requestCameraPermission(),
    );
    return isGranted ? 'granted' : 'denied';
  },
};

function BackCamera({
  output,
  orientationSource,
  style,
  isActive = true,
  isTorchOn,
  onError,
}) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  // Android rejects any torch mode, 'off' included, unless both conditions hold.
  const canSetTorch = isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      outputs={[output]}
      orientationSource={orientationSource}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

function PhotoCamera({ ref, ...cameraProps }) {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      const path = await moveToTemporaryDirectory(filePath);
      return { uri: convertPathToUri(path) };
    },
  }));
  return (
    <BackCamera {...cameraProps} output={output} orientationSource="device" />
  );
}

/** ML Kit reports positions in the sensor's frame on iOS, and in the upright frame on Android. */
function getScannedFrameSize(sensorSize) {
  const { width, height } = Dimensions.get('window');
  return Platform.OS === 'android' && height > width
    ? { width: sensorSize.height, height: sensorSize.width }
    : sensorSize;
}

function ScannerCamera({ symbologies, onCodes, ...cameraProps }) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: useMemo(
      () => getBarcodeFormats(symbologies),
      [symbologies],
    ),
    // With these values the frames have the size of `currentResolution`.
    outputResolution: Platform.OS === 'ios' ? 'full' : 'preview',
    onBarcodeScanned(barcodes) {
      // The resolution is undefined for a frame that arrives after disconnection.
      const sensorSize = output.currentResolution;
      const codes = sensorSize
        ? convertBarcodes(barcodes, getScannedFrameSize(sensorSize))
        : [];
      if (codes.length > 0) {
        onCodes(codes);
      }
    },
    onError: cameraProps.onError,
  });
  return (
    <BackCamera
      {...cameraProps}
      output={output}
      orientationSource="interface"
    />
  );
}

export function CameraView(props) {
  return props.onCodes ? (
    <ScannerCamera {...props} />
  ) : (
    <PhotoCamera {...props} />
  );
}
