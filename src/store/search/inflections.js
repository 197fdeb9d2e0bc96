// Singular and plural endings of English nouns.
const ENDING_PAIRS = [
  ['', 's'],
  ['s', 'ses'],
  ['x', 'xes'],
  ['o', 'oes'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['y', 'ies'],
  ['f', 'ves'],
  ['fe', 'ves'],
  ['foot', 'feet'],
  ['tooth', 'teeth'],
  ['mouse', 'mice'],
];

const MIN_WORD_LENGTH = 2;

function replaceEnding(word, ending, replacement) {
  return word.endsWith(ending)
    ? [word.slice(0, word.length - ending.length) + replacement]
    : [];
}

/** Returns `word` with its candidate singular and plural forms. A candidate need not be a real word. */
export function listInflections(word) {
  if (word.length < MIN_WORD_LENGTH) {
    return [word];
  }
  const candidates = ENDING_PAIRS.flatMap(([singular, plural]) => [
    ...replaceEnding(word, singular, plural),
    ...replaceEnding(word, plural, singular),
  ]);
  return [
    word,
    ...candidates.filter(({ length }) => length >= MIN_WORD_LENGTH),
  ];
}
