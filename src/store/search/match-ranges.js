import { visitTerms } from './terms.js';
import { tokenizeText } from './tokenizer.js';

const SEPARATOR_PATTERN = /^[\s×x*_-]*$/i;

function mergeRanges(text, ranges) {
  const mergedRanges = [];
  ranges.sort((left, right) => left.start - right.start);
  for (const range of ranges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (
      previous &&
      SEPARATOR_PATTERN.test(text.slice(previous.end, range.start))
    ) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns a function that finds the `{ start, end }` ranges of a text that contain one of `matches`. */
export function createRangeFinder(matches) {
  const matchKeys = new Set(matches.map(({ type, text }) => `${type}:${text}`));
  return function findMatchRanges(text) {
    const ranges = [];
    visitTerms(tokenizeText(text), (type, termText, firstToken, lastToken) => {
      // A prefix of a token is also a prefix of the pair that begins with it.
      const isCovered = ranges.some(({ start }) => start === firstToken.start);
      if (!isCovered && matchKeys.has(`${type}:${termText}`)) {
        ranges.push({ start: firstToken.start, end: lastToken.end });
      }
    });
    return mergeRanges(text, ranges);
  };
}
