import { foldText } from '#domain/text';
import { TERM_TYPES } from './terms.js';
import { completeUnitSpelling } from './units.js';
import { hasTerm } from './vocabulary.js';

// Each rewrite is tried only when the query as typed finds nothing.

const TRAILING_UNIT_PATTERN = /[\d¼-¾] ?([a-z]+(?: [a-z]+)?)$/i;
const STOP_WORD_PATTERN = /(?:^| )(?:and|for|of|size|the|with)(?= |$)/gi;
const SPELLED_SIZE_REPLACEMENTS = [
  [/\bhalf[ -](?=in)/gi, '1/2 '],
  [/\bthree[ -]quarters?[ -](?=in)/gi, '3/4 '],
  [/\bquarter[ -](?=in)/gi, '1/4 '],
  [/(\/\d+)(?:th|nd)s?\b/gi, '$1'],
  [/ by (?=\d)/gi, ' x '],
  [/\b(?:no\.?|number) ?(?=\d)/gi, ''],
];
const UNSPACED_RUN_PATTERN = /[\p{L}\d.]+/gu;
// Shorter terms would split most words and part numbers: PH25 is not "ph" and "25".
const SPLITTABLE_TERM_PATTERN = /\p{L}{3}|\d\p{L}|\p{L}\d/u;
const MIN_REMAINDER_LENGTH = 2;

/** "1m" becomes "1M", since queries are usually typed in lower case. */
export function capitalizeMegohms(query) {
  return query.replace(/(\d ?)m(?=(?:ohms?)?(?: |$))/, '$1M');
}

/** "1k oh" becomes "1k ohm". */
export function completeTrailingUnit(query) {
  const unitPrefix = TRAILING_UNIT_PATTERN.exec(query)?.[1].replace(' ', '');
  const spelling = unitPrefix && completeUnitSpelling(unitPrefix.toLowerCase());
  return spelling ? query + spelling.slice(unitPrefix.length) : query;
}

/** "glue for wood" becomes "glue wood". */
export function removeStopWords(query) {
  return query.replace(STOP_WORD_PATTERN, '');
}

/** "half inch" becomes "1/2 inch", "2 by 4" becomes "2 x 4", and "no. 8" becomes "8". */
export function replaceSpelledSizes(query) {
  return SPELLED_SIZE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    query,
  );
}

function isIndexed(term, vocabulary) {
  return TERM_TYPES.some(type => hasTerm(vocabulary, type, term));
}

function canSplitAt(run, index, vocabulary) {
  const term = foldText(run.slice(0, index));
  const isInsideNumber = /[\d.]{2}/.test(run.slice(index - 1, index + 1));
  return (
    !isInsideNumber &&
    SPLITTABLE_TERM_PATTERN.test(term) &&
    isIndexed(term, vocabulary)
  );
}

/** Splits `run` after its longest indexed prefix, then splits the remainder. */
function splitRun(run, vocabulary) {
  if (isIndexed(foldText(run), vocabulary)) {
    return run;
  }
  for (let index = run.length - MIN_REMAINDER_LENGTH; index > 0; index--) {
    if (canSplitAt(run, index, vocabulary)) {
      return `${run.slice(0, index)} ${splitRun(run.slice(index), vocabulary)}`;
    }
  }
  return run;
}

/** "hotgluegun" becomes "hotglue gun", and "10kresistor" becomes "10k resistor". */
export function splitJoinedTerms(query, vocabulary) {
  return query.replace(UNSPACED_RUN_PATTERN, run => splitRun(run, vocabulary));
}

/** "ne555p" becomes "ne555": the final letters of a chip's number name only its package. */
export function removePackageSuffix(query) {
  return query.replace(/([a-z]{2}\d{3,}|\dn\d{4})[a-z]{1,3}\b/i, '$1');
}
