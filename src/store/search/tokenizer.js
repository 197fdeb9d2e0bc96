import { foldText, NON_ASCII_PATTERN } from '#domain/text';
import { isStandaloneMeasure, matchAt, readMeasure } from './measures.js';

// Each replacement has the length of its match, so token offsets refer to the original text.
const SYMBOL_REPLACEMENTS = [
  [/[\u00b5\u03bc](?![α-ωά-ώ])/g, 'u'],
  [/\u2126|(?<=[\dkm] ?)ω/g, 'Ω'],
  [/[“”„″]/g, '"'],
  [/[‘’′]/g, "'"],
  [/[×✕]/g, '*'],
  [/[‐-―−]/g, '-'],
  [/⁄/g, '/'],
  [/[^\S\n]/g, ' '],
  [/[øØ](?= ?\d)/g, '⌀'],
];

const RUN_PATTERN =
  /([a-zA-Z]+)(?= |$)|(?:#|(?<![\p{L}\d.])\.)(?=\d)|(?:\d\.\d|[\p{L}\p{M}\p{N}])+|[\u{1f300}-\u{1faff}]/gu;
// No measure begins like this, which spares trying each number format.
const PART_NUMBER_PATTERN = /^(?:[a-z]{2}|0\d\d|\d{8})/i;
const TIMES_SIGN_PATTERN = / *[x*] *(?=\.?\d|[¼-¾⅓-⅞]|$)/iy;
// The X of a capacitor's class or dielectric is not a times sign: 275V X2, 1206 X7R.
const CAPACITOR_CLASS_PATTERN = /(?<=[fv%]) x\d| x\d[rst]\b/iy;

function normalizeSymbols(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text;
  }
  return SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function readToken(text, runMatch, followsTimesSign) {
  const start = runMatch.index;
  const end = start + runMatch[0].length;
  const asciiWord = runMatch[1]?.toLowerCase();
  // A lone "m" may begin a thread size: M 6 × 50.
  if (asciiWord && asciiWord !== 'm') {
    return { type: 'word', text: asciiWord, start, end };
  }
  const measure =
    !PART_NUMBER_PATTERN.test(runMatch[0]) && readMeasure(text, start);
  if (measure && (followsTimesSign || isStandaloneMeasure(text, measure))) {
    return measure;
  }
  const foldedText = foldText(runMatch[0]);
  const type = /\d/.test(foldedText) ? 'code' : 'word';
  return { type, text: foldedText, start, end };
}

/** The length of the times sign after `token` with its spaces, or 0. */
function getTimesSignLength(text, token) {
  const match =
    token.type === 'measure' && matchAt(TIMES_SIGN_PATTERN, text, token.end);
  return match && !matchAt(CAPACITOR_CLASS_PATTERN, text, token.end)
    ? match[0].length
    : 0;
}

/**
 * Splits text into tokens `{ type, text, start, end }` of three types:
 * a word ("screw"), a code ("NE555P", "0805") or a measure ("M3", "4k7", "1-1/4 in").
 */
export function tokenizeText(originalText) {
  const text = normalizeSymbols(originalText);
  const tokens = [];
  let timesSignLength = 0;
  let runMatch = matchAt(RUN_PATTERN, text, 0);
  while (runMatch) {
    const token = readToken(text, runMatch, timesSignLength > 0);
    token.followsTimesSign = timesSignLength > 0 && token.type === 'measure';
    token.followsHyphen =
      text.charAt(token.start - 1) === '-' &&
      tokens.at(-1)?.end === token.start - 1;
    // The sign before a part number (#1234) is not a token.
    if (token.text !== '#' && token.text !== '.') {
      tokens.push(token);
    }
    timesSignLength = getTimesSignLength(text, token);
    runMatch = matchAt(RUN_PATTERN, text, token.end + timesSignLength);
  }
  return tokens;
}
