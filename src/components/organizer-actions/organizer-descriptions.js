import uniq from 'lodash/uniq.js';

import { RETENTION_DAY_COUNT } from '#domain/records';
import { formatCount } from '#domain/text';
import { selectDrawerSummary, selectItem } from '../../store/selectors.js';

export function describeOrganizerSize(organizer, { itemCount }) {
  return `${formatCount(organizer.drawers.length, 'drawer')} · ${formatCount(itemCount, 'item')}`;
}

/** States which items go with a deleted organizer and which have stock elsewhere. */
export function describeOrganizerDeletion(inventory, organizer) {
  const items = uniq(
    organizer.drawers.flatMap(
      ({ id }) => selectDrawerSummary(inventory, id)?.itemIds ?? [],
    ),
  ).map(itemId => selectItem(inventory, itemId));
  const keptCount = items.filter(({ placements }) =>
    placements.some(({ drawer }) => drawer?.organizerId !== organizer.id),
  ).length;
  const deletedCount = items.length - keptCount;

  const drawers = formatCount(organizer.drawers.length, 'drawer');
  const sentences = [
    deletedCount > 0
      ? `This deletes ${drawers} and ${formatCount(deletedCount, 'item')} stored only here.`
      : `This deletes ${drawers}.`,
    keptCount > 0 &&
      `${formatCount(keptCount, 'item')} also stored elsewhere will keep the stock there.`,
    `You can restore it from Recently deleted for ${RETENTION_DAY_COUNT} days.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
