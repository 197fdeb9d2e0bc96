import { MAX_QUANTITY } from '#domain/schemas';
import { createMessageList } from '../message-list.js';
import { createCategoryPlan } from './category-plan.js';
import { matchItems } from './item-matching.js';
import { planNewItem, planStoredItem } from './item-plan.js';
import { planLocations } from './location-plan.js';
import { groupRows } from './row-groups.js';

function isOutOfRange({ quantity }) {
  return quantity < 0 || quantity > MAX_QUANTITY;
}

function describeRangeError({ quantity }) {
  return quantity < 0
    ? 'You have more than this in several drawers. Name the drawer whose quantity changes.'
    : 'The quantities add up to 10 million or more.';
}

function planItem(group, matches, context) {
  const idMatch = matches.idMatches.get(group);
  const item = idMatch ?? matches.identityMatches.get(group);
  if (item) {
    return planStoredItem(
      group,
      { item, isIdMatch: item === idMatch },
      context,
    );
  }
  const sourceId = matches.occupiedGroups.has(group) ? null : group.row.itemId;
  return planNewItem(group, sourceId, context);
}

function planItems(groups, matches, context) {
  const items = { new: [], updated: [], unchanged: [] };
  groups.forEach(group => {
    const item = planItem(group, matches, context);
    const invalidPlacement = item.placements.find(isOutOfRange);
    if (invalidPlacement) {
      const message = describeRangeError(invalidPlacement);
      item.lineNumbers.forEach(lineNumber =>
        context.addError({ lineNumber, name: item.name }, message),
      );
    } else {
      items[item.status].push(item);
    }
  });
  return items;
}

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
  rowLocations.forEach(({ error, warning }, index) => {
    if (error) {
      errors.addMessage(source.rows[index], error);
    } else if (warning) {
      warnings.addMessage(source.rows[index], warning);
    }
  });

  const groups = groupRows(source.rows, rowLocations, warnings.addMessage);
  const matches = matchItems(groups, destination, choices);
  const { categoryWrites, getCategoryId } = createCategoryPlan(
    source.categories ?? [],
    destination.categories,
  );
  const items = planItems(groups, matches, {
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
    matchCount: matches.idMatches.size + matches.identityMatches.size,
    idConflict: matches.idConflict,
    unknownDrawerRowCount: rowLocations.filter(
      location => location.isUnknownDrawer,
    ).length,
  };
}

/** The number of change groups that `plan` queues. */
export function countWrites({ newOrganizers, categoryWrites, items }) {
  return (
    newOrganizers.length +
    categoryWrites.length +
    items.new.length +
    items.updated.length
  );
}
