import { existsSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../../test/native-modules.js';
import { createTemporaryPath } from '../../../src/services/file-system.js';
import { files } from '../../../src/services/files.js';

const { fetchBlob, cancelRequest } = nativeModules.ReactNativeBlobUtil;
const BYTES = Uint8Array.of(0, 127, 255);
const REQUEST = {
  url: 'https://media.test/photo',
  headers: { Authorization: 'Bearer token' },
};
const directory = files.openDirectory('user-1');

afterEach(() => directory.erase());

function respondToDownload(status) {
  fetchBlob.mockImplementationOnce(
    ({ path }, taskId, method, url, headers, body, callback) => {
      writeFileSync(path, BYTES);
      queueMicrotask(() => callback(null, 'path', path, { status }));
    },
  );
}

test('reads back the bytes that it wrote', async () => {
  await directory.writeBytes('a.jpg', BYTES);

  expect(await files.readBytes(await directory.findUri('a.jpg'))).toEqual(
    BYTES,
  );
});

test('copies over an existing file', async () => {
  await directory.writeBytes('copy.jpg', Uint8Array.of(1));
  const sourceUri = await directory.writeBytes('source.jpg', BYTES);

  const uri = await directory.copyFile('copy.jpg', sourceUri);

  expect(await files.readBytes(uri)).toEqual(BYTES);
});

test('lists no names before the first write', async () => {
  expect(await directory.listNames()).toEqual([]);
});

test('accepts the removal of a missing file', async () => {
  await expect(directory.remove('missing.jpg')).resolves.toBeUndefined();
});

test('erases only the files of its user', async () => {
  const otherDirectory = files.openDirectory('user-2');
  await otherDirectory.writeBytes('a.jpg', BYTES);
  await directory.writeBytes('a.jpg', BYTES);

  await directory.erase();

  expect(await directory.findUri('a.jpg')).toBeNull();
  expect(await otherDirectory.listNames()).toEqual(['a.jpg']);
});

test('erases temporary files with the directory', async () => {
  const exportPath = await createTemporaryPath('export.csv');
  writeFileSync(exportPath, BYTES);

  await directory.erase();

  expect(existsSync(exportPath)).toBe(false);
});

test('stores a successful download', async () => {
  respondToDownload(200);

  const { uri } = await directory.download('a.jpg', REQUEST);

  expect(await files.readBytes(uri)).toEqual(BYTES);
});

test('does not store the body of a refused download', async () => {
  respondToDownload(403);

  expect(await directory.download('a.jpg', REQUEST)).toEqual({
    status: 403,
    uri: null,
  });
  expect(await directory.listNames()).toEqual([]);
});

test('cancels a download when its directory is erased', async () => {
  const requestStart = new Promise(resolve =>
    fetchBlob.mockImplementationOnce(resolve),
  );
  const download = directory.download('a.jpg', REQUEST);
  await requestStart;

  await expect(Promise.all([download, directory.erase()])).rejects.toThrow(
    'canceled',
  );
});

describe('upload', () => {
  let uri;

  beforeEach(async () => {
    uri = await directory.writeBytes('a.jpg', BYTES);
  });

  test('streams the file with the given headers', async () => {
    const upload = files.upload(uri, REQUEST);
    const [, , method, url, headers, body, callback] = fetchBlob.mock.lastCall;
    callback(null, 'utf8', 'stored', { status: 201 });

    expect({ method, url, headers, body }).toEqual({
      ...REQUEST,
      method: 'PUT',
      body: `ReactNativeBlobUtil-file://${fileURLToPath(uri)}`,
    });
    expect(await upload).toEqual({ status: 201 });
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    const upload = files.upload(uri, { ...REQUEST, onProgress });
    const [, taskId, , , , , callback] = fetchBlob.mock.lastCall;

    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
      taskId,
      written: '25',
      total: '100',
    });
    callback(null, 'utf8', '', { status: 200 });
    await upload;

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('cancels the request after 60 seconds', async () => {
    jest.useFakeTimers();
    const upload = files.upload(uri, REQUEST);

    jest.advanceTimersByTime(60_000);
    jest.useRealTimers();

    await expect(upload).rejects.toThrow('canceled');
    expect(cancelRequest).toHaveBeenCalled();
  });
});
