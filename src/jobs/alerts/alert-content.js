import { formatCount } from '#domain/text';

const MAX_NAMED_ITEM_COUNT = 3;

/** Returns "Epoxy, Flux, Glue and 2 more", or "5 items" when `shouldHideNames`. */
export function describeItems(items, shouldHideNames) {
  if (shouldHideNames) {
    return formatCount(items.length, 'item');
  }
  const names = items
    .map(item => item.name)
    .sort()
    .slice(0, MAX_NAMED_ITEM_COUNT);
  const remainingCount = items.length - names.length;
  return remainingCount > 0
    ? `${names.join(', ')} and ${remainingCount} more`
    : names.join(', ');
}
