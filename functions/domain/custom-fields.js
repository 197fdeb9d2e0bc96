// An upsert's `customFields` is a patch: it names only the fields to change, and a
// null value removes one. Concurrent edits of different fields therefore all hold.

/** Returns the patch that turns `baseFields` into `editedFields`. */
export function createCustomFieldPatch(baseFields, editedFields) {
  const removals = Object.keys(baseFields)
    .filter(name => !Object.hasOwn(editedFields, name))
    .map(name => [name, null]);
  const edits = Object.entries(editedFields).filter(
    ([name, value]) => value !== baseFields[name],
  );
  return Object.fromEntries([...removals, ...edits]);
}

export function applyCustomFieldPatch(customFields, patch) {
  return Object.fromEntries(
    Object.entries({ ...customFields, ...patch }).filter(
      ([, value]) => value !== null,
    ),
  );
}
