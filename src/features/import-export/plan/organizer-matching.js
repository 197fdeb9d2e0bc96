import sortBy from 'lodash/sortBy.js';
import { v4 as createUuid } from 'uuid';
import { getDrawerAddress } from '#domain/layout';
import { EDITABLE_TABLES } from '#domain/tables';
import { deriveRecordId } from './destination.js';
import { inferLayout } from './inferred-layout.js';

function hasSameName(left, right) {
  return left.nameKey === right.nameKey;
}

/** Finds the organizer that was exported, or that an earlier import created from it. */
function findById(reference, { organizers, ownerId }) {
  const { sourceId, layout } = reference;
  if (!sourceId) {
    return undefined;
  }
  const derivedId = deriveRecordId(ownerId, sourceId);
  const qrCodes = new Set(layout?.drawers.map(({ qrCode }) => qrCode));
  const match =
    organizers.find(({ id }) => id === sourceId) ??
    organizers.find(
      ({ id, drawers }) =>
        id === derivedId || drawers.some(({ qrCode }) => qrCodes.has(qrCode)),
    );
  // In a CSV export, typing another organizer's name overrides the id beside it.
  const isOverridden =
    match &&
    !layout &&
    !hasSameName(match, reference) &&
    organizers.some(organizer => hasSameName(organizer, reference));
  return isOverridden ? undefined : match;
}

function planOrganizer(reference, drawerReferences, { ownerId, hasRecord }) {
  const { name, nameKey, sourceId } = reference;
  const derivedId = sourceId && deriveRecordId(ownerId, sourceId);
  const id =
    derivedId && !hasRecord('organizers', derivedId) ? derivedId : createUuid();
  const layout = reference.layout ?? inferLayout(drawerReferences);
  const drawers = layout.drawers.map(drawer => ({
    id: `${id}-${getDrawerAddress(drawer)}`,
    ...drawer,
  }));
  return {
    ...EDITABLE_TABLES.organizers.defaults,
    ...layout,
    id,
    name,
    nameKey,
    drawers,
    isNew: true,
  };
}

/** Rows that were added to an export have the organizer's name without its id. */
function listDrawerReferences(reference, references) {
  return references
    .filter(
      other =>
        other === reference ||
        (!other.sourceId && hasSameName(other, reference)),
    )
    .flatMap(({ drawerReferences }) => [...drawerReferences.values()]);
}

/**
 * Returns `newOrganizers`, and `candidatesByReference`: a Map to the organizers
 * that a reference can mean. It has none when the plan has no room for it.
 */
export function matchOrganizers(references, destination) {
  const idMatches = new Map(
    references.map(reference => [reference, findById(reference, destination)]),
  );
  // Two ids in the file are two organizers, even when they have one name.
  const claimedOrganizers = new Set(idMatches.values());
  const newOrganizers = [];

  function findByName(reference) {
    const nameMatches = [...destination.organizers, ...newOrganizers].filter(
      organizer => hasSameName(organizer, reference),
    );
    return reference.sourceId
      ? nameMatches.filter(other => !claimedOrganizers.has(other)).slice(0, 1)
      : nameMatches;
  }

  function findOrCreate(reference) {
    const nameMatches = findByName(reference);
    // A match by name has other QR codes, so a backup gets its own organizer if it can.
    const shouldCreate = nameMatches.length === 0 || reference.layout;
    if (
      !shouldCreate ||
      newOrganizers.length >= destination.organizerCapacity
    ) {
      return nameMatches;
    }
    const drawerReferences = listDrawerReferences(reference, references);
    newOrganizers.push(planOrganizer(reference, drawerReferences, destination));
    return newOrganizers.slice(-1);
  }

  const candidatesByReference = new Map();
  for (const reference of sortBy(references, ({ sourceId }) => !sourceId)) {
    const idMatch = idMatches.get(reference);
    const candidates = idMatch ? [idMatch] : findOrCreate(reference);
    claimedOrganizers.add(candidates[0]);
    candidatesByReference.set(reference, candidates);
  }
  return { candidatesByReference, newOrganizers };
}
