export const HOST = '127.0.0.1';

// The `demo-` prefix stops the Firebase CLI from using any real project.
export const PROJECT_ID = 'demo-drawerdex';

// firebase.dev.json assigns auth, firestore, functions and hub to the emulators.
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  inbox: 1080,
  preview: 8090,
  smtp: 1025,
};

export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const INBOX_URL = `http://${HOST}:${PORTS.inbox}`;
export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}`;
export const SMTP_URL = `smtp://${HOST}:${PORTS.smtp}`;

export const FIREBASE_CONFIG = {
  apiKey: 'demo-api-key',
  projectId: PROJECT_ID,
};
