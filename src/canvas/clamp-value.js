// lodash is not available on the UI thread.
export function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
