import fc from 'fast-check';
import sum from 'lodash/sum.js';
import { createDelete, createRestore } from '#domain/changes';
import {
  A1,
  A2,
  B1,
  buildAdjustment,
  buildCount,
  buildMove,
  buildRemoval,
  createDomainInventory,
  createStockedInventory,
  ITEM_ID,
} from '../../../test/domain-inventory.js';
import { ORGANIZER_ID } from '../../../test/factories.js';

// The group was made before the previous group, and arrives after it.
const DELAYED = { ageMs: 1500 };

let inventory;

beforeEach(() => {
  inventory = createStockedInventory({ A1: 10 });
});

describe('adjustQuantity', () => {
  test('stops at 0 and keeps the placement', () => {
    inventory.applyChanges(buildAdjustment(A1, -12));

    expect(inventory.getStock()).toEqual({ [A1]: 0 });
  });

  test('is superseded by a later count', () => {
    inventory.applyChanges(buildCount(A1, 20));
    inventory.applyChanges(buildAdjustment(A1, -2), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 20 });
  });

  test('does not recreate a removed placement with a negative delta', () => {
    inventory.applyChanges(buildRemoval(A1));
    inventory.applyChanges(buildAdjustment(A1, -2));

    expect(inventory.getStock()).toEqual({});
  });

  test('is refused for an item that does not exist', () => {
    const refusal = createDomainInventory().applyChanges(
      buildAdjustment(A1, 1),
    );

    expect(refusal).toEqual({ code: 'record-not-found', table: 'items' });
  });
});

describe('setQuantity', () => {
  test('reapplies a later delta', () => {
    inventory.applyChanges(buildAdjustment(A1, -3));
    inventory.applyChanges(buildCount(A1, 20), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 17 });
  });

  test('is superseded by a later count', () => {
    inventory.applyChanges(buildCount(A1, 7));
    inventory.applyChanges(buildCount(A1, 20), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 7 });
  });

  test('gives the same quantity in any arrival order, while stock stays above 0', () => {
    const changeArbitrary = fc.oneof(
      fc.integer({ min: -9, max: 9 }).map(delta => buildAdjustment(A1, delta)),
      fc.integer({ min: 100, max: 200 }).map(count => buildCount(A1, count)),
    );
    const eventsArbitrary = fc.uniqueArray(
      fc.record({ changes: changeArbitrary, timestamp: fc.nat(999) }),
      { selector: event => event.timestamp, maxLength: 10 },
    );
    function applyEvents(events) {
      const { applyChanges, getStock } = createStockedInventory({ A1: 100 });
      events.forEach(({ changes, timestamp }, index) =>
        applyChanges(changes, { ageMs: index * 1000 - timestamp }),
      );
      return getStock();
    }

    fc.assert(
      fc.property(eventsArbitrary, events => {
        const sortedEvents = [...events].sort(
          (a, b) => a.timestamp - b.timestamp,
        );
        expect(applyEvents(events)).toEqual(applyEvents(sortedEvents));
      }),
      { seed: 1 },
    );
  });
});

describe('removePlacement', () => {
  test('makes a later addition start from 0', () => {
    inventory.applyChanges(buildRemoval(A1));
    inventory.applyChanges(buildAdjustment(A1, 1));

    expect(inventory.getStock()).toEqual({ [A1]: 1 });
  });

  test('keeps stock that was added after it', () => {
    inventory.applyChanges(buildAdjustment(A1, 5));
    inventory.applyChanges(buildRemoval(A1), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 5 });
  });
});

