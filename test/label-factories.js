import { readFileSync } from 'node:fs';
import { v5 as createNameBasedUuid } from 'uuid';
import { createDrawerUrl } from '#domain/drawer-links';
import { getDrawerAddress } from '#domain/layout';

export const LABEL_FONT_BYTES = Uint8Array.from(
  readFileSync('fonts/IBMPlexSans-SemiBold.ttf'),
);

/** Returns labels of a 12-column organizer, with the same UUIDs on every call. */
export function createLabels(
  labelCount,
  { linkHost = 'drawerdex.test', ...overrides } = {},
) {
  return Array.from({ length: labelCount }, (_, index) => ({
    url: createDrawerUrl(
      linkHost,
      createNameBasedUuid(String(index), createNameBasedUuid.URL),
    ),
    drawerLabel: `M${index + 1} screws`,
    drawerAddress: getDrawerAddress({
      row: Math.floor(index / 12),
      col: index % 12,
    }),
    organizerName: 'Bench cabinet',
    colSpan: 1,
    ...overrides,
  }));
}
