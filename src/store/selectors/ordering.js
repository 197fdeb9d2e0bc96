import { compareNaturally } from '#domain/text';

export function compareByName(left, right) {
  return compareNaturally(left.name, right.name);
}

/** Reading order: by row, then by column. */
export function compareByCell(left, right) {
  return left.row - right.row || left.col - right.col;
}

/** Orders placements by organizer and cell, with Unsorted last. */
export function compareByLocation({ drawer: left }, { drawer: right }) {
  if (!left || !right) {
    return left ? -1 : 1;
  }
  return (
    compareByName(left.organizer, right.organizer) || compareByCell(left, right)
  );
}
