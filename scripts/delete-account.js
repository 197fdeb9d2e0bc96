// Carries out a deletion that a user requested by email. It uses Application Default
// Credentials and the project in GCLOUD_PROJECT.

import { createInterface } from 'node:readline/promises';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { eraseAccount } from '../functions/src/accounts/delete-account.js';
import { createFirestoreMediaStore } from '../functions/src/photos/firestore-media-store.js';

const [email] = process.argv.slice(2);
const projectId = process.env.GCLOUD_PROJECT;
if (!email || !projectId) {
  console.error(
    'Usage: GCLOUD_PROJECT=<project id> node scripts/delete-account.js <email>',
  );
  process.exit(1);
}

initializeApp({ projectId });
const auth = getAuth();
const firestore = getFirestore();
const { uid: userId } = await auth.getUserByEmail(email);

const terminal = createInterface({
  input: process.stdin,
  output: process.stdout,
});
const answer = await terminal.question(
  `Permanently delete ${email} (userId ${userId}) from ${projectId}? Type "yes": `,
);
terminal.close();

if (answer === 'yes') {
  const mediaStore = createFirestoreMediaStore(firestore);
  await eraseAccount({ auth, firestore, mediaStore }, userId);
  console.log(`Deleted ${email}`);
} else {
  console.log('Cancelled');
}