describe('moveQuantity', () => {
  test('credits only what it debited', () => {
    inventory.applyChanges(buildMove(A1, A2, 15));

    expect(inventory.getStock()).toEqual({ [A1]: 0, [A2]: 10 });
  });

  test('removes the source placement when it moves all', () => {
    inventory.applyChanges(buildMove(A1, A2, null));

    expect(inventory.getStock()).toEqual({ [A2]: 10 });
  });

  test('moves a placement of 0', () => {
    inventory.applyChanges(buildCount(A1, 0));
    inventory.applyChanges(buildMove(A1, A2, null));

    expect(inventory.getStock()).toEqual({ [A2]: 0 });
  });

  test.each([
    ['moved elsewhere', buildMove(A1, A2, null)],
    ['used up', buildAdjustment(A1, -10)],
  ])('is refused when the stock was %s', (name, earlierChanges) => {
    inventory.applyChanges(earlierChanges);

    const refusal = inventory.applyChanges(buildMove(A1, B1, 4));

    expect(refusal.code).toBe('stock-not-found');
  });

  test('is not refused when the stock is already in its destination', () => {
    inventory.applyChanges(buildMove(A1, A2, null));

    expect(inventory.applyChanges(buildMove(A1, A2, null))).toBeUndefined();
  });

  test('makes a late debit of the source follow the stock', () => {
    inventory.applyChanges(buildMove(A1, A2, null));
    inventory.applyChanges(buildMove(A2, B1, null));
    inventory.applyChanges(buildAdjustment(A1, -2));

    expect(inventory.getStock()).toEqual({ [B1]: 8 });
  });

  test('stops forwarding debits once the source is refilled', () => {
    inventory.applyChanges(buildMove(A1, A2, null));
    inventory.applyChanges(buildCount(A1, 0));
    inventory.applyChanges(buildAdjustment(A1, -2));

    expect(inventory.getStock()).toEqual({ [A1]: 0, [A2]: 10 });
  });

  test('leaves stock that was added after it in the source', () => {
    inventory.applyChanges(buildAdjustment(A1, 50));
    inventory.applyChanges(buildMove(A1, A2, null), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 50, [A2]: 10 });
  });

  test('credits the destination when a later count covers the debit', () => {
    inventory.applyChanges(buildCount(A1, 6));
    inventory.applyChanges(buildMove(A1, A2, 4), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 6, [A2]: 4 });
  });

  test('moves all of the stock that a later count found missing', () => {
    inventory.applyChanges(buildCount(A1, 0));
    inventory.applyChanges(buildMove(A1, A2, null), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 0, [A2]: 10 });
  });

  test('only debits the source when a later count covers the credit', () => {
    inventory.applyChanges(buildCount(A2, 4));
    inventory.applyChanges(buildMove(A1, A2, 4), DELAYED);

    expect(inventory.getStock()).toEqual({ [A1]: 6, [A2]: 4 });
  });

  test('preserves the total over any series of moves', () => {
    const drawerArbitrary = fc.constantFrom(A1, A2, B1, 'unknown', null);
    const moveArbitrary = fc.tuple(
      drawerArbitrary,
      drawerArbitrary,
      fc.option(fc.nat(12)),
    );

    fc.assert(
      fc.property(fc.array(moveArbitrary), moves => {
        const { applyChanges, getStock } = createStockedInventory({ A1: 10 });
        moves.forEach(move => applyChanges(buildMove(...move)));
        expect(sum(Object.values(getStock()))).toBe(10);
      }),
      { seed: 1 },
    );
  });
});

describe('stock without a drawer', () => {
  test('adds up the counts of unknown drawers in Unsorted', () => {
    inventory.applyChanges(buildCount('unknown-1', 4));
    inventory.applyChanges(buildCount('unknown-2', 3));

    expect(inventory.getStock()).toEqual({ [A1]: 10, Unsorted: 7 });
  });

  test('puts a new placement of a deleted organizer in Unsorted', () => {
    inventory.applyChanges([createDelete('organizers', ORGANIZER_ID)]);
    inventory.applyChanges(buildAdjustment(A2, 4));

    expect(inventory.getStock()).toEqual({ [A1]: 10, Unsorted: 4 });
  });

  test('does not duplicate that stock when the organizer is restored', () => {
    inventory.applyChanges([createDelete('organizers', ORGANIZER_ID)]);
    inventory.applyChanges(buildAdjustment(A2, 4));
    inventory.applyChanges([createRestore('organizers', ORGANIZER_ID)]);
    inventory.applyChanges(buildAdjustment(A2, 1));

    expect(inventory.getStock()).toEqual({ [A1]: 10, [A2]: 1, Unsorted: 4 });
  });
});

describe('history', () => {
  const listMovements = () =>
    inventory.listRecords('stockMovements', 'itemId', ITEM_ID);

  test('records the user, delta, drawer and time of an adjustment', () => {
    inventory.applyChanges(buildAdjustment(A1, -2), {
      userId: 'user-2',
      role: 'member',
    });

    expect(listMovements().at(-1)).toMatchObject({
      kind: 'adjustment',
      userId: 'user-2',
      delta: -2,
      drawerId: A1,
      createdAt: 3000,
    });
  });

  test('records a move in both drawers', () => {
    inventory.applyChanges(buildMove(A1, A2, 4));

    expect(listMovements().slice(-2)).toMatchObject([
      { kind: 'move', drawerId: A1, otherDrawerId: A2, delta: -4 },
      { kind: 'move', drawerId: A2, otherDrawerId: A1, delta: 4 },
    ]);
  });
});
