import sumBy from 'lodash/sumBy.js';
import { scorePostings } from './postings.js';
import { getPostings } from './vocabulary.js';

// Exceeds every tie-break penalty: a name of 120 characters has at most 120 tokens.
const SCORE_MULTIPLIER = 1000;

function scoreClause(index, matches) {
  const scoresBySlot = new Uint8Array(index.entriesBySlot.length);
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

// A bucket sort: a one-letter query matches thousands of documents but has few distinct ranks.
function sortByRank(slots, getRank) {
  const slotsByRank = new Map();
  slots.forEach(slot => {
    const rank = getRank(slot);
    const bucket = slotsByRank.get(rank);
    if (bucket) {
      bucket.push(slot);
    } else {
      slotsByRank.set(rank, [slot]);
    }
  });
  const ranks = [...slotsByRank.keys()].sort((left, right) => right - left);
  return [].concat(...ranks.map(rank => slotsByRank.get(rank)));
}

/** The ids of the documents that satisfy every clause, best first. Equal ranks keep natural name order. */
export function rankDocuments(index, clauses, query) {
  if (clauses.length === 0 || clauses.some(matches => matches.length === 0)) {
    return [];
  }
  const { entriesBySlot } = index;
  const totalScores = new Uint16Array(entriesBySlot.length);
  let slots = index.sortedSlots;
  for (const matches of clauses) {
    const scoresBySlot = scoreClause(index, matches);
    slots = slots.filter(slot => scoresBySlot[slot] > 0);
    slots.forEach(slot => {
      totalScores[slot] += scoresBySlot[slot];
    });
  }
  const queryInitial = query.charAt(0).toLowerCase();
  const getRank = slot =>
    totalScores[slot] * SCORE_MULTIPLIER -
    getPenalty(entriesBySlot[slot], queryInitial);
  return sortByRank(slots, getRank).map(slot => entriesBySlot[slot].id);
}
