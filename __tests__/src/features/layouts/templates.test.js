import { validateLayout } from '#domain/layout';
import {
  getTemplate,
  TEMPLATES,
} from '../../../../src/features/layouts/templates.js';

test.each(TEMPLATES)('$id covers its grid exactly once', ({ layout }) => {
  expect(validateLayout(layout)).toBeNull();
});

test('offers at least 16 templates', () => {
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(16);
});

test('finds every template by its id', () => {
  expect(TEMPLATES.map(({ id }) => getTemplate(id))).toEqual(TEMPLATES);
});

test('offers exactly six baseplates, all with square cells', () => {
  const baseplates = TEMPLATES.filter(({ type }) => type === 'baseplate');

  expect(baseplates.map(({ layout }) => layout.cellAspectRatio)).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
});

test('states a baseplate size in multiples of 42 mm', () => {
  expect(getTemplate('baseplate-8x5').detail).toBe('336 × 210 mm');
});
