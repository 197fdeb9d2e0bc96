import range from 'lodash/range.js';
import {
  selectItems,
  selectOrganizers,
} from '../../../../src/store/selectors.js';
import { createInventory } from '../../../../test/factories.js';
import { exportText, importText, listStock } from '../../../../test/imports.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import { seedAccount } from '../../../../test/server-accounts.js';
import { createTestSession } from '../../../../test/test-session.js';

const HEADER = 'name,organizer,drawer';
const LABELS = { A1: 'Screws', A2: 'Spare', A3: 'Spare', B1: 'M3 nuts' };

async function createBenchSession(options) {
  const inventory = createInventory({ organizers: [{ labels: LABELS }] });
  return (await createTestSession({ inventory, ...options })).session;
}

async function importDrawers(drawerLabels) {
  const { session } = await createTestSession();
  const lines = drawerLabels.map(label => `Part ${label},${label}`);
  const report = importText(session, ['name,drawer', ...lines].join('\n'), {
    defaultOrganizer: { name: 'Shed' },
  });
  return { session, report, organizer: selectOrganizers(session.inventory)[0] };
}

test.each(['M3 nuts', ' m3NUTS ', 'B1', 'b-01', 'B1 M3 nuts'])(
  'finds the drawer %j',
  async drawerText => {
    const session = await createBenchSession();

    importText(session, `${HEADER}\nNut,bench  CABINET,${drawerText}`);

    expect(listStock(session)).toEqual(['Nut: B1 1']);
  },
);

test.each([
  ['an ambiguous label', 'Spare', 'labelled “Spare” (A2, A3)'],
  ['an unknown drawer', 'F9', '“Bench cabinet” has no drawer “F9”'],
])('skips and reports %s', async (description, drawerText, expectedText) => {
  const session = await createBenchSession();

  const { errors } = importText(
    session,
    `${HEADER}\nNut,Bench cabinet,${drawerText}`,
  );

  expect(listStock(session)).toEqual([]);
  expect(errors).toMatchObject([
    { lineNumber: 2, message: expect.stringContaining(expectedText) },
  ]);
});

test('sends an unknown drawer to Unsorted on request', async () => {
  const session = await createBenchSession();

  importText(session, `${HEADER}\nNut,Bench cabinet,F9`, {
    shouldKeepUnknownDrawers: true,
  });

  expect(listStock(session)).toEqual(['Nut: Unsorted 1']);
});

test('reports a name that two organizers have', async () => {
  const { session } = await createTestSession({
    inventory: createInventory({ organizers: [{}, {}] }),
  });

  const { errors } = importText(session, `${HEADER}\nNut,Bench cabinet,A1`);

  expect(errors[0].message).toContain('Several organizers are named');
});

test('sends the rows of organizers beyond the plan limit to Unsorted', async () => {
  const { session } = await createTestSession({ plan: 'free' });

  const { warnings } = importText(
    session,
    `${HEADER}\nNut,Shed,A1\nTape,Desk,A1`,
  );

  expect(listStock(session)).toEqual(['Nut: A1 1', 'Tape: Unsorted 1']);
  expect(warnings[0].message).toContain('no room for the organizer “Desk”');
});

test.each([
  [['A1'], 2, 2],
  [['A1', 'C5'], 3, 5],
  [['Nuts', 'Bolts', 'Pins', 'Clips', 'Tape'], 3, 2],
  [['A1', 'A2', 'B1', 'B2', 'Top'], 3, 2],
])(
  'fits %j in a new organizer of %i × %i',
  async (labels, rowCount, colCount) => {
    const { organizer, report } = await importDrawers(labels);

    expect(organizer).toMatchObject({ name: 'Shed', rowCount, colCount });
    expect(report).toMatchObject({ errors: [], warnings: [], failures: [] });
  },
);

test('orders the labels of a new organizer by their numbers', async () => {
  const { organizer } = await importDrawers([
    'Bin 10',
    'bin 2',
    'Bin 1',
    'BIN 2',
  ]);

  expect(organizer.drawers.map(drawer => drawer.label)).toEqual([
    'Bin 1',
    'bin 2',
    'Bin 10',
    '',
  ]);
});

test('keeps long labels apart that differ only at the end', async () => {
  const path = 'Workshop > North wall > Tall steel shelving > Box';

  const { organizer } = await importDrawers([`${path} 1`, `${path} 2`]);

  expect(organizer.drawers.filter(drawer => drawer.label)).toHaveLength(2);
});

test('sends the 145th label to Unsorted', async () => {
  const { session } = await importDrawers(
    range(1, 146).map(number => `Bin ${number}`),
  );

  expect(listStock(session).filter(line => line.includes('Unsorted'))).toEqual([
    'Part Bin 145: Unsorted 1',
  ]);
});

test('follows a drawer name that was edited in an export', async () => {
  const session = await createBenchSession();
  importText(session, `${HEADER}\nNut,Bench cabinet,Screws`);
  const otherSession = await createBenchSession();

  importText(
    otherSession,
    exportText(session, 'csv').replace('Screws', 'M3 nuts'),
  );

  expect(listStock(otherSession)).toEqual(['Nut: B1 1']);
});

test('imports into the organizer of a household member', async () => {
  const server = createMemoryServer();
  await seedAccount(server, 'partner', { inventory: createInventory() });
  const { session } = await createTestSession({
    server,
    userId: 'member',
    access: { ownerIds: ['member', 'partner'] },
  });

  importText(session, `${HEADER}\nNut,Bench cabinet,A1`, {
    ownerId: 'partner',
  });

  expect(selectItems(session.inventory)).toMatchObject([
    { ownerId: 'partner', placements: [{ drawer: { address: 'A1' } }] },
  ]);
});
