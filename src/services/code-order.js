import sortBy from 'lodash/sortBy.js';

/** Orders codes by distance from the image center. `center` is in [0, 1]. */
export function sortCodesByCenterDistance(codes) {
  return sortBy(codes, ({ center }) =>
    Math.hypot(center.x - 0.5, center.y - 0.5),
  );
}
