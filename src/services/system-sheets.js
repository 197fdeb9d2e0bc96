// Pickers, prompts and share sheets take the app out of the active state. The
// count lets the app lock tell them apart from the user leaving the app.
let openSheetCount = 0;

export function isSystemSheetOpen() {
  return openSheetCount > 0;
}

/** Counts a system sheet as open until the promise of `openSheet` settles. */
export async function trackSystemSheet(openSheet) {
  openSheetCount += 1;
  try {
    return await openSheet();
  } finally {
    openSheetCount -= 1;
  }
}
