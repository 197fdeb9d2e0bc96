import isEqual from 'lodash/isEqual.js';

import { findIntersectingDrawers } from '../../canvas/grid-regions.js';

/*
 * The editor's state: the draft, its undo history and the selection. The first
 * of `selectedIds` is the drawer whose label is being edited.
 */

export function createEditorState(draft) {
  return {
    draft,
    selectedIds: [],
    undoStack: [],
    redoStack: [],
    coalesceKey: null,
  };
}

export function getSelectedDrawers({ draft, selectedIds }) {
  return draft.drawers.filter(({ id }) => selectedIds.includes(id));
}

export function selectDrawers(state, drawers) {
  return {
    ...state,
    selectedIds: drawers.map(({ id }) => id),
    coalesceKey: null,
  };
}

export function toggleDrawer(state, drawer) {
  const selectedIds = state.selectedIds.includes(drawer.id)
    ? state.selectedIds.filter(id => id !== drawer.id)
    : [drawer.id, ...state.selectedIds];
  return { ...state, selectedIds, coalesceKey: null };
}

/** Returns the ids of the drawers of `nextDraft` that cover the selected cells. */
function mapSelection({ draft, selectedIds }, nextDraft) {
  const nextIds = selectedIds
    .flatMap(id => draft.drawers.filter(drawer => drawer.id === id))
    .flatMap(drawer => findIntersectingDrawers(nextDraft.drawers, drawer))
    .map(({ id }) => id);
  return [...new Set(nextIds)];
}

function getSnapshot({ draft, selectedIds }) {
  return { draft, selectedIds };
}

/** Consecutive edits with the same `coalesceKey`, such as keystrokes, are one undo step. */
export function applyEdit(state, draft, coalesceKey = null) {
  if (isEqual(draft, state.draft)) {
    return state;
  }
  const isCoalesced = coalesceKey !== null && coalesceKey === state.coalesceKey;
  return {
    draft,
    selectedIds: mapSelection(state, draft),
    undoStack: isCoalesced
      ? state.undoStack
      : [...state.undoStack, getSnapshot(state)],
    redoStack: [],
    coalesceKey,
  };
}

export function undoEdit(state) {
  if (state.undoStack.length === 0) {
    return state;
  }
  return {
    ...state.undoStack.at(-1),
    undoStack: state.undoStack.slice(0, -1),
    redoStack: [...state.redoStack, getSnapshot(state)],
    coalesceKey: null,
  };
}

export function redoEdit(state) {
  if (state.redoStack.length === 0) {
    return state;
  }
  return {
    ...state.redoStack.at(-1),
    undoStack: [...state.undoStack, getSnapshot(state)],
    redoStack: state.redoStack.slice(0, -1),
    coalesceKey: null,
  };
}
