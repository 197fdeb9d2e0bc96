import sumBy from 'lodash/sumBy.js';
import { scorePostings } from './postings.js';
import { getPostings } from './vocabulary.js';

// Exceeds every tie-break penalty: a name of 120 characters has at most 120 tokens.
const SCORE_MULTIPLIER = 1000;

function scoreClause(index, matches) {
  const scoresBySlot = new Uint8Array(index.slotCount);
  matches.forEach(({ type, text, quality }) => {
    const postings = getPostings(index.vocabulary, type, text);
    scorePostings(postings, quality, scoresBySlot);
  });
  return scoresBySlot;
}

/** How narrow a name is. A size or part number narrows it more than a word does. */
export function getSpecificity(nameTokens) {
  return sumBy(nameTokens, token => (token.type === 'word' ? 2 : 3));
}

/** Between equal scores, prefers the more general name, then the name that begins as the query does. */
function getPenalty(entry, queryInitial) {
  return 2 * entry.specificity + (entry.initial === queryInitial ? 0 : 1);
}

// A bucket sort: a one-letter query matches thousands of entries but has few distinct ranks.
function sortByRank(entries, getRank) {
  const entriesByRank = new Map();
  entries.forEach(entry => {
    const rank = getRank(entry);
    const bucket = entriesByRank.get(rank);
    if (bucket) {
      bucket.push(entry);
    } else {
      entriesByRank.set(rank, [entry]);
    }
  });
  const ranks = [...entriesByRank.keys()].sort((left, right) => right - left);
  return [].concat(...ranks.map(rank => entriesByRank.get(rank)));
}

/** The entries that satisfy every clause, best first. Equal ranks keep natural name order. */
export function rankEntries(index, clauses, query) {
  if (clauses.length === 0 || clauses.some(matches => matches.length === 0)) {
    return [];
  }
  const totalScores = new Uint16Array(index.slotCount);
  let entries = index.sortedEntries;
  for (const matches of clauses) {
    const scoresBySlot = scoreClause(index, matches);
    entries = entries.filter(entry => scoresBySlot[entry.slot] > 0);
    entries.forEach(({ slot }) => {
      totalScores[slot] += scoresBySlot[slot];
    });
  }
  const queryInitial = query.charAt(0).toLowerCase();
  return sortByRank(
    entries,
    entry =>
      totalScores[entry.slot] * SCORE_MULTIPLIER -
      getPenalty(entry, queryInitial),
  );
}
