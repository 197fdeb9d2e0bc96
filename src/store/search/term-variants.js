import uniq from 'lodash/uniq.js';
import { listInflections } from './inflections.js';

// Spellings of the units that units.js does not convert.
const UNIT_SYNONYMS = [
  ['gauge', 'ga', 'awg'],
  ['ounce', 'ounces', 'oz'],
  ['pound', 'pounds', 'lb', 'lbs'],
];

const BARCODE_PATTERN = /^\d{12,13}$/;
const NUMBER_FIRST_PATTERN = /^(\d+)(\D{2,})$/;
const NUMBER_LAST_PATTERN = /^(\D{3,})(\d+)$/;

function listSynonyms(word) {
  return UNIT_SYNONYMS.find(synonyms => synonyms.includes(word)) ?? [word];
}

export function listWordVariants(word) {
  return listSynonyms(word).flatMap(listInflections);
}

/** "22awg" is also written "AWG 22" and "22 gauge". */
function listQuantityVariants(code) {
  const match = NUMBER_FIRST_PATTERN.exec(
    code.replace(NUMBER_LAST_PATTERN, '$2$1'),
  );
  if (!match) {
    return [];
  }
  const [, number, unit] = match;
  return listSynonyms(unit).flatMap(synonym => [
    number + synonym,
    synonym + number,
  ]);
}

export function listCodeVariants(code) {
  // A UPC-A barcode is an EAN-13 with a leading zero.
  if (BARCODE_PATTERN.test(code)) {
    return [code, `0${code}`, code.replace(/^0/, '')];
  }
  return uniq([
    code,
    code.replace(/s$/, ''),
    // Sandpaper of 180 grit is marked P180.
    code.replace(/^p(\d+)$/, '$1grit'),
    code.replace(/^(\d+)grit$/, 'p$1'),
    ...listQuantityVariants(code),
  ]);
}
