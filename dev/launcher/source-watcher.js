import fs from 'node:fs';
import path from 'node:path';

function listDirectoryTree(rootDirectory) {
  const subdirectories = fs
    .readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(entry.parentPath, entry.name));
  return [rootDirectory, ...subdirectories];
}

/**
 * Updates the modification time of `entryPath` whenever a file under
 * `sourceDirectories` changes. Returns its stop function.
 */
export function startSourceWatcher({ sourceDirectories, entryPath }) {
  // The recursive mode of fs.watch on Linux loses a file that an editor replaces by renaming.
  const watchers = sourceDirectories
    .flatMap(listDirectoryTree)
    .map(directory =>
      fs.watch(directory, () =>
        fs.utimesSync(entryPath, new Date(), new Date()),
      ),
    );
  return () => watchers.forEach(watcher => watcher.close());
}
