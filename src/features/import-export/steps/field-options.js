import { CUSTOM_FIELD } from '../csv/column-mapping.js';

/** The fields that a column can be mapped to, grouped as the picker shows them. */
export const FIELD_OPTION_GROUPS = [
  [
    { fieldName: CUSTOM_FIELD, label: 'Custom field', icon: 'form-textbox' },
    { fieldName: null, label: 'Don’t import', icon: 'cancel' },
  ],
  [
    {
      fieldName: 'name',
      label: 'Name',
      icon: 'format-title',
      subtitle: 'Several columns are joined',
    },
    { fieldName: 'quantity', label: 'Quantity', icon: 'counter' },
    {
      fieldName: 'organizerName',
      label: 'Organizer',
      icon: 'view-grid-outline',
    },
    { fieldName: 'drawerLabel', label: 'Drawer', icon: 'archive-outline' },
  ],
  [
    { fieldName: 'brand', label: 'Brand', icon: 'factory' },
    { fieldName: 'categoryName', label: 'Category', icon: 'tag-outline' },
    { fieldName: 'minQuantity', label: 'Minimum', icon: 'cart-outline' },
    { fieldName: 'expiresOn', label: 'Expires', icon: 'calendar-outline' },
    { fieldName: 'notes', label: 'Notes', icon: 'text-box-outline' },
  ],
  [
    { fieldName: 'barcode', label: 'Barcode', icon: 'barcode' },
    { fieldName: 'partNumber', label: 'Part number', icon: 'pound' },
    { fieldName: 'itemId', label: 'Item ID', icon: 'identifier' },
  ],
];

/** The remaining fields are the position and grid columns of an export. */
export function getFieldLabel(fieldName) {
  const option = FIELD_OPTION_GROUPS.flat().find(
    candidate => candidate.fieldName === fieldName,
  );
  return option?.label ?? 'Layout';
}

export function getColumnTitle({ header, index }) {
  return header || `Column ${index + 1}`;
}
