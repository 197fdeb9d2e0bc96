import SearchableMap from 'minisearch/SearchableMap';
import { TERM_TYPES, visitTerms } from './terms.js';
import { tokenizeText } from './tokenizer.js';

/** Maps each term to its postings, and keeps the words in a radix tree for prefix and fuzzy lookup. */
export function createVocabulary() {
  return {
    dictionaries: Object.fromEntries(TERM_TYPES.map(type => [type, new Map()])),
    wordTree: new SearchableMap(),
    postingListsByText: new Map(),
  };
}

/** Adds `posting` for each occurrence of a term in `tokens` and returns those terms' posting lists. */
export function addTokens(vocabulary, tokens, posting) {
  const { dictionaries, wordTree } = vocabulary;
  const postingLists = [];
  visitTerms(tokens, (type, text) => {
    let postings = dictionaries[type].get(text);
    if (postings) {
      postings.push(posting);
    } else {
      postings = [posting];
      dictionaries[type].set(text, postings);
      if (type === 'word') {
        wordTree.set(text, text);
      }
    }
    postingLists.push(postings);
  });
  return postingLists;
}

/** Like addTokens, but tokenizes each distinct `text` once: many items share a brand, category or drawer label. */
export function addText(vocabulary, text, posting) {
  const postingLists = vocabulary.postingListsByText.get(text);
  if (postingLists) {
    postingLists.forEach(postings => postings.push(posting));
  } else {
    vocabulary.postingListsByText.set(
      text,
      addTokens(vocabulary, tokenizeText(text), posting),
    );
  }
}

function deleteTerm(vocabulary, type, text) {
  vocabulary.dictionaries[type].delete(text);
  vocabulary.postingListsByText.clear();
  if (type === 'word') {
    vocabulary.wordTree.delete(text);
  }
}

export function removeText(vocabulary, text, posting) {
  visitTerms(tokenizeText(text), (type, termText) => {
    const postings = getPostings(vocabulary, type, termText);
    postings.splice(postings.indexOf(posting), 1);
    if (postings.length === 0) {
      deleteTerm(vocabulary, type, termText);
    }
  });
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
