import { listQueryValues } from '../../../../src/store/search/measure-terms.js';
import { tokenizeText } from '../../../../src/store/search/tokenizer.js';

function getValues(text) {
  return listQueryValues(tokenizeText(text)[0]);
}

test.each([
  ['Hex  NUT', ['hex', 'nut']],
  ['Größe Écrou Łódź', ['grosse', 'ecrou', 'lodz']],
  ['e\u0301crou', ['ecrou']],
  ['heat-set_insert', ['heat', 'set', 'insert']],
  ['M4x16', ['m4', '16']],
  ['M2,5 × 6 mm', ['m2.5', '6mm']],
  ['6mmx3mm', ['6mm', '3mm']],
  ['3 box', ['3', 'box']],
  ['10 max', ['10', 'max']],
  ['12VDC', ['12v', 'dc']],
  ['15K OHM', ['15kohm']],
  ['2 1/2 in', ['2-1/2in']],
  ['#6 3/4"', ['6', '3/4"']],
  ['8-32 1/2"', ['8', '32', '1/2"']],
  ['10 1/4W', ['10', '1/4w']],
  ['63/37', ['63', '37']],
  ['3,4,5', ['3', '4', '5']],
  ['#12345', ['12345']],
  [' - ', []],
])('splits %j into %j', (text, expectedTexts) => {
  expect(tokenizeText(text).map(token => token.text)).toEqual(expectedTexts);
});

test.each([
  ['screw', 'word'],
  ['винт', 'word'],
  ['0603', 'code'],
  ['1N4148', 'code'],
  ['74HC595', 'code'],
  ['4006381333931', 'code'],
  ['M5', 'measure'],
  ['2k2', 'measure'],
  ['¾', 'measure'],
])('reads %s as a %s', (text, expectedType) => {
  expect(tokenizeText(text)).toMatchObject([{ type: expectedType }]);
});

test.each([
  ['2,5', 2.5],
  ['.5', 0.5],
  ['1,000', 1000],
  ['0,125', 0.125],
  ['3/16', 0.1875],
  ['2-3/4', 2.75],
  ['2¾', 2.75],
  ['6k8', 6.8],
  ['R22', 0.22],
])('reads the number in %s as %d', (text, expectedValue) => {
  expect(tokenizeText(text)).toMatchObject([{ value: expectedValue }]);
});

test.each([
  ['220nF', '0.22\u00b5F'],
  ['22\u03bcF', '22 UF'],
  ['2k2', '2200 ohms'],
  ['33R', '33\u2126'],
  ['2 meg', '2MΩ'],
  ['200MA', '0.2 A'],
  ['8mhz', '8000 kHz'],
  ['2.54mm', '0.1"'],
  ['1½”', '1.5 inches'],
  ["2'", '24in'],
])('gives %s and %s the same value', (leftText, rightText) => {
  expect(getValues(leftText)).toEqual(getValues(rightText));
});

test.each([
  ['2MΩ', '2mΩ'],
  ['22uF', '22uH'],
  ['5mm', '5 in'],
  ['M5', '5'],
])('gives %s and %s different values', (leftText, rightText) => {
  expect(getValues(leftText)).not.toEqual(getValues(rightText));
});

test('reports offsets in the original text', () => {
  const text = 'Größe 1½” × 47 µF';

  const sourceTexts = tokenizeText(text).map(({ start, end }) =>
    text.slice(start, end),
  );

  expect(sourceTexts).toEqual(['Größe', '1½”', '47 µF']);
});
