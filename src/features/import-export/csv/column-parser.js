import uniq from 'lodash/uniq.js';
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

function isAmbiguous({ readings }) {
  return readings.length > 1 && readings[0].value !== readings[1].value;
}

/** A value that fits one convention only, such as 31/03/2027, decides for its column. */
function inferConvention(format, values, delimiter) {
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

function chooseReading(format, value, convention) {
  if (!isAmbiguous(value)) {
    return value.readings[0] ?? { error: format.invalidReason };
  }
  return (
    value.readings.find(reading => reading.convention === convention) ?? {
      error: format.ambiguousReason,
    }
  );
}

function createResult({ format, label, blankValue }, value, convention) {
  const { text } = value;
  // A placeholder is not read as a quantity: "-" can mean zero or unknown.
  if (text === null || (blankValue === null && isPlaceholder(text))) {
    return { value: blankValue };
  }
  const reading = chooseReading(format, value, convention);
  const describe = reason =>
    reason && `${label} ${quoteValue(text)} ${reason}.`;
  return {
    value: reading.value,
    error: describe(reading.error),
    warning: describe(reading.warning),
  };
}

/**
 * Parses each distinct cell of a column once, under one convention.
 *
 * @param field `{ format, label, blankValue }`
 * @param answer The convention that the user chose, if any.
 * @returns `resultsByCell`, a Map to `{ value, error?, warning? }`, and
 *   `question`, which is set when the cells do not decide the convention.
 */
export function parseColumn(field, cells, { delimiter, answer }) {
  const { format } = field;
  const values = [...new Set(cells)].map(cell => {
    const text = getCellText(cell);
    return { cell, text, readings: text ? listReadings(format, text) : [] };
  });
  const inferredConvention = inferConvention(format, values, delimiter);
  const convention = inferredConvention ?? answer;
  const example = inferredConvention ? undefined : values.find(isAmbiguous);
  return {
    resultsByCell: new Map(
      values.map(value => [value.cell, createResult(field, value, convention)]),
    ),
    question: example && {
      kind: format.kind,
      text: example.text,
      readings: example.readings,
    },
  };
}
