import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startSourceWatcher } from '../../../dev/launcher/source-watcher.js';
import { waitUntil } from '../../../dev/wait-until.js';

let directory;
let stopWatcher;

afterEach(() => {
  stopWatcher();
  fs.rmSync(directory, { recursive: true });
});

test('touches entryPath when a nested source file changes', async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'source-watcher-'));
  const entryPath = path.join(directory, 'index.js');
  fs.mkdirSync(path.join(directory, 'src/accounts'), { recursive: true });
  fs.writeFileSync(entryPath, '');
  fs.utimesSync(entryPath, 0, 0);
  stopWatcher = startSourceWatcher({
    sourceDirectories: [path.join(directory, 'src')],
    entryPath,
  });

  fs.writeFileSync(path.join(directory, 'src/accounts/functions.js'), '');

  const modifiedAt = await waitUntil(() => fs.statSync(entryPath).mtimeMs, {
    description: 'a new modification time',
    timeoutMs: 10_000,
  });
  expect(modifiedAt).toBeGreaterThan(0);
});
