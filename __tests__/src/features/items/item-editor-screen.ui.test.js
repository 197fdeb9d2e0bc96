import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUpsert } from '#domain/changes';
import { getButton, pressButtons } from '../../../../test/buttons.js';
import {
  expectServerStock,
  listServerRecords,
} from '../../../../test/catalog-screens.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { launchApp, renderApp } from '../../../../test/render-app.js';
import { commitChangeLists } from '../../../../test/server-accounts.js';

function renderEditor(params = { drawerId: getDrawerId('A1') }, items = []) {
  return renderApp({
    inventory: createInventory({ items, categories: [{ name: 'Adhesives' }] }),
    initialRoute: { name: 'ItemEditor', params },
  });
}

/** Fills the last field of each label in `textsByLabel`. */
async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  }
}

function expectServerItem(server, expectedFields) {
  return waitFor(() =>
    expect(listServerRecords(server, 'items')).toEqual([
      expect.objectContaining(expectedFields),
    ]),
  );
}

test('saves the fields of a new item', async () => {
  const { user, server } = await renderEditor();

  await pressButtons(user, 'Add notes', 'Expires: Never');
  await fillFields({
    Name: ' Wood glue ',
    Brand: 'Acme',
    Minimum: '2',
    'Date picker': '2028-03-31',
    Notes: 'Keep warm',
  });
  await pressButtons(user, 'Save');

  await expectServerItem(server, {
    name: 'Wood glue',
    brand: 'Acme',
    minQuantity: 2,
    expiresOn: '2028-03-31',
    notes: 'Keep warm',
  });
});

test('shows an error for each invalid field', async () => {
  const { user } = await renderEditor();

  await fillFields({ Minimum: '1.5' });
  await pressButtons(user, 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
});

test('places an item in several drawers', async () => {
  const { user, server } = await renderEditor({});
  await fillFields({ Name: 'Nut' });

  await pressButtons(
    user,
    'Choose a drawer',
    /^A2\b/,
    'Add another drawer',
    /^B1\b/,
    'Increase Quantity in B1',
  );
  expect(screen.getByText('Total 3')).toBeOnTheScreen();
  await pressButtons(user, 'Save');

  await expectServerStock(server, [
    ['Nut', 'A2', 1],
    ['Nut', 'B1', 2],
  ]);
});

test('"Save, add next" opens a blank form for the same drawer', async () => {
  const { user, server } = await renderEditor();
  await fillFields({ Name: 'Nut' });

  await pressButtons(user, 'Save, add next');

  await expectServerStock(server, [['Nut', 'A1', 1]]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(getButton('Quantity in A1: 1')).toBeOnTheScreen();
});

test('keeps a field that another device changed while the editor was open', async () => {
  const { user, server } = await renderEditor({ itemId: 'item-1' }, [
    { name: 'Nut' },
  ]);
  await fillFields({ Name: 'M3 nut' });
  await act(() =>
    commitChangeLists(server, TEST_ACCOUNT.id, [
      [createUpsert('items', 'item-1', { brand: 'Acme' })],
    ]),
  );

  await pressButtons(user, 'Save');

  await expectServerItem(server, { name: 'M3 nut', brand: 'Acme' });
});

describe('custom fields', () => {
  test('stores text, number and date values', async () => {
    const { user, server } = await renderEditor();

    await pressButtons(user, 'Add a custom field', 'Date', 'Value: No date');
    await fillFields({
      Name: 'Nut',
      'Field name': 'Bought',
      'Date picker': '2026-05-01',
    });
    await pressButtons(user, 'Add a custom field');
    await fillFields({ 'Field name': 'Code', Value: '007' });
    await pressButtons(user, 'Add a custom field');
    await user.press(screen.getAllByRole('button', { name: 'Number' }).at(-1));
    await fillFields({ 'Field name': 'Pitch', Value: '0,5' });
    await pressButtons(user, 'Save');

    await expectServerItem(server, {
      customFields: { Bought: '2026-05-01', Code: '007', Pitch: 0.5 },
    });
  });

  test('refuses a repeated name', async () => {
    const { user } = await renderEditor({ itemId: 'item-1' }, [
      { customFields: { Material: 'Brass' } },
    ]);

    await pressButtons(user, 'Add a custom field');
    await fillFields({ 'Field name': 'material ', Value: 'Steel' });
    await pressButtons(user, 'Save');

    expect(
      screen.getByText('Another field already has this name.'),
    ).toBeOnTheScreen();
  });

  test('removes one of two stored names that differ only in case', async () => {
    const { user, server } = await renderEditor({ itemId: 'item-1' }, [
      { customFields: { Size: 'M3', size: 'M4' } },
    ]);

    await pressButtons(user, 'Remove custom field 2', 'Save');

    await expectServerItem(server, { customFields: { Size: 'M3' } });
  });
});

describe('draft', () => {
  async function restartWithDraft() {
    const { services, unmount } = await renderEditor({});
    await fillFields({ Name: 'Wood gl' });
    await unmount();
    return launchApp(services);
  }

  test('survives a restart', async () => {
    await restartWithDraft();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wood gl');
  });

  test('is cleared by "Start over"', async () => {
    const { user } = await restartWithDraft();

    await pressButtons(user, 'Start over');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test.each([[['Cancel', 'Discard']], [['Save']]])(
    'is removed after %j',
    async buttonNames => {
      const { user } = await restartWithDraft();

      await pressButtons(user, ...buttonNames, 'Add item');

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    },
  );
});

describe('category', () => {
  test('selects an existing category', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Category: None');
    await user.press(screen.getByRole('radio', { name: 'Adhesives' }));

    expect(getButton('Category: Adhesives')).toBeOnTheScreen();
  });

  test('creates and selects a new category', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Category: None', 'New category');
    await fillFields({ 'Category name': 'Beads' });
    await pressButtons(user, 'Save');

    expect(getButton('Category: Beads')).toBeOnTheScreen();
  });
});
