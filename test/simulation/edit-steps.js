import fc from 'fast-check';
import {
  createItem,
  deleteItems,
  restoreItem,
} from '../../src/store/actions/items.js';
import { saveLayout } from '../../src/store/actions/organizers.js';
import {
  adjustQuantity,
  moveStock,
  setQuantity,
} from '../../src/store/actions/stock.js';
import { selectOrganizer } from '../../src/store/selectors.js';
import { updateItem } from '../device-edits.js';
import {
  createGridDrawers,
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../factories.js';
import { OWNER_ID } from '../household-devices.js';

// Layouts change and stock moves in row A. The counted item stays in row B with
// enough stock never to reach 0, so its result is that of the edits in real time.
export const MOVED_ITEM_ID = 'moved-item';
export const COUNTED_ITEM_ID = 'counted-item';
export const DELETED_ITEM_ID = 'deleted-item';
const COUNTED_PLACEMENT = {
  itemId: COUNTED_ITEM_ID,
  drawerId: getDrawerId('B1'),
};

export const INITIAL_INVENTORY = createInventory({
  organizers: [{ rowCount: 2, colCount: 4 }],
  items: [
    { id: MOVED_ITEM_ID, name: 'Nut', stock: { A1: 30, A3: 20 } },
    { id: COUNTED_ITEM_ID, stock: { B1: 1000 } },
    { id: DELETED_ITEM_ID, stock: { B2: 0 } },
  ],
});

/** What the inventory must hold once every edit has been applied exactly once. */
export function createExpectedState() {
  return {
    movedTotal: 50,
    countedTotal: 1000,
    name: 'Nut',
    customFields: {},
    createdItems: [],
    refusableAdditions: [],
    layoutChanges: [],
  };
}

function getOrganizer({ session }) {
  return selectOrganizer(session.inventory, ORGANIZER_ID);
}

function pickTopRowDrawer(device, choice) {
  const drawers = getOrganizer(device).drawers.filter(({ row }) => row === 0);
  return drawers[choice % drawers.length];
}

function addStock(device, expected, { choice, amount }) {
  const drawerId = pickTopRowDrawer(device, choice).id;
  adjustQuantity(device.session, {
    itemId: MOVED_ITEM_ID,
    drawerId,
    delta: amount,
  });
  expected.movedTotal += amount;
}

function moveSomeStock(device, expected, { choice, amount }) {
  const { placements } = device.getItem(MOVED_ITEM_ID);
  const move = {
    itemId: MOVED_ITEM_ID,
    fromDrawerId: placements[amount % placements.length].drawerId,
    toDrawerId: pickTopRowDrawer(device, choice).id,
    quantity: amount > 6 ? null : amount,
  };
  moveStock(device.session, [move]);
}

function takeStock(device, expected, { amount }) {
  adjustQuantity(device.session, { ...COUNTED_PLACEMENT, delta: -amount });
  expected.countedTotal -= amount;
}

function countStock(device, expected, { amount }) {
  expected.countedTotal = amount * 1000;
  setQuantity(device.session, {
    ...COUNTED_PLACEMENT,
    quantity: expected.countedTotal,
  });
}

function renameItem(device, expected, { choice, amount }) {
  expected.name = `Nut ${choice}-${amount}`;
  updateItem(device.session, MOVED_ITEM_ID, { name: expected.name });
}

function editCustomField(device, expected, { choice, amount }) {
  const customFields = { [`Field ${choice % 3}`]: amount };
  updateItem(device.session, MOVED_ITEM_ID, { customFields });
  Object.assign(expected.customFields, customFields);
}

function getLastGroupIndex({ session }) {
  return session.localData.queue.getLastGroup().index;
}

function toggleDeletion(device) {
  if (device.getItem(DELETED_ITEM_ID)) {
    deleteItems(device.session, [DELETED_ITEM_ID]);
  } else {
    restoreItem(device.session, DELETED_ITEM_ID);
  }
}

/** Adds to the item that another device may have deleted. */
function addRefusableStock(device, expected, { amount }) {
  const { refusal } = adjustQuantity(device.session, {
    itemId: DELETED_ITEM_ID,
    drawerId: getDrawerId('B2'),
    delta: amount,
  });
  if (!refusal) {
    expected.refusableAdditions.push({
      device,
      index: getLastGroupIndex(device),
      amount,
    });
  }
}

function addItem(device, expected, { choice, amount }) {
  const { itemId } = createItem(device.session, {
    ownerId: OWNER_ID,
    fields: { name: `Part ${expected.createdItems.length}` },
    placements: [
      { drawerId: pickTopRowDrawer(device, choice).id, quantity: amount },
    ],
  });
  expected.createdItems.push({ id: itemId, totalQuantity: amount });
}

function replaceDrawers(device, expected, oldDrawers, newDrawers) {
  const organizer = getOrganizer(device);
  const label = `Layout ${expected.layoutChanges.length}`;
  const drawers = organizer.drawers
    .filter(drawer => !oldDrawers.includes(drawer))
    .concat(newDrawers.map(drawer => ({ ...drawer, label })));
  saveLayout(device.session, ORGANIZER_ID, { drawers }, organizer);
  expected.layoutChanges.push({
    device,
    index: getLastGroupIndex(device),
    label,
  });
}

function mergeWithNextDrawer(device, expected, { choice }) {
  const left = pickTopRowDrawer(device, choice);
  const right = pickTopRowDrawer(device, choice + 1);
  if (right.col > left.col) {
    const merged = {
      row: 0,
      col: left.col,
      rowSpan: 1,
      colSpan: left.colSpan + right.colSpan,
    };
    replaceDrawers(device, expected, [left, right], [merged]);
  }
}

function splitDrawer(device, expected, { choice }) {
  const drawer = pickTopRowDrawer(device, choice);
  const cells = createGridDrawers(1, drawer.colSpan).map(cell => ({
    ...cell,
    col: drawer.col + cell.col,
  }));
  replaceDrawers(device, expected, [drawer], cells);
}

export const editArbitrary = fc.constantFrom(
  addStock,
  moveSomeStock,
  takeStock,
  countStock,
  renameItem,
  editCustomField,
  toggleDeletion,
  addRefusableStock,
  addItem,
  mergeWithNextDrawer,
  splitDrawer,
);
