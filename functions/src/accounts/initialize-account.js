import { createDefaultAccess } from '#domain/access';
import { displayNameSchema } from '#domain/accounts';
import { updateDocument } from '../common/compare-and-swap.js';
import { readAuthUser } from './auth-user.js';
import { createStarterCategories } from './starter-categories.js';

function createProfile({ email, displayName }) {
  // An interrupted sign-up leaves the Auth user without a displayName.
  const [emailLocalPart] = email.split('@');
  return {
    email,
    displayName: displayNameSchema.catch(emailLocalPart).parse(displayName),
    twoFactorEnabled: false,
    householdId: null,
    photoConsent: 'unasked',
    theme: 'system',
    appLock: false,
  };
}

function createMissingDocument(reference, data) {
  return updateDocument(reference, existingData =>
    existingData ? undefined : data,
  );
}

async function createAccountDocuments(dependencies, userId) {
  const { auth, firestore } = dependencies;
  const profile = createProfile(await readAuthUser(auth, userId));
  await createMissingDocument(
    firestore.doc(`access/${userId}`),
    createDefaultAccess(userId),
  );
  await createStarterCategories(dependencies, userId);
  // Written last: its presence marks the account as complete.
  await createMissingDocument(firestore.doc(`users/${userId}`), profile);
  return profile;
}

/** Runs at every sign-in, so it also completes an interrupted sign-up. */
export async function initializeAccount(dependencies, caller) {
  const snapshot = await dependencies.firestore
    .doc(`users/${caller.userId}`)
    .get();
  const { displayName } =
    snapshot.data() ??
    (await createAccountDocuments(dependencies, caller.userId));
  return { displayName, isSecondFactorRequired: !caller.hasSecondFactor };
}
