import {
  matchDimension,
  matchIncompleteText,
  matchToken,
  matchTokenPair,
} from './term-matches.js';
import { isMeasurePair, joinTokens } from './terms.js';
import { tokenizeText } from './tokenizer.js';
import { completeUnitSpelling } from './units.js';

const TRAILING_UNIT_PATTERN = /[\d¼-¾] ?([a-z]+(?: [a-z]+)?)$/i;

/** One clause for each token. A match of two adjacent tokens satisfies the clauses of both. */
function createTokenClauses(vocabulary, tokens) {
  const pairMatches = tokens
    .slice(1)
    .map((token, index) => matchTokenPair(vocabulary, tokens[index], token));
  return tokens.map((token, index) => [
    ...matchToken(vocabulary, token),
    ...(pairMatches[index - 1] ?? []),
    ...(pairMatches[index] ?? []),
  ]);
}

/** The pairs of measures whose order matters: M3 × 10, 1/4-20. */
function listDimensionPairs(tokens, query) {
  return tokens
    .slice(1)
    .map((right, index) => [tokens[index], right])
    .filter(
      ([left, right]) =>
        isMeasurePair(left, right) &&
        (right.followsTimesSign || query.slice(left.end, right.start) === '-'),
    );
}

/** Reads every number as complete, so "m3x10" does not find M3 × 100. */
function planCompleteQuery(vocabulary, query) {
  const tokens = tokenizeText(query);
  return [
    ...createTokenClauses(vocabulary, tokens),
    ...listDimensionPairs(tokens, query).map(([left, right]) =>
      matchDimension(vocabulary, left, right),
    ),
  ];
}

/** Reads the last token as a prefix, so "m3x1" finds M3 × 10 and M3 × 12. */
function planIncompleteToken(vocabulary, query) {
  // The comma prevents the "p" of "10 p" (pan head) from being read as a unit.
  const tokens = tokenizeText(query.replace(/[ -](?!x$)([a-z]+)$/i, ', $1'));
  if (tokens.length === 0) {
    return [];
  }
  const clauses = createTokenClauses(vocabulary, tokens);
  const lastIndex = tokens.length - 1;
  const lastToken = tokens[lastIndex];
  clauses[lastIndex] = clauses[lastIndex].concat(
    matchIncompleteText(vocabulary, lastToken.text),
  );
  if (lastIndex > 0) {
    const pairText = joinTokens(tokens[lastIndex - 1], lastToken);
    const pairMatches = matchIncompleteText(vocabulary, pairText);
    clauses[lastIndex - 1] = clauses[lastIndex - 1].concat(pairMatches);
    clauses[lastIndex] = clauses[lastIndex].concat(pairMatches);
  }
  return [
    ...clauses,
    ...listDimensionPairs(tokens, query).map(([left, right]) =>
      matchIncompleteText(vocabulary, joinTokens(left, right)),
    ),
  ];
}

/** Completes a trailing unit, so "1k oh" finds what "1k ohm" finds. */
function planIncompleteUnit(vocabulary, query) {
  const unitPrefix = TRAILING_UNIT_PATTERN.exec(query)?.[1].replace(' ', '');
  const spelling = unitPrefix && completeUnitSpelling(unitPrefix.toLowerCase());
  return spelling
    ? planCompleteQuery(vocabulary, query + spelling.slice(unitPrefix.length))
    : [];
}

/** Reads "1m" and "1m ohm" as 1 MΩ, since queries are usually typed in lower case. */
function planMegohms(vocabulary, query) {
  const megohmQuery = query.replace(/(\d ?)m(?=(?:ohms?)?(?: |$))/, '$1M');
  return megohmQuery === query
    ? []
    : planCompleteQuery(vocabulary, megohmQuery);
}

/**
 * The readings of a query, strictest first. Each returns clauses: a clause is a
 * list of matches, and a document must contain one match of every clause.
 */
export const QUERY_PLANNERS = [
  planCompleteQuery,
  planMegohms,
  planIncompleteToken,
  planIncompleteUnit,
];
