import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { v4 as createUuid } from 'uuid';
import { createDelete, createUpsert } from '#domain/changes';

const GEOMETRY_FIELDS = ['row', 'col', 'rowSpan', 'colSpan'];
const APPEARANCE_FIELDS = ['label', 'color', 'photoUrl'];
const ORGANIZER_FIELDS = ['name', 'rowCount', 'colCount', 'cellAspectRatio'];

export function createDrawerInsert(organizerId, drawer) {
  return createUpsert('drawers', createUuid(), {
    ...pick(drawer, GEOMETRY_FIELDS, APPEARANCE_FIELDS),
    organizerId,
    qrCode: createUuid(),
  });
}

/** Returns an upsert of the `fieldNames` that differ from `base`, or no change. */
function createFieldChanges(table, base, edited, fieldNames) {
  const fields = pickBy(
    pick(edited, fieldNames),
    (value, name) => value !== undefined && value !== base[name],
  );
  return Object.keys(fields).length > 0
    ? [createUpsert(table, base.id, fields)]
    : [];
}

/**
 * Returns only what the user changed since `baseOrganizer`, so that saving a
 * layout does not overwrite another person's edits to other drawers.
 */
export function createLayoutChanges(baseOrganizer, layout) {
  const editedById = new Map(layout.drawers.map(drawer => [drawer.id, drawer]));
  const baseIds = new Set(baseOrganizer.drawers.map(drawer => drawer.id));
  return [
    ...createFieldChanges(
      'organizers',
      baseOrganizer,
      layout,
      ORGANIZER_FIELDS,
    ),
    ...baseOrganizer.drawers.flatMap(base =>
      editedById.has(base.id)
        ? createFieldChanges(
            'drawers',
            base,
            editedById.get(base.id),
            APPEARANCE_FIELDS,
          )
        : [createDelete('drawers', base.id)],
    ),
    ...layout.drawers
      .filter(drawer => !baseIds.has(drawer.id))
      .map(drawer => createDrawerInsert(baseOrganizer.id, drawer)),
  ];
}
