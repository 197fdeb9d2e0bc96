import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import {
  createFirebaseClients,
  createFirebaseServices,
} from '../src/services/firebase/create-firebase-services.js';
import { createTokenPersistence } from '../src/services/firebase/token-persistence.js';
import { FIREBASE_CONFIG, HOST, PORTS, PROJECT_ID } from './config.js';

/** Creates the app's real Firebase services, connected to the emulators at `host`. */
export function createEmulatorServices(openStorage, host = HOST) {
  const authUrl = `http://${host}:${PORTS.auth}`;
  const functionsUrl = `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
  const clients = createFirebaseClients({
    firebaseConfig: FIREBASE_CONFIG,
    persistence: createTokenPersistence(openStorage('tokens')),
  });
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, host, PORTS.firestore);
  return createFirebaseServices(clients, functionsUrl);
}
