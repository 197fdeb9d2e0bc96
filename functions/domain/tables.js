import {
  categoryFieldsSchema,
  drawerFieldsSchema,
  itemFieldsSchema,
  itemPhotoFieldsSchema,
  organizerFieldsSchema,
} from './schemas.js';

/**
 * The tables that accept upsert, delete and restore. A field of `schema` without
 * a value in `defaults` is required to create a record.
 */
export const EDITABLE_TABLES = {
  organizers: {
    schema: organizerFieldsSchema,
    defaults: {
      cellAspectRatio: 1,
      photoUrl: null,
      templateId: null,
      isSample: false,
    },
    immutableFields: [],
  },
  drawers: {
    schema: drawerFieldsSchema,
    defaults: {
      label: '',
      rowSpan: 1,
      colSpan: 1,
      color: null,
      photoUrl: null,
    },
    immutableFields: ['organizerId', 'row', 'col'],
  },
  categories: {
    schema: categoryFieldsSchema,
    defaults: {},
    immutableFields: [],
  },
  items: {
    schema: itemFieldsSchema,
    defaults: {
      brand: null,
      categoryId: null,
      barcode: null,
      minQuantity: null,
      expiresOn: null,
      notes: null,
      customFields: {},
      productSource: null,
    },
    immutableFields: [],
  },
  itemPhotos: {
    schema: itemPhotoFieldsSchema,
    defaults: { descriptor: null, descriptorStatus: 'none' },
    immutableFields: ['itemId', 'url'],
  },
};
