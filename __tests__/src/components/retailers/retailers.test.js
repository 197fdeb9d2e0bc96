import {
  getReplacementUrl,
  listRetailers,
} from '../../../../src/components/retailers/retailers.js';

function getUrl(retailerId, item) {
  return getReplacementUrl(
    listRetailers('US').find(({ id }) => id === retailerId),
    item,
  );
}

test.each([
  ['US', 'amazon.com'],
  ['GB', 'amazon.co.uk'],
  ['AT', 'amazon.de'],
  ['KE', 'amazon.com'],
])('defaults region %s to %s', (region, expectedHost) => {
  expect(listRetailers(region)[0].host).toBe(expectedHost);
});

test.each([
  ['amazon', 'https://www.amazon.com/s?k=M3%20nut'],
  ['ebay', 'https://www.ebay.com/sch/i.html?_nkw=M3%20nut'],
  ['mcmaster', 'https://www.mcmaster.com/products/M3%20nut/'],
  ['digikey', 'https://www.digikey.com/en/products/result?keywords=M3%20nut'],
  ['mouser', 'https://www.mouser.com/c/?q=M3%20nut'],
  ['home-depot', 'https://www.homedepot.com/s/M3%20nut'],
])('builds the search URL of %s', (retailerId, expectedUrl) => {
  expect(getUrl(retailerId, { name: 'M3 nut', brand: null })).toBe(expectedUrl);
});

test.each([
  ['#8 1/4" R&D 5% $& +Ω', null, '#8 1/4" R&D 5% $& +Ω'],
  ['Super glue', 'Loctite', 'Loctite Super glue'],
  ['LOCTITE 243', 'Loctite', 'LOCTITE 243'],
  ['Hinge', 'GE', 'GE Hinge'],
  ['M3 × 10', null, 'M3 x 10'],
])('searches for name %j and brand %j as %j', (name, brand, expectedQuery) => {
  const url = new URL(getUrl('amazon', { name, brand }));

  expect(url.searchParams.get('k')).toBe(expectedQuery);
});
