import { findUnits, formatQuantity } from './units.js';

const MILLIMETERS = findUnits('mm');
const INCHES = findUnits('in');
const MAX_DIMENSION_COUNT = 4;
const CAPACITANCE_SPELLINGS = ['uf', 'nf', 'pf'];

function formatNumber({ notation, numberText, value }) {
  return notation === 'thread' ? numberText : String(value);
}

/** The value terms that `measure` asks for in a query. Any one of them is a match. */
export function listQueryValues(measure) {
  if (measure.units.length > 0) {
    return measure.units.map(unit => formatQuantity(measure.value, unit));
  }
  const prefix = measure.notation === 'gauge' ? '#' : '';
  return [prefix + formatNumber(measure)];
}

/** The value term for two sizes in order, which separates 10 × 3 from 3 × 10. */
export function formatDimension(left, right) {
  return `${formatNumber(left)}x${formatNumber(right)}`;
}

/** The measures that times signs connect to `tokens[index]`, itself included. */
function getDimensionMeasures(tokens, index) {
  const isConnected = otherIndex =>
    tokens[otherIndex]?.followsTimesSign &&
    Math.abs(otherIndex - index) < MAX_DIMENSION_COUNT;
  let firstIndex = index;
  let lastIndex = index;
  while (isConnected(firstIndex)) {
    firstIndex -= 1;
  }
  while (isConnected(lastIndex + 1)) {
    lastIndex += 1;
  }
  return tokens.slice(firstIndex, lastIndex + 1);
}

/** The units that a number without one takes from its context: 10 is 10 mm in M3 × 10. */
function inferUnits(tokens, index) {
  if (tokens[index].notation === 'fraction') {
    return INCHES;
  }
  const measures = getDimensionMeasures(tokens, index);
  if (measures.length === 1 || tokens[index].notation === 'gauge') {
    return [];
  }
  const trailingUnits = measures[measures.length - 1].units;
  if (trailingUnits.length > 0) {
    return trailingUnits.filter(isLengthUnit);
  }
  return measures[0].notation === 'thread'
    ? MILLIMETERS
    : [...MILLIMETERS, ...INCHES];
}

function isLengthUnit(unit) {
  return unit.symbol === 'm';
}

/** The value terms under which the measure `tokens[index]` is indexed. */
export function listIndexedValues(tokens, index) {
  const measure = tokens[index];
  const number = formatNumber(measure);
  if (measure.notation === 'thread') {
    return [number];
  }
  if (measure.units.length > 0) {
    return [number, ...listQueryValues(measure)];
  }
  const quantities = inferUnits(tokens, index).map(unit =>
    formatQuantity(measure.value, unit),
  );
  // A screw gauge is often written without its sign: 8 × 1-1/4.
  const canBeGauge =
    Number.isInteger(measure.value) && !measure.followsTimesSign;
  return canBeGauge
    ? [number, `#${number}`, ...quantities]
    : [number, ...quantities];
}

/** True when `measure` can be the length of a screw whose thread precedes it. */
export function isLength(measure) {
  return measure.followsTimesSign || measure.units.some(isLengthUnit);
}

/** The ways to type `measure`, so that a partly typed one matches by prefix: "4k" finds 4.7k. */
export function listSpellings({ text, value, units, unitText }) {
  if (units[0]?.symbol === 'f') {
    const capacitances = CAPACITANCE_SPELLINGS.map(spelling => {
      const ratio = units[0].factor / findUnits(spelling)[0].factor;
      return Number((value * ratio).toPrecision(6)) + spelling;
    });
    return [text, ...capacitances];
  }
  if (Number.isInteger(value)) {
    return [text];
  }
  const rkmCode = String(value).replace('.', unitText[0] ?? '.');
  return [text, value + unitText, rkmCode];
}
