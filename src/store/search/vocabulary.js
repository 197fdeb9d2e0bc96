import SearchableMap from 'minisearch/SearchableMap';
import { TERM_TYPES } from './terms.js';

/** Maps each term to its postings, and keeps the words in a radix tree for prefix and fuzzy lookup. */
export function createVocabulary() {
  return {
    dictionaries: Object.fromEntries(TERM_TYPES.map(type => [type, new Map()])),
    wordTree: new SearchableMap(),
  };
}

export function addPosting(vocabulary, type, text, posting) {
  const postings = vocabulary.dictionaries[type].get(text);
  if (!postings) {
    vocabulary.dictionaries[type].set(text, [posting]);
    if (type === 'word') {
      vocabulary.wordTree.set(text, text);
    }
  } else if (postings[postings.length - 1] !== posting) {
    postings.push(posting);
  }
}

export function removePosting(vocabulary, type, text, posting) {
  const postings = getPostings(vocabulary, type, text);
  const index = postings.indexOf(posting);
  if (index === -1) {
    return;
  }
  postings.splice(index, 1);
  if (postings.length === 0) {
    vocabulary.dictionaries[type].delete(text);
    if (type === 'word') {
      vocabulary.wordTree.delete(text);
    }
  }
}

export function getPostings(vocabulary, type, text) {
  return vocabulary.dictionaries[type].get(text) ?? [];
}

export function hasTerm(vocabulary, type, text) {
  return vocabulary.dictionaries[type].has(text);
}

export function filterTerms(vocabulary, type, predicate) {
  return Array.from(vocabulary.dictionaries[type].keys()).filter(predicate);
}

export function findWordsByPrefix(vocabulary, prefix) {
  return Array.from(vocabulary.wordTree.atPrefix(prefix).values());
}

export function findWordsByDistance(vocabulary, word, maxEditDistance) {
  return Array.from(vocabulary.wordTree.fuzzyGet(word, maxEditDistance).keys());
}
