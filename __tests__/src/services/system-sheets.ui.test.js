import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { nativeModules } from '../../../test/native-modules.js';
import { biometrics } from '../../../src/services/biometrics.js';
import { printer, share } from '../../../src/services/file-output.js';
import { files } from '../../../src/services/files.js';
import { documentPicker, imagePicker } from '../../../src/services/pickers.js';
import { isSystemSheetOpen } from '../../../src/services/system-sheets.js';

const {
  ImagePicker,
  ReactNativeBiometrics,
  RNDocumentPicker,
  RNPrint,
  RNShare,
} = nativeModules;
const bytes = Buffer.from('content');
const createLibraryFile = name =>
  files.openDirectory('library').writeBytes(name, bytes);

describe('imagePicker', () => {
  function closePicker(response) {
    const [, callback] = ImagePicker.launchImageLibrary.mock.lastCall;
    callback(response);
  }

  test('returns at most `limit` images', async () => {
    const uri = await createLibraryFile('a.jpg');
    const request = imagePicker.pickImages({ limit: 1 });
    closePicker({ assets: [{ uri }, { uri: 'file:///b.jpg' }] });

    const images = await request;

    expect(images.map(image => readFileSync(fileURLToPath(image.uri)))).toEqual(
      [bytes],
    );
  });

  test('leaves no copy of an image after the user’s files are erased', async () => {
    const uri = await createLibraryFile('a.jpg');
    const request = imagePicker.pickImages();
    closePicker({ assets: [{ uri }] });
    const [image] = await request;

    await files.openDirectory('user').erase();

    expect(existsSync(fileURLToPath(uri))).toBe(false);
    expect(existsSync(fileURLToPath(image.uri))).toBe(false);
  });

  test('returns no image when cancelled', async () => {
    const request = imagePicker.pickImages();
    closePicker({ didCancel: true });

    expect(await request).toEqual([]);
  });

  test('counts as an open system sheet until it fails', async () => {
    const request = imagePicker.pickImages();
    expect(isSystemSheetOpen()).toBe(true);

    closePicker({ errorCode: 'others', errorMessage: 'Unsupported file type' });

    await expect(request).rejects.toThrow('Unsupported file type');
    expect(isSystemSheetOpen()).toBe(false);
  });
});

describe('documentPicker', () => {
  beforeEach(() => {
    RNDocumentPicker.pick.mockResolvedValue([
      { uri: 'content://documents/1', name: 'parts.csv', size: null },
    ]);
  });

  test('returns a local copy and its size for a content URI', async () => {
    const localUri = await createLibraryFile('document');
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri },
    ]);

    const { uri, ...details } = await documentPicker.pickDocument();

    expect(details).toEqual({ name: 'parts.csv', size: bytes.length });
    expect(readFileSync(fileURLToPath(uri))).toEqual(bytes);
  });

  test('rejects when the copy fails', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);

    await expect(documentPicker.pickDocument()).rejects.toThrow('No space');
  });

  test('returns null when cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocument()).toBeNull();
  });
});

describe('share', () => {
  test('shares the bytes under a valid file name', async () => {
    RNShare.open.mockResolvedValue({ success: true });

    await share.shareFile({
      fileName: '1/4" Винты #2.csv',
      mimeType: 'text/csv',
      bytes,
    });

    const filePath = fileURLToPath(RNShare.open.mock.lastCall[0].urls[0]);
    expect(filePath).toMatch(/\/temporary\/1-4- Винты -2\.csv$/);
    expect(readFileSync(filePath)).toEqual(bytes);
  });

  test('resolves when the sheet is dismissed', async () => {
    RNShare.open.mockResolvedValue({ success: false });

    await expect(
      share.shareText({ title: 'Restock', text: 'M3 nut' }),
    ).resolves.toBeUndefined();
  });
});

test('printer passes a plain path to the PDF', async () => {
  await printer.printPdf({ fileName: 'Bench labels.pdf', bytes });

  expect(readFileSync(RNPrint.print.mock.lastCall[0].filePath)).toEqual(bytes);
});

describe('biometrics', () => {
  const { isSensorAvailable, simplePrompt } = ReactNativeBiometrics;
  const authenticateUser = () =>
    biometrics.authenticateUser({ promptMessage: 'Unlock' });

  beforeEach(() => {
    isSensorAvailable.mockResolvedValue({ available: true });
    simplePrompt.mockResolvedValue({ success: true });
  });

  test('allows the passcode as a fallback', async () => {
    await authenticateUser();

    expect(simplePrompt.mock.lastCall[0]).toMatchObject({
      promptMessage: 'Unlock',
      allowDeviceCredentials: true,
    });
  });

  test.each([
    [true, 'success'],
    [false, 'cancelled'],
  ])('reports success=%s as %s', async (success, expected) => {
    simplePrompt.mockResolvedValue({ success });

    expect(await authenticateUser()).toBe(expected);
  });

  test('reports a lockout as failed', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts'));

    expect(await authenticateUser()).toBe('failed');
  });

  test('is unavailable on a phone without a passcode', async () => {
    isSensorAvailable.mockResolvedValue({ available: false });

    expect(await authenticateUser()).toBe('unavailable');
  });
});
