import { distance } from 'fastest-levenshtein';
import { listInflections } from './inflections.js';
import { findWordsByDistance, findWordsByPrefix } from './vocabulary.js';

// Minimum word lengths. Shorter words are too close to each other: nut and cut, bolt and belt.
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_PREFIX_EDIT = 5;
const MIN_LENGTH_FOR_VARIANTS = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
}

// Levenshtein distance counts a transposition as two edits, so transpositions are looked up directly.
function findSingleEdits(vocabulary, word) {
  return listInflections(word)
    .filter(
      ({ length }) =>
        length >= MIN_LENGTH_FOR_ONE_EDIT && length <= word.length,
    )
    .flatMap(form => [
      ...findWordsByDistance(vocabulary, form, 1),
      ...listTranspositions(form).flatMap(transposition =>
        findWordsByPrefix(vocabulary, transposition),
      ),
    ]);
}

function findPrefixEdits(vocabulary, word) {
  if (word.length < MIN_LENGTH_FOR_PREFIX_EDIT) {
    return [];
  }
  const prefixLengths = [word.length - 1, word.length, word.length + 1].filter(
    length => length >= MIN_LENGTH_FOR_PREFIX_EDIT,
  );
  return findWordsByPrefix(vocabulary, word.slice(0, 2)).filter(candidate =>
    prefixLengths.some(
      length => distance(word, candidate.slice(0, length)) === 1,
    ),
  );
}

/** The indexed words that `word`, which is not indexed itself, may be a misspelling of. */
export function findCorrections(vocabulary, word) {
  const corrections = [
    ...findSingleEdits(vocabulary, word),
    ...findPrefixEdits(vocabulary, word),
  ];
  return corrections.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_EDITS
    ? findWordsByDistance(vocabulary, word, 2)
    : corrections;
}

/** Other spellings of an indexed `word`: "adaptor" for "adapter", or a typo in an item's name. */
export function findVariants(vocabulary, word) {
  return word.length >= MIN_LENGTH_FOR_VARIANTS
    ? findWordsByDistance(vocabulary, word, 1)
    : [];
}
