import { formatInventoryCsv } from './csv-writer.js';
import { readExportContent } from './export-content.js';
import { formatInventoryJson } from './json-writer.js';

const WRITERS = {
  csv: { mimeType: 'text/csv', formatContent: formatInventoryCsv },
  json: { mimeType: 'application/json', formatContent: formatInventoryJson },
};

/** Returns `{ fileName, mimeType, bytes }`. Without `organizerId` it holds the account. */
export function createExportFile(session, { format, organizerId }) {
  const { mimeType, formatContent } = WRITERS[format];
  const content = readExportContent(session, organizerId);
  const baseName = organizerId ? content.organizers[0].name : 'Drawerdex';
  return {
    fileName: `${baseName} ${session.inventory.today}.${format}`,
    mimeType,
    bytes: new TextEncoder().encode(formatContent(content)),
  };
}
