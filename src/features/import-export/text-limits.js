const ELLIPSIS = '…';

// A cut must not split a surrogate pair.
function takeStart(text, length) {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}

function takeEnd(text, length) {
  return text.slice(-length).replace(/^[\uDC00-\uDFFF]/, '');
}

export function truncateEnd(text, maxLength) {
  return text.length > maxLength
    ? takeStart(text, maxLength - 1) + ELLIPSIS
    : text;
}

/** For paths such as "Garage > Shelf 2 > Box 14", which differ at either end. */
export function truncateMiddle(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const endLength = Math.floor(maxLength / 2);
  const start = takeStart(text, maxLength - endLength - 1);
  return start + ELLIPSIS + takeEnd(text, endLength);
}

/** Quotes a value from the file in a message. */
export function quoteValue(text) {
  return `“${truncateEnd(text, 60)}”`;
}
