const REQUIRED_KEYS = ['firebaseApiKey', 'firebaseProjectId', 'linkHost'];

/** Converts the values of release-config.json; throws naming every missing key. */
export function parseReleaseConfig(values) {
  const missingKeys = REQUIRED_KEYS.filter(key => !values[key]);
  if (missingKeys.length > 0) {
    throw new Error(
      `release-config.json has no value for ${missingKeys.join(', ')}`,
    );
  }
  return {
    firebaseConfig: {
      apiKey: values.firebaseApiKey,
      projectId: values.firebaseProjectId,
    },
    functionsUrl: `https://us-central1-${values.firebaseProjectId}.cloudfunctions.net`,
    linkHost: values.linkHost,
  };
}
