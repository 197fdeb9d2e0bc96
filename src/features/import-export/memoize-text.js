/** Runs once per row, where lodash's `memoize` is measurably slower without a JIT. */
export function memoizeText(computeValue) {
  const valuesByText = new Map();
  return function getValue(text) {
    let value = valuesByText.get(text);
    if (value === undefined) {
      value = computeValue(text);
      valuesByText.set(text, value);
    }
    return value;
  };
}
