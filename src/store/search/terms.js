import {
  formatDimension,
  isLength,
  listIndexedValues,
  listSpellings,
} from './measure-terms.js';

/**
 * The index has one dictionary for each type of term:
 * - word: "screw"
 * - code: "ne555p"
 * - value: a number, quantity or dimension in canonical form
 * - spelling: a measure as typed, or two adjacent tokens joined ("heatshrink")
 */
export const TERM_TYPES = ['word', 'code', 'value', 'spelling'];

const CODE_WORDS_PATTERN = /^[^\d.]+|[^\d.]{3,}|[^\d.]{2}$/g;
const COUNTED_WORD_PATTERN = /^([\d.]+)\D{2,}$|^\D{3,}([\d.]+)$/;

export function isMeasurePair(left, right) {
  return left.type === 'measure' && right.type === 'measure';
}

/** Joins adjacent tokens. A hyphen keeps two numbers apart. */
export function joinTokens(left, right) {
  if (isMeasurePair(left, right)) {
    return `${left.numberText}-${right.numberText}`;
  }
  const rightText = right.hasDetachedUnit ? right.numberText : right.text;
  const joinsDigits =
    left.type !== 'word' && /\d$/.test(left.text) && /^\d/.test(rightText);
  return left.text + (joinsDigits ? '-' : '') + rightText;
}

function visitCodeTerms(token, visit) {
  visit('code', token.text, token, token);
  token.text
    .match(CODE_WORDS_PATTERN)
    ?.forEach(word => visit('word', word, token, token));
  // The number in "4pin" or "AWG22" also stands alone.
  const match = COUNTED_WORD_PATTERN.exec(token.text);
  if (match) {
    visit('value', match[1] ?? match[2], token, token);
  }
}

function visitMeasureTerms(tokens, index, visit) {
  const token = tokens[index];
  listIndexedValues(tokens, index).forEach(value =>
    visit('value', value, token, token),
  );
  listSpellings(token).forEach(spelling =>
    visit('spelling', spelling, token, token),
  );
  // A detached unit may be an ordinary word: "4 feet", "2 N-channel".
  if (token.hasDetachedUnit) {
    visit('word', token.unitText, token, token);
  }
  // Keeps M3 among the results while only its letter is typed.
  if (token.notation === 'thread') {
    visit('word', 'm', token, token);
  }
  if (token.unitText.includes('ohm')) {
    visit('word', 'ohm', token, token);
  }
}

function visitPairTerms(left, right, visit) {
  visit('spelling', joinTokens(left, right), left, right);
  if (isMeasurePair(left, right)) {
    visit('value', formatDimension(left, right), left, right);
  }
}

/** Part numbers are often typed without their hyphens: "60022rs" for 6002-2RS. */
function visitHyphenatedTerm(tokens, lastIndex, visit) {
  let firstIndex = lastIndex;
  while (tokens[firstIndex].followsHyphen) {
    firstIndex -= 1;
  }
  const texts = tokens.slice(firstIndex, lastIndex + 1).map(({ text }) => text);
  visit('spelling', texts.join(''), tokens[firstIndex], tokens[lastIndex]);
}

/** Calls `visit(type, text, firstToken, lastToken)` for each term of `tokens`. A term may repeat. */
export function visitTerms(tokens, visit) {
  let thread = null;
  tokens.forEach((token, index) => {
    if (token.type === 'word') {
      visit('word', token.text, token, token);
    } else if (token.type === 'code') {
      visitCodeTerms(token, visit);
    } else {
      visitMeasureTerms(tokens, index, visit);
      // "M8 × 1.25 × 30" and "M8 bolt, 30 mm" are both M8 × 30.
      if (token.notation === 'thread') {
        thread = token;
      } else if (thread && thread !== tokens[index - 1] && isLength(token)) {
        visit('value', formatDimension(thread, token), token, token);
        visit('spelling', joinTokens(thread, token), token, token);
      }
    }
    if (index > 0) {
      visitPairTerms(tokens[index - 1], token, visit);
    }
    if (token.followsHyphen && !tokens[index + 1]?.followsHyphen) {
      visitHyphenatedTerm(tokens, index, visit);
    }
  });
}
