import { screen } from '@testing-library/react-native';
import { setLocalValue } from '../../../../src/store/local-values.js';
import { findButton } from '../../../../test/buttons.js';
import { renderGuestApp } from '../../../../test/catalog-screens.js';
import { createInventory, ORGANIZER_ID } from '../../../../test/factories.js';
import { renderApp } from '../../../../test/render-app.js';

const inventory = createInventory({
  organizers: [{ labels: { A2: 'Screws' } }, { name: 'Desk drawer' }],
  categories: [{ name: 'Spacers' }],
  items: [
    { name: 'M4 × 16 bolt', minQuantity: 10, stock: { A1: 0, A2: 4 } },
    {
      name: 'Standoff M4x16',
      categoryId: 'category-1',
      organizerId: 'organizer-2',
    },
    { name: 'Hinge', brand: 'Blum', stock: { Unsorted: 2 } },
  ],
});

async function openSearch({ query, params, ...options } = {}) {
  const { user } = await renderApp({
    inventory,
    initialRoute: { name: 'Search', params },
    ...options,
  });
  if (query) {
    await user.paste(screen.getByRole('searchbox'), query);
  }
  return user;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('lists the drawers and quantities of a result', async () => {
  await openSearch({ query: 'bolt' });

  expect(await findButton(/^M4 × 16 bolt/)).toHaveTextContent(
    /A2Bench cabinet· 4A1Bench cabinet· 0/,
  );
});

test('highlights the matched part of a name', async () => {
  await openSearch({ query: 'm4x16' });

  const match = await screen.findByText('M4 × 16');

  expect(match.props.style).toHaveProperty('backgroundColor');
});

test('names the matched field when the name does not match', async () => {
  await openSearch({ query: 'blum' });

  expect(await screen.findByText('Brand: Blum')).toBeOnTheScreen();
});

// FlashList throws here without its patch.
test('ignores a late layout event of a row that typing removed', async () => {
  const user = await openSearch({ query: 'm4' });
  const onLayout = findLayoutHandler(await findButton(/^Standoff/));
  await user.paste(screen.getByRole('searchbox'), 'm4 bolt');

  const event = { nativeEvent: { layout: { width: 400, height: 100 } } };

  expect(() => onLayout(event)).not.toThrow();
});

test('opens the cabinet at the drawer that has stock', async () => {
  const user = await openSearch({ query: 'bolt' });

  await user.press(await findButton(/^M4 × 16 bolt/));

  expect(await findButton('Open drawer')).toBeOnTheScreen();
  expect(await findButton('M4 × 16 bolt: 4')).toBeOnTheScreen();
});

test('opens the details of an item that is in no drawer', async () => {
  const user = await openSearch({ query: 'hinge' });

  await user.press(await findButton('Hinge, 2 in Unsorted'));

  expect(await findButton('Find replacement')).toBeOnTheScreen();
});

test('offers to add an item that is not found', async () => {
  const user = await openSearch({ query: 'Bicycle pump' });

  await user.press(await findButton('Add it as a new item'));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Bicycle pump',
  );
});

describe('a guest', () => {
  async function searchAsGuest(query) {
    const { user } = await renderGuestApp({
      inventory,
      initialRoute: { name: 'Search', params: { organizerId: ORGANIZER_ID } },
    });
    await user.paste(screen.getByRole('searchbox'), query);
  }

  test('finds an item in the shared organizer', async () => {
    await searchAsGuest('bolt');

    expect(await findButton(/^M4 × 16 bolt/)).toBeOnTheScreen();
  });

  test('is not offered to add an item', async () => {
    await searchAsGuest('bicycle pump');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
    expect(screen.queryByText('Add it as a new item')).not.toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('searches within the organizer that it was opened for', async () => {
    await openSearch({ query: 'm4', params: { organizerId: 'organizer-2' } });

    expect(await findButton(/^Standoff/)).toBeOnTheScreen();
    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  test('narrows the results to a category', async () => {
    const user = await openSearch({ query: 'm4' });

    await user.press(await findButton('Category'));
    await user.press(screen.getByRole('radio', { name: /Spacers/ }));

    expect(await findButton(/^Standoff/)).toBeOnTheScreen();
    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  test('lists low stock without a query', async () => {
    const user = await openSearch();

    await user.press(await findButton('Low stock'));

    expect(await findButton(/^M4 × 16 bolt/)).toBeOnTheScreen();
    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  test('offers to clear filters that hide every match', async () => {
    const user = await openSearch({
      query: 'hinge',
      params: { organizerId: 'organizer-2' },
    });

    await user.press(await findButton('Clear filters'));

    expect(await findButton(/^Hinge/)).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  const prepareSession = session =>
    setLocalValue(session, 'recentSearches', ['hinge']);

  test('lists a submitted query', async () => {
    const user = await openSearch();

    await user.type(screen.getByRole('searchbox'), 'm4', {
      submitEditing: true,
    });
    await user.press(await findButton('Clear search'));

    expect(await findButton('m4')).toBeOnTheScreen();
  });

  test('repeats a search', async () => {
    const user = await openSearch({ prepareSession });

    await user.press(await findButton('hinge'));

    expect(await findButton(/^Hinge,/)).toBeOnTheScreen();
  });

  test('clears the list', async () => {
    const user = await openSearch({ prepareSession });

    await user.press(await findButton('Clear'));

    expect(screen.queryByText('hinge')).not.toBeOnTheScreen();
  });
});

describe('photo search', () => {
  test('starts at once when opened for it', async () => {
    await openSearch({ params: { shouldStartPhotoSearch: true } });

    expect(await screen.findByText('Search with a photo?')).toBeOnTheScreen();
  });

  test('is hidden after consent was refused', async () => {
    await openSearch({ profile: { photoConsent: 'denied' } });

    expect(screen.getByText('Which drawer is it in?')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /photo/i }),
    ).not.toBeOnTheScreen();
  });
});
