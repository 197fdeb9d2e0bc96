import sumBy from 'lodash/sumBy.js';
import { findPlacement } from '../../../store/selectors.js';

function getUnsortedQuantity(item) {
  return findPlacement(item, null)?.quantity ?? 0;
}

/**
 * A row without a location is about the item's total. It applies to the item's
 * only drawer; with several drawers, what they do not hold is Unsorted.
 */
function locateTotal(quantity, item, quantityMode) {
  if (item.placements.length === 1) {
    return { drawerId: item.placements[0].drawerId, quantity };
  }
  const drawerQuantity = item.totalQuantity - getUnsortedQuantity(item);
  return {
    drawerId: null,
    quantity: quantityMode === 'add' ? quantity : quantity - drawerQuantity,
  };
}

/**
 * Stock that a count finds in a new drawer is taken from Unsorted, where an
 * earlier import may have left it. Stock in other drawers is never removed.
 */
function reconcileCount(row, stock, item, { addWarning }) {
  const { placements } = stock;
  const newPlacements = placements.filter(
    ({ drawerId }) => !findPlacement(item, drawerId),
  );
  if (newPlacements.length === 0) {
    return placements;
  }
  const unlistedQuantity = sumBy(item.placements, ({ drawerId, quantity }) =>
    drawerId === null || findPlacement(stock, drawerId) ? 0 : quantity,
  );
  if (unlistedQuantity > 0) {
    addWarning(
      row,
      `You also have ${unlistedQuantity} in a drawer that the file doesn’t list. That stock stays.`,
    );
  }
  const unsortedQuantity = getUnsortedQuantity(item);
  if (unsortedQuantity === 0 || findPlacement(stock, null)) {
    return placements;
  }
  const quantity = Math.max(
    0,
    unsortedQuantity - sumBy(newPlacements, 'quantity'),
  );
  return [...placements, { drawerId: null, quantity }];
}

function listFilePlacements(row, stock, item, context) {
  const { quantityMode } = context;
  if (!stock.hasLocation) {
    return [locateTotal(stock.placements[0].quantity, item, quantityMode)];
  }
  return quantityMode === 'add'
    ? stock.placements
    : reconcileCount(row, stock, item, context);
}

/** Returns `{ drawerId, oldQuantity, quantity }` for each placement that `stock` affects. */
export function planPlacements(row, stock, item, context) {
  return listFilePlacements(row, stock, item, context).map(
    ({ drawerId, quantity }) => {
      // An empty Unsorted placement is hidden, which is not the same as missing.
      const oldQuantity =
        drawerId === null
          ? getUnsortedQuantity(item)
          : findPlacement(item, drawerId)?.quantity;
      const baseQuantity =
        context.quantityMode === 'add' ? (oldQuantity ?? 0) : 0;
      return { drawerId, oldQuantity, quantity: baseQuantity + quantity };
    },
  );
}

export function isPlacementChanged({ quantity, oldQuantity }) {
  return quantity !== oldQuantity;
}
