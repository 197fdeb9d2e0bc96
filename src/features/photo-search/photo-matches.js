import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import { stemmer } from 'stemmer';
import { eng as englishStopWords } from 'stopword';

const MAX_MATCH_COUNT = 10;
const MIN_SCORE = 0.2;

// Words that descriptions use for any object.
const GENERIC_WORDS =
  'appears background color colored image item its looks no none object photo picture s shape shaped shows unknown used visible';

const STOP_WORDS = new Set([
  // "can" is also a kind of object.
  ...englishStopWords.filter(word => word !== 'can'),
  ...GENERIC_WORDS.split(' '),
]);

// Keeps markings such as "4.7k" and "1/4" in one piece.
const WORD_PATTERN = /[\p{L}\p{N}]+(?:[./]\d[\p{L}\p{N}]*)*/gu;

const getStem = memoize(stemmer);

function addTermCounts(termCounts, text) {
  const words = deburr(text).toLowerCase().match(WORD_PATTERN) ?? [];
  const terms = words.filter(word => !STOP_WORDS.has(word)).map(getStem);
  for (const term of new Set(terms)) {
    termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
  }
  return termCounts;
}

// An item's count for a term is the number of its photos that mention it.
function countTermsByItem(photos) {
  const termCountsByItem = new Map();
  for (const { itemId, descriptor } of photos) {
    const termCounts = termCountsByItem.get(itemId) ?? new Map();
    termCountsByItem.set(itemId, addTermCounts(termCounts, descriptor));
  }
  return termCountsByItem;
}

// Smoothed inverse document frequency, which stays positive with one item.
function createIdfFunction(termCountsByItem) {
  const itemCountByTerm = new Map();
  for (const termCounts of termCountsByItem.values()) {
    for (const term of termCounts.keys()) {
      itemCountByTerm.set(term, (itemCountByTerm.get(term) ?? 0) + 1);
    }
  }
  return term =>
    Math.log(1 + termCountsByItem.size / (itemCountByTerm.get(term) ?? 1));
}

function createUnitVector(termCounts, getIdf) {
  const weights = [...termCounts].map(([term, count]) => [
    term,
    count * getIdf(term),
  ]);
  const length = Math.hypot(...weights.map(([, weight]) => weight));
  return new Map(weights.map(([term, weight]) => [term, weight / length]));
}

function getDotProduct(first, second) {
  let product = 0;
  for (const [term, weight] of first) {
    product += weight * (second.get(term) ?? 0);
  }
  return product;
}

/** Ranks items by the IDF-weighted cosine of their pooled descriptors. */
export function rankPhotoMatches(description, photos) {
  const termCountsByItem = countTermsByItem(photos);
  const getIdf = createIdfFunction(termCountsByItem);
  const query = createUnitVector(addTermCounts(new Map(), description), getIdf);

  return [...termCountsByItem]
    .map(([itemId, termCounts]) => ({
      itemId,
      score: Math.min(
        1,
        getDotProduct(query, createUnitVector(termCounts, getIdf)),
      ),
    }))
    .filter(match => match.score > MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_MATCH_COUNT);
}
