import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { listSecondaryFields, NAME_WEIGHT } from './document-fields.js';
import { createPosting } from './postings.js';
import { QUERY_PLANNERS } from './query-plans.js';
import { getSpecificity, rankEntries } from './ranking.js';
import { visitTerms } from './terms.js';
import { tokenizeText } from './tokenizer.js';
import { addPosting, createVocabulary, removePosting } from './vocabulary.js';

// Padded digits give natural order (A2 before A10) without Intl.Collator, which on Android calls Java for each comparison.
function createSortKey(name) {
  return name.toLowerCase().replace(/\d+/g, digits => digits.padStart(8, '0'));
}

function updatePostings(index, entry, nameTokens, updatePosting) {
  const updateField = (tokens, weight) => {
    const posting = createPosting(entry.slot, weight);
    visitTerms(tokens, (type, text) =>
      updatePosting(index.vocabulary, type, text, posting),
    );
  };
  updateField(nameTokens, NAME_WEIGHT);
  listSecondaryFields(entry.searchDocument).forEach(({ text, weight }) =>
    updateField(tokenizeText(text), weight),
  );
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
  const nameTokens = tokenizeText(entry.searchDocument.name);
  updatePostings(index, entry, nameTokens, removePosting);
  index.entriesById.delete(id);
  index.sortedEntries.splice(index.sortedEntries.indexOf(entry), 1);
  index.freeSlots.push(entry.slot);
}

/** Adds `searchDocument`, replacing any document with the same id. */
export function setDocument(index, searchDocument) {
  const { id, name } = searchDocument;
  removeDocument(index, id);
  const nameTokens = tokenizeText(name);
  const entry = {
    id,
    searchDocument,
    slot: index.freeSlots.pop() ?? index.slotCount++,
    sortKey: createSortKey(name),
    initial: name.charAt(0).toLowerCase(),
    specificity: getSpecificity(nameTokens),
  };
  updatePostings(index, entry, nameTokens, addPosting);
  index.entriesById.set(id, entry);
  const sortedIndex = sortedLastIndexBy(index.sortedEntries, entry, 'sortKey');
  index.sortedEntries.splice(sortedIndex, 0, entry);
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

/** Returns the matching `ids`, best first, and the `matches` that select the text to highlight. */
export function runQuery(index, untrimmedQuery) {
  const query = untrimmedQuery.trim().replace(/\s+/g, ' ');
  for (const planQuery of QUERY_PLANNERS) {
    const clauses = planQuery(index.vocabulary, query);
    const entries = rankEntries(index, clauses, query);
    if (entries.length > 0) {
      return { ids: entries.map(entry => entry.id), matches: clauses.flat() };
    }
  }
  return { ids: [], matches: [] };
}

/** Returns `[{ id }]`, best first. */
export function searchItems(index, query) {
  return runQuery(index, query).ids.map(id => ({ id }));
}
