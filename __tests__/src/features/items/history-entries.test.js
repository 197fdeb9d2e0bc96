import {
  createHistoryEntries,
  describeHistoryEntry,
} from '../../../../src/features/items/detail/history-entries.js';

function createMovement(fields) {
  return {
    kind: 'adjustment',
    delta: -1,
    userId: 'alex',
    drawerId: 'A1',
    createdAt: 0,
    ...fields,
  };
}

describe('createHistoryEntries', () => {
  test('sums consecutive steps into one entry at the latest time', () => {
    const movements = [100_000, 50_000, 0].map(createdAt =>
      createMovement({ createdAt }),
    );

    expect(createHistoryEntries(movements)).toEqual([
      createMovement({ delta: -3, createdAt: 100_000 }),
    ]);
  });

  test.each([
    ['by another user', { userId: 'sam' }],
    ['in another drawer', { drawerId: 'B2' }],
    ['more than a minute later', { createdAt: 60_001 }],
  ])('keeps a step %s separate', (_, fields) => {
    expect(
      createHistoryEntries([createMovement(fields), createMovement()]),
    ).toHaveLength(2);
  });

  test('omits steps that cancel each other', () => {
    expect(
      createHistoryEntries([createMovement({ delta: 1 }), createMovement()]),
    ).toEqual([]);
  });

  test('lists the two movements of a move once', () => {
    const debit = createMovement({ kind: 'move', delta: -5 });
    const credit = createMovement({ kind: 'move', delta: 5, drawerId: 'B2' });

    expect(createHistoryEntries([credit, debit])).toEqual([debit]);
  });
});

test.each([
  ['took 2 from A1', { delta: -2 }],
  ['added 2 to A1', { delta: 2 }],
  ['added 40 to A1', { kind: 'count', delta: 40, quantity: 40 }],
  ['counted 35 in A1', { kind: 'count', delta: -5, quantity: 35 }],
  ['removed 5 from A1', { kind: 'removal', delta: -5, quantity: 0 }],
  ['moved 5 from A1 to B2', { kind: 'move', delta: -5, otherDrawerId: 'B2' }],
])('describeHistoryEntry returns %j', (expected, fields) => {
  expect(
    describeHistoryEntry(createMovement(fields), drawerId => drawerId),
  ).toBe(expected);
});
