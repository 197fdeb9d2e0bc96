import fc from 'fast-check';
import { parseLabelFont } from '../../../../src/features/labels/label-font.js';
import {
  LABEL_FORMATS,
  MM,
} from '../../../../src/features/labels/label-formats.js';
import { layOutLabels } from '../../../../src/features/labels/label-layout.js';
import {
  createLabels,
  LABEL_FONT_BYTES,
} from '../../../../test/label-factories.js';

const font = parseLabelFont(LABEL_FONT_BYTES);

function createLayout(options) {
  return layOutLabels({
    formatId: 'avery-5160',
    labels: createLabels(1),
    font,
    ...options,
  });
}

function layOutSingleLabel(labelFields, options) {
  const labels = createLabels(1, labelFields);
  return createLayout({ labels, ...options }).pages[0][0];
}

function listTexts(labelFields, options) {
  return layOutSingleLabel(labelFields, options).textLines.map(
    ({ text }) => text,
  );
}

describe('positions', () => {
  test('puts label 30 of Avery 5160 at its published position', () => {
    const { pages } = createLayout({ labels: createLabels(30) });

    expect(pages[0][29].frame).toMatchObject({
      x: 409.5,
      y: 684,
      width: 189,
      height: 72,
    });
  });

  test('continues on a new sheet after the last positions of a used one', () => {
    const { pages } = createLayout({ labels: createLabels(4), startIndex: 28 });

    expect(
      pages.map(page => page.map(({ frame }) => `${frame.x},${frame.y}`)),
    ).toEqual([
      ['211.5,684', '409.5,684'],
      ['13.5,36', '211.5,36'],
    ]);
  });

  test('ignores startIndex on a roll', () => {
    const options = { formatId: 'brother-dk-11201' };

    expect(createLayout({ ...options, startIndex: 5 })).toEqual(
      createLayout(options),
    );
  });

  test('moves the print by the printer offset', () => {
    const original = layOutSingleLabel();

    const moved = layOutSingleLabel({}, { offsetMm: { x: 1.5, y: -2 } });

    expect(moved.code.x - original.code.x).toBeCloseTo(1.5 * MM);
    expect(moved.textLines[0].y - original.textLines[0].y).toBeCloseTo(-2 * MM);
  });

  test.each([-1, 30, 1.5])('rejects startIndex %s', startIndex => {
    expect(() => createLayout({ startIndex })).toThrow(
      `startIndex must be an integer between 0 and 29, received ${startIndex}`,
    );
  });

  test('rejects an unknown formatId', () => {
    expect(() => createLayout({ formatId: 'avery-1' })).toThrow(
      /formatId must be one of .*, received avery-1/,
    );
  });
});

describe('modular strips', () => {
  const options = { formatId: 'modular-strip' };

  test.each([
    [null, 36],
    [1, 36],
    [2, 78],
    [6, 246],
    [12, 246],
  ])(
    'makes the strip for colSpan %p %i mm wide',
    (colSpan, expectedWidthMm) => {
      const { frame } = layOutSingleLabel({ colSpan }, options);

      expect(frame.width / MM).toBeCloseTo(expectedWidthMm);
    },
  );

  test('starts a new row for a strip that does not fit the current one', () => {
    const labels = createLabels(2, { colSpan: 4 });

    const [first, second] = createLayout({ ...options, labels }).pages[0];

    expect(second.frame.x).toBe(first.frame.x);
    expect(second.frame.y).toBeGreaterThan(first.frame.y + first.frame.height);
  });

  test('marks both ends of each edge for cutting', () => {
    const { frame, cutMarks } = layOutSingleLabel({}, options);

    const countMarks = (axis, position) =>
      cutMarks.filter(
        mark => mark[`${axis}1`] === position && mark[`${axis}2`] === position,
      ).length;
    expect([
      countMarks('x', frame.x),
      countMarks('x', frame.x + frame.width),
      countMarks('y', frame.y),
      countMarks('y', frame.y + frame.height),
    ]).toEqual([2, 2, 2, 2]);
  });

  test('uses Letter paper in the United States', () => {
    expect(createLayout({ ...options, region: 'US' }).pageSize).toEqual({
      width: 792,
      height: 612,
    });
  });
});

