import { completeUnitSpelling } from './units.js';

// Each rewrite is tried only when the query as typed finds nothing.

const TRAILING_UNIT_PATTERN = /[\d¼-¾] ?([a-z]+(?: [a-z]+)?)$/i;
const STOP_WORD_PATTERN =
  /(?:^| )(?:and|for|of|size|the|with|no\.?(?= \d))(?= |$)/gi;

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

/** "ne555p" becomes "ne555": the final letters of a chip's number name only its package. */
export function removePackageSuffix(query) {
  return query.replace(/([a-z]{2}\d{3,}|\dn\d{4})[a-z]{1,3}\b/i, '$1');
}
