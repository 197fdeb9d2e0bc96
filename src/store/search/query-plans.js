import {
  capitalizeMegohms,
  completeTrailingUnit,
  removePackageSuffix,
  removeStopWords,
  replaceSpelledSizes,
  splitJoinedTerms,
} from './query-rewrites.js';
import {
  matchDimension,
  matchIncompleteText,
  matchToken,
  matchTokenPair,
} from './term-matches.js';
import { isMeasurePair, joinTokens } from './terms.js';
import { tokenizeText } from './tokenizer.js';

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
function listDimensionPairs(tokens) {
  return tokens
    .slice(1)
    .map((right, index) => [tokens[index], right])
    .filter(
      ([left, right]) =>
        isMeasurePair(left, right) &&
        (right.followsTimesSign || right.followsHyphen),
    );
}

/** Reads every number as complete, so "m3x10" does not find M3 × 100. */
function planCompleteQuery(vocabulary, query) {
  const tokens = tokenizeText(query);
  return [
    ...createTokenClauses(vocabulary, tokens),
    ...listDimensionPairs(tokens).map(([left, right]) =>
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
    ...listDimensionPairs(tokens).map(([left, right]) =>
      matchIncompleteText(vocabulary, joinTokens(left, right)),
    ),
  ];
}

/** Returns a planner for the query as `rewriteQuery` changes it, if it does. */
function createRewritePlanner(rewriteQuery) {
  return (vocabulary, query) => {
    const rewrittenQuery = rewriteQuery(query, vocabulary);
    return rewrittenQuery === query
      ? []
      : planCompleteQuery(vocabulary, rewrittenQuery);
  };
}

/**
 * The readings of a query, strictest first. Each returns clauses: a clause is a
 * list of matches, and a document must contain one match of every clause.
 */
export const QUERY_PLANNERS = [
  planCompleteQuery,
  createRewritePlanner(capitalizeMegohms),
  planIncompleteToken,
  createRewritePlanner(completeTrailingUnit),
  createRewritePlanner(removeStopWords),
  createRewritePlanner(replaceSpelledSizes),
  createRewritePlanner(removePackageSuffix),
  createRewritePlanner(splitJoinedTerms),
];
