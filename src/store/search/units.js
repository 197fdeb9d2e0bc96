const PREFIX_FACTORS = {
  '': 1,
  p: 1e-12,
  pico: 1e-12,
  n: 1e-9,
  nano: 1e-9,
  u: 1e-6,
  micro: 1e-6,
  m: 1e-3,
  milli: 1e-3,
  c: 1e-2,
  centi: 1e-2,
  k: 1e3,
  kilo: 1e3,
  meg: 1e6,
  mega: 1e6,
  g: 1e9,
  giga: 1e9,
};

// The first name of each unit is its canonical symbol.
const METRIC_UNITS = [
  { names: 'm meter metre', prefixes: 'm milli c centi u n' },
  { names: 'ohm', prefixes: 'k kilo meg mega m milli' },
  { names: 'f farad', prefixes: 'u micro n nano p pico m' },
  { names: 'h henry', prefixes: 'u micro n nano m milli' },
  { names: 'v volt', prefixes: 'm milli k kilo' },
  { names: 'a amp ampere', prefixes: 'm milli u micro' },
  { names: 'ah', prefixes: 'm' },
  { names: 'w watt', prefixes: 'm milli k kilo' },
  { names: 'hz hertz', prefixes: 'k kilo mega g giga' },
  { names: 'g gram', prefixes: 'k kilo m milli' },
  { names: 'l liter litre', prefixes: 'm milli c centi' },
];

const INCH = { symbol: 'm', factor: 0.0254 };
const FOOT = { symbol: 'm', factor: 0.3048 };
const METER = { symbol: 'm', factor: 1 };
const KILOHM = { symbol: 'ohm', factor: 1e3 };
const MEGOHM = { symbol: 'ohm', factor: 1e6 };

function listMetricSpellings({ names, prefixes }) {
  const [symbol] = names.split(' ');
  return [...prefixes.split(' '), ''].flatMap(prefix =>
    names
      .split(' ')
      .flatMap(name => (name.length > 2 ? [name, `${name}s`] : [name]))
      .map(name => [
        prefix + name,
        [{ symbol, factor: PREFIX_FACTORS[prefix] }],
      ]),
  );
}

// A spelling has several units when only a prefix is written: 100n is 100 nF or 100 nH.
const UNITS_BY_SPELLING = new Map([
  ...METRIC_UNITS.flatMap(listMetricSpellings),
  ...['in', 'inch', 'inches', '"', "''"].map(spelling => [spelling, [INCH]]),
  ...['ft', 'foot', 'feet', "'"].map(spelling => [spelling, [FOOT]]),
  ...['p', 'n', 'u'].map(prefix => [
    prefix,
    ['f', 'h'].map(symbol => ({ symbol, factor: PREFIX_FACTORS[prefix] })),
  ]),
  ['r', [{ symbol: 'ohm', factor: 1 }]],
  ...['k', 'kilohm', 'kilohms'].map(spelling => [spelling, [KILOHM]]),
  ['m', [METER, { symbol: 'ohm', factor: 1e-3 }]],
  ['meg', [MEGOHM]],
  ['mfd', [{ symbol: 'f', factor: 1e-6 }]],
  ['mhz', [{ symbol: 'hz', factor: 1e6 }]],
  ['%', [{ symbol: '%', factor: 1 }]],
]);

export function normalizeUnitSpelling(text) {
  return text
    .replace(/[ -]+/, '')
    .replace('Ω', 'ohm')
    .replace(/^M(?=[oO])/, 'meg');
}

/**
 * Returns the units that `spelling` can denote, or undefined. A capital M means
 * mega only for resistance, because distributors print 200 mA as "200MA".
 */
export function findUnits(spelling) {
  return spelling === 'M'
    ? [MEGOHM, METER]
    : UNITS_BY_SPELLING.get(spelling.toLowerCase());
}

/** Returns the first unit spelling that extends `prefix`, or undefined. */
export function completeUnitSpelling(prefix) {
  return [...UNITS_BY_SPELLING.keys()].find(
    spelling => spelling !== prefix && spelling.startsWith(prefix),
  );
}

/** Formats equal quantities identically: 100 nF and 0.1 µF give "1.00000e-7f". */
export function formatQuantity(value, { symbol, factor }) {
  return (value * factor).toExponential(5) + symbol;
}
