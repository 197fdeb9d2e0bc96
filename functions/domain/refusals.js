import { MAX_ITEM_PHOTO_COUNT } from './photos.js';
import { RETENTION_DAY_COUNT } from './records.js';
import { MAX_CUSTOM_FIELD_COUNT } from './schemas.js';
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
  'custom-field-limit': () =>
    `An item can have up to ${MAX_CUSTOM_FIELD_COUNT} custom fields.`,
  'record-deleted': ({ table }) =>
    table === 'categories'
      ? 'That category was deleted.'
      : `That ${RECORD_NOUNS[table]} was deleted. It can be restored from Recently deleted.`,
  'stock-not-found': () =>
    'There was nothing left to move. It may have been moved or used on another device.',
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
    'That’s too much to change at once. Try it in smaller steps.',
  'invalid-change': () => 'Some of the details are missing or not valid.',
};

/** The server can be newer than the app, so an unknown code has a message too. */
export function getRefusalMessage(refusal) {
  return (
    MESSAGE_FORMATTERS[refusal.code]?.(refusal) ??
    'This change couldn’t be saved.'
  );
}
