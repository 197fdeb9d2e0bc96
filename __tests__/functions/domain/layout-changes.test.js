import { createDelete, createUpsert } from '#domain/changes';
import { getCurrentDrawerId } from '#domain/drawers';
import { getRefusalMessage } from '#domain/refusals';
import {
  A1,
  A2,
  A3,
  B1,
  B2,
  B3,
  buildAdjustment,
  buildCount,
  buildMerge,
  buildMove,
  buildRemoval,
  buildReplacement,
  createDomainInventory,
  createStockedInventory,
  ITEM_ID,
} from '../../../test/domain-inventory.js';
import { ORGANIZER_ID } from '../../../test/factories.js';

const SPLIT_CHANGES = buildReplacement(['merged'], {
  left: { col: 0 },
  right: { col: 1 },
});
const SHRINK_CHANGES = [
  createUpsert('organizers', ORGANIZER_ID, { colCount: 2 }),
  ...buildReplacement([A3, B3], {}),
];

describe('after A1 (5) and A2 (100) are merged', () => {
  let inventory;

  beforeEach(() => {
    inventory = createStockedInventory({ A1: 5, A2: 100 });
    inventory.applyChanges(buildMerge());
  });

  test('the merged drawer holds the sum', () => {
    expect(inventory.getStock()).toEqual({ merged: 105 });
  });

  test.each([
    ['count', buildCount(A1, 4), { merged: 104 }],
    ['adjustment', buildAdjustment(A2, -30), { merged: 75 }],
    ['removal', buildRemoval(A1), { merged: 100 }],
    ['move', buildMove(A1, B1, null), { merged: 100, [B1]: 5 }],
    ['move between the two', buildMove(A1, A2, 3), { merged: 105 }],
  ])(
    'a late %s is forwarded as a difference',
    (name, changes, expectedStock) => {
      inventory.applyChanges(changes);

      expect(inventory.getStock()).toEqual(expectedStock);
    },
  );

  test('a late move takes no stock that already left the merged drawer', () => {
    inventory.applyChanges(buildMove('merged', B1, 103));
    inventory.applyChanges(buildMove(A1, B2, 5));

    expect(inventory.getStock()).toEqual({ merged: 0, [B1]: 103, [B2]: 2 });
  });

  test('a split leaves the stock in the top-left drawer', () => {
    inventory.applyChanges(SPLIT_CHANGES);

    expect(inventory.getStock()).toEqual({ left: 105 });
  });

  test('a late change follows the stock through a split', () => {
    inventory.applyChanges(SPLIT_CHANGES);
    inventory.applyChanges(buildAdjustment(A2, -30));

    expect(inventory.getStock()).toEqual({ left: 75 });
  });

  test('an old drawer id resolves to the drawer that covers its cell', () => {
    inventory.applyChanges(SPLIT_CHANGES);

    expect(getCurrentDrawerId(inventory, A2)).toBe('right');
  });

  test('a merge of a replaced drawer is refused', () => {
    const changes = buildReplacement([A2, A3], {
      other: { col: 1, colSpan: 2 },
    });

    expect(inventory.applyChanges(changes)).toEqual({
      code: 'layout-conflict',
    });
  });

  test('a label for a replaced drawer is refused', () => {
    const changes = [createUpsert('drawers', A1, { label: 'Nuts' })];

    expect(inventory.applyChanges(changes)).toEqual({
      code: 'layout-conflict',
    });
  });
});

test('an offline count of a merged drawer reapplies a later delta of an old drawer', () => {
  const inventory = createStockedInventory({ A1: 5, A2: 100 });

  inventory.applyChanges(buildAdjustment(A1, -3));
  inventory.applyChanges(buildMerge(), { ageMs: 1900 });
  inventory.applyChanges(buildCount('merged', 90), { ageMs: 2800 });

  expect(inventory.getStock()).toEqual({ merged: 87 });
});

test('shrinking over a drawer with items is refused with its name', () => {
  const inventory = createDomainInventory({
    organizers: [{ labels: { A3: 'Fuses' } }],
    items: [{ stock: { A3: 2 } }],
  });

  const refusal = inventory.applyChanges(SHRINK_CHANGES);

  expect(getRefusalMessage(refusal)).toBe(
    'Move the items out of these drawers first: A3 Fuses.',
  );
});

test('shrinking moves the stock of a deleted item to Unsorted', () => {
  const inventory = createStockedInventory({ A3: 2 });
  inventory.applyChanges([createDelete('items', ITEM_ID)]);

  inventory.applyChanges(SHRINK_CHANGES);

  expect(inventory.getStock()).toEqual({ Unsorted: 2 });
});

test.each([
  ['uncovered-cell', buildReplacement([A1], {})],
  ['overlap', buildReplacement([A1], { wide: { col: 0, colSpan: 2 } })],
  ['out-of-bounds', buildReplacement([A3], { wide: { col: 2, colSpan: 2 } })],
  ['grid-size', [createUpsert('organizers', ORGANIZER_ID, { rowCount: 1 })]],
])('a layout is refused for %s', (reason, changes) => {
  expect(createDomainInventory().applyChanges(changes)).toEqual({
    code: 'invalid-layout',
    reason,
  });
});
