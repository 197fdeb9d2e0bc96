import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createLabelPdf } from '../../../../src/features/labels/label-pdf.js';
import {
  createLabels,
  LABEL_FONT_BYTES,
} from '../../../../test/label-factories.js';
import {
  decodeQrCodes,
  measureInkMargins,
  readPdfPages,
} from '../../../../test/pdf-reader.js';

const INCH = 72;
const MM = 72 / 25.4;

// The stocks' dimensions as [horizontal, vertical] pairs, independent of the app's own table.
const STOCKS = [
  {
    formatId: 'avery-5160',
    unit: INCH,
    pageSize: [8.5, 11],
    counts: [3, 10],
    size: [2.625, 1],
    origin: [0.1875, 0.5],
    pitch: [2.75, 1],
  },
  {
    formatId: 'brother-dk-11201',
    unit: MM,
    pageSize: [90, 29],
    counts: [1, 1],
    size: [90, 29],
    origin: [0, 0],
    pitch: [0, 0],
  },
  {
    formatId: 'a4-sheet',
    unit: MM,
    pageSize: [210, 297],
    counts: [3, 7],
    size: [63.5, 38.1],
    origin: [7.2, 15.15],
    pitch: [66.04, 38.1],
  },
  {
    formatId: 'letter-sheet',
    unit: INCH,
    pageSize: [8.5, 11],
    counts: [2, 5],
    size: [4, 2],
    origin: [0.15625, 0.5],
    pitch: [4.1875, 2],
  },
  {
    formatId: 'modular-strip',
    unit: MM,
    pageSize: [297, 210],
    counts: [6, 10],
    size: [36, 12],
    origin: [15, 15],
    pitch: [41, 17],
  },
];
const [AVERY_STOCK, BROTHER_STOCK, , , STRIP_STOCK] = STOCKS;

const LONGEST_TEXTS = {
  drawerLabel: 'W'.repeat(40),
  organizerName: 'Ågy '.repeat(15),
};

function getLabelRectangle({ unit, counts, size, origin, pitch }, index = 0) {
  return {
    x: (origin[0] + (index % counts[0]) * pitch[0]) * unit,
    y: (origin[1] + Math.floor(index / counts[0]) * pitch[1]) * unit,
    width: size[0] * unit,
    height: size[1] * unit,
  };
}

async function printPages(options) {
  const bytes = await createLabelPdf({
    formatId: 'avery-5160',
    labels: createLabels(1),
    fontBytes: LABEL_FONT_BYTES,
    ...options,
  });
  return readPdfPages(bytes);
}

/** Returns a `renderTextImage` that draws every character as a black box `widthEm` wide. */
function createBoxRenderer(widthEm = 1) {
  return jest.fn(async (text, { fontSize }) => {
    const size = { width: text.length * fontSize * widthEm, height: fontSize };
    const png = await sharp({
      create: { ...size, channels: 4, background: 'black' },
    })
      .png()
      .toBuffer();
    return { pngBytes: Uint8Array.from(png), baseline: fontSize * 0.9 };
  });
}

describe.each(STOCKS)('$formatId', stock => {
  const { formatId, unit, pageSize, counts } = stock;
  const positionCount = counts[0] * counts[1];
  const labels = createLabels(positionCount + 1);
  let pages;

  beforeAll(async () => {
    pages = await printPages({ formatId, labels });
  });

  test('has the exact page size', () => {
    expect(pages[0].width).toBeCloseTo(pageSize[0] * unit, 2);
    expect(pages[0].height).toBeCloseTo(pageSize[1] * unit, 2);
  });

  test('has a code that decodes at 300 dpi in every position', async () => {
    const decodedUrls = [];
    for (const index of labels.keys()) {
      const page = pages[Math.floor(index / positionCount)];
      const rectangle = getLabelRectangle(stock, index % positionCount);
      decodedUrls.push(await decodeQrCodes(page, rectangle));
    }

    expect(decodedUrls).toEqual(labels.map(({ url }) => [url]));
  });

  test('keeps the longest texts away from the edges of the label', async () => {
    const [page] = await printPages({
      formatId,
      labels: createLabels(1, LONGEST_TEXTS),
    });

    const margins = await measureInkMargins(page, getLabelRectangle(stock));

    const minMarginMm = stock === STRIP_STOCK ? 0.5 : 1.6;
    expect(Math.min(...Object.values(margins))).toBeGreaterThan(
      minMarginMm * MM,
    );
  });
});

