import {
  getDetailLevel,
  getLabelFormat,
} from '../../../src/canvas/drawer-detail.js';

const DRAWER_SIZE = { width: 81, height: 65 };

test.each([
  [81, 65, 'full'],
  [52, 38, 'label'],
  [160, 22, 'inline'],
  [38, 38, 'stackedCount'],
  [39, 20, 'count'],
  [20, 16, 'address'],
  [10, 10, 'none'],
])(
  'a drawer of %d x %d points has the detail level %s',
  (width, height, expectedLevel) => {
    expect(getDetailLevel({ width, height }, 1)).toBe(expectedLevel);
  },
);

test('larger text lowers the detail level', () => {
  expect(getDetailLevel(DRAWER_SIZE, 1.3)).toBe('label');
});

test('a short label uses the large font', () => {
  expect(getLabelFormat('Nuts', DRAWER_SIZE, 1).fontSize).toBe(13);
});

test('a long label wraps in the small font', () => {
  expect(getLabelFormat('Stainless socket cap screws', DRAWER_SIZE, 1)).toEqual(
    {
      fontSize: 11,
      lineCount: 3,
    },
  );
});

test('a word wider than the drawer is not split across lines', () => {
  expect(getLabelFormat('Microcontrollers', DRAWER_SIZE, 1).lineCount).toBe(1);
});
