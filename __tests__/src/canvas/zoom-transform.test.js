import {
  clampTransform,
  getContentPoint,
  getFocusTransform,
  IDENTITY_TRANSFORM,
  zoomTransform,
} from '../../../src/canvas/zoom-transform.js';

const LIMITS = {
  viewport: { width: 400, height: 400 },
  content: { width: 368, height: 368 },
  margin: 16,
  maxScale: 4,
};
const VIEWPORT_CENTER = { x: 200, y: 200 };

test('zooming keeps the content under the focal point', () => {
  const focalPoint = { x: 120, y: 260 };

  const transform = zoomTransform(IDENTITY_TRANSFORM, 2, focalPoint, LIMITS);

  expect(getContentPoint(focalPoint, transform, LIMITS)).toEqual(
    getContentPoint(focalPoint, IDENTITY_TRANSFORM, LIMITS),
  );
});

test.each([
  [0.2, 1],
  [10, 4],
])('a zoom factor of %d is limited to scale %d', (factor, expectedScale) => {
  const { scale } = zoomTransform(
    IDENTITY_TRANSFORM,
    factor,
    VIEWPORT_CENTER,
    LIMITS,
  );

  expect(scale).toBe(expectedScale);
});

test('panning stops when the edge of the cabinet reaches the margin', () => {
  const transform = clampTransform({ scale: 2, x: 5000, y: 0 }, LIMITS);

  expect(getContentPoint({ x: 16, y: 0 }, transform, LIMITS).x).toBe(0);
});

test('a cabinet that fits the viewport stays centered', () => {
  expect(clampTransform({ scale: 1, x: 80, y: -80 }, LIMITS)).toEqual(
    IDENTITY_TRANSFORM,
  );
});

test('focusing centers the drawer', () => {
  const transform = getFocusTransform(
    { x: 100, y: 200, width: 20, height: 20 },
    LIMITS,
  );

  expect(getContentPoint(VIEWPORT_CENTER, transform, LIMITS)).toEqual({
    x: 110,
    y: 210,
  });
});
