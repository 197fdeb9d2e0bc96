import { getDrawerAddress } from '#domain/layout';
import { getLocationKey } from './location-keys.js';

/**
 * Returns a function from a drawer reference to the drawers that it can mean. A
 * label wins over an address, and an exported position decides between equals.
 */
export function createDrawerFinder(drawers) {
  const drawersByAddress = new Map();
  const drawersByLabelKey = new Map();

  function addLabelKey(labelKey, drawer) {
    const sameLabelDrawers = drawersByLabelKey.get(labelKey) ?? [];
    drawersByLabelKey.set(labelKey, [...sameLabelDrawers, drawer]);
  }

  for (const drawer of drawers) {
    drawersByAddress.set(getDrawerAddress(drawer), drawer);
    if (drawer.label) {
      addLabelKey(getLocationKey(drawer.label), drawer);
    }
  }

  function findAtCell(cell) {
    return cell && drawersByAddress.get(getDrawerAddress(cell));
  }

  /** Matches "A2 M3 screws", which is how the app names a drawer. */
  function listByFullName(labelKey) {
    return [2, 3].flatMap(addressLength =>
      (drawersByLabelKey.get(labelKey.slice(addressLength)) ?? []).filter(
        drawer =>
          getDrawerAddress(drawer).toLowerCase() ===
          labelKey.slice(0, addressLength),
      ),
    );
  }

  return function findDrawers({ labelKey, labelCell, position, positionCell }) {
    const codeMatch =
      position?.qrCode &&
      drawers.find(({ qrCode }) => qrCode === position.qrCode);
    if (codeMatch) {
      return [codeMatch];
    }
    const labelMatches = drawersByLabelKey.get(labelKey);
    const addressMatch = findAtCell(labelCell);
    const positionMatch = findAtCell(positionCell);
    if (
      positionMatch &&
      (positionMatch === addressMatch || labelMatches?.includes(positionMatch))
    ) {
      return [positionMatch];
    }
    return (
      labelMatches ?? (addressMatch ? [addressMatch] : listByFullName(labelKey))
    );
  };
}
