import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { isActive } from '#domain/records';
import { MAX_SHARE_COUNT } from '#domain/sharing';
import { createUserError } from '../common/user-error.js';
import { updateAccess } from './access-writes.js';
import { claimForExistingUser } from './claims.js';
import { authorizeMail, sendShareMail } from './sharing-mail.js';

export function queryShares(firestore, ownerId, organizerId) {
  return firestore
    .collection('shares')
    .where('ownerId', '==', ownerId)
    .where('organizerId', '==', organizerId);
}

function getUnrevokedShares({ docs }) {
  return docs
    .map(snapshot => snapshot.data())
    .filter(share => share.status !== 'revoked');
}

/** Reads from the caller's own inventory, so members and guests cannot share. */
async function requireOwnOrganizer(firestore, caller, organizerId) {
  const snapshot = await firestore
    .doc(`inventories/${caller.userId}/organizers/${organizerId}`)
    .get();
  if (!isActive(snapshot.data())) {
    throw createUserError(
      'not-found',
      `The caller owns no organizer with id ${organizerId}`,
      'This organizer hasn’t synced yet, or it was deleted.',
    );
  }
  return snapshot.data();
}

function checkCanShare(shares, email) {
  if (shares.some(share => share.email === email)) {
    throw createUserError(
      'already-exists',
      'The organizer has a share with this email',
      'It’s already shared with that address.',
    );
  }
  if (shares.length >= MAX_SHARE_COUNT) {
    throw createUserError(
      'failed-precondition',
      `The organizer has ${shares.length} shares`,
      `An organizer can be shared with up to ${MAX_SHARE_COUNT} people.`,
    );
  }
}

function storeShare(firestore, fields) {
  const { ownerId, organizerId, email } = fields;
  return firestore.runTransaction(async transaction => {
    const shares = await transaction.get(
      queryShares(firestore, ownerId, organizerId),
    );
    checkCanShare(getUnrevokedShares(shares), email);
    const id = randomUUID();
    transaction.create(firestore.doc(`shares/${id}`), {
      ...fields,
      id,
      userId: null,
      status: 'pending',
    });
  });
}

export async function shareOrganizer(
  dependencies,
  caller,
  { organizerId, email },
) {
  const { firestore, getNow } = dependencies;
  const organizer = await requireOwnOrganizer(firestore, caller, organizerId);
  await authorizeMail(dependencies, caller, email);
  const profile = await firestore.doc(`users/${caller.userId}`).get();
  const owner = {
    displayName: profile.get('displayName'),
    email: caller.email,
  };

  await storeShare(firestore, {
    ownerId: caller.userId,
    ownerName: owner.displayName,
    organizerId,
    email,
    createdAt: getNow(),
  });
  await claimForExistingUser(dependencies, email);
  return sendShareMail(dependencies, {
    email,
    owner,
    organizerName: organizer.name,
  });
}

export async function listShares({ firestore }, caller, { organizerId }) {
  const result = await queryShares(firestore, caller.userId, organizerId).get();
  const shares = sortBy(getUnrevokedShares(result), 'createdAt');
  return { shares: shares.map(share => pick(share, 'id', 'email', 'status')) };
}

/** The owner revokes a share, or its guest leaves it. Safe to repeat. */
export async function revokeShare({ firestore }, caller, { shareId }) {
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(firestore.doc(`shares/${shareId}`));
    if (!snapshot.exists) {
      return;
    }
    const { ownerId, userId } = snapshot.data();
    if (![ownerId, userId].includes(caller.userId)) {
      throw createUserError(
        'permission-denied',
        `The caller is neither the owner nor the guest of share ${shareId}`,
        'Only its owner can stop sharing an organizer.',
      );
    }
    if (userId) {
      await updateAccess({ firestore, transaction }, [userId], access => ({
        shares: access.shares.filter(share => share.shareId !== shareId),
      }));
    }
    transaction.update(snapshot.ref, { status: 'revoked' });
  });
}

/** Revokes and then deletes each share that `query` matches. */
export async function deleteShares(dependencies, query) {
  const { docs } = await query.get();
  for (const snapshot of docs) {
    const owner = { userId: snapshot.get('ownerId') };
    await revokeShare(dependencies, owner, { shareId: snapshot.id });
    await snapshot.ref.delete();
  }
}
