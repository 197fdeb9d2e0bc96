import { getDrawerAddress, MAX_GRID_SIZE } from '#domain/layout';
import { quoteValue } from '../text-limits.js';
import { createDrawerFinder } from './drawer-matching.js';
import { collectReferences } from './location-references.js';
import { matchOrganizers } from './organizer-matching.js';

const NO_LOCATION = { drawerId: null, isUnspecified: true };

function createUnsortedLocation(reason) {
  return { drawerId: null, warning: `${reason}, so this goes to Unsorted.` };
}

function locateUnknownDrawer(organizer, label, { shouldKeepUnknownDrawers }) {
  if (organizer.isNew) {
    return createUnsortedLocation(
      `An organizer holds ${MAX_GRID_SIZE ** 2} drawers and ${quoteValue(label)} doesn’t fit`,
    );
  }
  const reason = `${quoteValue(organizer.name)} has no drawer ${quoteValue(label)}`;
  const location = shouldKeepUnknownDrawers
    ? createUnsortedLocation(reason)
    : { error: `${reason}.` };
  return { ...location, isUnknownDrawer: true };
}

function createDrawerLocator(organizer, choices) {
  const findDrawers = createDrawerFinder(organizer.drawers);
  return function locateDrawer(reference) {
    if (reference.label === null) {
      return createUnsortedLocation('No drawer is named');
    }
    const drawers = findDrawers(reference);
    if (drawers.length === 0) {
      return locateUnknownDrawer(organizer, reference.label, choices);
    }
    if (drawers.length > 1) {
      const addresses = drawers.map(getDrawerAddress).join(', ');
      return {
        error: `Several drawers are labelled ${quoteValue(reference.label)} (${addresses}). Write the address of one instead.`,
      };
    }
    return { drawerId: drawers[0].id };
  };
}

function createLocator({ name }, candidates, destination, choices) {
  if (candidates.length === 1) {
    return createDrawerLocator(candidates[0], choices);
  }
  if (candidates.length > 1) {
    const error = `Several organizers are named ${quoteValue(name)}. Rename one of them first.`;
    return () => ({ error });
  }
  const reason = destination.isOwn
    ? `Your plan has no room for the organizer ${quoteValue(name)}`
    : `Only the owner can create the organizer ${quoteValue(name)}`;
  return () => createUnsortedLocation(reason);
}

/**
 * Decides where each row goes. `rowLocations` holds `{ drawerId, warning? }` or
 * `{ error }` per row; a null `drawerId` is Unsorted.
 */
export function planLocations(source, destination, choices) {
  const { organizerReferences, rowReferences } = collectReferences(
    source,
    choices.defaultOrganizer,
  );
  const { candidatesByReference, newOrganizers } = matchOrganizers(
    organizerReferences,
    destination,
  );
  const locations = new Map([[null, NO_LOCATION]]);
  const omittedOrganizerNames = [];
  candidatesByReference.forEach((candidates, reference) => {
    const locateDrawer = createLocator(
      reference,
      candidates,
      destination,
      choices,
    );
    reference.drawerReferences.forEach(drawerReference =>
      locations.set(drawerReference, locateDrawer(drawerReference)),
    );
    if (candidates.length === 0) {
      omittedOrganizerNames.push(reference.name);
    }
  });
  return {
    newOrganizers,
    omittedOrganizerNames,
    rowLocations: rowReferences.map(reference => locations.get(reference)),
  };
}
