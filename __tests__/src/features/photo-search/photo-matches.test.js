import { rankPhotoMatches } from '../../../../src/features/photo-search/photo-matches.js';

const PHOTOS = [
  { itemId: 'nut', descriptor: 'hex nut; fastener; steel; silver; hexagonal' },
  { itemId: 'washer', descriptor: 'flat washer; spacer; steel; silver; round' },
  { itemId: 'screw', descriptor: 'wood screw; fastener; steel; silver; long' },
  {
    itemId: 'battery',
    descriptor: 'coin battery; steel; silver; round; CR2032',
  },
  { itemId: 'fuse', descriptor: 'blade fuse; plastic; blue; flat; 15A' },
  { itemId: 'oil', descriptor: 'can; tin; red' },
];

function rankItemIds(description, photos = PHOTOS) {
  return rankPhotoMatches(description, photos).map(match => match.itemId);
}

test('puts the item of the same kind first', () => {
  expect(rankItemIds('lock nut; fastener; steel; gray')[0]).toBe('nut');
});

test('scores an identical description as 1', () => {
  const [match] = rankPhotoMatches(PHOTOS[4].descriptor, PHOTOS);

  expect(match.score).toBeCloseTo(1);
});

test('counts one rare term above two common terms', () => {
  expect(rankItemIds('fuse steel silver')[0]).toBe('fuse');
});

test('ignores plurals, case and stop words', () => {
  expect(rankPhotoMatches('These are some Coin BATTERIES.', PHOTOS)).toEqual(
    rankPhotoMatches('coin battery', PHOTOS),
  );
});

test.each([
  ['ties', 'tie'],
  ['knives', 'knife'],
  ['lenses', 'lens'],
  ['feet', 'foot'],
])('matches the plural %j with %j', (description, descriptor) => {
  expect(rankItemIds(description, [{ itemId: 'part', descriptor }])).toEqual([
    'part',
  ]);
});

test('ignores the inflections of a generic word', () => {
  const photos = [
    { itemId: 'beads', descriptor: 'beads in many colors and shapes' },
  ];

  expect(rankItemIds('fuses in many colors and shapes', photos)).toEqual([]);
});

test('treats "can" as a kind of object', () => {
  expect(rankItemIds('a can')).toEqual(['oil']);
});

test('tells parts apart by a printed value', () => {
  const photos = [
    { itemId: 'low', descriptor: 'resistor; 4.7k' },
    { itemId: 'high', descriptor: 'resistor; 2.7k' },
  ];

  expect(rankItemIds('2.7k', photos)).toEqual(['high']);
});

test('pools the photos of an item into one match', () => {
  const photos = [
    { itemId: 'other', descriptor: 'glue bottle' },
    { itemId: 'pooled', descriptor: 'glue bottle' },
    { itemId: 'pooled', descriptor: 'Joinwell label' },
  ];

  expect(rankItemIds('glue bottle with a Joinwell label', photos)).toEqual([
    'pooled',
    'other',
  ]);
});

test('matches in an inventory of one item', () => {
  expect(rankItemIds('brass hex nut; gold', [PHOTOS[0]])).toEqual(['nut']);
});

test('omits items that share only a common term', () => {
  expect(rankItemIds('claw hammer; steel; brown; heavy')).toEqual([]);
});

test('returns at most 10 matches', () => {
  const photos = Array.from({ length: 15 }, (_, index) => ({
    itemId: `nut-${index}`,
    descriptor: 'hex nut',
  }));

  expect(rankItemIds('hex nut', photos)).toHaveLength(10);
});

test('returns no match for a description without terms', () => {
  expect(rankItemIds('It is a photo.')).toEqual([]);
});

test('returns no match without photos', () => {
  expect(rankItemIds('hex nut', [])).toEqual([]);
});
