import { HOST, PORTS, PROJECT_ID } from './config.js';

/**
 * Points the Admin SDK of this process and its children at the emulators, and
 * stops Google's libraries from querying the cloud metadata server.
 */
export function applyEmulatorEnvironment() {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    // The Functions emulator sets K_SERVICE, which bypasses METADATA_SERVER_DETECTION.
    GCE_METADATA_HOST: `${HOST}:${PORTS.hub}`,
  });
  // GCE_METADATA_IP takes precedence over GCE_METADATA_HOST.
  delete process.env.GCE_METADATA_IP;
}
