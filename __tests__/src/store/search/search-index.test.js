import fc from 'fast-check';
import { createRangeFinder } from '../../../../src/store/search/match-ranges.js';
import {
  createSearchIndex,
  removeDocument,
  runQuery,
  searchItems,
  setDocument,
} from '../../../../src/store/search/search-index.js';

/** Each of `entries` is a name, or a document without an id. The name is the id. */
function createIndex(entries) {
  return createSearchIndex(
    entries
      .map(entry => (typeof entry === 'string' ? { name: entry } : entry))
      .map(fields => ({ id: fields.name, ...fields })),
  );
}

function searchIds(index, query) {
  return searchItems(index, query).map(result => result.id);
}

describe('fields', () => {
  const index = createIndex([
    'Chalk',
    {
      name: 'Hinge',
      brand: 'Blum',
      categoryName: 'Hardware',
      notes: 'Spare for the pantry',
      barcode: '0036000291452',
      customFields: { Finish: 'Nickel', Angle: 110 },
      drawerLabels: ['Kitchen'],
    },
  ]);

  test.each([
    ['brand', 'blum'],
    ['category', 'hardware'],
    ['notes', 'pantry'],
    ['barcode', '0036000291452'],
    ['barcode as printed in UPC-A', '036000291452'],
    ['custom text', 'nickel'],
    ['custom number', '110'],
    ['drawer label', 'kitchen'],
    ['words of several fields', 'nickel blum hinge'],
  ])('finds an item by %s', (_field, query) => {
    expect(searchIds(index, query)).toEqual(['Hinge']);
  });
});

describe('ranking', () => {
  test.each([
    [
      'a name before a brand',
      'wera',
      ['Wera bit holder', { name: 'Bit', brand: 'Wera' }],
    ],
    ['a whole word before a prefix', 'pin', ['Split pin large', 'Pinion']],
    [
      'an exact name before a longer one',
      'wing nut',
      ['Wing nut', 'Brass wing nut'],
    ],
    [
      'a phrase before scattered words',
      'red wire',
      ['Thin red wire', 'Red thin wire'],
    ],
    [
      'a correct spelling before a variant',
      'adapter',
      ['USB adapter', 'Adaptor'],
    ],
    ['equal matches in natural order', 'bin', ['Bin A1', 'Bin A2', 'Bin A10']],
    ['an accented letter with its base letter', 'm4', ['Écrou M4', 'Vis M4']],
  ])('ranks %s', (_rule, query, entries) => {
    const index = createIndex([...entries].reverse());

    expect(searchIds(index, query)).toEqual(
      entries.map(entry => entry.name ?? entry),
    );
  });
});

test.each([
  ['', 'Hinge'],
  ['(*', 'Hinge'],
  ['brass hinge', 'Steel hinge'],
  ['m4x11', 'M4x12 screw'],
  ['3x8', 'Washer 3/8'],
  ['6205', 'Bearing 6204'],
  ['lm359', 'LM358'],
  ['5mΩ', 'Resistor 5MΩ'],
  ['22uF', 'Capacitor 22nF'],
  ['cut', 'Nut'],
  ['7 ohm', 'Capacitor 50V X7R'],
  ['m410', 'M4 nut, 10 pack'],
  ['ph25', 'Bit PH1 25 mm'],
])('%j does not find %s, even as the only item', (query, name) => {
  expect(searchIds(createIndex([name]), query)).toEqual([]);
});

test.each([
  ['m4x1', 'M4x12 screw'],
  ['2k', 'Resistor 2.2k'],
  ['22k oh', 'R_22K'],
  ['m4 x 12 m', 'M4x12 screw'],
  ['hotgl', 'Hot glue'],
])('the incomplete query %j finds %s', (query, name) => {
  expect(searchIds(createIndex([name]), query)).toEqual([name]);
});

test('finds a thread size by its letter beside words with that prefix', () => {
  const index = createIndex(['Screw M4', 'Screw mix']);

  expect(searchIds(index, 'screw m')).toContain('Screw M4');
});

test('reads a number as incomplete when its exact matches are not visible', () => {
  const index = createIndex(['Fuse 10 A', 'Capacitor 100nF']);

  const { ids } = runQuery(index, '10', id => id !== 'Fuse 10 A');

  expect(ids).toContain('Capacitor 100nF');
});

describe('updates', () => {
  test('finds a renamed item only by its new name', () => {
    const index = createIndex(['Hinge']);

    setDocument(index, { id: 'Hinge', name: 'Latch' });

    expect(searchIds(index, 'hinge')).toEqual([]);
    expect(searchIds(index, 'latch')).toEqual(['Hinge']);
  });

  test('keeps the other items of a removed item’s brand', () => {
    const index = createIndex([
      { name: 'Hinge', brand: 'Blum' },
      { name: 'Runner', brand: 'Blum' },
    ]);

    removeDocument(index, 'Hinge');

    expect(searchIds(index, 'blum')).toEqual(['Runner']);
  });

  test('finds a brand that was removed and added again', () => {
    const index = createIndex([{ name: 'Hinge', brand: 'Blum' }]);

    removeDocument(index, 'Hinge');
    setDocument(index, { id: 'Runner', name: 'Runner', brand: 'Blum' });

    expect(searchIds(index, 'blum')).toEqual(['Runner']);
  });
});

describe('for any notation', () => {
  const notation = fc.string({
    unit: fc.constantFrom(
      ...'0112458 xX×-/.,#"¼mMkRnµΩé_(',
      'in',
      'ohm',
      '0805',
    ),
    maxLength: 12,
  });
  const options = { numRuns: 2000, seed: 1 };

  test('a name finds itself', () => {
    const property = fc.property(notation, text => {
      const name = `Part ${text}`;

      expect(searchIds(createIndex([name]), name)).toEqual([name]);
    });
    fc.assert(property, options);
  });

  test('removing the only item empties the vocabulary', () => {
    const property = fc.property(notation, notation, (name, notes) => {
      const index = createIndex([{ name, notes, brand: name }]);

      removeDocument(index, name);

      expect(index.vocabulary.dictionaries).toEqual(
        createIndex([]).vocabulary.dictionaries,
      );
    });
    fc.assert(property, options);
  });
});

test.each([
  ['m4x16', 'Bolt M4 × 16 mm zinc', ['M4 × 16 mm']],
  ['m4x1', 'M4 × 16 bolt', ['M4 × 16']],
  ['zinc bol', 'Bolt M4 zinc', ['Bolt', 'zinc']],
  ['220nf', 'Film 0.22µF', ['0.22µF']],
  ['hotglue', 'Hot glue sticks', ['Hot glue']],
  ['ecrous', 'Écrou M4', ['Écrou']],
  ['wrnech', 'Pipe wrench', ['wrench']],
])('%j highlights in %j the texts %j', (query, name, expectedTexts) => {
  const { matches } = runQuery(createIndex([name]), query);

  const ranges = createRangeFinder(matches)(name);

  expect(ranges.map(({ start, end }) => name.slice(start, end))).toEqual(
    expectedTexts,
  );
});
