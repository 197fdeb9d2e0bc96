import {
  createSearchIndex,
  searchItems,
} from '../../../../src/store/search/search-index.js';
import { SEARCH_CASES } from '../../../../test/search-cases.js';

const names = [
  ...new Set(
    Object.values(SEARCH_CASES)
      .flat()
      .flatMap(searchCase => searchCase.slice(1)),
  ),
];
const index = createSearchIndex(names.map(name => ({ id: name, name })));

function searchNames(query) {
  return searchItems(index, query).map(result => result.id);
}

describe.each(Object.entries(SEARCH_CASES))('%s', (_kind, cases) => {
  test.each(cases)('%s finds %s', (query, expectedName, ...excludedNames) => {
    const resultNames = searchNames(query);

    expect(resultNames.slice(0, 3)).toContain(expectedName);
    expect(resultNames.filter(name => excludedNames.includes(name))).toEqual(
      [],
    );
  });
});

test('every name finds itself first', () => {
  expect(names.filter(name => searchNames(name)[0] !== name)).toEqual([]);
});

test('every prefix of a name has a result', () => {
  const prefixes = [
    'M8x1.25x30 flange',
    'Lag 1/4"-20 x 2-1/2"',
    'Flange nut 5/16"-18',
    'R_220K_0402',
    'RES 15K OHM 1%',
    'Relay 12VDC',
    'SN74HC595N shift register',
    'Magnet 6mm x 3mm',
    'M3x 12 pan',
  ].flatMap(name => Array.from(name, (_, end) => name.slice(0, end + 1)));

  expect(prefixes.filter(prefix => searchNames(prefix).length === 0)).toEqual(
    [],
  );
});
