import { getDrawerAddress } from '#domain/layout';

const UNSORTED_NAME = 'Unsorted';

/** Names a drawer where its address is shown separately. `null` is Unsorted. */
export function getDrawerTitle(drawer) {
  if (!drawer) {
    return UNSORTED_NAME;
  }
  return drawer.label || `Drawer ${getDrawerAddress(drawer)}`;
}

/** Names a drawer by address and label. `null` is Unsorted. */
export function getDrawerName(drawer) {
  if (!drawer) {
    return UNSORTED_NAME;
  }
  return `${getDrawerAddress(drawer)} ${drawer.label}`.trim();
}
