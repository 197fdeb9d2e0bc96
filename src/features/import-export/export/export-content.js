import uniqBy from 'lodash/uniqBy.js';
import { isActive } from '#domain/records';
import { compareNaturally } from '#domain/text';
import {
  selectCategories,
  selectItemIds,
  selectItems,
  selectOrganizer,
  selectOrganizerSummary,
  selectOwnedOrganizers,
} from '../../../store/selectors.js';
import { findReplica } from '../../../store/selectors/records.js';

function readAccountContent({ inventory, userId }) {
  return {
    organizers: selectOwnedOrganizers(inventory),
    categories: selectCategories(inventory, userId),
    items: selectItems(inventory).filter(item => item.ownerId === userId),
  };
}

function readOrganizerContent({ inventory }, organizerId) {
  const isInOrganizer = ({ drawer }) => drawer?.organizerId === organizerId;
  const items = selectItems(inventory)
    .filter(item => item.placements.some(isInOrganizer))
    .map(item => ({
      ...item,
      placements: item.placements.filter(isInOrganizer),
    }));
  return {
    organizers: [selectOrganizer(inventory, organizerId)],
    categories: uniqBy(items.map(item => item.category).filter(Boolean), 'id'),
    items,
  };
}

function addReplacedDrawers(inventory, organizer) {
  const replacedDrawers = findReplica(inventory, 'organizers', organizer.id)
    .listRecords('drawers', 'organizerId', organizer.id)
    .filter(drawer => !isActive(drawer));
  return { ...organizer, replacedDrawers };
}

/**
 * Returns `{ organizers, categories, items }` of one organizer or, without
 * `organizerId`, of everything that the user owns.
 */
export function readExportContent(session, organizerId) {
  const content = organizerId
    ? readOrganizerContent(session, organizerId)
    : readAccountContent(session);
  content.items.sort((left, right) => compareNaturally(left.name, right.name));
  return {
    ...content,
    organizers: content.organizers.map(organizer =>
      addReplacedDrawers(session.inventory, organizer),
    ),
  };
}

/** The counts of what `readExportContent` returns, cheap enough for a hook. */
export function selectExportSummary(inventory, organizerId) {
  if (organizerId) {
    const itemCount = selectOrganizerSummary(inventory, organizerId)?.itemCount;
    return { organizerCount: 1, itemCount };
  }
  return {
    organizerCount: selectOwnedOrganizers(inventory).length,
    itemCount: selectItemIds(inventory).filter(
      itemId => findReplica(inventory, 'items', itemId).role === 'owner',
    ).length,
  };
}
