import escapeRegExp from 'lodash/escapeRegExp.js';
import { listInflections } from './inflections.js';
import { formatDimension, listQueryValues } from './measure-terms.js';
import { listCodeVariants, listWordVariants } from './term-variants.js';
import { isMeasurePair, joinTokens } from './terms.js';
import { findCorrections, findVariants } from './typos.js';
import { findUnits, formatQuantity } from './units.js';
import { filterTerms, findWordsByPrefix, hasTerm } from './vocabulary.js';

// Each function here returns matches: `{ type, text, quality }` for the indexed terms that fit.
const QUALITY = { phrase: 10, exact: 8, prefix: 5, infix: 5, typo: 3 };

const MIN_CODE_INFIX_LENGTH = 3;
// "driver" finds "screwdriver", but "male" does not find "female".
const MIN_WORD_INFIX_LENGTH = 5;
const MIN_WORD_INFIX_OFFSET = 4;
const UNSPACED_SCRIPT_PATTERN = /[\u0e01-\u0e30\u3040-\u9fff]/;
// AA is a size of its own, not the beginning of AAA.
const BATTERY_SIZE_PATTERN = /^a{2,}$/;
// Any index that is not inside a number.
const NUMBER_BOUNDARY = String.raw`(?:(?<![\d.])|(?!\d))`;
const UNIT_BOUNDARY = '(?![a-z])';
const [OHM] = findUnits('ohm');

function createMatches(type, texts, quality) {
  return texts.map(text => ({ type, text, quality }));
}

function matchExactly(vocabulary, type, texts, quality = QUALITY.exact) {
  const indexedTexts = texts.filter(text => hasTerm(vocabulary, type, text));
  return createMatches(type, indexedTexts, quality);
}

function matchWordStart(vocabulary, word) {
  const completions = BATTERY_SIZE_PATTERN.test(word)
    ? []
    : findWordsByPrefix(vocabulary, word);
  return [
    ...matchExactly(vocabulary, 'word', listWordVariants(word)),
    ...createMatches('word', completions, QUALITY.prefix),
  ];
}

function matchWordInfix(vocabulary, word) {
  const isUnspaced = UNSPACED_SCRIPT_PATTERN.test(word);
  if (!isUnspaced && word.length < MIN_WORD_INFIX_LENGTH) {
    return [];
  }
  const offset = isUnspaced ? 1 : MIN_WORD_INFIX_OFFSET;
  const words = filterTerms(vocabulary, 'word', term =>
    term.includes(word, offset),
  );
  return createMatches('word', words, QUALITY.infix);
}

function matchWord(vocabulary, word) {
  const matches = [
    ...matchWordStart(vocabulary, word),
    ...matchExactly(vocabulary, 'spelling', listInflections(word)),
    ...matchWordInfix(vocabulary, word),
  ];
  const similarWords =
    matches.length > 0
      ? findVariants(vocabulary, word)
      : findCorrections(vocabulary, word);
  return [...matches, ...createMatches('word', similarWords, QUALITY.typo)];
}

/** Matches the codes that contain `text` between two boundary patterns. */
function matchCodeInfix(vocabulary, text, startBoundary, endBoundary) {
  const pattern = new RegExp(startBoundary + escapeRegExp(text) + endBoundary);
  // includes() rejects most codes faster than the pattern does.
  const codes = filterTerms(
    vocabulary,
    'code',
    code => code.includes(text) && pattern.test(code),
  );
  return createMatches('code', codes, QUALITY.infix);
}

function matchCodePart(vocabulary, text) {
  const startBoundary =
    text.length < MIN_CODE_INFIX_LENGTH ? '^' : NUMBER_BOUNDARY;
  return matchCodeInfix(vocabulary, text, startBoundary, NUMBER_BOUNDARY);
}

function matchCode(vocabulary, code) {
  const variants = listCodeVariants(code);
  return [
    ...matchExactly(vocabulary, 'code', variants),
    ...matchExactly(vocabulary, 'spelling', variants),
    ...matchCodePart(vocabulary, code),
  ];
}

function matchMeasure(vocabulary, measure) {
  const { text, notation, units, value } = measure;
  const matches = matchExactly(vocabulary, 'value', listQueryValues(measure));
  // A resistance is often written without a unit: 4700 finds 4.7k.
  if (notation === 'decimal' && units.length === 0) {
    const resistance = formatQuantity(value, OHM);
    matches.push(
      ...matchExactly(vocabulary, 'value', [resistance], QUALITY.infix),
    );
  }
  // "555" and "328p" read as measures, but also occur in NE555P and ATmega328P.
  if (text.length >= MIN_CODE_INFIX_LENGTH) {
    const endBoundary = measure.unitText ? UNIT_BOUNDARY : NUMBER_BOUNDARY;
    return matches.concat(
      matchCodeInfix(vocabulary, text, NUMBER_BOUNDARY, endBoundary),
    );
  }
  return matches;
}

export function matchToken(vocabulary, token) {
  if (token.type === 'measure') {
    return matchMeasure(vocabulary, token);
  }
  return token.type === 'code'
    ? matchCode(vocabulary, token.text)
    : matchWord(vocabulary, token.text);
}

/** Matches two query tokens as a phrase or as one term: "heat shrink", "cr 2032". */
export function matchTokenPair(vocabulary, left, right) {
  // The "2n" of the part number "2n 2222" reads as a measure.
  if (isMeasurePair(left, right) && left.unitText === 'n') {
    return matchCode(vocabulary, left.text + right.text);
  }
  // joinTokens omits the units of these pairs, so its text cannot stand in for them.
  if (isMeasurePair(left, right) || right.hasDetachedUnit) {
    return [];
  }
  const text = joinTokens(left, right);
  const phrases = matchExactly(
    vocabulary,
    'spelling',
    listInflections(text),
    QUALITY.phrase,
  );
  if (left.type === 'word' && right.type === 'word') {
    return [...phrases, ...matchWordStart(vocabulary, text)];
  }
  return [...phrases, ...matchCode(vocabulary, text)];
}

export function matchDimension(vocabulary, left, right) {
  return matchExactly(vocabulary, 'value', [formatDimension(left, right)]);
}

/** Matches `text` as the beginning of a number, code or compound that is still being typed. */
export function matchIncompleteText(vocabulary, text) {
  const spellings = filterTerms(vocabulary, 'spelling', spelling =>
    spelling.startsWith(text),
  );
  const startBoundary = text.length === 1 ? '^' : NUMBER_BOUNDARY;
  return [
    ...createMatches('spelling', spellings, QUALITY.prefix),
    ...matchCodeInfix(vocabulary, text, startBoundary, ''),
  ];
}
