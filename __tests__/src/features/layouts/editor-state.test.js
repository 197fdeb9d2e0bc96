import {
  applyEdit,
  createEditorState,
  getSelectedDrawers,
  redoEdit,
  selectDrawers,
  toggleDrawer,
  undoEdit,
} from '../../../../src/features/layouts/editor-state.js';
import {
  createNewDraft,
  mergeDrawers,
} from '../../../../src/features/layouts/layout-draft.js';
import { BLANK_TEMPLATE } from '../../../../src/features/layouts/templates.js';

const DRAFT = createNewDraft('Bench', BLANK_TEMPLATE.layout);
const INITIAL_STATE = createEditorState(DRAFT);

function renameDraft(state, name, coalesceKey) {
  return applyEdit(state, { ...state.draft, name }, coalesceKey);
}

test('undo reverts only the last edit', () => {
  const state = renameDraft(renameDraft(INITIAL_STATE, 'First'), 'Second');

  expect(undoEdit(state).draft.name).toBe('First');
});

test('redo restores an undone edit', () => {
  const state = undoEdit(renameDraft(INITIAL_STATE, 'First'));

  expect(redoEdit(state).draft.name).toBe('First');
});

test('an edit after undo clears the redo stack', () => {
  const state = undoEdit(renameDraft(INITIAL_STATE, 'First'));

  expect(renameDraft(state, 'Second').redoStack).toEqual([]);
});

test('consecutive edits with one coalesce key are one undo step', () => {
  const state = renameDraft(
    renameDraft(INITIAL_STATE, 'D', 'name'),
    'De',
    'name',
  );

  expect(undoEdit(state).draft.name).toBe('Bench');
});

test('an edit that changes nothing adds no undo step', () => {
  expect(renameDraft(INITIAL_STATE, 'Bench').undoStack).toEqual([]);
});

test('toggling a selected drawer removes it from the selection', () => {
  const [firstDrawer, secondDrawer] = DRAFT.drawers;
  const state = selectDrawers(INITIAL_STATE, [firstDrawer, secondDrawer]);

  expect(getSelectedDrawers(toggleDrawer(state, firstDrawer))).toEqual([
    secondDrawer,
  ]);
});

test('the selection follows a merge', () => {
  const drawers = DRAFT.drawers.slice(0, 2);

  const state = applyEdit(
    selectDrawers(INITIAL_STATE, drawers),
    mergeDrawers(DRAFT, drawers),
  );

  expect(getSelectedDrawers(state)).toMatchObject([
    { row: 0, col: 0, colSpan: 2 },
  ]);
});
