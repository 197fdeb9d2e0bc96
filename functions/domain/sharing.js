/** Counts the owner and open invitations. */
export const MAX_HOUSEHOLD_SIZE = 10;
export const MAX_SHARE_COUNT = 20;

export const HOUSEHOLD_DISCLOSURE =
  'Everyone in a household can see and edit each other’s organizers, items, photos and history. You keep your own organizers if you leave.';
