import { getExpiryStatus, getShortfall } from '#domain/stock';

test.each([
  [10, 7, 3],
  [10, 10, 0],
  [10, 12, 0],
  [null, 0, 0],
])(
  'minQuantity %p with a total of %p has a shortfall of %p',
  (minQuantity, totalQuantity, expected) => {
    expect(getShortfall(minQuantity, totalQuantity)).toBe(expected);
  },
);

test.each([
  ['2027-02-28', 'expired'],
  ['2027-03-01', 'soon'],
  ['2027-03-31', 'soon'],
  ['2027-04-01', null],
  [null, null],
])('on 2027-03-01, expiresOn %p has status %p', (expiresOn, expected) => {
  expect(getExpiryStatus({ expiresOn, totalQuantity: 1 }, '2027-03-01')).toBe(
    expected,
  );
});

test('an item without stock is not expired', () => {
  const item = { expiresOn: '2020-01-01', totalQuantity: 0 };

  expect(getExpiryStatus(item, '2027-03-01')).toBeNull();
});
