import { countWrites } from '../../../../src/features/import-export/plan/import-plan.js';
import { deleteItems } from '../../../../src/store/actions/items.js';
import {
  selectCategories,
  selectItemIds,
  selectItems,
} from '../../../../src/store/selectors.js';
import { createInventory } from '../../../../test/factories.js';
import { importText, listStock, planText } from '../../../../test/imports.js';
import { createTestSession } from '../../../../test/test-session.js';

const HEADER = 'name,organizer,drawer,qty';
const LONG_NAME = 'x'.repeat(130);

async function createSessionWithItems(...items) {
  return (await createTestSession({ inventory: createInventory({ items }) }))
    .session;
}

describe('rows of one item', () => {
  test('become placements, and add up within a drawer', async () => {
    const session = await createSessionWithItems();

    const report = importText(
      session,
      `${HEADER}\nM3 nut,Bench cabinet,A1,4\nm3  NUT,Bench cabinet,A2,3\nM3 nut,Bench cabinet,A1,6`,
    );

    expect(listStock(session)).toEqual(['M3 nut: A1 10', 'M3 nut: A2 3']);
    expect(report.importedItems).toMatchObject([{ lineNumbers: [2, 3, 4] }]);
  });

  test('are told apart from rows of the same name and another brand', async () => {
    const session = await createSessionWithItems();

    const report = importText(
      session,
      'name,brand\nGlue,Uhu\nGlue,Pattex\nglue,UHU\nGlue,\nGlue,pattex',
    );

    expect(report.importedItems).toMatchObject([
      { lineNumbers: [2, 4] },
      { lineNumbers: [3, 6] },
      { lineNumbers: [5] },
    ]);
  });

  test('are skipped when they add up to 10 million', async () => {
    const session = await createSessionWithItems();

    const report = importText(session, 'name,qty\nNut,9000000\nNut,1000000');

    expect(report).toMatchObject({
      importedItems: [],
      errors: [{ lineNumber: 2 }, { lineNumber: 3 }],
    });
  });

  test('expire on their earliest date', async () => {
    const session = await createSessionWithItems();

    importText(
      session,
      'name,expires\nGlue,2029-01-01\nGlue,2028-01-01\nGlue,',
    );

    expect(selectItems(session.inventory)).toMatchObject([
      { expiresOn: '2028-01-01' },
    ]);
  });

  test('are reported when their details differ', async () => {
    const session = await createSessionWithItems();

    const { warnings } = planText(
      session,
      'name,qty,Size\nScrew,1,M3\nScrew,1,M4',
    );

    expect(warnings).toMatchObject([
      { lineNumber: 3, message: expect.stringContaining('Size “M4”') },
    ]);
  });
});

describe.each([
  ['brand', 'name,brand\nGlue,Bostik\nGlue,'],
  ['part number', 'name,mpn\nResistor,RC-1\nResistor,RC-2'],
  ['barcode', 'name,upc\nGlue,036000291452\nGlue,'],
  ['id', 'id,name\n1,Glue\n2,Glue'],
  ['name, under one typed id', 'id,name\n1,Glue\n1,Tape'],
  ['the end of a long name', `name\n${LONG_NAME}a\n${LONG_NAME}b`],
])('rows that differ in %s', (description, text) => {
  test('are two items', async () => {
    const session = await createSessionWithItems();

    importText(session, text);

    expect(selectItems(session.inventory)).toHaveLength(2);
  });

  test('change nothing when imported again', async () => {
    const session = await createSessionWithItems();
    importText(session, text);

    expect(countWrites(planText(session, text))).toBe(0);
  });
});

