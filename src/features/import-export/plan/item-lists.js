import { MAX_QUANTITY } from '#domain/schemas';
import { limitCustomFields } from './custom-field-limit.js';
import { planNewItem, planStoredItem } from './item-plan.js';

const NO_STORED_NAMES = [];

function isOutOfRange({ quantity }) {
  return quantity < 0 || quantity > MAX_QUANTITY;
}

function describeRangeError({ quantity }) {
  return quantity < 0
    ? 'You have more than this in several drawers. Name the drawer whose quantity changes.'
    : 'The quantities add up to 10 million or more.';
}

/**
 * Sorts `groups` by what importing them does. `updated`, `unchanged` and `combined`
 * hold planned items. `newGroups` holds groups, which `createNewItem` turns into planned
 * items when they are shown or imported: a preview shows a few of thousands.
 *
 * @param context `{ quantityMode, getCategoryId, addError, addWarning }`
 */
export function planItemLists(groups, { matches, occupiedGroups }, context) {
  const { getCategoryId, addError, addWarning } = context;
  const lists = { newGroups: [], updated: [], unchanged: [], combined: [] };

  function createNewItem(group) {
    const sourceId = occupiedGroups.has(group) ? null : group.row.itemId;
    return planNewItem(group, sourceId, context);
  }

  /** Returns false after reporting the rows of an item that cannot be imported. */
  function checkQuantities({ name, lineNumbers, placements }) {
    const invalidPlacement = placements.find(isOutOfRange);
    if (invalidPlacement) {
      const message = describeRangeError(invalidPlacement);
      for (const lineNumber of lineNumbers) {
        addError({ lineNumber, name }, message);
      }
    }
    return !invalidPlacement;
  }

  function addIfCombined(item) {
    if (item.lineNumbers.length > 1) {
      lists.combined.push(item);
    }
  }

  function addNewGroup(group) {
    group.row = limitCustomFields(group.row, NO_STORED_NAMES, addWarning);
    // A missing category is planned now, so that the preview lists it.
    if (group.row.categoryName) {
      getCategoryId(group.row.categoryName);
    }
    // The quantity of a single row is already checked.
    if (group.laterRows) {
      const item = createNewItem(group);
      if (!checkQuantities(item)) {
        return;
      }
      addIfCombined(item);
    }
    lists.newGroups.push(group);
  }

  function addMatchedGroup(group, match) {
    const storedNames = Object.keys(match.item.customFields);
    group.row = limitCustomFields(group.row, storedNames, addWarning);
    const item = planStoredItem(group, match, context);
    if (checkQuantities(item)) {
      lists[item.status].push(item);
      addIfCombined(item);
    }
  }

  groups.forEach(group => {
    const match = matches.get(group);
    if (match) {
      addMatchedGroup(group, match);
    } else {
      addNewGroup(group);
    }
  });
  return { ...lists, createNewItem };
}
