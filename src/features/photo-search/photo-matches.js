import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import without from 'lodash/without.js';
import { stemmer } from 'stemmer';
import { eng as englishStopWords } from 'stopword';

const MAX_MATCH_COUNT = 10;
const MIN_SCORE = 0.2;

// The plurals whose Porter stem differs from that of their singular.
const SINGULAR_BY_PLURAL = new Map([
  ['dies', 'die'],
  ['feet', 'foot'],
  ['flies', 'fly'],
  ['halves', 'half'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['lenses', 'lens'],
  ['mice', 'mouse'],
  ['shelves', 'shelf'],
  ['teeth', 'tooth'],
  ['ties', 'tie'],
]);

const getStem = memoize(word => stemmer(SINGULAR_BY_PLURAL.get(word) ?? word));

// Words that descriptions use for any object.
const GENERIC_WORDS =
  'appear background color colour image item look no none object photo picture s shape show unknown use visible';

// "can" is also a kind of object.
const STOP_STEMS = new Set(
  [...without(englishStopWords, 'can'), ...GENERIC_WORDS.split(' ')].map(
    getStem,
  ),
);

// Keeps markings such as "4.7k" and "1/4" in one piece.
const WORD_PATTERN = /[\p{L}\p{N}]+(?:[./]\d[\p{L}\p{N}]*)*/gu;

function extractTerms(text) {
  const words = deburr(text).toLowerCase().match(WORD_PATTERN) ?? [];
  return new Set(words.map(getStem).filter(stem => !STOP_STEMS.has(stem)));
}

function incrementCounts(counts, terms) {
  for (const term of terms) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

// An item's count for a term is the number of its photos that mention it.
function countTermsByItem(photos) {
  const termCountsByItem = new Map();
  for (const { itemId, descriptor } of photos) {
    const termCounts = termCountsByItem.get(itemId) ?? new Map();
    termCountsByItem.set(
      itemId,
      incrementCounts(termCounts, extractTerms(descriptor)),
    );
  }
  return termCountsByItem;
}

// Smoothed inverse document frequency, which stays positive with one item.
function createIdfFunction(termCountsByItem) {
  const itemCountByTerm = new Map();
  for (const termCounts of termCountsByItem.values()) {
    incrementCounts(itemCountByTerm, termCounts.keys());
  }
  return term =>
    Math.log(1 + termCountsByItem.size / (itemCountByTerm.get(term) ?? 1));
}

function getDotProduct(firstCounts, secondCounts, getIdf) {
  let product = 0;
  firstCounts.forEach((count, term) => {
    if (secondCounts.has(term)) {
      product += count * secondCounts.get(term) * getIdf(term) ** 2;
    }
  });
  return product;
}

/** Ranks items by the IDF-weighted cosine of their pooled descriptors. */
export function rankPhotoMatches(description, photos) {
  const termCountsByItem = countTermsByItem(photos);
  const getIdf = createIdfFunction(termCountsByItem);
  const getNorm = counts => Math.sqrt(getDotProduct(counts, counts, getIdf));
  const queryCounts = incrementCounts(new Map(), extractTerms(description));
  const queryNorm = getNorm(queryCounts);

  function getCosine(termCounts) {
    const product = getDotProduct(queryCounts, termCounts, getIdf);
    // Rounding can put the cosine of equal vectors just above 1.
    return product && Math.min(1, product / queryNorm / getNorm(termCounts));
  }

  return [...termCountsByItem]
    .map(([itemId, termCounts]) => ({ itemId, score: getCosine(termCounts) }))
    .filter(match => match.score > MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_MATCH_COUNT);
}
