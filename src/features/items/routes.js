import { CategoriesScreen } from './categories/categories-screen.js';
import { ItemDetailScreen } from './detail/item-detail-screen.js';
import { ItemEditorScreen } from './editor/item-editor-screen.js';
import { RecentlyDeletedScreen } from './recently-deleted-screen.js';

export const itemRoutes = [
  { name: 'ItemDetail', getComponent: () => ItemDetailScreen },
  { name: 'ItemEditor', getComponent: () => ItemEditorScreen },
  { name: 'Categories', getComponent: () => CategoriesScreen },
  { name: 'RecentlyDeleted', getComponent: () => RecentlyDeletedScreen },
];
