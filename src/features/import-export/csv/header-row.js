import { hasText, isNumeric } from './cell-text.js';
import { countKnownHeaders } from './header-names.js';

/** The header is searched for in this many leading records. */
export const HEADER_SEARCH_COUNT = 40;

export const MIN_HEADER_SCORE = 2;
const CERTAIN_HEADER_SCORE = 4;
const MAX_SINGLE_COLUMN_TITLE_COUNT = 3;

/** True for a line that can only be the header of a list of names. */
export function isNameHeader(line) {
  return /^\W*(item|(item|part|product)?[ _]?name)\W*$/i.test(line);
}

function countFilledCells(cells) {
  return cells.filter(hasText).length;
}

/** Known names count for a row and numbers against it, as in "Location, 12". */
function getHeaderScore(cells) {
  const numericCount = cells.filter(isNumeric).length;
  const isMostlyText = numericCount * 4 <= countFilledCells(cells);
  return isMostlyText ? countKnownHeaders(cells) - numericCount : 0;
}

/** Scores `rows` up to the first that is certainly the header. */
export function listHeaderScores(rows) {
  const scores = [];
  for (const cells of rows) {
    scores.push(getHeaderScore(cells));
    if (scores.at(-1) >= CERTAIN_HEADER_SCORE) {
      break;
    }
  }
  return scores;
}

/** Titles above the table fill fewer cells than its rows do. */
function findTableStart(rows) {
  const widths = rows.map(countFilledCells);
  const maxWidth = Math.max(...widths);
  return { index: widths.findIndex(width => width * 2 > maxWidth), maxWidth };
}

/** Recognizes a header of unknown names: text above a column of numbers. */
function isTextAboveNumbers([firstRow, ...rows]) {
  function isNumberColumn(index) {
    const cells = rows.map(row => row[index] ?? '').filter(hasText);
    return cells.length > 0 && cells.every(isNumeric);
  }
  return (
    !firstRow.some(cell => /\d/.test(cell)) &&
    firstRow.some((cell, index) => hasText(cell) && isNumberColumn(index))
  );
}

/**
 * Returns `{ headerIndex, hasHeader }`. Without a header, `headerIndex` is the
 * record to use when the user overrides the guess.
 */
export function findHeader(records) {
  const rows = records.slice(0, HEADER_SEARCH_COUNT).map(({ cells }) => cells);
  const scores = listHeaderScores(rows);
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_HEADER_SCORE) {
    return { headerIndex: scores.indexOf(bestScore), hasHeader: true };
  }

  // One known name can be an item called "Box", so it counts only at the top.
  const start = findTableStart(rows);
  const knownIndex = scores.lastIndexOf(1, MAX_SINGLE_COLUMN_TITLE_COUNT);
  if (start.maxWidth === 1 && isNameHeader(rows[knownIndex]?.join())) {
    return { headerIndex: knownIndex, hasHeader: true };
  }
  return {
    headerIndex: start.index,
    hasHeader:
      scores[start.index] === 1 || isTextAboveNumbers(rows.slice(start.index)),
  };
}