test('leaves the unprintable 3 mm at the ends of a Brother label blank', async () => {
  const [page] = await printPages({
    formatId: 'brother-dk-11201',
    labels: createLabels(1, LONGEST_TEXTS),
  });

  const { left, right } = await measureInkMargins(
    page,
    getLabelRectangle(BROTHER_STOCK),
  );

  expect(Math.min(left, right)).toBeGreaterThan(3 * MM);
});

test('fits a version 3 code and a quiet zone of 4 modules on a strip', async () => {
  const [page] = await printPages({ formatId: 'modular-strip' });
  const codeSquare = { ...getLabelRectangle(STRIP_STOCK), width: 12 * MM };

  const margins = await measureInkMargins(page, codeSquare);

  const moduleSize = (12 * MM) / (29 + 8);
  const moduleCounts = Object.values(margins).map(margin =>
    Math.round(margin / moduleSize),
  );
  expect(moduleCounts).toEqual([4, 4, 4, 4]);
});

test('prints a decodable strip for a link host of 30 characters', async () => {
  const labels = createLabels(1, {
    linkHost: 'drawerdex-workshop-app.example',
  });

  const [page] = await printPages({ formatId: 'modular-strip', labels });

  expect(await decodeQrCodes(page, getLabelRectangle(STRIP_STOCK))).toEqual([
    labels[0].url,
  ]);
});

test('prints label 30 of Avery 5160 after 29 used positions', async () => {
  const labels = createLabels(1);

  const [page] = await printPages({ labels, startIndex: 29 });

  expect(
    await decodeQrCodes(page, { x: 409.5, y: 684, width: 189, height: 72 }),
  ).toEqual([labels[0].url]);
});

test.each(['4.7kΩ', 'R&D <1W', 'Винты', '(½") \\ 100µF'])(
  'prints %s as vector text',
  async drawerLabel => {
    const [page] = await printPages({
      labels: createLabels(1, { drawerLabel }),
      renderTextImage: createBoxRenderer(),
    });

    expect(page.text).toBe(`${drawerLabel}\r\nA1 · Bench cabinet`);
    expect(page.objectTypes).not.toContain('image');
  },
);

test.each(['邮箱', 'ברגים', 'Bolts 🔩'])(
  'prints %s as an image',
  async drawerLabel => {
    const renderTextImage = createBoxRenderer();

    const [page] = await printPages({
      labels: createLabels(1, { drawerLabel }),
      renderTextImage,
    });

    expect(renderTextImage).toHaveBeenCalledWith(
      drawerLabel,
      expect.anything(),
    );
    expect(page.objectTypes).toEqual(['form', 'image', 'text']);
  },
);

test('renders a repeated line of image text once', async () => {
  const renderTextImage = createBoxRenderer();

  await printPages({
    labels: createLabels(3, { drawerLabel: '邮箱' }),
    renderTextImage,
  });

  expect(renderTextImage).toHaveBeenCalledTimes(1);
});

test('shrinks image text that is wider than estimated', async () => {
  const [page] = await printPages({
    labels: createLabels(1, { drawerLabel: '邮箱邮箱邮箱' }),
    renderTextImage: createBoxRenderer(3),
  });

  const { right } = await measureInkMargins(
    page,
    getLabelRectangle(AVERY_STOCK),
  );

  expect(right).toBeGreaterThan(1.6 * MM);
});

test('prints question marks for missing glyphs without renderTextImage', async () => {
  const [page] = await printPages({
    labels: createLabels(1, { drawerLabel: 'M3 Винты' }),
    fontBytes: Uint8Array.from(readFileSync('fonts/Barlow-Regular.ttf')),
  });

  expect(page.text).toBe('M3 ?????\r\nA1 · Bench cabinet');
});

test('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await printPages({ labels: createLabels(20), onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test.each([
  ['labels', { labels: [] }],
  ['labels[0].url', { labels: createLabels(1, { url: '' }) }],
  ['labels[0].colSpan', { labels: createLabels(1, { colSpan: 0 }) }],
  ['fontBytes', { fontBytes: undefined }],
])('names %s when it is invalid', async (parameterName, options) => {
  await expect(printPages(options)).rejects.toThrow(`at ${parameterName}`);
});
