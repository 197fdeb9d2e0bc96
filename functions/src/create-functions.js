import { setGlobalOptions } from 'firebase-functions/options';
import { createAccountFunctions } from './accounts/functions.js';
import { createBarcodeFunctions } from './barcodes/functions.js';
import { createBillingFunctions } from './billing/functions.js';
import { createDocumentStore } from './common/document-store.js';
import { createInventoryFunctions } from './inventory/functions.js';
import { createLinkFunctions } from './links/functions.js';
import { createPhotoFunctions } from './photos/functions.js';
import { createSharingFunctions } from './sharing/functions.js';

/**
 * Returns every Cloud Function by name. `services` are the Admin SDK's `firestore`
 * and `auth` and the outside clients; `secrets` are Secret Manager keys to mount.
 */
export function createFunctions({ secrets = [], ...services }) {
  // Every instance creates all of the clients at startup, so each needs every secret.
  setGlobalOptions({ secrets, memory: '512MiB' });
  const dependencies = {
    documentStore: createDocumentStore(services.firestore),
    getNow: Date.now,
    ...services,
  };
  return {
    ...createAccountFunctions(dependencies),
    ...createBarcodeFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createInventoryFunctions(dependencies),
    ...createLinkFunctions(dependencies),
    ...createPhotoFunctions(dependencies),
    ...createSharingFunctions(dependencies),
  };
}
