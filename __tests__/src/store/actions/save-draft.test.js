import {
  createOrganizerDraft,
  deleteDrawers,
  mergeDrawers,
} from '../../../../src/features/layouts/layout-draft.js';
import { saveDraft } from '../../../../src/store/actions/save-draft.js';
import {
  selectItem,
  selectOrganizer,
} from '../../../../src/store/selectors.js';
import {
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { createTestSession } from '../../../../test/test-session.js';

/** Returns a draft that deletes the top row, after another save has merged A2 and A3. */
async function createConflictingDraft(transferFields) {
  const { session } = await createTestSession({
    inventory: createInventory({ items: [{ stock: { A1: 4 } }] }),
  });
  const organizer = selectOrganizer(session.inventory, ORGANIZER_ID);
  const baseDraft = createOrganizerDraft(organizer);
  saveDraft(
    session,
    mergeDrawers(baseDraft, baseDraft.drawers.slice(1, 3)),
    organizer,
  );
  const draft = deleteDrawers(baseDraft, baseDraft.drawers.slice(0, 3), {
    fromDrawerIds: [getDrawerId('A1')],
    ...transferFields,
  });
  return { session, organizer, draft };
}

test.each([
  ['moved', { toDrawerId: getDrawerId('B1') }],
  ['removed', { shouldRemove: true }],
])(
  'a refused layout restores the stock that was %s',
  async (_, transferFields) => {
    const { session, organizer, draft } =
      await createConflictingDraft(transferFields);

    const isSaved = saveDraft(session, draft, organizer);

    expect(isSaved).toBe(false);
    expect(selectItem(session.inventory, 'item-1').placements).toMatchObject([
      { drawerId: getDrawerId('A1'), quantity: 4 },
    ]);
  },
);
