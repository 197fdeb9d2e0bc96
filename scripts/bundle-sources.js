const APP_SOURCE_PATH = 'src/App.js';
const FORBIDDEN_DIRECTORIES = [
  '__tests__/',
  'bench/',
  'dev/',
  'e2e/',
  'functions/src/',
  'node_modules/react-native-web/',
  'test/',
];

/** Throws unless the project-relative `sourcePaths` hold the app and only phone code. */
export function checkBundleSources(sourcePaths) {
  // Paths in another format would match no forbidden directory and pass unnoticed.
  if (!sourcePaths.includes(APP_SOURCE_PATH)) {
    throw new Error(`sourcePaths does not include ${APP_SOURCE_PATH}`);
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The production bundle contains ${forbiddenPaths.join(', ')}`,
    );
  }
}
