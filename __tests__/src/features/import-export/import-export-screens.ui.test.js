import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createInventory, ORGANIZER_ID } from '../../../../test/factories.js';
import { startImport } from '../../../../test/imports.js';
import { renderApp } from '../../../../test/render-app.js';

const BENCH_INVENTORY = createInventory({ items: [{ stock: { A1: 4 } }] });

let server;
let services;
let user;

async function renderRoute(name, { params, ...options } = {}) {
  ({ server, services, user } = await renderApp({
    initialRoute: { name, params },
    ...options,
  }));
}

async function pressControl(role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

function setSwitch(name, value) {
  return fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
}

async function pickFile(content, { size = content.length, ...options } = {}) {
  await renderRoute('Import', options);
  const uri = services.simulate.createFile(content);
  services.documentPicker.pickDocument.mockResolvedValueOnce({
    name: 'shed_parts.csv',
    size,
    uri,
  });
  await pressControl('button', 'Choose a file');
}

async function acceptMapping(content, options) {
  await pickFile(content, options);
  await pressControl('button', 'Continue');
}

function listStoredRecords(table) {
  return server.listDocuments(`inventories/${TEST_ACCOUNT.id}/${table}`, {});
}

async function confirmImport() {
  await pressControl('button', /^Import \d/);
  await screen.findByRole('button', { name: 'Done' });
}

describe('Import', () => {
  test('refuses a large file by its size and names the limit', async () => {
    await pickFile('name', { size: 11_000_000 });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /larger than 10 MB/,
    );
  });

  test('imports a column as the field that the user chose', async () => {
    await pickFile('name,qty,Supplier\nTape,2,Tesa');
    await pressControl('button', 'Supplier: Custom field');
    await pressControl('button', 'Brand');
    await pressControl('button', 'Continue');

    await confirmImport();

    expect(listStoredRecords('items')).toMatchObject([
      { name: 'Tape', brand: 'Tesa' },
    ]);
  });

  test('takes the first row as a header when switched on', async () => {
    await pickFile('Belts\nFan belt');
    await screen.findByText('2 rows');

    await setSwitch('File has a header row', true);

    expect(
      screen.getByRole('button', { name: 'Belts: Name' }),
    ).toBeOnTheScreen();
  });

  test('cannot continue without a name column', async () => {
    await pickFile('brand,qty\nTesa,2');

    expect(
      await screen.findByRole('button', { name: 'Continue' }),
    ).toBeDisabled();
  });

  test('asks what an ambiguous date means', async () => {
    await acceptMapping('name,expires\nGlue,01/02/2028');
    await pressControl('radio', /^Feb 1, 2028/);
    await pressControl('button', 'Continue');

    await confirmImport();

    expect(listStoredRecords('items')).toMatchObject([
      { expiresOn: '2028-02-01' },
    ]);
  });

  test('previews the organizer to create and writes nothing', async () => {
    await acceptMapping('name,drawer\nTape,C4');
    await pressControl('radio', /^Create “Shed parts”/);
    await pressControl('button', 'Continue');

    expect(screen.getByText('New organizer · 3 × 4')).toBeOnTheScreen();
    expect(listStoredRecords('organizers')).toEqual([]);
  });

  test('offers Unsorted for drawers that the chosen organizer lacks', async () => {
    await acceptMapping('name,drawer\nTape,C4', { inventory: BENCH_INVENTORY });
    await pressControl('radio', /^Bench cabinet/);
    await pressControl('button', 'Continue');
    await screen.findByText('“Bench cabinet” has no drawer “C4”.');

    await setSwitch('Send unknown drawers to Unsorted', true);

    expect(screen.getByRole('tab', { name: 'New: 1' })).toBeOnTheScreen();
  });

  test.each([
    [/^Replace/, '4 → 10'],
    [/^Add/, '4 → 14'],
  ])(
    'shows the old and new quantity for %s',
    async (optionName, expectedText) => {
      await acceptMapping('name,qty\nM3 nut,10', {
        inventory: BENCH_INVENTORY,
      });

      await pressControl('radio', optionName);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('shows which rows were combined', async () => {
    await acceptMapping('Fan belt\nChain\nFan belt');

    await pressControl('button', 'Combined 1');

    expect(screen.getByText('Lines 1, 3 combined')).toBeOnTheScreen();
  });

  test('counts the drawers of an item beyond the first eight', async () => {
    const rows = Array.from(
      { length: 10 },
      (_, index) => `Tape,Shed,A${index + 1}`,
    );

    await acceptMapping(['name,organizer,drawer', ...rows].join('\n'));

    expect(await screen.findByText('and 2 more drawers')).toBeOnTheScreen();
  });

  test('reports a file without usable rows as a failure', async () => {
    await acceptMapping('name,qty\nTape,2.5');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /no usable rows/,
    );
  });

  test('reports skipped rows with their line and reason', async () => {
    await acceptMapping('name,qty\nGlue,1\nTape,2.5');
    await confirmImport();

    await pressControl('tab', 'Skipped: 1');

    expect(screen.getByText('Line 3 · Tape')).toBeOnTheScreen();
    expect(
      screen.getByText('Quantity “2.5” is not a whole number.'),
    ).toBeOnTheScreen();
  });

  test('finishes an interrupted import at the next launch', async () => {
    await renderRoute('Import', {
      prepareSession: session => startImport(session, 'name\nTape'),
    });

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect(listStoredRecords('items')).toMatchObject([{ name: 'Tape' }]);
  });
});

describe('Export', () => {
  test('shares the account as CSV on the Free plan', async () => {
    await renderRoute('Export', { inventory: BENCH_INVENTORY, plan: 'free' });

    await pressControl('button', 'Export CSV');

    const [file] = services.share.shareFile.mock.lastCall;
    expect(file.fileName).toMatch(/^Drawerdex [\d-]+\.csv$/);
    expect(Buffer.from(file.bytes).toString()).toContain(
      'M3 nut,,,Bench cabinet,A1,4',
    );
  });

  test('shares one organizer as JSON', async () => {
    await renderRoute('Export', {
      inventory: BENCH_INVENTORY,
      params: { organizerId: ORGANIZER_ID },
    });

    await pressControl('radio', /^Backup/);
    await pressControl('button', 'Export JSON');

    expect(services.share.shareFile.mock.lastCall[0].fileName).toMatch(
      /^Bench cabinet [\d-]+\.json$/,
    );
  });

  test('says when the file could not be shared', async () => {
    await renderRoute('Export', { inventory: BENCH_INVENTORY });
    services.share.shareFile.mockRejectedValueOnce(new Error('Disk full'));

    await pressControl('button', 'Export CSV');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /couldn’t be shared/,
    );
  });

  test('is disabled for an empty account', async () => {
    await renderRoute('Export');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});
