// A reference is one distinct organizer or drawer, as the file writes it.
// Thousands of rows share a few, so each is normalized and resolved once.

import {
  MAX_DRAWER_LABEL_LENGTH,
  MAX_ORGANIZER_NAME_LENGTH,
} from '#domain/schemas';
import { isPlaceholder } from '../csv/cell-text.js';
import { truncateMiddle } from '../text-limits.js';
import { memoizeText } from '../memoize-text.js';
import { getLocationKey, parseDrawerAddress } from './location-keys.js';

function describeName(text) {
  const name = truncateMiddle(text, MAX_ORGANIZER_NAME_LENGTH);
  return { name, nameKey: getLocationKey(name) };
}

function describeLabel(text) {
  const label = text && truncateMiddle(text, MAX_DRAWER_LABEL_LENGTH);
  return {
    label,
    labelKey: label && getLocationKey(label),
    labelCell: label && parseDrawerAddress(label),
  };
}

function hasLocation(organizerName, drawerLabel) {
  if (organizerName !== null && drawerLabel !== null) {
    return true;
  }
  const text = organizerName ?? drawerLabel;
  return text !== null && !isPlaceholder(text) && !/^unsorted$/i.test(text);
}

/**
 * Returns `organizerReferences`, each `{ name, sourceId, layout?, drawerReferences }`,
 * and `rowReferences`: the drawer reference of each row, or null without a location.
 *
 * @param defaultOrganizer `{ name, id? }` for rows that name only a drawer, or null.
 */
export function collectReferences({ rows, organizers = [] }, defaultOrganizer) {
  const organizersByKey = new Map();
  const getNameFields = memoizeText(describeName);
  const getLabelFields = memoizeText(describeLabel);

  function getOrganizerReference(text, sourceId = null) {
    const { name, nameKey } = getNameFields(text);
    const key = sourceId ? `${nameKey} ${sourceId}` : nameKey;
    let reference = organizersByKey.get(key);
    if (!reference) {
      reference = { name, nameKey, sourceId, drawerReferences: new Map() };
      organizersByKey.set(key, reference);
    }
    return reference;
  }

  const getReferenceByName = memoizeText(getOrganizerReference);

  function createDrawerReference({ drawerLabel, position }) {
    const { label, labelKey, labelCell } = getLabelFields(drawerLabel);
    const positionCell = position && parseDrawerAddress(position.address);
    return { label, labelKey, labelCell, position, positionCell };
  }

  function getDrawerReference(row) {
    const { organizerName, drawerLabel, position } = row;
    if (
      !hasLocation(organizerName, drawerLabel) ||
      !(organizerName || defaultOrganizer)
    ) {
      return null;
    }
    const sourceId = organizerName
      ? position?.organizerId
      : defaultOrganizer.id;
    const name = organizerName ?? defaultOrganizer.name;
    const { drawerReferences } = sourceId
      ? getOrganizerReference(name, sourceId)
      : getReferenceByName(name);
    const key = position ? `${position.address} ${drawerLabel}` : drawerLabel;
    let reference = drawerReferences.get(key);
    if (!reference) {
      reference = createDrawerReference(row);
      drawerReferences.set(key, reference);
    }
    return reference;
  }

  for (const { id, name, ...layout } of organizers) {
    getOrganizerReference(name, id).layout = layout;
  }
  const rowReferences = rows.map(getDrawerReference);
  return { organizerReferences: [...organizersByKey.values()], rowReferences };
}
