import mapValues from 'lodash/mapValues.js';

export const LINK_CONFIG_KEYS = {
  operatorName: 'OPERATOR_NAME',
  contactEmail: 'CONTACT_EMAIL',
  appleTeamId: 'APPLE_TEAM_ID',
  appStoreAppId: 'APP_STORE_APP_ID',
  androidFingerprints: 'ANDROID_CERT_FINGERPRINTS',
  photoDescriberName: 'PHOTO_DESCRIBER_NAME',
  barcodeSourceName: 'BARCODE_SOURCE_NAME',
};

/** Every key is optional: a path that requires a missing one responds with 503. */
export function readLinkConfig(env) {
  const config = mapValues(LINK_CONFIG_KEYS, key => env[key]);
  return {
    ...config,
    androidFingerprints: config.androidFingerprints
      ?.toUpperCase()
      .match(/[^\s,]+/g),
  };
}
