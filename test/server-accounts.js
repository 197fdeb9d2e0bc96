import { v4 as createUuid } from 'uuid';
import { createDefaultAccess } from '#domain/access';

export function setPlan(server, userId, plan) {
  server.setDocument(`entitlements/${userId}`, {
    plan,
    source: 'purchase',
    expiresAt: null,
  });
}

export function setAccess(server, userId, fields) {
  server.setDocument(`access/${userId}`, {
    ...createDefaultAccess(userId),
    ...fields,
  });
}

/** Commits each of `changeLists` as one group, as another device of `ownerId` would. */
export async function commitChangeLists(server, ownerId, changeLists) {
  const queueId = createUuid();
  for (const [index, changes] of changeLists.entries()) {
    const updatedAt = server.dependencies.getNow();
    const groups = [{ sequence: index + 1, updatedAt, changes }];
    const { refusals } = await server.commitChanges(ownerId, {
      ownerId,
      queueId,
      groups,
    });
    if (refusals.length > 0) {
      throw new Error(
        `changeLists[${index}] was refused: ${JSON.stringify(refusals[0])}`,
      );
    }
  }
}

/** Creates an account on a memory server. `inventory` may exceed the limit of `plan`. */
export async function seedAccount(server, userId, options = {}) {
  const { inventory = [], plan = 'standard', profile, access } = options;
  server.setDocument(`users/${userId}`, {
    twoFactorEnabled: false,
    householdId: null,
    photoConsent: 'unasked',
    theme: 'system',
    appLock: false,
    ...profile,
  });
  setAccess(server, userId, access);
  setPlan(server, userId, 'pro');
  await commitChangeLists(server, userId, inventory);
  setPlan(server, userId, plan);
}
