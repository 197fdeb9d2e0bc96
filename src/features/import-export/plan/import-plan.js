import { createMessageList } from '../message-list.js';
import { createCategoryPlan } from './category-plan.js';
import { planItemLists } from './item-lists.js';
import { matchItems } from './item-matching.js';
import { planLocations } from './location-plan.js';
import { groupRows } from './row-groups.js';

/**
 * Works out what importing `source` would change, without changing anything.
 *
 * @param source The result of `parseCsvTable` or `parseInventoryJson`.
 * @param destination The result of `readDestination`.
 * @param choices `{ quantityMode: 'replace' | 'add', defaultOrganizer,
 *   shouldKeepUnknownDrawers, shouldTrustIds }`, all optional.
 */
export function planImport(source, destination, choices = {}) {
  const { quantityMode = 'replace' } = choices;
  const errors = createMessageList(source.errors);
  const warnings = createMessageList(source.warnings);

  const { rowLocations, newOrganizers, omittedOrganizerNames } = planLocations(
    source,
    destination,
    choices,
  );
  let unknownDrawerRowCount = 0;
  rowLocations.forEach(({ error, warning, isUnknownDrawer }, index) => {
    if (error) {
      errors.addMessage(source.rows[index], error);
    } else if (warning) {
      warnings.addMessage(source.rows[index], warning);
    }
    if (isUnknownDrawer) {
      unknownDrawerRowCount += 1;
    }
  });

  const groups = groupRows(source.rows, rowLocations, warnings.addMessage);
  const matching = matchItems(groups, destination, choices);
  const { categoryWrites, getCategoryId } = createCategoryPlan(
    source.categories ?? [],
    destination.categories,
  );
  const items = planItemLists(groups, matching, {
    quantityMode,
    getCategoryId,
    addError: errors.addMessage,
    addWarning: warnings.addMessage,
  });

  return {
    ownerId: destination.ownerId,
    quantityMode,
    items,
    newOrganizers,
    omittedOrganizerNames,
    categoryWrites,
    errors: errors.listMessages(),
    warnings: warnings.listMessages(),
    matchCount: matching.matches.size,
    idConflict: matching.idConflict,
    unknownDrawerRowCount,
  };
}

/** The number of change groups that `plan` queues. */
export function countWrites({ newOrganizers, categoryWrites, items }) {
  return (
    newOrganizers.length +
    categoryWrites.length +
    items.newGroups.length +
    items.updated.length
  );
}
