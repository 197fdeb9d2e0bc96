import omit from 'lodash/omit.js';
import { getDrawerAddress } from '#domain/layout';
import { EDITABLE_TABLES } from '#domain/tables';
import { checkRowCount, ImportFileError } from '../import-file.js';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupItemSchema,
  backupSchema,
} from './backup-schema.js';

const DAMAGED_MESSAGE =
  'This backup is damaged or incomplete. Export it again and choose the new file.';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportFileError(error.message, DAMAGED_MESSAGE);
  }
}

function readBackup(text) {
  const content = parseJson(text);
  if (content?.format !== BACKUP_FORMAT) {
    throw new ImportFileError(
      `format must be ${BACKUP_FORMAT}, received ${content?.format}`,
      'This JSON file is not a Drawerdex backup. From another app, export a CSV file instead.',
    );
  }
  if (content.version !== BACKUP_VERSION) {
    throw new ImportFileError(
      `version must be ${BACKUP_VERSION}, received ${content.version}`,
      content.version > BACKUP_VERSION
        ? 'This backup is from a newer version of Drawerdex. Update the app to import it.'
        : DAMAGED_MESSAGE,
    );
  }
  const { data, error } = backupSchema.safeParse(content);
  if (error) {
    throw new ImportFileError(error.message, DAMAGED_MESSAGE);
  }
  checkRowCount(data.items.length);
  return data;
}

/** Returns a Map from drawer id, or null for Unsorted, to a row's location fields. */
function indexLocations(organizers) {
  const locations = new Map([
    [null, { organizerName: null, drawerLabel: null, position: null }],
  ]);
  for (const { id: organizerId, name, drawers } of organizers) {
    for (const drawer of drawers) {
      const address = getDrawerAddress(drawer);
      locations.set(drawer.id, {
        organizerName: name,
        drawerLabel: drawer.label || address,
        position: { organizerId, address, qrCode: drawer.qrCode },
      });
    }
  }
  return locations;
}

/** Returns `{ rows }`, one per placement, or `{ message }` for an invalid item. */
function parseItem(content, lineNumber, { locations, categoryNames }) {
  const { data, error } = backupItemSchema.safeParse({
    ...EDITABLE_TABLES.items.defaults,
    ...content,
  });
  if (error) {
    return { message: `Its “${error.issues[0].path[0]}” is not valid.` };
  }
  const { id, categoryId, placements, ...fields } = data;
  if (!placements.every(({ drawerId }) => locations.has(drawerId))) {
    return { message: 'Its drawer is not in this backup.' };
  }
  const rows = placements.map(({ drawerId, quantity }) => ({
    ...fields,
    ...locations.get(drawerId),
    lineNumber,
    itemId: id,
    categoryName: categoryNames.get(categoryId) ?? null,
    quantity,
  }));
  return { rows };
}

/**
 * Returns a backup in the shape of a parsed CSV file, plus its `organizers` and
 * `categories`. A `lineNumber` is the item's position in the file, from 1.
 */
export function parseInventoryJson(text) {
  const { organizers, categories, items } = readBackup(text);
  const indexes = {
    locations: indexLocations(organizers),
    categoryNames: new Map(categories.map(({ id, name }) => [id, name])),
  };
  const errors = [];
  const rows = items.flatMap((item, index) => {
    const result = parseItem(item, index + 1, indexes);
    if (result.message) {
      const name = typeof item?.name === 'string' ? item.name : null;
      errors.push({ lineNumber: index + 1, name, message: result.message });
    }
    return result.rows ?? [];
  });
  return {
    rows,
    errors,
    warnings: [],
    questions: [],
    categories,
    organizers: organizers.map(organizer => ({
      ...organizer,
      drawers: organizer.drawers.map(drawer => omit(drawer, 'id')),
    })),
  };
}
