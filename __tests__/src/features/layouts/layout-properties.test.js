import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import sum from 'lodash/sum.js';

import { getDrawerAddress, isValidGridSize } from '#domain/layout';
import {
  findIntersectingDrawers,
  listGridCells,
  listRegionCells,
} from '../../../../src/canvas/grid-regions.js';
import {
  findResizeBlockers,
  listStockedDrawers,
} from '../../../../src/features/layouts/draft-contents.js';
import {
  applyEdit,
  createEditorState,
  redoEdit,
  undoEdit,
} from '../../../../src/features/layouts/editor-state.js';
import {
  canMergeDrawers,
  createOrganizerDraft,
  mergeDrawers,
  resizeGrid,
  splitDrawers,
} from '../../../../src/features/layouts/layout-draft.js';
import { saveDraft } from '../../../../src/store/actions/save-draft.js';
import {
  selectDrawerSummary,
  selectItem,
  selectOrganizer,
} from '../../../../src/store/selectors.js';
import { createInventory, ORGANIZER_ID } from '../../../../test/factories.js';
import { createTestSession } from '../../../../test/test-session.js';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 100 };
const INITIAL_GRID = { rowCount: 4, colCount: 4 };

const indexArbitrary = fc.integer({ min: 0, max: 3 });
const spanArbitrary = fc.integer({ min: 1, max: 4 });
const sizeArbitrary = fc.integer({ min: 1, max: 12 });
const regionArbitrary = fc.record({
  row: indexArbitrary,
  col: indexArbitrary,
  rowSpan: spanArbitrary,
  colSpan: spanArbitrary,
});
const commandsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(
      'merge',
      'merge',
      'split',
      'resize',
      'undo',
      'redo',
      'save',
    ),
    region: regionArbitrary,
    gridSize: fc.record({ rowCount: sizeArbitrary, colCount: sizeArbitrary }),
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);
const stocksArbitrary = fc.array(
  fc.dictionary(
    fc.constantFrom(...listGridCells(INITIAL_GRID).map(getDrawerAddress)),
    fc.integer({ min: 0, max: 1000 }),
    { minKeys: 1, maxKeys: 4 },
  ),
  { minLength: 1, maxLength: 4 },
);

function openEditor({ inventory }) {
  const organizer = selectOrganizer(inventory, ORGANIZER_ID);
  const summaries = Object.fromEntries(
    organizer.drawers.map(({ id }) => [id, selectDrawerSummary(inventory, id)]),
  );
  return {
    organizer,
    stockedDrawers: listStockedDrawers(organizer.drawers, summaries, []),
    state: createEditorState(createOrganizerDraft(organizer)),
  };
}

/** Applies a command when the editor would allow it. */
function applyCommand({ state, stockedDrawers }, { type, region, gridSize }) {
  const { draft } = state;
  const drawers = findIntersectingDrawers(draft.drawers, region);
  const canResize =
    isValidGridSize(gridSize.rowCount, gridSize.colCount) &&
    findResizeBlockers(draft, stockedDrawers, gridSize).length === 0;
  const handlers = {
    merge: () =>
      canMergeDrawers(drawers)
        ? applyEdit(state, mergeDrawers(draft, drawers))
        : state,
    split: () => applyEdit(state, splitDrawers(draft, drawers)),
    resize: () =>
      canResize ? applyEdit(state, resizeGrid(draft, gridSize)) : state,
    undo: () => undoEdit(state),
    redo: () => redoEdit(state),
  };
  return handlers[type]();
}

/** Runs `commands` through the editor, store and server, and calls `checkInventory` after each save. */
async function runCommands(stocks, commands, checkInventory) {
  const { session, stopSync } = await createTestSession({
    inventory: createInventory({
      organizers: [INITIAL_GRID],
      items: stocks.map(stock => ({ stock })),
    }),
  });
  let editor = openEditor(session);
  for (const command of [...commands, { type: 'save' }]) {
    if (command.type !== 'save') {
      editor.state = applyCommand(editor, command);
      continue;
    }
    expect(saveDraft(session, editor.state.draft, editor.organizer)).toBe(true);
    checkInventory(session.inventory);
    await session.sync.requestSync();
    expect(session.store.getState()).toMatchObject({
      pendingCount: 0,
      refusals: [],
    });
    checkInventory(session.inventory);
    editor = openEditor(session);
  }
  stopSync();
}

test('any series of merge, split, resize and undo covers every cell exactly once', async () => {
  const property = fc.asyncProperty(
    stocksArbitrary,
    commandsArbitrary,
    (stocks, commands) =>
      runCommands(stocks, commands, inventory => {
        const organizer = selectOrganizer(inventory, ORGANIZER_ID);
        const coveredCells = organizer.drawers.flatMap(listRegionCells);

        expect(countBy(coveredCells, getDrawerAddress)).toEqual(
          countBy(listGridCells(organizer), getDrawerAddress),
        );
      }),
  );

  await fc.assert(property, RUN_PARAMETERS);
});

test('any series of merge, split, resize and undo keeps every total in the cabinet', async () => {
  const property = fc.asyncProperty(
    stocksArbitrary,
    commandsArbitrary,
    (stocks, commands) =>
      runCommands(stocks, commands, inventory => {
        for (const [index, stock] of stocks.entries()) {
          const { totalQuantity, placements } = selectItem(
            inventory,
            `item-${index + 1}`,
          );

          expect(totalQuantity).toBe(sum(Object.values(stock)));
          expect(placements.map(({ drawerId }) => drawerId)).not.toContain(
            null,
          );
        }
      }),
  );

  await fc.assert(property, RUN_PARAMETERS);
});
