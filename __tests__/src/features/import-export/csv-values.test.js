import { parseCsv } from '../../../../test/imports.js';

function parseColumn(header, values, options) {
  const lines = values.map(value => `Nut,"${value}"`);
  return parseCsv([`name,${header}`, ...lines].join('\n'), options);
}

describe('quantities', () => {
  test.each([
    ['', 1],
    ['0', 0],
    ['100.0', 100],
    ['100,0', 100],
    ['1,000', 1000],
    ['1 000', 1000],
    ["1'000", 1000],
    ['1.000.000', 1_000_000],
    ['12 pcs', 12],
    ['x3', 3],
    ['3x', 3],
    ['１２', 12],
    ['2.50E+02', 250],
  ])('reads %j as %i', (text, quantity) => {
    expect(parseColumn('qty', [text])).toMatchObject({
      rows: [{ quantity }],
      warnings: [],
    });
  });

  test.each([
    ['20+', 20, 'approximate'],
    ['~50', 50, 'approximate'],
    ['3 boxes', 3, 'without its unit'],
  ])('reads %j as %i and lists it', (text, quantity, expectedText) => {
    expect(parseColumn('qty', [text])).toMatchObject({
      rows: [{ quantity }],
      warnings: [
        { lineNumber: 2, message: expect.stringContaining(expectedText) },
      ],
    });
  });

  test.each([
    '2.5',
    '2,5',
    '-3',
    '(3)',
    '1/2',
    '5-10',
    '10k',
    '2 dozen',
    '1 bag of 50',
    'many',
    '1.23E+05',
    '10000000',
  ])('reports %j', text => {
    expect(parseColumn('qty', [text])).toMatchObject({
      rows: [],
      errors: [{ lineNumber: 2, message: expect.stringContaining(text) }],
    });
  });

  test.each([
    ['25.0', 1],
    ['1500.000', 1],
    ['25,0', 1000],
    ['2.000.000', 1000],
  ])('beside %j, reads 1.000 as %i', (otherText, expectedQuantity) => {
    expect(parseColumn('qty', ['1.000', otherText]).rows[0].quantity).toBe(
      expectedQuantity,
    );
  });

  test('asks about 1.000 when its column cannot tell', () => {
    expect(parseColumn('qty', ['1.000', '5'])).toMatchObject({
      rows: [{ quantity: 5 }],
      errors: [{ lineNumber: 2 }],
      questions: [{ kind: 'quantity', text: '1.000' }],
    });
  });
});

describe('dates', () => {
  test.each([
    '2027-03-31',
    '2027/3/31',
    '20270331',
    '3/31/2027',
    '3/31/27',
    '31.03.2027',
    '31 Mar 2027',
    '31-Mar-27',
    'Wednesday, March 31st, 2027',
    '31. März 2027',
    '2027-03-31T00:00:00Z',
    '3/31/2027 12:00 AM',
    '46477',
    '03/2027',
    '2027-03',
    'March 2027',
    'Mar-27',
    '03/27',
  ])('reads %j as 31 March 2027', text => {
    expect(parseColumn('expires', [text]).rows).toMatchObject([
      { expiresOn: '2027-03-31' },
    ]);
  });

  test('ends February on the 29th in a leap year', () => {
    expect(parseColumn('expires', ['02/2028']).rows[0].expiresOn).toBe(
      '2028-02-29',
    );
  });

  test.each(['N/A', '-', 'never'])('reads %j as no date', text => {
    expect(parseColumn('expires', [text]).rows[0].expiresOn).toBeNull();
  });

  test.each(['2027-02-30', '13/13/2027', '31 Mar', 'soon', '12', '6 months'])(
    'reports %j',
    text => {
      expect(parseColumn('expires', [text])).toMatchObject({
        rows: [],
        errors: [{ message: expect.stringContaining('not a date') }],
      });
    },
  );

  test.each([
    ['31/03/2027', '2027-02-01'],
    ['03/31/2027', '2027-01-02'],
  ])('beside %j, reads 01/02/2027 as %s', (otherText, expectedDate) => {
    const { rows } = parseColumn('expires', ['01/02/2027', otherText]);

    expect(rows[0].expiresOn).toBe(expectedDate);
  });

  test.each([
    ['no evidence', ['2027-03-31']],
    ['contradictory evidence', ['31/03/2027', '03/31/2027']],
  ])('asks for the order when the column has %s', (description, others) => {
    expect(parseColumn('expires', ['01/02/2027', ...others])).toMatchObject({
      errors: [{ lineNumber: 2 }],
      questions: [{ kind: 'date', text: '01/02/2027' }],
    });
  });

  test('applies the answer to the column', () => {
    const { rows } = parseColumn('expires', ['01/02/2027', '03/04/2027'], {
      answers: { 1: 'day-first' },
    });

    expect(rows.map(row => row.expiresOn)).toEqual([
      '2027-02-01',
      '2027-04-03',
    ]);
  });
});

describe('barcodes', () => {
  test('restores the leading zero that a spreadsheet dropped', () => {
    expect(parseColumn('upc', ['36000291452']).rows[0].barcode).toBe(
      '0036000291452',
    );
  });

  test('skips a row that a rounded barcode would identify', () => {
    expect(parseColumn('barcode', ['4.9E+10'])).toMatchObject({
      rows: [],
      errors: [{ message: expect.stringContaining('“4.9E+10” was rounded') }],
    });
  });

  test('imports a row with an id without its rounded barcode', () => {
    expect(parseCsv('id,name,barcode\n7,Nut,4.9E+10')).toMatchObject({
      rows: [{ barcode: null }],
      warnings: [{ message: expect.stringContaining('was rounded') }],
    });
  });

  test('keeps another kind of code in a custom field', () => {
    expect(parseColumn('barcode', ['INV-0042']).rows).toMatchObject([
      { barcode: null, customFields: { 'Other barcode': 'INV-0042' } },
    ]);
  });
});
