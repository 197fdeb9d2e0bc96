import { listSecondaryFields, NAME_WEIGHT } from './document-fields.js';
import { createPosting } from './postings.js';
import { QUERY_PLANNERS } from './query-plans.js';
import { getSpecificity, rankEntries } from './ranking.js';
import { tokenizeText } from './tokenizer.js';
import {
  addText,
  addTokens,
  createVocabulary,
  removeText,
} from './vocabulary.js';

// Padded digits give natural order (A2 before A10) without Intl.Collator, which on Android calls Java for each comparison.
function createSortKey(name) {
  return name.toLowerCase().replace(/\d+/g, digits => digits.padStart(8, '0'));
}

function insertEntry(sortedEntries, entry) {
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedEntries[middleIndex].sortKey <= entry.sortKey) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  sortedEntries.splice(lowIndex, 0, entry);
}

export function getDocument(index, id) {
  return index.entriesById.get(id)?.searchDocument;
}

/** Every document's id, in natural name order. */
export function listDocumentIds(index) {
  return index.sortedEntries.map(entry => entry.id);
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
  index.sortedEntries.splice(index.sortedEntries.indexOf(entry), 1);
  index.freeSlots.push(slot);
}

/** Adds `searchDocument`, replacing any document with the same id. */
export function setDocument(index, searchDocument) {
  const { id, name } = searchDocument;
  removeDocument(index, id);
  const nameTokens = tokenizeText(name);
  const slot = index.freeSlots.pop() ?? index.slotCount++;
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
  insertEntry(index.sortedEntries, entry);
}

/** A document is `{ id, name, brand?, categoryName?, notes?, barcode?, customFields?, drawerLabels? }`. */
export function createSearchIndex(documents) {
  const index = {
    vocabulary: createVocabulary(),
    entriesById: new Map(),
    sortedEntries: [],
    slotCount: 0,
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
    const ids = rankEntries(index, clauses, query).map(entry => entry.id);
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
