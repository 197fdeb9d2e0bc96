// A posting is a document's slot and a field's weight. It is one integer
// because 10,000 items have about 300,000 postings.
const WEIGHT_LIMIT = 8;

export function createPosting(slot, weight) {
  return slot * WEIGHT_LIMIT + weight;
}

/** Raises `scoresBySlot` to `quality` times the field weight for each of `postings`. */
export function scorePostings(postings, quality, scoresBySlot) {
  postings.forEach(posting => {
    const weight = posting % WEIGHT_LIMIT;
    const slot = (posting - weight) / WEIGHT_LIMIT;
    if (scoresBySlot[slot] < quality * weight) {
      scoresBySlot[slot] = quality * weight;
    }
  });
}
