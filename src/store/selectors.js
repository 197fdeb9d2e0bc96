export { selectCategories } from './selectors/categories.js';
export { selectDeletedRecords } from './selectors/deleted-records.js';
export {
  findPlacement,
  selectItem,
  selectItemIds,
  selectItems,
} from './selectors/items.js';
export {
  selectDrawer,
  selectDrawerByQrCode,
  selectOrganizer,
  selectOrganizers,
  selectOwnedOrganizers,
} from './selectors/organizers.js';
export { selectRecord } from './selectors/records.js';
export {
  selectRestockCount,
  selectRestockLists,
  selectUnsortedCount,
  selectUnsortedItemIds,
} from './selectors/stock-lists.js';
export {
  selectDrawerSummary,
  selectOrganizerSummary,
} from './selectors/summaries.js';
