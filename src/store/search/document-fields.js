export const NAME_WEIGHT = 4;
const ATTRIBUTE_WEIGHT = 2;
const CONTEXT_WEIGHT = 1;

/** The searchable fields of a document besides its name, as `{ label, text, weight }`. */
export function listSecondaryFields(searchDocument) {
  const { brand, categoryName, barcode, notes, customFields, drawerLabels } =
    searchDocument;
  return [
    { label: 'Brand', text: brand, weight: ATTRIBUTE_WEIGHT },
    { label: 'Category', text: categoryName, weight: ATTRIBUTE_WEIGHT },
    { label: 'Barcode', text: barcode, weight: ATTRIBUTE_WEIGHT },
    ...Object.entries(customFields ?? {}).map(([label, value]) => ({
      label,
      text: String(value ?? ''),
      weight: ATTRIBUTE_WEIGHT,
    })),
    { label: 'Notes', text: notes, weight: CONTEXT_WEIGHT },
    ...(drawerLabels ?? []).map(text => ({
      label: 'Drawer',
      text,
      weight: CONTEXT_WEIGHT,
    })),
  ].filter(field => field.text);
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
