import { MAX_BATCH_CHANGE_COUNT } from './changes.js';
import { MAX_ITEM_PHOTO_COUNT } from './photos.js';
import { RETENTION_DAY_COUNT } from './records.js';
import { formatCount } from './text.js';

/** Aborts a change group. `applyChangeGroup` catches it and returns `refusal`. */
export class RefusalError extends Error {
  constructor(code, details) {
    super(`Change group refused with code ${code}`);
    this.refusal = { code, ...details };
  }
}

const RECORD_NOUNS = {
  organizers: 'organizer',
  drawers: 'drawer',
  categories: 'category',
  items: 'item',
  itemPhotos: 'photo',
};

function formatDrawerList(drawers) {
  return drawers
    .map(({ address, label }) => (label ? `${address} ${label}` : address))
    .join(', ');
}

const MESSAGE_FORMATTERS = {
  'access-denied': () => 'You don’t have permission to edit this inventory.',
  'owner-only': () =>
    'Only its owner can create, delete or restore an organizer.',
  'organizer-limit': ({ organizerLimit }) =>
    `Your plan includes ${formatCount(organizerLimit, 'organizer')}. Upgrade or delete one to add another.`,
  'photo-limit': () => `An item can have up to ${MAX_ITEM_PHOTO_COUNT} photos.`,
  'record-not-found': ({ table }) =>
    `That ${RECORD_NOUNS[table]} no longer exists.`,
  'record-erased': ({ table }) =>
    `That ${RECORD_NOUNS[table]} was deleted more than ${RETENTION_DAY_COUNT} days ago.`,
  'layout-conflict': () =>
    'Those drawers were already changed on another device.',
  'invalid-layout': () =>
    'The drawers don’t fit the grid. The layout may have been changed on another device.',
  'drawers-not-empty': ({ drawers }) =>
    `Move the items out of these drawers first: ${formatDrawerList(drawers)}.`,
  'too-many-changes': () =>
    `Change up to ${MAX_BATCH_CHANGE_COUNT} things at a time.`,
  'invalid-change': () => 'Some of the details are missing or not valid.',
};

/** The server can be newer than the app, so an unknown code has a message too. */
export function getRefusalMessage(refusal) {
  return (
    MESSAGE_FORMATTERS[refusal.code]?.(refusal) ??
    'This change couldn’t be saved.'
  );
}
