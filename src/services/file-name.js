// Besides the characters that file systems reserve, `#` and `%` would change
// the meaning of a file:// URI.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}]/gu;

export function sanitizeFileName(fileName) {
  return fileName.replace(RESERVED_CHARACTERS, '-');
}
