import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';

const PAGE_COUNT_KEY = 'journalPageCount';
const PAGE_ENTRY_COUNT = 500;

function getPageKey(index) {
  return `journal/${index}`;
}

/**
 * Writes many `{ key, value }` entries atomically, which MMKV cannot. They are
 * first stored in pages, and storing the page count commits them. The next
 * launch completes a committed write and discards any other.
 */
export function openJournal({ readValue, writeValue, hasKey }) {
  let pendingSteps = [];

  function applyPage(entries) {
    entries.forEach(({ key, value }) => writeValue(key, value));
  }

  // The last page goes first, so that an interruption leaves no gap.
  function clearJournal() {
    writeValue(PAGE_COUNT_KEY, undefined);
    let pageCount = 0;
    while (hasKey(getPageKey(pageCount))) {
      pageCount += 1;
    }
    for (const index of range(pageCount).reverse()) {
      writeValue(getPageKey(index), undefined);
    }
  }

  /** Writes at most one page. A step that throws stays pending. */
  function runNextStep() {
    pendingSteps[0]();
    pendingSteps.shift();
  }

  function finishWrite() {
    while (pendingSteps.length > 0) {
      runNextStep();
    }
  }

  /** A write of several pages is left pending, for the caller to run in steps. */
  function startWrite(entries) {
    finishWrite();
    const pages = chunk(entries, PAGE_ENTRY_COUNT);
    pendingSteps = [
      ...pages.map((page, index) => () => writeValue(getPageKey(index), page)),
      () => writeValue(PAGE_COUNT_KEY, pages.length),
      ...pages.map(page => () => applyPage(page)),
      clearJournal,
    ];
    if (pages.length <= 1) {
      finishWrite();
    }
  }

  for (const index of range(readValue(PAGE_COUNT_KEY) ?? 0)) {
    applyPage(readValue(getPageKey(index)));
  }
  clearJournal();

  return {
    startWrite,
    runNextStep,
    finishWrite,
    hasPendingSteps: () => pendingSteps.length > 0,
  };
}
