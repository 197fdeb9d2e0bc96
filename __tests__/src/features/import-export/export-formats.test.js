import intersection from 'lodash/intersection.js';
import { parseInventoryJson } from '../../../../src/features/import-export/json/json-parser.js';
import {
  deleteOrganizer,
  saveLayout,
} from '../../../../src/store/actions/organizers.js';
import {
  selectDrawerByQrCode,
  selectOrganizer,
} from '../../../../src/store/selectors.js';
import {
  createInventory,
  getQrCode,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { exportText, importText, listStock } from '../../../../test/imports.js';
import { createTestSession } from '../../../../test/test-session.js';

async function createExportSession(options = { items: [{}] }) {
  return (await createTestSession({ inventory: createInventory(options) }))
    .session;
}

async function createBackup(options) {
  return JSON.parse(exportText(await createExportSession(options), 'json'));
}

function listRecordIds({ inventory }) {
  const [replica] = inventory.listReplicas();
  return ['organizers', 'drawers', 'categories', 'items']
    .flatMap(table => replica.listRecords(table))
    .map(record => record.id);
}

describe('CSV', () => {
  test('has a byte order mark, the basic columns first and a row per placement', async () => {
    const session = await createExportSession({
      organizers: [{ labels: { A1: 'Nuts' } }],
      items: [
        {
          stock: { A1: 4, Unsorted: 3 },
          customFields: { Pitch: 0.5, Finish: 'Zinc' },
        },
      ],
    });

    expect(exportText(session, 'csv').split('\r\n')).toEqual([
      '\uFEFFname,brand,category,organizer,drawer,quantity,min,expires,item_id,drawer_address,drawer_label,drawer_row_span,drawer_col_span,grid_rows,grid_cols,barcode,notes,organizer_id,field:Finish,number:Pitch',
      'M3 nut,,,Bench cabinet,Nuts,4,,,item-1,A1,Nuts,1,1,2,3,,,organizer-1,Zinc,0.5',
      'M3 nut,,,,,3,,,item-1,,,,,,,,,,Zinc,0.5',
      '',
    ]);
  });

  test.each(['=A1', '-5V regulator', '+12V', '@home'])(
    'escapes %j so that it stays text',
    async name => {
      const session = await createExportSession({ items: [{ name }] });

      expect(exportText(session, 'csv')).toContain(`\r\n"'${name}",`);
    },
  );

  test('of one organizer leaves out the stock elsewhere', async () => {
    const session = await createExportSession({
      items: [
        { stock: { A1: 4, Unsorted: 3 } },
        { name: 'Tape', stock: { Unsorted: 1 } },
      ],
    });
    const { session: emptySession } = await createTestSession();

    importText(emptySession, exportText(session, 'csv', ORGANIZER_ID));

    expect(listStock(emptySession)).toEqual(['M3 nut: A1 4']);
  });
});

describe('JSON', () => {
  test('gives the importing account none of the exporting account’s ids', async () => {
    const session = await createExportSession({
      categories: [{ name: 'Tools' }],
      items: [{}],
    });
    const { session: otherSession } = await createTestSession({
      userId: 'other',
    });

    importText(otherSession, exportText(session, 'json'));

    expect(listRecordIds(otherSession)).toHaveLength(
      listRecordIds(session).length,
    );
    expect(
      intersection(listRecordIds(session), listRecordIds(otherSession)),
    ).toEqual([]);
  });

  test('makes the printed labels of a deleted organizer work again', async () => {
    const session = await createExportSession();
    const text = exportText(session, 'json');
    deleteOrganizer(session, ORGANIZER_ID);

    importText(session, text);

    expect(
      selectDrawerByQrCode(session.inventory, getQrCode('B3')),
    ).toMatchObject({ address: 'B3' });
    expect(listStock(session)).toEqual(['M3 nut: A1 1']);
  });

  test('restores a label that was printed before its drawer was merged', async () => {
    const session = await createExportSession();
    const organizer = selectOrganizer(session.inventory, ORGANIZER_ID);
    const drawers = [{ id: 'merged', row: 0, col: 0, rowSpan: 2, colSpan: 3 }];
    saveLayout(session, ORGANIZER_ID, { ...organizer, drawers }, organizer);
    const { session: emptySession } = await createTestSession();

    importText(emptySession, exportText(session, 'json'));
    await emptySession.sync.requestSync();

    expect(
      selectDrawerByQrCode(emptySession.inventory, getQrCode('B3')),
    ).toMatchObject({ address: 'A1', colSpan: 3 });
  });

  test('skips a damaged item and keeps the others', async () => {
    const backup = await createBackup({ items: [{}, { name: 'Tape' }] });
    backup.items[1].expiresOn = 'soon';

    expect(parseInventoryJson(JSON.stringify(backup))).toMatchObject({
      rows: [{ name: 'M3 nut' }],
      errors: [
        {
          lineNumber: 2,
          name: 'Tape',
          message: 'Its “expiresOn” is not valid.',
        },
      ],
    });
  });

  test.each([
    ['is cut off', text => text.slice(0, -9), 'damaged'],
    [
      'has drawers outside the grid',
      text => text.replace('"colCount":3', '"colCount":2'),
      'damaged',
    ],
    [
      'has a later version',
      text => text.replace('"version":1', '"version":2'),
      'Update the app',
    ],
    ['is from another app', () => '{"parts":[]}', 'not a Drawerdex backup'],
  ])('is rejected when it %s', async (description, editText, expectedText) => {
    const text = editText(JSON.stringify(await createBackup()));

    expect(() => parseInventoryJson(text)).toThrow(
      expect.objectContaining({
        details: { userMessage: expect.stringContaining(expectedText) },
      }),
    );
  });
});
