import { DeviceEventEmitter } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createDelete, createUpsert } from '#domain/changes';
import { getButton, pressButtons } from '../../../../test/buttons.js';
import {
  expectServerStock,
  listServerRecords,
} from '../../../../test/catalog-screens.js';
import {
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { renderApp } from '../../../../test/render-app.js';
import { commitChangeLists } from '../../../../test/server-accounts.js';

const INVENTORY = createInventory({
  organizers: [{ labels: { A1: 'Screws', A3: 'Fuses' } }],
  items: [
    { name: 'M3 screw', stock: { A1: 4 } },
    { name: 'M3 nut', stock: { A2: 3 } },
    { name: 'Fuse 2 A', stock: { A3: 5 } },
  ],
});

const UNCHANGED_STOCK = [
  ['M3 screw', 'A1', 4],
  ['M3 nut', 'A2', 3],
];

function renderEditor(options) {
  return renderApp({
    inventory: INVENTORY,
    initialRoute: {
      name: 'LayoutEditor',
      params: { organizerId: ORGANIZER_ID },
    },
    ...options,
  });
}

test('the Modular grid chip shows only the baseplates', async () => {
  const { user } = await renderApp({ initialRoute: { name: 'Templates' } });

  await pressButtons(user, 'Modular grid');

  expect(screen.getAllByRole('button', { name: /^Baseplate/ })).toHaveLength(6);
  expect(screen.queryByText('64 drawers')).not.toBeOnTheScreen();
});

test('a template pre-fills the new organizer', async () => {
  const { user } = await renderApp({ initialRoute: { name: 'Templates' } });

  await pressButtons(user, /^6 drawers, Chest/, 'Save');

  expect(
    await screen.findByRole('heading', { name: '6-drawer chest' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('6 drawers · 0 items')).toBeOnTheScreen();
});

test('merging by taps moves the contents into the merged drawer', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, /^A1,/, /^A2,/, 'Merge', 'Save', /^Bench cabinet,/);

  expect(getButton('A1, Screws, 2 items')).toBeOnTheScreen();
  expect(screen.getByText('5 drawers · 3 items')).toBeOnTheScreen();
});

test('an L-shaped selection disables Merge and gives the reason', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, /^A1,/, /^A2,/, /^B1,/);

  expect(getButton('Merge')).toBeDisabled();
  expect(screen.getByText('Only a rectangle can be merged.')).toBeOnTheScreen();
});

test('Undo reverts a merge', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, /^A1,/, /^A2,/, 'Merge', 'Undo');

  expect(getButton('A2, 1 item')).toBeOnTheScreen();
});

test('Return in the label field selects the next drawer', async () => {
  const { user } = await renderEditor();
  await pressButtons(user, /^B1,/);

  await user.type(screen.getByLabelText('Label'), 'Nuts', {
    submitEditing: true,
  });

  expect(getButton('B1, Nuts, 0 items')).not.toBeSelected();
  expect(getButton(/^B2,/)).toBeSelected();
});

test('the size steppers make room for the cabinet while a label is typed', async () => {
  const { user } = await renderEditor();
  await pressButtons(user, /^B1,/);

  await act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500 },
    }),
  );

  expect(screen.queryByLabelText('Increase Rows')).not.toBeOnTheScreen();
});

test('a color applies to the whole selection', async () => {
  const { user, server } = await renderEditor();
  await pressButtons(user, /^B1,/, /^B3,/);

  await user.press(screen.getByRole('radio', { name: 'Green' }));
  await pressButtons(user, 'Save');

  await waitFor(() =>
    expect(
      listServerRecords(server, 'drawers').filter(
        ({ color }) => color === '#5BB47A',
      ),
    ).toHaveLength(2),
  );
});

test('shrinking over a drawer with items is refused with its name', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, 'Decrease Columns');

  expect(screen.getByText(/A3 Fuses · 1 item/)).toBeOnTheScreen();
  await pressButtons(user, 'OK');
  expect(getButton('Columns: 3')).toBeOnTheScreen();
});

test('a grid of fewer than four cells is refused', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, 'Decrease Rows');

  expect(screen.getByText(/at least 4 cells/)).toBeOnTheScreen();
});

test('a deleted drawer’s contents move to the chosen drawer, which allows shrinking', async () => {
  const { user, server } = await renderEditor();

  await pressButtons(
    user,
    /^A3,/,
    'Delete',
    'Move 1 item',
    /^B1,/,
    'Clear selection',
    'Decrease Columns',
    'Save',
  );

  await expectServerStock(server, [...UNCHANGED_STOCK, ['Fuse 2 A', 'B1', 5]]);
  expect(listServerRecords(server, 'drawers')).toHaveLength(4);
});

test('deleting a drawer with its contents removes their stock', async () => {
  const { user, server } = await renderEditor();

  await pressButtons(user, /^A3,/, 'Delete', 'Delete the contents', 'Save');

  await expectServerStock(server, [
    ...UNCHANGED_STOCK,
    ['Fuse 2 A', 'Unsorted', 0],
  ]);
});

test('saving asks before a merge removes a drawer photo', async () => {
  const photoUrl = 'media/0b0e8a52-5d0c-4f6b-9a57-3f1c2d4e5a6b';
  const { user } = await renderEditor({
    inventory: [
      ...INVENTORY,
      [createUpsert('drawers', getDrawerId('A1'), { photoUrl })],
    ],
  });

  await pressButtons(user, /^A1,/, /^A2,/, 'Merge', 'Save');

  expect(screen.getByText('Remove 1 drawer photo?')).toBeOnTheScreen();
});

test('saving without a name shows the error beside the field', async () => {
  const { user } = await renderEditor();
  await user.clear(screen.getByLabelText('Name'));

  await pressButtons(user, /^A1,/, 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('Cancel asks before it discards edits', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, 'Increase Rows', 'Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving a new organizer at the plan limit shows the upgrade prompt', async () => {
  const { user } = await renderEditor({
    plan: 'free',
    initialRoute: { name: 'LayoutEditor' },
  });

  await pressButtons(user, 'Save');

  expect(screen.getByText('Upgrade for more organizers')).toBeOnTheScreen();
});

test('says so when the organizer is deleted on another device', async () => {
  const { server } = await renderEditor();

  await act(() =>
    commitChangeLists(server, TEST_ACCOUNT.id, [
      [createDelete('organizers', ORGANIZER_ID)],
    ]),
  );

  expect(
    await screen.findByText('This layout can’t be edited'),
  ).toBeOnTheScreen();
});
