import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import {
  createFirebaseClients,
  createFirebaseServices,
} from '../src/services/firebase/create-firebase-services.js';
import { createTokenPersistence } from '../src/services/firebase/token-persistence.js';
import {
  AUTH_URL,
  FIREBASE_CONFIG,
  FUNCTIONS_URL,
  HOST,
  PORTS,
} from './config.js';

/** Creates the app's real Firebase services, connected to the emulators. */
export function createEmulatorServices(openStorage) {
  const clients = createFirebaseClients({
    firebaseConfig: FIREBASE_CONFIG,
    persistence: createTokenPersistence(openStorage('tokens')),
  });
  connectAuthEmulator(clients.auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, HOST, PORTS.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, HOST, PORTS.firestore);
  return createFirebaseServices(clients, FUNCTIONS_URL);
}
