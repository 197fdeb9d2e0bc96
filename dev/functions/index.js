import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/create-functions.js';
import { createMailer } from '../../functions/src/mail/mailer.js';
import { createFakeBarcodeSource } from '../../test/fake-barcode-source.js';
import { SMTP_URL } from '../config.js';
import { DATA_DIRECTORY } from '../launcher/paths.js';
import { createDiskMediaStore } from './stand-ins/disk-media-store.js';
import { createPixelDescriber } from './stand-ins/pixel-describer.js';
import { testStore } from './stand-ins/test-store.js';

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
  sharing,
} = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  mailer: createMailer({
    smtpUrl: SMTP_URL,
    senderAddress: 'no-reply@drawerdex.test',
  }),
  mediaStore: createDiskMediaStore(path.join(DATA_DIRECTORY, 'media')),
  photoDescriber: createPixelDescriber(),
  barcodeSource: createFakeBarcodeSource(),
  billingStores: { 'test-store': testStore },
  linkConfig: {
    operatorName: 'Drawerdex Development',
    contactEmail: 'support@drawerdex.test',
    appleTeamId: 'ABCDE12345',
    androidFingerprints: ['AA:BB:CC'],
  },
});
