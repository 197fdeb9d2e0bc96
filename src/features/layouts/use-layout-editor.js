import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isValidGridSize, MIN_CELL_COUNT } from '#domain/layout';
import { formatCount } from '#domain/text';
import { isOutsideGrid } from '../../canvas/grid-regions.js';
import { useServices } from '../../common/services-context.js';
import { useOverlays } from '../../common/use-overlays.js';
import { getDrawerName } from '../../components/drawer-names.js';
import { useContentsPrompt } from '../../components/use-contents-prompt.js';
import { useDrawerSummaries } from '../../components/use-drawer-summaries.js';
import {
  findResizeBlockers,
  getDraftContents,
  listStockedDrawers,
} from './draft-contents.js';
import {
  applyEdit,
  createEditorState,
  getSelectedDrawers,
  redoEdit,
  selectDrawers,
  toggleDrawer,
  undoEdit,
} from './editor-state.js';
import {
  deleteDrawers,
  mergeDrawers,
  resizeGrid,
  splitDrawers,
  updateDrawers,
} from './layout-draft.js';

function useDraftStock(baseOrganizer, { drawers, transfers }) {
  const summaries = useDrawerSummaries(baseOrganizer?.id);
  return useMemo(() => {
    const stockedDrawers = listStockedDrawers(
      baseOrganizer?.drawers ?? [],
      summaries,
      transfers,
    );
    const itemCounts = Object.fromEntries(
      drawers.map(drawer => [
        drawer.id,
        getDraftContents(stockedDrawers, [drawer]).itemIds.length,
      ]),
    );
    return { stockedDrawers, itemCounts };
  }, [baseOrganizer, summaries, drawers, transfers]);
}

/** Returns the title and message that explain why `gridSize` is refused, or null. */
function getResizeRefusal(draft, { stockedDrawers, itemCounts }, gridSize) {
  if (!isValidGridSize(gridSize.rowCount, gridSize.colCount)) {
    return {
      title: 'That grid is too small',
      message: `A layout needs at least ${MIN_CELL_COUNT} cells, such as 2 × 2 or 4 × 1.`,
    };
  }
  const lines = findResizeBlockers(draft, stockedDrawers, gridSize).map(
    drawer =>
      `${getDrawerName(drawer)} · ${formatCount(itemCounts[drawer.id], 'item')}`,
  );
  if (lines.length === 0) {
    return null;
  }
  return {
    title: 'Empty these drawers first',
    message: `A smaller grid would drop drawers that hold items:\n\n${lines.join('\n')}`,
  };
}

/** The editor's state and commands. `baseOrganizer` is null for a new organizer. */
export function useLayoutEditor({ initialDraft, baseOrganizer }) {
  const { haptics } = useServices();
  const { showMessage } = useOverlays();
  const requestTransfer = useContentsPrompt(baseOrganizer);
  const [state, setState] = useState(() => createEditorState(initialDraft));
  const { draft } = state;
  const stock = useDraftStock(baseOrganizer, draft);
  const selectedDrawers = getSelectedDrawers(state);
  const activeDrawer = selectedDrawers.find(
    ({ id }) => id === state.selectedIds[0],
  );

  function setDraft(nextDraft, coalesceKey) {
    setState(current => applyEdit(current, nextDraft, coalesceKey));
  }

  function restructureDraft(nextDraft, announcement) {
    setDraft(nextDraft);
    haptics.trigger('impact');
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function setGridSize(gridSize) {
    const refusal = getResizeRefusal(draft, stock, gridSize);
    if (refusal) {
      showMessage(refusal);
    } else {
      setDraft(resizeGrid(draft, gridSize));
    }
  }

  async function deleteSelection() {
    const contents = getDraftContents(stock.stockedDrawers, selectedDrawers);
    let transfer;
    if (contents.itemIds.length > 0) {
      transfer = await requestTransfer({
        contents,
        note: 'Nothing changes until you save.',
        drawerCount: selectedDrawers.length,
        droppedDrawerIds: baseOrganizer.drawers
          .filter(drawer => isOutsideGrid(drawer, draft))
          .map(({ id }) => id),
      });
      if (!transfer) {
        return;
      }
    }
    restructureDraft(
      deleteDrawers(draft, selectedDrawers, transfer),
      'Deleted',
    );
  }

  return {
    draft,
    selectedDrawers,
    activeDrawer,
    itemCounts: stock.itemCounts,
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0,
    undoEdit: () => setState(undoEdit),
    redoEdit: () => setState(redoEdit),
    toggleDrawer: drawer => setState(current => toggleDrawer(current, drawer)),
    selectDrawers: drawers =>
      setState(current => selectDrawers(current, drawers)),
    setName: name => setDraft({ ...draft, name }, 'name'),
    setCellAspectRatio: cellAspectRatio =>
      setDraft({ ...draft, cellAspectRatio }),
    setGridSize,
    setLabel: label =>
      setDraft(updateDrawers(draft, [activeDrawer], { label }), 'label'),
    setColor: color =>
      setDraft(updateDrawers(draft, selectedDrawers, { color })),
    mergeSelection: () =>
      restructureDraft(mergeDrawers(draft, selectedDrawers), 'Merged'),
    splitSelection: () =>
      restructureDraft(splitDrawers(draft, selectedDrawers), 'Split'),
    deleteSelection,
  };
}
