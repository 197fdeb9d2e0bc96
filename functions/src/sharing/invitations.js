import { randomUUID } from 'node:crypto';
import { MAX_HOUSEHOLD_SIZE } from '#domain/sharing';
import { createUserError } from '../common/user-error.js';
import { claimForExistingUser } from './claims.js';
import { readMemberships } from './households.js';
import { authorizeMail, sendInvitationMail } from './sharing-mail.js';

function createMembership({ firestore, transaction }, fields) {
  const id = randomUUID();
  transaction.create(firestore.doc(`memberships/${id}`), { id, ...fields });
}

function createHousehold(
  { firestore, transaction },
  ownerId,
  owner,
  createdAt,
) {
  const householdId = randomUUID();
  transaction.create(firestore.doc(`households/${householdId}`), {
    id: householdId,
    ownerId,
    name: `${owner.displayName}’s household`,
    createdAt,
  });
  transaction.update(firestore.doc(`users/${ownerId}`), { householdId });
  createMembership(
    { firestore, transaction },
    {
      ...owner,
      householdId,
      ownerId,
      userId: ownerId,
      role: 'owner',
      status: 'active',
      createdAt,
    },
  );
  return householdId;
}

function checkCanInvite(memberships, caller, email) {
  if (memberships.some(({ ownerId }) => ownerId !== caller.userId)) {
    throw createUserError(
      'permission-denied',
      'The caller is not the household owner',
      'Only the household’s owner can invite people.',
    );
  }
  if (memberships.some(membership => membership.email === email)) {
    throw createUserError(
      'already-exists',
      'The household has a membership with this email',
      'That person is already invited or in your household.',
    );
  }
  if (memberships.length >= MAX_HOUSEHOLD_SIZE) {
    throw createUserError(
      'failed-precondition',
      `The household has ${memberships.length} memberships`,
      `A household can have up to ${MAX_HOUSEHOLD_SIZE} people.`,
    );
  }
}

/** The caller's first invitation also creates the household. */
function storeInvitation({ firestore, getNow }, caller, email) {
  return firestore.runTransaction(async transaction => {
    const ownerId = caller.userId;
    const profile = await transaction.get(firestore.doc(`users/${ownerId}`));
    const inviter = {
      displayName: profile.get('displayName'),
      email: caller.email,
    };

    let householdId = profile.get('householdId');
    if (householdId) {
      const memberships = await readMemberships(
        { firestore, transaction },
        householdId,
      );
      checkCanInvite(memberships, caller, email);
    } else {
      householdId = createHousehold(
        { firestore, transaction },
        ownerId,
        inviter,
        getNow(),
      );
    }
    createMembership(
      { firestore, transaction },
      {
        householdId,
        ownerId,
        inviter,
        email,
        userId: null,
        displayName: null,
        role: 'member',
        status: 'invited',
        createdAt: getNow(),
      },
    );
    return { email, inviter };
  });
}

export async function inviteMember(dependencies, caller, { email }) {
  await authorizeMail(dependencies, caller, email);
  const invitation = await storeInvitation(dependencies, caller, email);
  await claimForExistingUser(dependencies, email);
  return sendInvitationMail(dependencies, invitation);
}
