import clamp from 'lodash/clamp.js';

const CALIBRATION_KEY = 'clockCalibration';

/** Estimates the server's time from the device's, so that edits order fairly. */
export function createServerClock(storage, getDeviceTime) {
  let { offsetMs = 0, serverTime = 0 } =
    storage.readValue(CALIBRATION_KEY) ?? {};
  let isCalibrated = false;
  const getTime = () => getDeviceTime() + offsetMs;

  /** Runs `sendRequest` and calibrates with its response's `serverTime`. */
  async function calibrateWithRequest(sendRequest) {
    const sentAt = getDeviceTime();
    const response = await sendRequest();
    serverTime = response.serverTime;
    // The server read its clock between the request and the response. An
    // offset inside that interval is kept, so a slow response adds no error.
    offsetMs = clamp(
      offsetMs,
      serverTime - getDeviceTime(),
      serverTime - sentAt,
    );
    storage.writeValue(CALIBRATION_KEY, { offsetMs, serverTime });
    isCalibrated = true;
    return response;
  }

  return {
    getTime,
    isSetBack: () => getTime() < serverTime,
    isCalibrated: () => isCalibrated,
    calibrateWithRequest,
  };
}
