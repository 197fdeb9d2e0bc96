import { z } from 'zod';
import { getRole } from '#domain/access';
import { emailSchema } from '#domain/accounts';
import { recordIdSchema, userIdSchema } from '#domain/schemas';
import { createActionCallable, createCallable } from '../common/callable.js';
import { createUserError } from '../common/user-error.js';
import { acceptInvitation } from './accept-invitation.js';
import { claimInvitations } from './claims.js';
import { getHousehold, removeMembership } from './households.js';
import { inviteMember } from './invitations.js';
import { readSharedOrganizer } from './shared-organizer.js';
import { listShares, revokeShare, shareOrganizer } from './shares.js';

const membershipSchema = z.object({ membershipId: recordIdSchema });
const organizerSchema = z.object({ organizerId: recordIdSchema });

const ACTIONS = {
  claimInvitations: { handler: claimInvitations },
  getHousehold: { handler: getHousehold },
  inviteMember: {
    schema: z.object({ email: emailSchema }),
    handler: inviteMember,
  },
  acceptInvitation: { schema: membershipSchema, handler: acceptInvitation },
  removeMembership: { schema: membershipSchema, handler: removeMembership },
  listShares: { schema: organizerSchema, handler: listShares },
  shareOrganizer: {
    schema: organizerSchema.extend({ email: emailSchema }),
    handler: shareOrganizer,
  },
  revokeShare: {
    schema: z.object({ shareId: recordIdSchema }),
    handler: revokeShare,
  },
};

function getSharedOrganizer(dependencies, { userId, access }, request) {
  if (getRole(access, { ...request, userId }) === null) {
    throw createUserError(
      'permission-denied',
      `The caller has no role for organizer ${request.organizerId}`,
      'This organizer is no longer shared with you.',
    );
  }
  return readSharedOrganizer(dependencies, request);
}

export function createSharingFunctions(dependencies) {
  return {
    sharing: createActionCallable(dependencies, ACTIONS),
    getSharedOrganizer: createCallable(dependencies, {
      schema: organizerSchema.extend({ ownerId: userIdSchema }),
      handler: getSharedOrganizer,
    }),
  };
}
