import upperFirst from 'lodash/upperFirst.js';
import { MAX_ORGANIZER_NAME_LENGTH } from '#domain/schemas';
import { getLocationKey } from '../plan/location-keys.js';
import { truncateEnd } from '../text-limits.js';

// Answers other than an organizer's id, which never contains an underscore.
export const NEW_ORGANIZER = '_new';
export const NO_ORGANIZER = '_none';

/** Turns "garage_parts (2).csv" into "Garage parts". */
export function suggestOrganizerName(fileName) {
  const words = fileName
    .replace(/( \(\d+\))?\.\w+$/, '')
    .replace(/[_\s-]+/g, ' ')
    .trim();
  return truncateEnd(
    upperFirst(words) || 'Imported',
    MAX_ORGANIZER_NAME_LENGTH,
  );
}

/** With organizers to choose from, a wrong default would store the stock twice. */
function getSelectedKey({ organizers, organizerCapacity }, choices) {
  const nameKey = getLocationKey(choices.newOrganizerName);
  const nameMatch = organizers.find(organizer => organizer.nameKey === nameKey);
  if (nameMatch && [null, NEW_ORGANIZER].includes(choices.organizerKey)) {
    return nameMatch.id;
  }
  const isFirstOrganizer = organizers.length === 0 && organizerCapacity > 0;
  return choices.organizerKey ?? (isFirstOrganizer ? NEW_ORGANIZER : null);
}

/**
 * Returns `{ drawerLabel, selectedKey, defaultOrganizer }` when a row names a
 * drawer but no organizer, and otherwise null.
 */
export function getOrganizerQuestion({ rows }, destination, choices) {
  const example = rows.find(row => row.drawerLabel && !row.organizerName);
  if (!example) {
    return null;
  }
  const selectedKey = getSelectedKey(destination, choices);
  const defaultOrganizer =
    selectedKey === NEW_ORGANIZER
      ? { name: choices.newOrganizerName }
      : destination.organizers.find(({ id }) => id === selectedKey);
  return { drawerLabel: example.drawerLabel, selectedKey, defaultOrganizer };
}
