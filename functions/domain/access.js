/** The `access/{userId}` document of a user with no household, share or second factor. */
export function createDefaultAccess(userId) {
  return {
    ownerIds: [userId],
    shares: [],
    invitations: [],
    displayNames: {},
    secondFactorId: null,
  };
}

/**
 * Returns 'owner', 'member', 'guest' or null: the role of `userId`, whose access
 * document is `access`. Only an `organizerId` can give 'guest'.
 */
export function getRole(access, { userId, ownerId, organizerId }) {
  if (ownerId === userId) {
    return 'owner';
  }
  if (access.ownerIds.includes(ownerId)) {
    return 'member';
  }
  const isGuest = access.shares.some(
    share => share.ownerId === ownerId && share.organizerId === organizerId,
  );
  return isGuest ? 'guest' : null;
}

export function canEditInventory(role) {
  return role === 'owner' || role === 'member';
}
