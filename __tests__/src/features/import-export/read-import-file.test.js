import { readImportFile } from '../../../../src/features/import-export/read-import-file.js';
import { createInventory } from '../../../../test/factories.js';
import { exportText } from '../../../../test/imports.js';
import { createTestSession } from '../../../../test/test-session.js';

function readPaddedFile(name, text, sizeMb) {
  const bytes = Buffer.from(text.padEnd(sizeMb * 1024 * 1024));
  const files = { readBytes: async () => bytes };
  return readImportFile(files, { name, size: bytes.length });
}

test('reads a backup that exceeds the size limit of a CSV file', async () => {
  const { session } = await createTestSession({
    inventory: createInventory({ items: [{ name: 'M3 nut' }] }),
  });

  const file = await readPaddedFile(
    'backup.json',
    exportText(session, 'json'),
    11,
  );

  expect(file.source.rows).toMatchObject([{ name: 'M3 nut' }]);
});

test.each([
  ['a CSV file without an extension', 'name\nNut', 10],
  ['a backup', '{"format":"drawerdex"}', 50],
])('rejects %s above its size limit', async (description, text, maxSizeMb) => {
  await expect(
    readPaddedFile('parts', text, maxSizeMb + 1),
  ).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining(`${maxSizeMb} MB`) },
  });
});
