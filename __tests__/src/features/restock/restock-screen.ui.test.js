import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { pressButtons } from '../../../../test/buttons.js';
import { createInventory } from '../../../../test/factories.js';
import { renderApp } from '../../../../test/render-app.js';

const LOW_ITEM = { name: 'M3 nut', minQuantity: 10, stock: { A1: 4, A2: 3 } };

let services;
let user;

function getRelativeDate(dayCount) {
  return lightFormat(addDays(Date.now(), dayCount), 'yyyy-MM-dd');
}

async function renderItems(items, routeName = 'Restock') {
  ({ services, user } = await renderApp({
    inventory: createInventory({ items }),
    initialRoute: { name: routeName },
  }));
}

test('lists a low item with its total and shortfall', async () => {
  await renderItems([LOW_ITEM]);

  expect(
    screen.getByRole('button', { name: 'M3 nut, 7 of 10, 3 short' }),
  ).toBeOnTheScreen();
});

test.each([
  [-1, 'Expired · 1'],
  [0, 'Expiring soon · 1'],
  [30, 'Expiring soon · 1'],
  [31, 'Nothing to restock'],
])('for an expiry in %i days shows "%s"', async (dayCount, expectedText) => {
  await renderItems([{ expiresOn: getRelativeDate(dayCount) }]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not list an item without stock as expired', async () => {
  await renderItems([{ expiresOn: getRelativeDate(-1), stock: { A1: 0 } }]);

  expect(screen.getByText('Nothing to restock')).toBeOnTheScreen();
});

test('shares the list as text', async () => {
  await renderItems([
    LOW_ITEM,
    { name: 'Epoxy', brand: 'UHU', expiresOn: '2020-03-01' },
  ]);

  await pressButtons(user, 'Share list');

  expect(services.share.shareText).toHaveBeenCalledWith({
    title: 'Restock list',
    text: 'Running low\n• M3 nut: buy 3, have 7 of 10\n\nExpired\n• Epoxy (UHU): Mar 1, 2020',
  });
});

test('adds the shortfall by default', async () => {
  await renderItems([LOW_ITEM]);

  await pressButtons(user, 'Add stock of M3 nut');
  await pressButtons(user, 'Add stock');

  expect(await screen.findByText('Added 3 of M3 nut')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to restock')).toBeOnTheScreen();
});

test('asks before discarding a typed quantity', async () => {
  await renderItems([LOW_ITEM]);
  await pressButtons(user, 'Add stock of M3 nut');
  await user.paste(screen.getByLabelText('Quantity bought'), '50');

  await act(() => services.simulate.pressBack());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('adding stock of a dated item', () => {
  beforeEach(async () => {
    await renderItems([{ name: 'Epoxy', expiresOn: getRelativeDate(-4) }]);
    await pressButtons(user, 'Add stock of Epoxy');
  });

  test('requires the new date', async () => {
    await pressButtons(user, 'Add stock');

    expect(
      await screen.findByText('Choose the date on the new pack.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Keep as a separate item', '4 days ago'],
    ['Throw it out', 'Nothing to restock'],
  ])('after "%s" shows "%s"', async (optionName, expectedText) => {
    await pressButtons(user, /^New expiry date/);
    await fireEvent.changeText(
      screen.getByLabelText('Date picker'),
      getRelativeDate(400),
    );

    await user.press(screen.getByText(optionName));
    await pressButtons(user, 'Add stock');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('opens from a pressed alert', async () => {
  await renderItems([LOW_ITEM], 'Account');

  await act(() => services.simulate.pressNotification({}));

  expect(await screen.findByText('Running low · 1')).toBeOnTheScreen();
});

describe('Account rows', () => {
  beforeEach(() => renderItems([LOW_ITEM], 'Account'));

  test('Retailer changes where Find replacement searches', async () => {
    await user.press(screen.getByText('amazon.com'));
    await user.press(screen.getByText('Mouser'));
    await pressButtons(user, 'Back');
    await pressButtons(user, /^Restock/);
    await pressButtons(user, 'Add stock of M3 nut');

    await pressButtons(user, 'Find replacement');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://www.mouser.com/c/?q=M3%20nut',
    );
  });

  test('Alerts opens Settings after the permission was denied', async () => {
    services.notifications.getPermission.mockResolvedValue('denied');
    services.notifications.requestPermission.mockResolvedValue('denied');
    await user.press(screen.getByText('Alerts'));

    await user.press(
      await screen.findByText('Turn on notifications in Settings'),
    );

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });
});
