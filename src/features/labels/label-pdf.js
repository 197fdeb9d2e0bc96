import { Duplex, PDFDocument, PrintScaling } from 'pdf-lib';
import { z } from 'zod';
import { parseLabelFont } from './label-font.js';
import { layOutLabels } from './label-layout.js';
import { drawCode, drawCutMarks } from './pdf-graphics.js';
import { createTextRenderer } from './pdf-text.js';

const LABELS_PER_PROGRESS_REPORT = 8;

const labelSchema = z.object({
  url: z.string().min(1),
  drawerLabel: z.string().nullish(),
  drawerAddress: z.string().nullish(),
  organizerName: z.string().nullish(),
  colSpan: z.int().positive().nullish(),
});

const inputSchema = z.object({
  labels: z.array(labelSchema).min(1),
  fontBytes: z.custom(
    bytes => bytes?.byteLength > 0,
    'Invalid input: expected the bytes of a font file',
  ),
});

async function createPrintDocument() {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.setTitle('Drawer labels');
  pdfDocument.setCreator('Drawerdex');
  const preferences = pdfDocument.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);
  return pdfDocument;
}

/**
 * Returns the bytes of a vector PDF at the exact page size of the format.
 *
 * @param labels Each is `{ url, drawerLabel, drawerAddress, organizerName, colSpan }`.
 * @param renderTextImage `(text, { fontSize })` resolves to `{ pngBytes, baseline }`
 *   in pixels. It draws the lines that `fontBytes` cannot.
 * @param onProgress Receives the fraction of labels drawn. The job awaits its result.
 * @param layoutOptions `formatId`, `startIndex`, `offsetMm` and `region`, as for `layOutLabels`.
 */
export async function createLabelPdf({
  labels,
  fontBytes,
  renderTextImage,
  onProgress,
  ...layoutOptions
}) {
  const { error } = inputSchema.safeParse({ labels, fontBytes });
  if (error) {
    throw new TypeError(z.prettifyError(error));
  }
  const font = parseLabelFont(fontBytes);
  const { pageSize, pages } = layOutLabels({ ...layoutOptions, labels, font });
  const pdfDocument = await createPrintDocument();
  const drawTextLine = await createTextRenderer(pdfDocument, {
    font,
    fontBytes,
    renderTextImage,
  });

  let drawnCount = 0;
  for (const labelLayouts of pages) {
    const page = pdfDocument.addPage([pageSize.width, pageSize.height]);
    for (const { code, cutMarks, textLines } of labelLayouts) {
      drawCode(page, code);
      drawCutMarks(page, cutMarks);
      for (const textLine of textLines) {
        await drawTextLine(page, textLine);
      }
      drawnCount += 1;
      if (
        drawnCount % LABELS_PER_PROGRESS_REPORT === 0 ||
        drawnCount === labels.length
      ) {
        await onProgress?.(drawnCount / labels.length);
      }
    }
  }
  // Older printers cannot read object streams.
  return pdfDocument.save({ useObjectStreams: false });
}
