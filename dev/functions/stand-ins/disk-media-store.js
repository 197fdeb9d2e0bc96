import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function createDiskMediaStore(directory) {
  return {
    async saveFile(key, bytes) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, key), bytes);
    },

    async readFile(key) {
      const filePath = path.join(directory, key);
      return existsSync(filePath) ? readFile(filePath) : null;
    },

    async removeFile(key) {
      await rm(path.join(directory, key), { force: true });
    },
  };
}
