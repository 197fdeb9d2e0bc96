import { randomUUID } from 'node:crypto';
import { createQuantityCount, createUpsert } from '#domain/changes';
import { findDrawerAtCell, getDrawerAddress } from '#domain/layout';

function createInsert(table, fields) {
  return createUpsert(table, randomUUID(), fields);
}

// A cell that no entry of `drawers` covers becomes a blank single drawer.
function expandDrawers({ rowCount, colCount }, drawers) {
  const expandedDrawers = [];
  for (let row = 0; row < rowCount; row += 1) {
    for (let col = 0; col < colCount; col += 1) {
      if (!findDrawerAtCell(expandedDrawers, row, col)) {
        const drawer = drawers[getDrawerAddress({ row, col })];
        expandedDrawers.push({ row, col, rowSpan: 1, colSpan: 1, ...drawer });
      }
    }
  }
  return expandedDrawers;
}

/**
 * Converts an inventory description into the change groups that create it:
 *
 *   { organizers: [{ name, rowCount, colCount, drawers: {
 *       A1: { label, colSpan, items: [{ name, quantity, categoryName }] } } }] }
 *
 * Any other field of a record may be added. Entries with the same item name are
 * placements of one item. `categoryName` refers to a record of `categories`.
 */
export function buildInventoryChanges({ organizers }, categories = []) {
  const changeGroups = [];
  const itemIds = new Map();

  function getCategoryId(categoryName) {
    const category = categories.find(({ name }) => name === categoryName);
    if (!category) {
      throw new Error(`No category has name=${categoryName}`);
    }
    return category.id;
  }

  function addItem({ quantity, categoryName, ...fields }, drawerId) {
    const changes = [];
    if (!itemIds.has(fields.name)) {
      const categoryId = categoryName ? getCategoryId(categoryName) : null;
      const insert = createInsert('items', { ...fields, categoryId });
      itemIds.set(fields.name, insert.recordId);
      changes.push(insert);
    }
    changes.push(
      createQuantityCount({
        itemId: itemIds.get(fields.name),
        drawerId,
        quantity,
      }),
    );
    changeGroups.push(changes);
  }

  function addOrganizer({ drawers, ...fields }) {
    const organizerInsert = createInsert('organizers', fields);
    // The server validates the layout after each group, so one group holds every drawer.
    const layoutChanges = [organizerInsert];
    changeGroups.push(layoutChanges);
    for (const { items = [], ...drawer } of expandDrawers(fields, drawers)) {
      const drawerInsert = createInsert('drawers', {
        ...drawer,
        organizerId: organizerInsert.recordId,
        qrCode: randomUUID(),
      });
      layoutChanges.push(drawerInsert);
      items.forEach(item => addItem(item, drawerInsert.recordId));
    }
  }

  organizers.forEach(addOrganizer);
  return changeGroups;
}
