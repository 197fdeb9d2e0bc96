import clamp from 'lodash/clamp.js';

const OFFSET_KEY = 'serverClockOffsetMs';

/** Estimates the server's time from the device's, so that edits order fairly. */
export function createServerClock(storage, getDeviceTime) {
  let offsetMs = storage.readValue(OFFSET_KEY) ?? 0;
  let isCalibrated = false;

  /** Runs `sendRequest` and calibrates with its response's `serverTime`. */
  async function calibrateWithRequest(sendRequest) {
    const sentAt = getDeviceTime();
    const response = await sendRequest();
    // The server read its clock between the request and the response. An
    // offset inside that interval is kept, so a slow response adds no error.
    offsetMs = clamp(
      offsetMs,
      response.serverTime - getDeviceTime(),
      response.serverTime - sentAt,
    );
    storage.writeValue(OFFSET_KEY, offsetMs);
    isCalibrated = true;
    return response;
  }

  return {
    getTime: () => getDeviceTime() + offsetMs,
    isCalibrated: () => isCalibrated,
    calibrateWithRequest,
  };
}
