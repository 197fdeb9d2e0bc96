import { MAX_BATCH_CHANGE_COUNT } from '#domain/changes';
import { itemFieldsSchema, quantitySchema } from '#domain/schemas';
import { normalizeName } from '#domain/text';
import { parseNumber } from '../../common/formatting.js';

// A new item takes two changes, and all lines are submitted as one group.
export const MAX_ENTRY_LINE_COUNT = MAX_BATCH_CHANGE_COUNT / 2;

const LIST_MARKER_PATTERN = /^([-–*•◦]|\d{1,3}[.)])\s+/;

// A tab separates the cells of a row that was copied from a spreadsheet.
const QUANTITY_SUFFIX_PATTERN = /^(.*)(?:,\s|\t)\s*(\d[\d\s.,]*)$/;

const entrySchema = itemFieldsSchema
  .pick({ name: true })
  .extend({ quantity: quantitySchema });

/**
 * Parses one item per line, such as "M3 nut, 40". Returns `{ entries, error }`:
 * `{ name, quantity }` for each distinct name, or none and a message for the user.
 */
export function parseEntries(text) {
  const lines = text
    .split(/\r\n|[\r\n]/)
    .map((line, index) => ({ text: line.trim(), lineNumber: index + 1 }))
    .filter(line => line.text !== '');
  if (lines.length > MAX_ENTRY_LINE_COUNT) {
    return createFailure(
      `Add up to ${MAX_ENTRY_LINE_COUNT} lines at a time. For a longer list, use Import in Account.`,
    );
  }

  const entriesByName = new Map();
  for (const line of lines) {
    const { name, quantity } = parseLine(line.text);
    const key = normalizeName(name);
    const previousEntry = entriesByName.get(key) ?? { name, quantity: 0 };
    const { data, error } = entrySchema.safeParse({
      name: previousEntry.name,
      quantity: previousEntry.quantity + quantity,
    });
    if (error) {
      const prefix = lines.length > 1 ? `Line ${line.lineNumber}: ` : '';
      return createFailure(`${prefix}${error.issues[0].message}`);
    }
    entriesByName.set(key, data);
  }
  return { entries: [...entriesByName.values()], error: null };
}

function parseLine(line) {
  const text = line.replace(LIST_MARKER_PATTERN, '').replace(/,$/, '');
  const [, name, quantityText = ''] = QUANTITY_SUFFIX_PATTERN.exec(text) ?? [];
  const quantity = parseNumber(quantityText);
  // A size such as "3.0" or "0603" has digits that its value lacks.
  const isCount = String(quantity) === quantityText.replace(/\D/g, '');
  return isCount
    ? { name: collapseWhitespace(name), quantity }
    : { name: collapseWhitespace(text), quantity: 1 };
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

function createFailure(error) {
  return { entries: [], error };
}
