import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuthService } from './auth.js';
import { createBackendService } from './backend.js';
import { createDatabaseService } from './database.js';

export function createFirebaseClients({ firebaseConfig, persistence }) {
  const app = initializeApp(firebaseConfig);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices(clients, functionsUrl) {
  return {
    auth: createAuthService(clients.auth),
    backend: createBackendService(clients.functions, functionsUrl),
    database: createDatabaseService(clients),
  };
}