describe('text', () => {
  test('shows the address as the title of an unnamed drawer', () => {
    expect(listTexts({ drawerLabel: '' })).toEqual(['A1', 'Bench cabinet']);
  });

  test('shrinks a slightly long title on one line', () => {
    const [shortTitle] = layOutSingleLabel({ drawerLabel: 'Nuts' }).textLines;

    const [title] = layOutSingleLabel({
      drawerLabel: 'Stainless washers',
    }).textLines;

    expect(title.text).toBe('Stainless washers');
    expect(title.fontSize).toBeLessThan(shortTitle.fontSize);
  });

  test('wraps a long title between words', () => {
    expect(
      listTexts({ drawerLabel: 'Stainless washers and wing nuts' }),
    ).toEqual(['Stainless washers', 'and wing nuts', 'A1 · Bench cabinet']);
  });

  test('shrinks a long word further instead of breaking it', () => {
    expect(listTexts({ drawerLabel: 'Sechskantschrauben M8' })[0]).toBe(
      'Sechskantschrauben',
    );
  });

  test.each([
    ['Resistors/capacitors/diodes', 'Resistors/'],
    ['M3-stainless-socket-head', 'M3-stainless-'],
    ['100Ω,220Ω,1kΩ,2.2kΩ,4.7kΩ', '100Ω,220Ω,1kΩ,'],
    ['Stainless bolts 1/4-20 UNC', 'Stainless bolts'],
    ['Assorted nitrile O-rings', 'Assorted nitrile'],
  ])('wraps %s after %s', (drawerLabel, expectedFirstLine) => {
    expect(listTexts({ drawerLabel })[0]).toBe(expectedFirstLine);
  });

  test('keeps a title that must break inside a word larger than the detail', () => {
    const { textLines } = layOutSingleLabel({
      drawerLabel: 'Donaudampfschifffahrtsgesellschaftsteile',
    });

    expect(textLines[0].fontSize).toBeGreaterThan(textLines.at(-1).fontSize);
  });

  test.each(['🇩🇪', '👍🏽', '👩‍🔧'])('never wraps inside %s', emoji => {
    const [firstLine] = listTexts({ drawerLabel: `M3${emoji.repeat(7)}` });

    expect(firstLine.replaceAll(emoji, '')).toBe('M3');
  });

  test('wraps Chinese text between characters', () => {
    const texts = listTexts({ drawerLabel: '不锈钢内六角螺丝和螺母' });

    expect(texts.slice(0, 2)).toEqual(['不锈钢内六角螺丝', '和螺母']);
  });

  test('truncates an organizer name that cannot fit a strip', () => {
    const texts = listTexts(
      { organizerName: 'WORKSHOP '.repeat(7) },
      { formatId: 'modular-strip' },
    );

    expect(texts.at(-1)).toMatch(/…$/);
  });

  test('leaves no blank line after a character that is wider than the label', () => {
    const texts = listTexts(
      { drawerLabel: `a${'\u0301'.repeat(30)} `.repeat(2) },
      { formatId: 'modular-strip' },
    );

    expect(texts).not.toContain('');
  });

  test('composes accents and replaces control characters', () => {
    expect(listTexts({ drawerLabel: 'E\u0301crous\n\tM3' })[0]).toBe(
      'Écrous M3',
    );
  });

  test.each(LABEL_FORMATS)(
    'keeps any text between the code and the edges on $id',
    ({ id }) => {
      const createTextArbitrary = maxLength =>
        fc.oneof(
          fc.string({ maxLength, size: 'max' }),
          fc.string({ maxLength, size: 'max', unit: 'grapheme' }),
        );
      const fieldsArbitrary = fc.record({
        drawerLabel: createTextArbitrary(40),
        organizerName: createTextArbitrary(60),
      });

      fc.assert(
        fc.property(fieldsArbitrary, fields => {
          const { frame, code, textLines } = layOutSingleLabel(fields, {
            formatId: id,
          });
          for (const { text, fontSize, x, y } of textLines) {
            expect(x).toBeCloseTo(code.x + code.size);
            expect(x + font.measureText(text) * fontSize).toBeLessThan(
              frame.x + frame.width,
            );
            expect(y - fontSize).toBeGreaterThan(frame.y);
            expect(y).toBeLessThan(frame.y + frame.height);
          }
        }),
      );
    },
  );
});
