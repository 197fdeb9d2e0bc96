import once from 'lodash/once.js';
import uniq from 'lodash/uniq.js';
import { memoizeText } from '../memoize-text.js';
import { quoteValue } from '../text-limits.js';
import { getCellText, isPlaceholder } from './cell-text.js';

// Longer text is no number or date, and is not worth matching.
const MAX_VALUE_LENGTH = 60;

/** Returns `{ convention, value, error?, warning? }` for each convention that fits `text`. */
export function listReadings(format, text) {
  if (text.length > MAX_VALUE_LENGTH) {
    return [];
  }
  return format.conventions.flatMap(convention => {
    const reading = format.parseValue(text, convention);
    return reading ? { convention, ...reading } : [];
  });
}

function readCell(format, cell) {
  const text = getCellText(cell);
  return { text, readings: text ? listReadings(format, text) : [] };
}

function isAmbiguous({ readings }) {
  return readings.length > 1 && readings[0].value !== readings[1].value;
}

/** A value that fits one convention only, such as 31/03/2027, decides for its column. */
function inferConvention(format, cells, delimiter) {
  const values = uniq(cells).map(cell => readCell(format, cell));
  const conventions = uniq(
    values
      .filter(({ readings }) => readings.length === 1)
      .map(({ readings }) => readings[0].convention),
  );
  if (conventions.length === 0) {
    const texts = values.filter(isAmbiguous).map(({ text }) => text);
    return format.getDefaultConvention?.(texts, delimiter);
  }
  return conventions.length === 1 ? conventions[0] : undefined;
}

/**
 * Parses the cells of a column under one convention, and each distinct cell once.
 * The whole column is read only when a cell is ambiguous.
 *
 * @param field `{ format, label, blankValue }`
 * @param answer The convention that the user chose, if any.
 * @returns `parseCell`, which returns `{ value, error?, warning? }`, and `getQuestion`,
 *   which returns a question once a parsed cell needs a convention that no cell decides.
 */
export function createColumnParser(
  field,
  { column, listCells, delimiter, answer },
) {
  const { format, label, blankValue } = field;
  const getInferredConvention = once(() =>
    inferConvention(format, listCells(), delimiter),
  );
  let question;

  function chooseReading(value) {
    if (!isAmbiguous(value)) {
      return value.readings[0] ?? { error: format.invalidReason };
    }
    if (!getInferredConvention()) {
      question ??= { kind: format.kind, column, ...value };
    }
    const convention = getInferredConvention() ?? answer;
    return (
      value.readings.find(reading => reading.convention === convention) ?? {
        error: format.ambiguousReason,
      }
    );
  }

  function parseCell(cell) {
    const value = readCell(format, cell);
    const { text } = value;
    // A placeholder is not read as a quantity: "-" can mean zero or unknown.
    if (text === null || (blankValue === null && isPlaceholder(text))) {
      return { value: blankValue };
    }
    const reading = chooseReading(value);
    const describe = reason =>
      reason && `${label} ${quoteValue(text)} ${reason}.`;
    return {
      value: reading.value,
      error: describe(reading.error),
      warning: describe(reading.warning),
    };
  }

  return { parseCell: memoizeText(parseCell), getQuestion: () => question };
}
