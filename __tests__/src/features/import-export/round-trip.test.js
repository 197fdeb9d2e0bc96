import fc from 'fast-check';
import pick from 'lodash/pick.js';
import { deriveRecordId } from '../../../../src/features/import-export/plan/destination.js';
import { countWrites } from '../../../../src/features/import-export/plan/import-plan.js';
import {
  selectCategories,
  selectItems,
  selectOrganizers,
} from '../../../../src/store/selectors.js';
import { arbitraryInventory } from '../../../../test/arbitrary-inventory.js';
import { exportText, importText, planText } from '../../../../test/imports.js';
import { createTestSession } from '../../../../test/test-session.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };
const ITEM_FIELDS = [
  'name',
  'brand',
  'barcode',
  'minQuantity',
  'expiresOn',
  'notes',
  'customFields',
  'category.name',
];
const DRAWER_FIELDS = ['address', 'label', 'rowSpan', 'colSpan'];
const ORGANIZER_FIELDS = ['name', 'rowCount', 'colCount'];

function describeEach(records, getKey, describeRecord) {
  return Object.fromEntries(
    records.map(record => [getKey(record), describeRecord(record)]),
  );
}

/** `mapId` turns the ids of the exporting account into those of the importing one. */
function describeCsvContent({ inventory }, mapId) {
  return describeEach(
    selectItems(inventory),
    item => mapId(item.id),
    item => ({
      ...pick(item, ITEM_FIELDS),
      placements: describeEach(
        item.placements,
        ({ drawer }) => drawer && mapId(drawer.organizerId) + drawer.address,
        ({ drawer, quantity }) => ({
          quantity,
          drawer: pick(drawer, DRAWER_FIELDS),
          organizer: pick(drawer?.organizer, ORGANIZER_FIELDS),
        }),
      ),
    }),
  );
}

function describeJsonContent(session, mapId) {
  const { inventory } = session;
  const getKey = record => mapId(record.id);
  return {
    items: describeCsvContent(session, mapId),
    productSources: describeEach(
      selectItems(inventory),
      getKey,
      item => item.productSource,
    ),
    categories: selectCategories(inventory).map(category =>
      pick(category, 'name', 'color', 'icon'),
    ),
    organizers: describeEach(
      selectOrganizers(inventory),
      getKey,
      organizer => ({
        ...pick(organizer, ORGANIZER_FIELDS, 'cellAspectRatio'),
        drawers: organizer.drawers.map(drawer =>
          pick(drawer, DRAWER_FIELDS, 'color', 'qrCode'),
        ),
      }),
    ),
  };
}

describe.each([
  ['csv', describeCsvContent],
  ['json', describeJsonContent],
])('a %s export', (format, describeContent) => {
  test('restores every field that it holds in an empty account', async () => {
    const property = fc.asyncProperty(arbitraryInventory, async inventory => {
      const { session } = await createTestSession({ inventory });
      const { session: emptySession } = await createTestSession();

      importText(emptySession, exportText(session, format));
      await emptySession.sync.requestSync();

      expect(describeContent(emptySession, id => id)).toEqual(
        describeContent(session, id => deriveRecordId(emptySession.userId, id)),
      );
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('changes nothing in its own account, nor in one that has imported it', async () => {
    const property = fc.asyncProperty(arbitraryInventory, async inventory => {
      const { session } = await createTestSession({ inventory });
      const { session: otherSession } = await createTestSession();
      const text = exportText(session, format);
      importText(otherSession, text);

      for (const plan of [
        planText(session, text),
        planText(otherSession, text),
      ]) {
        expect(plan.errors).toEqual([]);
        expect(countWrites(plan)).toBe(0);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
