import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './src/create-functions.js';
import { readLinkConfig } from './src/links/link-config.js';
import { createOutsideServices, SECRET_KEYS } from './src/outside-services.js';
import { createFirestoreMediaStore } from './src/photos/firestore-media-store.js';

initializeApp();

export const {
  accounts,
  billing,
  commitChanges,
  eraseExpiredRecords,
  getSharedOrganizer,
  links,
  lookUpBarcode,
  media,
  photoSearch,
  receiveAppStoreNotification,
  receivePlayNotification,
  sharing,
} = createFunctions({
  secrets: SECRET_KEYS,
  firestore: getFirestore(),
  auth: getAuth(),
  mediaStore: createFirestoreMediaStore(getFirestore()),
  linkConfig: readLinkConfig(process.env),
  ...createOutsideServices(process.env),
});
