import { clampValue } from './clamp-value.js';

/*
 * A transform is `{ scale, x, y }`: `x` and `y` are the offset of the content's
 * center from the viewport's center. Limits are
 * `{ viewport, content, margin, maxScale }`, where `content` is its
 * size at scale 1.
 */

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Keeps the content's edges from moving inside the viewport's margin. */
export function clampTransform({ scale, x, y }, { viewport, content, margin }) {
  'worklet';
  const maxX = (content.width * scale - viewport.width) / 2 + margin;
  const maxY = (content.height * scale - viewport.height) / 2 + margin;
  return {
    scale,
    x: maxX > 0 ? clampValue(x, -maxX, maxX) : 0,
    y: maxY > 0 ? clampValue(y, -maxY, maxY) : 0,
  };
}

/** Multiplies the scale by `factor` around the viewport point `focalPoint`. */
export function zoomTransform(transform, factor, focalPoint, limits) {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, limits.maxScale);
  const appliedFactor = scale / transform.scale;
  const focalX = focalPoint.x - limits.viewport.width / 2;
  const focalY = focalPoint.y - limits.viewport.height / 2;
  return clampTransform(
    {
      scale,
      x: focalX + (transform.x - focalX) * appliedFactor,
      y: focalY + (transform.y - focalY) * appliedFactor,
    },
    limits,
  );
}

/** Returns the transform that centers `rect` of the content at `maxScale`. */
export function getFocusTransform(rect, limits) {
  const { content, maxScale } = limits;
  return clampTransform(
    {
      scale: maxScale,
      x: (content.width / 2 - rect.x - rect.width / 2) * maxScale,
      y: (content.height / 2 - rect.y - rect.height / 2) * maxScale,
    },
    limits,
  );
}

export function getContentPoint(
  viewportPoint,
  transform,
  { viewport, content },
) {
  'worklet';
  const offsetX = viewportPoint.x - viewport.width / 2 - transform.x;
  const offsetY = viewportPoint.y - viewport.height / 2 - transform.y;
  return {
    x: content.width / 2 + offsetX / transform.scale,
    y: content.height / 2 + offsetY / transform.scale,
  };
}
