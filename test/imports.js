import { parseInventoryCsv } from '../src/features/import-export/csv-parser.js';
import { createExportFile } from '../src/features/import-export/export/export-file.js';
import {
  endImportJob,
  getImportProgress,
  runImportSlice,
  startImportJob,
} from '../src/features/import-export/job/import-job.js';
import { parseInventoryJson } from '../src/features/import-export/json/json-parser.js';
import { readDestination } from '../src/features/import-export/plan/destination.js';
import { planImport } from '../src/features/import-export/plan/import-plan.js';
import { selectItems } from '../src/store/selectors.js';

export function parseCsv(text, options) {
  return parseInventoryCsv(new TextEncoder().encode(text), options);
}

/** `text` is a CSV file or a JSON backup. */
export function planText(session, text, choices = {}) {
  const source = text.startsWith('{')
    ? parseInventoryJson(text)
    : parseCsv(text);
  const destination = readDestination(session, {
    ownerId: choices.ownerId ?? session.userId,
    accountPlan: session.store.getState().plan,
  });
  return planImport(source, destination, choices);
}

export function startImport(session, text, choices) {
  const file = { name: 'parts.csv', format: 'csv' };
  startImportJob(session, planText(session, text, choices), file);
}

export function finishImport(session) {
  while (getImportProgress(session) < 1) {
    runImportSlice(session);
  }
  return endImportJob(session);
}

export function importText(session, text, choices) {
  startImport(session, text, choices);
  return finishImport(session);
}

export function exportText(session, format, organizerId) {
  const { bytes } = createExportFile(session, { format, organizerId });
  return Buffer.from(bytes).toString();
}

/** Returns one sorted line per placement, such as 'M3 nut: A1 4'. */
export function listStock({ inventory }) {
  return selectItems(inventory)
    .flatMap(({ name, placements }) =>
      placements.map(
        ({ drawer, quantity }) =>
          `${name}: ${drawer?.address ?? 'Unsorted'} ${quantity}`,
      ),
    )
    .sort();
}
