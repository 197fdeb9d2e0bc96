import { getDrawerAddress } from '#domain/layout';
import {
  canMergeDrawers,
  createNewDraft,
  deleteDrawers,
  mergeDrawers,
  resizeGrid,
  splitDrawers,
  updateDrawers,
} from '../../../../src/features/layouts/layout-draft.js';
import { BLANK_TEMPLATE } from '../../../../src/features/layouts/templates.js';

const BLUE = '#5596E0';
const BLANK_DRAFT = createNewDraft('Bench cabinet', BLANK_TEMPLATE.layout);

function getDrawers(draft, ...addresses) {
  return draft.drawers.filter(drawer =>
    addresses.includes(getDrawerAddress(drawer)),
  );
}

/** Returns a 3 x 3 draft whose top row is one blue drawer labelled Tools. */
function createMergedDraft() {
  const draft = updateDrawers(BLANK_DRAFT, getDrawers(BLANK_DRAFT, 'A2'), {
    label: 'Tools',
    color: BLUE,
  });
  return mergeDrawers(draft, getDrawers(draft, 'A1', 'A2', 'A3'));
}

test.each([
  [['A1', 'A2'], true],
  [['A1', 'A2', 'B1', 'B2'], true],
  [[], false],
  [['A1'], false],
  [['A1', 'A2', 'B1'], false],
  [['A1', 'A3'], false],
])('canMergeDrawers of %j is %s', (addresses, expected) => {
  expect(canMergeDrawers(getDrawers(BLANK_DRAFT, ...addresses))).toBe(expected);
});

test('a merged drawer takes the first label and color', () => {
  expect(createMergedDraft().drawers[0]).toMatchObject({
    colSpan: 3,
    label: 'Tools',
    color: BLUE,
  });
});

test('splitting keeps the color on every cell and the label on the first', () => {
  const draft = createMergedDraft();

  const splitDraft = splitDrawers(draft, getDrawers(draft, 'A1'));

  expect(getDrawers(splitDraft, 'A1', 'A2')).toMatchObject([
    { label: 'Tools', color: BLUE },
    { label: '', color: BLUE },
  ]);
});

test('deleting a drawer leaves blank cells', () => {
  const draft = createMergedDraft();

  expect(deleteDrawers(draft, getDrawers(draft, 'A1'))).toEqual(BLANK_DRAFT);
});

test('shrinking trims a drawer that crosses the new edge', () => {
  const draft = resizeGrid(createMergedDraft(), { rowCount: 3, colCount: 2 });

  expect(draft.drawers[0]).toMatchObject({ colSpan: 2, label: 'Tools' });
});

test('a copied layout has none of the original QR codes or photos', () => {
  const drawers = BLANK_DRAFT.drawers.map(drawer => ({
    ...drawer,
    qrCode: 'code',
    photoUrl: 'media/1',
  }));

  expect(createNewDraft('Bench cabinet', { ...BLANK_DRAFT, drawers })).toEqual(
    BLANK_DRAFT,
  );
});
