import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, pressButtons } from '../../../../test/buttons.js';
import {
  expectServerStock,
  listServerRecords,
} from '../../../../test/catalog-screens.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { renderApp } from '../../../../test/render-app.js';

const DRAWER_ROUTE = {
  name: 'Drawer',
  params: { drawerId: getDrawerId('A1') },
};
const NUT = { name: 'Nut', stock: { A1: 10 } };
const BOLT = { name: 'Bolt', stock: { A1: 5, B3: 2 } };

const getEntryField = () => screen.getByLabelText('New item name');

function renderDrawer(items = []) {
  return renderApp({
    inventory: createInventory({ items }),
    initialRoute: DRAWER_ROUTE,
  });
}

async function submitEntry(text) {
  await fireEvent.changeText(getEntryField(), text);
  await fireEvent(getEntryField(), 'submitEditing');
}

describe('entry field', () => {
  test('saves the item on Return and clears the field', async () => {
    const { server } = await renderDrawer();

    await submitEntry('M3 nut, 40');

    await expectServerStock(server, [['M3 nut', 'A1', 40]]);
    expect(getEntryField()).toHaveDisplayValue('');
  });

  test('shows the quantity before saving', async () => {
    const { user } = await renderDrawer();

    await user.paste(getEntryField(), 'M3 nut, 40');

    expect(screen.getByText('× 40')).toBeOnTheScreen();
  });

  test('adds each line of a pasted list', async () => {
    const { server } = await renderDrawer([NUT]);

    await submitEntry('Washer, 3\nnut, 2');

    await expectServerStock(server, [
      ['Washer', 'A1', 3],
      ['Nut', 'A1', 12],
    ]);
  });

  test('undoes a pasted list', async () => {
    const { user, server } = await renderDrawer([NUT]);
    await submitEntry('Washer, 3\nnut, 2');

    await pressButtons(user, 'Undo');

    await expectServerStock(server, [['Nut', 'A1', 10]]);
  });

  test('adds a placement to a suggested item', async () => {
    const { user, server } = await renderDrawer([
      { name: 'M3 washer', stock: { B1: 7 } },
    ]);

    await user.paste(getEntryField(), 'wash, 4');
    await pressButtons(user, 'Add M3 washer here');

    await expectServerStock(server, [
      ['M3 washer', 'A1', 4],
      ['M3 washer', 'B1', 7],
    ]);
    expect(listServerRecords(server, 'items')).toHaveLength(1);
  });

  test('keeps invalid text and shows the reason', async () => {
    await renderDrawer();
    const longName = 'x'.repeat(121);

    await submitEntry(longName);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 120 characters or fewer.',
    );
    expect(getEntryField()).toHaveDisplayValue(longName);
  });

  test('asks before discarding typed text', async () => {
    const { user } = await renderDrawer();
    await user.paste(getEntryField(), 'M3 nut');

    await pressButtons(user, 'Back', 'Keep editing');

    expect(getEntryField()).toHaveDisplayValue('M3 nut');
  });

  test('passes typed text to the item editor', async () => {
    const { user, server } = await renderDrawer();
    await user.paste(getEntryField(), 'M3 nut, 40');

    await pressButtons(user, 'Add item', 'Save');

    await expectServerStock(server, [['M3 nut', 'A1', 40]]);
  });

  test('adds to the next drawer after one press', async () => {
    const { user, server } = await renderDrawer();

    await pressButtons(user, 'Next drawer: A2');
    await submitEntry('Nut');

    await expectServerStock(server, [['Nut', 'A2', 1]]);
  });
});

test('renames the drawer', async () => {
  const { user } = await renderDrawer();

  await pressButtons(user, 'Drawer menu', 'Rename');
  await user.paste(screen.getByLabelText('Label'), 'Nuts');
  await pressButtons(user, 'Save');

  expect(screen.getByRole('heading', { name: 'Nuts' })).toBeOnTheScreen();
});

describe('moving', () => {
  test('moves one item wholly and another in part', async () => {
    const { user, server } = await renderDrawer([NUT, BOLT]);

    await pressButtons(
      user,
      'Move item',
      'Select all',
      'Decrease Nut to move',
      'Choose drawer',
      /^B3\b/,
    );

    await expectServerStock(server, [
      ['Nut', 'A1', 1],
      ['Nut', 'B3', 9],
      ['Bolt', 'B3', 7],
    ]);
  });

  test('undoes a move', async () => {
    const { user, server } = await renderDrawer([NUT]);
    await pressButtons(user, 'Move item', 'Choose drawer', 'Unsorted');

    await pressButtons(user, 'Undo');

    await expectServerStock(server, [['Nut', 'A1', 10]]);
  });

  test('moves an item out of Unsorted', async () => {
    const { user, server } = await renderApp({
      inventory: createInventory({
        items: [{ name: 'Nut', stock: { Unsorted: 1 } }],
      }),
      initialRoute: { name: 'Unsorted' },
    });

    await pressButtons(user, 'Move to a drawer', /^A2\b/);

    await expectServerStock(server, [['Nut', 'A2', 1]]);
    expect(screen.getByText('Everything has a drawer')).toBeOnTheScreen();
  });
});

test('removes an item from this drawer only', async () => {
  const { user, server } = await renderDrawer([BOLT]);

  await user.longPress(getButton('Bolt'));
  await pressButtons(user, 'Remove from A1');

  await expectServerStock(server, [['Bolt', 'B3', 2]]);
});

describe('deleting the drawer', () => {
  test('moves its items first when asked', async () => {
    const { user, server } = await renderDrawer([NUT]);

    await pressButtons(
      user,
      'Drawer menu',
      'Delete drawer',
      'Move 1 item',
      /^A2\b/,
    );

    await expectServerStock(server, [['Nut', 'A2', 10]]);
  });

  test('keeps the stock in other drawers when its contents are deleted', async () => {
    const { user, server } = await renderDrawer([NUT, BOLT]);

    await pressButtons(
      user,
      'Drawer menu',
      'Delete drawer',
      'Delete the contents',
    );

    await expectServerStock(server, [
      ['Nut', 'Unsorted', 0],
      ['Bolt', 'B3', 2],
    ]);
  });

  test('leaves a blank drawer in its cell', async () => {
    const { user, server } = await renderDrawer();

    await pressButtons(user, 'Drawer menu', 'Delete drawer', 'Delete');

    const drawerIds = listServerRecords(server, 'drawers').map(({ id }) => id);
    expect(drawerIds).toHaveLength(6);
    expect(drawerIds).not.toContain(getDrawerId('A1'));
  });
});
