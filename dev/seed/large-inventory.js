import times from 'lodash/times.js';
import { getDrawerAddress, MAX_GRID_SIZE } from '#domain/layout';
import { getOrganizerLimit } from '#domain/plans';
import {
  BLUE,
  getRelativeDate,
  GREEN,
  RED,
  YELLOW,
} from './organizers/builders.js';

const THREAD_SIZES = ['M2', 'M2.5', 'M3', 'M4', 'M5', 'M6', 'M8', 'M10'];
const PART_TYPES = [
  'socket cap screw',
  'pan head screw',
  'flat head screw',
  'hex bolt',
  'set screw',
  'standoff',
  'threaded rod',
];
const MATERIALS = ['stainless', 'zinc plated', 'black oxide', 'brass', 'nylon'];
const BRANDS = ['Accu', 'Bossard', 'Misumi', 'Würth', null];
const ROW_COLORS = [BLUE, YELLOW, GREEN, RED];

const PART_VARIANTS = THREAD_SIZES.flatMap(threadSize =>
  PART_TYPES.flatMap(partType =>
    MATERIALS.map(material => ({ threadSize, partType, material })),
  ),
);

function createItem(index) {
  const { threadSize, partType, material } =
    PART_VARIANTS[index % PART_VARIANTS.length];
  const lengthMm = 4 + 2 * Math.floor(index / PART_VARIANTS.length);
  return {
    name: `${threadSize} × ${lengthMm} ${partType}, ${material}`,
    brand: BRANDS[index % BRANDS.length],
    quantity: index % 199,
    minQuantity: index % 10 === 0 ? 25 : null,
    expiresOn: index % 47 === 0 ? getRelativeDate((index % 365) - 30) : null,
    customFields: { 'Length (mm)': lengthMm },
  };
}

function createOrganizer(index, gridSize) {
  const drawerEntries = times(gridSize ** 2, cellIndex => {
    const row = Math.floor(cellIndex / gridSize);
    return [
      getDrawerAddress({ row, col: cellIndex % gridSize }),
      {
        label: `Bin ${cellIndex + 1}`,
        color: ROW_COLORS[row % ROW_COLORS.length],
        items: [],
      },
    ];
  });
  return {
    name: `Cabinet ${index + 1}`,
    rowCount: gridSize,
    colCount: gridSize,
    drawers: Object.fromEntries(drawerEntries),
  };
}

/**
 * Describes an inventory for benchmarks, in the format of buildInventoryChanges.
 * Item names are unique, and the items are distributed evenly over the drawers.
 */
export function createLargeInventory({
  itemCount = 10_000,
  organizerCount = getOrganizerLimit('pro'),
  gridSize = MAX_GRID_SIZE,
} = {}) {
  const organizers = times(organizerCount, index =>
    createOrganizer(index, gridSize),
  );
  const drawers = organizers.flatMap(organizer =>
    Object.values(organizer.drawers),
  );
  for (let index = 0; index < itemCount; index += 1) {
    drawers[index % drawers.length].items.push(createItem(index));
  }
  return { organizers };
}
