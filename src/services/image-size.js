/** Scales a size down, never up, until no side exceeds `maxSize`. */
export function fitSize({ width, height }, maxSize) {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
