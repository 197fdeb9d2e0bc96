import { createRecordTable } from '../../../src/sync/record-table.js';

const RIVET = { id: 'rivet', drawerId: 'a1' };
const WASHER = { id: 'washer', drawerId: 'a1' };

let table;

function listDrawerRecords(drawerId) {
  return table.listRecords('drawerId', drawerId);
}

beforeEach(() => {
  table = createRecordTable([RIVET, WASHER]);
  // The first query builds the index that the tests then update.
  listDrawerRecords('a1');
});

test('lists a record only under its new field value', () => {
  const movedRivet = { ...RIVET, drawerId: 'a2' };

  table.setRecord(RIVET.id, movedRivet);

  expect(listDrawerRecords('a1')).toEqual([WASHER]);
  expect(listDrawerRecords('a2')).toEqual([movedRivet]);
});

test('lists only the latest version of a record', () => {
  table.setRecord(RIVET.id, { ...RIVET, quantity: 1 });
  table.setRecord(RIVET.id, { ...RIVET, quantity: 2 });

  expect(listDrawerRecords('a1')).toEqual([WASHER, { ...RIVET, quantity: 2 }]);
});

test('lists nothing after every record is removed', () => {
  table.setRecord(RIVET.id, undefined);
  table.setRecord(WASHER.id, undefined);

  expect(listDrawerRecords('a1')).toEqual([]);
});

test('lists a record that was removed and set again once', () => {
  table.setRecord(RIVET.id, undefined);
  table.setRecord(RIVET.id, RIVET);

  expect(listDrawerRecords('a1')).toEqual([WASHER, RIVET]);
});
