import { createSortKey } from '#domain/text';
import { listSecondaryFields, NAME_WEIGHT } from './document-fields.js';
import { createPosting } from './postings.js';
import { QUERY_PLANNERS } from './query-plans.js';
import { getSpecificity, rankDocuments } from './ranking.js';
import { tokenizeText } from './tokenizer.js';
import {
  addText,
  addTokens,
  createVocabulary,
  removeText,
} from './vocabulary.js';

function findSortedIndex({ sortedSlots, entriesBySlot }, sortKey) {
  let lowIndex = 0;
  let highIndex = sortedSlots.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (entriesBySlot[sortedSlots[middleIndex]].sortKey <= sortKey) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function getDocument(index, id) {
  return index.entriesById.get(id)?.searchDocument;
}

/** Every document's id, in natural name order. */
export function listDocumentIds(index) {
  return index.sortedSlots.map(slot => index.entriesBySlot[slot].id);
}

export function removeDocument(index, id) {
  const entry = index.entriesById.get(id);
  if (!entry) {
    return;
  }
  const { searchDocument, slot } = entry;
  [
    { text: searchDocument.name, weight: NAME_WEIGHT },
    ...listSecondaryFields(searchDocument),
  ].forEach(({ text, weight }) =>
    removeText(index.vocabulary, text, createPosting(slot, weight)),
  );
  index.entriesById.delete(id);
  index.entriesBySlot[slot] = null;
  index.sortedSlots.splice(index.sortedSlots.indexOf(slot), 1);
  index.freeSlots.push(slot);
}

/** Adds `searchDocument`, replacing any document with the same id. */
export function setDocument(index, searchDocument) {
  const { id, name } = searchDocument;
  removeDocument(index, id);
  const nameTokens = tokenizeText(name);
  const slot = index.freeSlots.pop() ?? index.entriesBySlot.length;
  const entry = {
    id,
    searchDocument,
    slot,
    sortKey: createSortKey(name),
    initial: name.charAt(0).toLowerCase(),
    specificity: getSpecificity(nameTokens),
  };
  addTokens(index.vocabulary, nameTokens, createPosting(slot, NAME_WEIGHT));
  listSecondaryFields(searchDocument).forEach(({ text, weight }) =>
    addText(index.vocabulary, text, createPosting(slot, weight)),
  );
  index.entriesById.set(id, entry);
  index.entriesBySlot[slot] = entry;
  index.sortedSlots.splice(findSortedIndex(index, entry.sortKey), 0, slot);
}

/** A document is `{ id, name, brand?, categoryName?, notes?, barcode?, customFields?, drawerLabels? }`. */
export function createSearchIndex(documents) {
  const index = {
    vocabulary: createVocabulary(),
    entriesById: new Map(),
    // A slot is a document's array index in postings and scores.
    entriesBySlot: [],
    sortedSlots: [],
    freeSlots: [],
  };
  documents.forEach(searchDocument => setDocument(index, searchDocument));
  return index;
}

/**
 * Returns the matching `ids`, best first, and the `matches` that select the text
 * to highlight. It uses the strictest reading of the query that finds an id
 * accepted by `isVisible`, or else the strictest that finds any.
 */
export function runQuery(index, untrimmedQuery, isVisible = () => true) {
  const query = untrimmedQuery.trim().replace(/\s+/g, ' ');
  let hiddenResult = null;
  for (const planQuery of QUERY_PLANNERS) {
    const clauses = planQuery(index.vocabulary, query);
    const ids = rankDocuments(index, clauses, query);
    if (ids.length > 0) {
      const result = { ids, matches: clauses.flat() };
      if (ids.some(isVisible)) {
        return result;
      }
      hiddenResult ??= result;
    }
  }
  return hiddenResult ?? { ids: [], matches: [] };
}

/** Returns `[{ id }]`, best first. */
export function searchItems(index, query) {
  return runQuery(index, query).ids.map(id => ({ id }));
}
