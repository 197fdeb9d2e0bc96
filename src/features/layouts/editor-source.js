import { MAX_ORGANIZER_NAME_LENGTH } from '#domain/schemas';
import { normalizeName } from '#domain/text';
import { selectOrganizer, selectOrganizers } from '../../store/selectors.js';
import { createNewDraft, createOrganizerDraft } from './layout-draft.js';
import { getTemplate } from './templates.js';

/** Appends the lowest number that distinguishes `baseName` from every organizer. */
function getUnusedName(inventory, baseName) {
  const usedNames = new Set(
    selectOrganizers(inventory).map(({ name }) => normalizeName(name)),
  );
  let name = baseName;
  for (let number = 2; usedNames.has(normalizeName(name)); number++) {
    const suffix = ` ${number}`;
    name =
      baseName.slice(0, MAX_ORGANIZER_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

/** Resolves the editor's route parameters to `{ baseOrganizer, templateId, initialDraft }`. */
export function getEditorSource(
  inventory,
  { organizerId, sourceOrganizerId, templateId },
) {
  if (organizerId) {
    const baseOrganizer = selectOrganizer(inventory, organizerId);
    return { baseOrganizer, initialDraft: createOrganizerDraft(baseOrganizer) };
  }
  const original =
    sourceOrganizerId && selectOrganizer(inventory, sourceOrganizerId);
  const { id, organizerName, layout } = original
    ? {
        id: original.templateId,
        organizerName: original.name,
        layout: original,
      }
    : getTemplate(templateId);
  return {
    baseOrganizer: null,
    templateId: id,
    initialDraft: createNewDraft(
      getUnusedName(inventory, organizerName),
      layout,
    ),
  };
}
