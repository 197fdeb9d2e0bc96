import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import Papa from 'papaparse';
import { hasText } from './cell-text.js';
import {
  HEADER_SEARCH_COUNT,
  isNameHeader,
  listHeaderScores,
  MIN_HEADER_SCORE,
} from './header-row.js';

// The comma is last because it loses a tie: it also occurs in text and numbers.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 32_000;

// No text contains it, so every line is one cell.
const SINGLE_COLUMN_DELIMITER = Papa.UNIT_SEP;

function rateDelimiter(sample, delimiter, newline) {
  const rows = Papa.parse(sample, {
    delimiter,
    newline,
    preview: HEADER_SEARCH_COUNT,
  }).data.filter(cells => cells.some(hasText));
  const splitRows = rows.filter(cells => cells.length > 1);
  const headerScore = Math.max(...listHeaderScores(splitRows));
  return {
    delimiter,
    headerScore: headerScore >= MIN_HEADER_SCORE ? headerScore : 0,
    splitRatio: splitRows.length / rows.length,
    cellCount: sumBy(splitRows, 'length'),
  };
}

/** In `"Nut", "4"` the space is part of the delimiter, or the quotes would be text. */
function includePadding(delimiter, sample) {
  const isPadded =
    sample.includes(`${delimiter} "`) &&
    sample
      .replace(/"[^"]*"?/g, '""')
      .split(delimiter)
      .slice(1, -1)
      .every(cell => cell.startsWith(' '));
  return isPadded ? `${delimiter} ` : delimiter;
}

/** Papa Parse's own guess fails on title rows, decimal commas and single columns. */
export function detectDelimiter(text, newline) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [firstLine] = sample.split(newline, 1);
  // Below a lone "Name" header, commas are part of the names.
  const searchedText = isNameHeader(firstLine) ? firstLine : sample;
  const ratings = DELIMITERS.filter(delimiter =>
    searchedText.includes(delimiter),
  )
    .map(delimiter => rateDelimiter(sample, delimiter, newline))
    .filter(({ headerScore, splitRatio }) => headerScore || splitRatio > 0.5);
  const [bestRating] = orderBy(
    ratings,
    ['headerScore', 'splitRatio', 'cellCount'],
    ['desc', 'desc', 'desc'],
  );
  return bestRating
    ? includePadding(bestRating.delimiter, sample)
    : SINGLE_COLUMN_DELIMITER;
}
