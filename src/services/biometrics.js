import Biometrics from 'react-native-biometrics';
import { trackSystemSheet } from './system-sheets.js';

// The library's patch in patches/ extends the passcode fallback to Android 7 to 10.
const sensor = new Biometrics({ allowDeviceCredentials: true });

async function isAvailable() {
  const { available } = await sensor.isSensorAvailable();
  return available;
}

async function authenticateUser({ promptMessage }) {
  try {
    if (!(await isAvailable())) {
      return 'unavailable';
    }
    const { success } = await trackSystemSheet(() =>
      sensor.simplePrompt({ promptMessage }),
    );
    return success ? 'success' : 'cancelled';
  } catch {
    // The library rejects on a lockout and when the system interrupts the prompt.
    return 'failed';
  }
}

export const biometrics = { isAvailable, authenticateUser };
