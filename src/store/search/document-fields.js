export const NAME_WEIGHT = 4;
const ATTRIBUTE_WEIGHT = 2;
const CONTEXT_WEIGHT = 1;

/** The searchable fields of a document besides its name, as `{ label, text, weight }`. */
export function listSecondaryFields(searchDocument) {
  const fields = [];
  function addField(label, text, weight) {
    if (text) {
      fields.push({ label, text, weight });
    }
  }
  addField('Brand', searchDocument.brand, ATTRIBUTE_WEIGHT);
  addField('Category', searchDocument.categoryName, ATTRIBUTE_WEIGHT);
  addField('Barcode', searchDocument.barcode, ATTRIBUTE_WEIGHT);
  Object.entries(searchDocument.customFields ?? {}).forEach(([label, value]) =>
    addField(label, value?.toString(), ATTRIBUTE_WEIGHT),
  );
  addField('Notes', searchDocument.notes, CONTEXT_WEIGHT);
  searchDocument.drawerLabels?.forEach(drawerLabel =>
    addField('Drawer', drawerLabel, CONTEXT_WEIGHT),
  );
  return fields;
}

/** Converts the value of `selectItem` to a document of the search index. */
export function createSearchDocument(item) {
  return {
    id: item.id,
    name: item.name,
    brand: item.brand,
    categoryName: item.category?.name,
    notes: item.notes,
    barcode: item.barcode,
    customFields: item.customFields,
    drawerLabels: item.placements.map(({ drawer }) => drawer?.label),
  };
}
