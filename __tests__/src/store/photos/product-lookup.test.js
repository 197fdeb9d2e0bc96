import { mergeProduct } from '../../../../src/store/photos/product-lookup.js';

const BLANK_DRAFT = { name: '', brand: '', photoUrls: [] };
const GLUE = { name: 'Wood glue', brand: 'Joinwell', photoUrl: 'glue' };
const TAPE = { name: 'Tape', brand: null, photoUrl: 'tape' };

test('fills blank fields', () => {
  expect(mergeProduct(BLANK_DRAFT, GLUE, null)).toEqual({
    name: 'Wood glue',
    brand: 'Joinwell',
    photoUrls: ['glue'],
  });
});

test('keeps typed text and existing photos', () => {
  const draft = { name: 'My glue', brand: '', photoUrls: ['own'] };

  expect(mergeProduct(draft, GLUE, null)).toEqual({
    name: 'My glue',
    brand: 'Joinwell',
    photoUrls: ['own', 'glue'],
  });
});

test('replaces what the previous product filled in', () => {
  const draft = mergeProduct(BLANK_DRAFT, GLUE, null);

  expect(mergeProduct(draft, TAPE, GLUE)).toEqual({
    name: 'Tape',
    brand: '',
    productSource: null,
    photoUrls: ['tape'],
  });
});

test('adds no sixth photo', () => {
  const draft = { ...BLANK_DRAFT, photoUrls: ['1', '2', '3', '4', '5'] };

  expect(mergeProduct(draft, GLUE, null).photoUrls).toEqual(draft.photoUrls);
});

test('leaves the fields blank after a miss', () => {
  expect(mergeProduct(BLANK_DRAFT, null, null)).toEqual(BLANK_DRAFT);
});

test('removes the credit of the previous product after a miss', () => {
  const product = { ...GLUE, source: { name: 'Test catalogue' } };
  const draft = mergeProduct(BLANK_DRAFT, product, null);

  expect(mergeProduct(draft, null, product).productSource).toBeNull();
});
