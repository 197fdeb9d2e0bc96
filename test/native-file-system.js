import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Reports the outcome of `operation` as the native module does: an error string or null. */
function createCallbackMethod(operation) {
  return (...args) => {
    const callback = args.pop();
    try {
      callback(null, operation(...args));
    } catch (error) {
      callback(error.message);
    }
  };
}

function moveFile(source, destination) {
  fs.linkSync(source, destination);
  fs.unlinkSync(source);
}

/**
 * The native half of react-native-blob-util over a temporary directory. Where
 * the platforms differ it follows the stricter: paths have no file:// prefix,
 * `mv` does not overwrite, and `unlink` fails on a missing path.
 */
export function createNativeFileSystem() {
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'drawerdex test '));
  afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));
  return {
    getConstants: () => ({
      DocumentDir: rootDirectory,
      CacheDir: rootDirectory,
    }),
    exists: (filePath, callback) => callback(fs.existsSync(filePath), false),
    mkdir: async directory => {
      fs.mkdirSync(path.dirname(directory), { recursive: true });
      fs.mkdirSync(directory);
    },
    ls: async directory => fs.readdirSync(directory),
    readFile: jest.fn(async (filePath, encoding) =>
      fs.readFileSync(filePath, encoding),
    ),
    writeFile: async (filePath, encoding, data) =>
      fs.writeFileSync(filePath, data, encoding),
    stat: createCallbackMethod(fs.statSync),
    cp: createCallbackMethod(fs.copyFileSync),
    mv: createCallbackMethod(moveFile),
    unlink: createCallbackMethod(filePath =>
      fs.rmSync(filePath, { recursive: true }),
    ),
  };
}
