import sortBy from 'lodash/sortBy.js';
import { parseDrawerAddress } from '../plan/location-keys.js';
import { parseBarcode } from './barcode-value.js';
import { isNumeric } from './cell-text.js';
import { listReadings } from './column-parser.js';
import { DATE_FORMAT } from './date-format.js';
import { BASIC_FIELD_NAMES } from './native-format.js';
import { QUANTITY_FORMAT } from './quantity-format.js';

// The reference designators of a bill of materials, such as "C1, C2".
const DESIGNATOR_LIST_PATTERN =
  /^([CDFJLQRUXY]|IC|JP|LED|SW)\d{1,3}(,?$|[, ]+\1\d)/;

function isQuantity(text) {
  return listReadings(QUANTITY_FORMAT, text).some(reading => !reading.error);
}

function isDate(text) {
  return listReadings(DATE_FORMAT, text).length > 0;
}

function isFreeText(text) {
  return !isNumeric(text) && !/^(https?:|true$|false$)/i.test(text);
}

function isItemName(text) {
  return isFreeText(text) && !DESIGNATOR_LIST_PATTERN.test(text);
}

const VALUE_PREDICATES = {
  name: isItemName,
  brand: isFreeText,
  categoryName: isFreeText,
  organizerName: isFreeText,
  quantity: isQuantity,
  minQuantity: isQuantity,
  expiresOn: isDate,
};

// Stricter than VALUE_PREDICATES, because no header supports the guess.
const INFERENCE_PREDICATES = {
  barcode: parseBarcode,
  quantity: text => /^\W?[\d.,]+\W?( ?pcs)?$/i.test(text) && isQuantity(text),
  expiresOn: text => /\d{4}/.test(text) && !isQuantity(text) && isDate(text),
  drawerLabel: parseDrawerAddress,
  name: isItemName,
};

function hasMostly({ samples }, predicate) {
  return samples.filter(text => predicate(text)).length * 2 > samples.length;
}

/** True when the column has values, and most of them suit `fieldName`. */
export function fitsField(column, fieldName) {
  return hasMostly(column, VALUE_PREDICATES[fieldName] ?? Boolean);
}

export function isRowCounter({ index, headerKey, samples }) {
  return (
    index === 0 &&
    (samples.length > 2 || /^(index|line|row|number|no)$/.test(headerKey)) &&
    samples.every((text, sampleIndex) => text === String(sampleIndex + 1))
  );
}

function hasNativeOrder(columns) {
  const quantityIndex = BASIC_FIELD_NAMES.indexOf('quantity');
  return (
    columns.length <= BASIC_FIELD_NAMES.length &&
    columns.findIndex(column =>
      hasMostly(column, INFERENCE_PREDICATES.quantity),
    ) === quantityIndex
  );
}

/** True for "P001, P002" or a repeated "x": single words that differ only in digits. */
function isCodeSeries({ samples }) {
  const prefixes = new Set(samples.map(text => text.replace(/\d+$/, '')));
  return samples.length > 1 && prefixes.size === 1 && !samples[0].includes(' ');
}

/** Such a column is probably an id or a price, and gets `fieldName` only if no other fits. */
function isWeakCandidate(column, fieldName) {
  if (fieldName === 'quantity') {
    return (
      column.index === 0 || hasMostly(column, text => /[.,]\d\d?$/.test(text))
    );
  }
  return fieldName === 'name' && isCodeSeries(column);
}

/** Returns a Map from column to field name, judging by the values alone. */
export function inferFieldsFromValues(columns) {
  if (columns.length === 1 || hasNativeOrder(columns)) {
    return new Map(
      columns.map(column => [column, BASIC_FIELD_NAMES[column.index]]),
    );
  }
  const fieldNames = new Map();
  for (const [fieldName, predicate] of Object.entries(INFERENCE_PREDICATES)) {
    const candidates = columns.filter(
      column =>
        !fieldNames.has(column) &&
        !isRowCounter(column) &&
        hasMostly(column, predicate),
    );
    const [match] = sortBy(candidates, column =>
      isWeakCandidate(column, fieldName),
    );
    if (match) {
      fieldNames.set(match, fieldName);
    }
  }
  return fieldNames;
}
