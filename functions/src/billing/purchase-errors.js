import { createUserError } from '../common/user-error.js';

export function createInvalidPurchaseError(message) {
  return createUserError(
    'invalid-argument',
    message,
    'The store did not confirm this purchase.',
  );
}

export function createStoreUnreachableError(message) {
  return createUserError(
    'unavailable',
    message,
    'The store is not responding. Try again in a moment.',
  );
}