describe('a stored item', () => {
  test.each([
    ['replace', 'M3 nut: A1 10'],
    ['add', 'M3 nut: A1 14'],
  ])(
    'in %s mode changes only the named drawer',
    async (quantityMode, expectedLine) => {
      const session = await createSessionWithItems({ stock: { A1: 4, A2: 3 } });

      importText(session, `${HEADER}\nM3 nut,Bench cabinet,A1,10`, {
        quantityMode,
      });

      expect(listStock(session)).toEqual([expectedLine, 'M3 nut: A2 3']);
    },
  );

  test('is listed when the file puts it in another drawer', async () => {
    const session = await createSessionWithItems({ stock: { B2: 4 } });

    const { warnings } = planText(
      session,
      `${HEADER}\nM3 nut,Bench cabinet,A1,4`,
    );

    expect(warnings[0].message).toContain('You also have 4');
  });

  test('leaves Unsorted when the file names its drawer', async () => {
    const session = await createSessionWithItems({ stock: { Unsorted: 4 } });

    importText(session, `${HEADER}\nM3 nut,Bench cabinet,A1,4`);

    expect(listStock(session)).toEqual(['M3 nut: A1 4']);
  });

  test('gets a row without a location in its only drawer', async () => {
    const session = await createSessionWithItems({ stock: { B2: 4 } });

    importText(session, 'name,qty\nM3 nut,10', { quantityMode: 'add' });

    expect(listStock(session)).toEqual(['M3 nut: B2 14']);
  });

  test('gets the part of a total that its drawers lack in Unsorted', async () => {
    const session = await createSessionWithItems({ stock: { A1: 4, A2: 3 } });

    importText(session, 'name,qty\nM3 nut,10');

    expect(listStock(session)).toEqual([
      'M3 nut: A1 4',
      'M3 nut: A2 3',
      'M3 nut: Unsorted 3',
    ]);
  });

  test('is skipped when a lower total does not say which drawer changed', async () => {
    const session = await createSessionWithItems({ stock: { A1: 4, A2: 3 } });

    const plan = planText(session, 'name,qty\nM3 nut,5');

    expect(countWrites(plan)).toBe(0);
    expect(plan.errors[0].message).toContain('several drawers');
  });

  test('is matched by a brand that only the second row of its id has', async () => {
    const session = await createSessionWithItems({
      name: 'Nut',
      brand: 'Acme',
    });
    const itemId = '5b1c0c5e-8d0a-4b53-9d1f-0a6f3c2e7b41';

    importText(
      session,
      `item_id,name,brand\n${itemId},Nut,\n${itemId},Nut,Acme`,
    );

    expect(selectItemIds(session.inventory)).toEqual(['item-1']);
  });

  test('keeps the details that the file leaves blank', async () => {
    const details = { notes: 'Zinc', barcode: '0036000291452' };
    const session = await createSessionWithItems({
      ...details,
      customFields: { Thread: 'M3' },
    });

    importText(session, 'name,notes,min,Grade\nM3 nut,,5,A2');

    expect(selectItems(session.inventory)).toMatchObject([
      {
        ...details,
        minQuantity: 5,
        customFields: { Thread: 'M3', Grade: 'A2' },
      },
    ]);
  });
});

describe('a typed id', () => {
  test('renames its item when the other names agree', async () => {
    const session = await createSessionWithItems();
    importText(session, 'id,name\n1,Glue\n2,Tape');

    importText(session, 'id,name\n1,Wood glue\n2,Tape');

    expect(listStock(session)).toEqual([
      'Tape: Unsorted 1',
      'Wood glue: Unsorted 1',
    ]);
  });

  test('does not overwrite the items of an unrelated file', async () => {
    const session = await createSessionWithItems();
    importText(session, 'id,name\n1,Glue\n2,Tape');

    importText(session, 'id,name\n1,Rice\n2,Salt');
    importText(session, 'id,name\n1,Rice\n2,Salt');

    expect(selectItems(session.inventory).map(item => item.name)).toEqual([
      'Glue',
      'Tape',
      'Rice',
      'Salt',
    ]);
  });

  test('brings back an item that was deleted', async () => {
    const session = await createSessionWithItems();
    importText(session, 'id,name\n1,Glue');
    deleteItems(session, selectItemIds(session.inventory));

    importText(session, 'id,name\n1,Glue');

    expect(listStock(session)).toEqual(['Glue: Unsorted 1']);
  });
});

test('creates only the categories that are missing', async () => {
  const { session } = await createTestSession({
    inventory: createInventory({ categories: [{ name: 'Tools' }] }),
  });

  importText(
    session,
    'name,category\nSaw,TOOLS\nNut,Fasteners\nBolt,fasteners',
  );

  expect(selectCategories(session.inventory)).toMatchObject([
    { name: 'Fasteners' },
    { name: 'Tools' },
  ]);
});

test('imports the first 50 of more custom fields and says so', async () => {
  const session = await createSessionWithItems();
  const cells = Array.from({ length: 51 }, (_, index) => `spec${index}`).join();

  const { warnings } = importText(session, `name,qty,${cells}\nNut,1,${cells}`);

  expect(
    Object.keys(selectItems(session.inventory)[0].customFields),
  ).toHaveLength(50);
  expect(warnings[0].message).toContain('50 custom fields');
});
