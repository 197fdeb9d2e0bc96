import chunk from 'lodash/chunk.js';

import { compareNaturally } from '#domain/text';

export const SORT_ORDERS = {
  name: {
    label: 'Name',
    icon: 'sort-alphabetical-ascending',
    compare: (left, right) => compareNaturally(left.name, right.name),
  },
  newest: {
    label: 'Newest first',
    icon: 'sort-calendar-descending',
    compare: (left, right) => right.createdAt - left.createdAt,
  },
  oldest: {
    label: 'Oldest first',
    icon: 'sort-calendar-ascending',
    compare: (left, right) => left.createdAt - right.createdAt,
  },
};

const SECTION_TITLES = {
  owner: 'My organizers',
  member: 'Household',
  guest: 'Shared with me',
};

/** Returns the list's entries: for each role in use, a caption and rows of `columnCount` organizers. */
export function createListEntries(organizers, { sortOrder, columnCount }) {
  return Object.entries(SECTION_TITLES).flatMap(([role, title]) => {
    const sectionOrganizers = organizers
      .filter(organizer => organizer.role === role)
      .sort(SORT_ORDERS[sortOrder].compare);
    const rows = chunk(sectionOrganizers, columnCount).map(
      (rowOrganizers, index, allRows) => ({
        type: 'row',
        key: rowOrganizers[0].id,
        organizers: rowOrganizers,
        isFirst: index === 0,
        isLast: index === allRows.length - 1,
      }),
    );
    return rows.length > 0
      ? [{ type: 'caption', key: role, title }, ...rows]
      : [];
  });
}
