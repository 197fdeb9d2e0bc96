import { formatNumberInput } from '../../../common/formatting.js';
import { selectDrawer, selectItem } from '../../../store/selectors.js';
import { listCustomFields } from '../custom-fields.js';

/** Returns the values that the editor starts from for its route `params`. */
export function createInitialValues({ inventory, userId }, params) {
  const item = selectItem(inventory, params.itemId ?? params.sourceItemId);
  if (item) {
    return params.itemId ? createItemValues(item) : createDuplicateValues(item);
  }
  const drawer = selectDrawer(inventory, params.drawerId);
  return {
    ownerId: drawer?.ownerId ?? userId,
    name: params.name ?? '',
    brand: '',
    categoryId: params.categoryId ?? null,
    barcode: params.barcode ?? null,
    productSource: null,
    minQuantity: '',
    expiresOn: null,
    notes: '',
    customFields: [],
    placements: [
      { drawerId: drawer?.id ?? null, quantity: params.quantity ?? 1 },
    ],
    photoUrls: [],
  };
}

function createItemValues(item) {
  return {
    ownerId: item.ownerId,
    name: item.name,
    brand: item.brand ?? '',
    categoryId: item.categoryId,
    barcode: item.barcode,
    productSource: item.productSource ?? null,
    minQuantity: String(item.minQuantity ?? ''),
    expiresOn: item.expiresOn,
    notes: item.notes ?? '',
    customFields: listCustomFields(item.customFields).map(field =>
      field.type === 'number'
        ? { ...field, value: formatNumberInput(field.value) }
        : field,
    ),
    placements: item.placements.map(({ drawerId, quantity }) => ({
      drawerId,
      quantity,
    })),
    photoUrls: item.photos.map(photo => photo.url),
  };
}

// A duplicate is a similar product, so it shares neither the barcode nor the stock.
function createDuplicateValues(item) {
  return {
    ...createItemValues(item),
    barcode: null,
    placements: [{ drawerId: item.placements[0].drawerId, quantity: 1 }],
  };
}
