import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './config.js';
import { applyEmulatorEnvironment } from './emulator-environment.js';

applyEmulatorEnvironment();

export const app = initializeApp({ projectId: PROJECT_ID });
export const auth = getAuth(app);
export const firestore = getFirestore(app);
