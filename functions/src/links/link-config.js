/** Every key is optional: a path that requires a missing one responds with 503. */
export function readLinkConfig(env) {
  return {
    operatorName: env.OPERATOR_NAME,
    contactEmail: env.CONTACT_EMAIL,
    appleTeamId: env.APPLE_TEAM_ID,
    appStoreAppId: env.APP_STORE_APP_ID,
    androidFingerprints:
      env.ANDROID_CERT_FINGERPRINTS?.toUpperCase().match(/[^\s,]+/g),
    photoDescriberName: env.PHOTO_DESCRIBER_NAME,
    barcodeSourceName: env.BARCODE_SOURCE_NAME,
  };
}
