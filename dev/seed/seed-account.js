import { randomUUID } from 'node:crypto';
import find from 'lodash/find.js';
import { MAX_BATCH_CHANGE_COUNT } from '#domain/changes';
import { isPaidPlan } from '#domain/plans';
import { PRODUCTS } from '#domain/products';
import { auth, firestore } from '../emulator-admin.js';
import { callFunction } from '../emulator-requests.js';
import { buildInventoryChanges } from './inventory-changes.js';

function splitIntoBatches(changeGroups) {
  const batches = [];
  for (const changes of changeGroups) {
    const batch = batches.at(-1);
    if (
      batch &&
      batch.flat().length + changes.length <= MAX_BATCH_CHANGE_COUNT
    ) {
      batch.push(changes);
    } else {
      batches.push([changes]);
    }
  }
  return batches;
}

/** Commits arrays of changes to the inventory of `user`, and throws at a refusal. */
export async function commitChangeGroups(user, changeGroups) {
  for (const batch of splitIntoBatches(changeGroups)) {
    const { refusals } = await callFunction(user, 'commitChanges', {
      ownerId: user.userId,
      queueId: randomUUID(),
      groups: batch.map((changes, index) => ({
        sequence: index + 1,
        updatedAt: Date.now(),
        changes,
      })),
    });
    if (refusals.length > 0) {
      throw new Error(
        `commitChanges refused groups for email=${user.email}: ${JSON.stringify(refusals)}`,
      );
    }
  }
}

/** Commits an inventory description, whose items use the account's starter categories. */
export async function seedInventory(user, inventory) {
  const snapshot = await firestore
    .collection(`inventories/${user.userId}/categories`)
    .get();
  const categories = snapshot.docs.map(category => category.data());
  await commitChangeGroups(user, buildInventoryChanges(inventory, categories));
}

/** Creates an account as a sign-up does, and grants it `plan`. */
export async function seedAccount({
  email,
  password,
  displayName,
  isEmailVerified = true,
  plan = 'free',
}) {
  const { uid: userId } = await auth.createUser({
    email,
    password,
    displayName,
    emailVerified: isEmailVerified,
  });
  const user = { userId, email, password, displayName };
  await callFunction(user, 'accounts', { action: 'initializeAccount' });
  if (isPaidPlan(plan)) {
    await firestore.doc(`entitlements/${userId}`).set({
      plan,
      source: 'purchase',
      productId: find(PRODUCTS, { plan, period: 'month' }).productId,
      expiresAt: null,
    });
  }
  return user;
}
