import { normalizeName } from '#domain/text';

const AMAZON_DOMAINS = {
  AE: 'ae',
  AT: 'de',
  AU: 'com.au',
  BE: 'com.be',
  BR: 'com.br',
  CA: 'ca',
  CH: 'de',
  DE: 'de',
  EG: 'eg',
  ES: 'es',
  FR: 'fr',
  GB: 'co.uk',
  IE: 'ie',
  IN: 'in',
  IT: 'it',
  JP: 'co.jp',
  MX: 'com.mx',
  NL: 'nl',
  NZ: 'com.au',
  PL: 'pl',
  PT: 'es',
  SA: 'sa',
  SE: 'se',
  SG: 'sg',
  TR: 'com.tr',
  ZA: 'co.za',
};

const EBAY_DOMAINS = {
  AT: 'at',
  AU: 'com.au',
  CA: 'ca',
  CH: 'ch',
  DE: 'de',
  ES: 'es',
  FR: 'fr',
  GB: 'co.uk',
  IE: 'ie',
  IT: 'it',
  NL: 'nl',
  PL: 'pl',
};

/** Lists the retailers for an ISO 3166 `region`, the default one first. */
export function listRetailers(region) {
  return [
    {
      id: 'amazon',
      name: 'Amazon',
      host: `amazon.${AMAZON_DOMAINS[region] ?? 'com'}`,
      searchPath: '/s?k={query}',
    },
    {
      id: 'ebay',
      name: 'eBay',
      host: `ebay.${EBAY_DOMAINS[region] ?? 'com'}`,
      searchPath: '/sch/i.html?_nkw={query}',
    },
    {
      id: 'mcmaster',
      name: 'McMaster-Carr',
      host: 'mcmaster.com',
      searchPath: '/products/{query}/',
    },
    {
      id: 'digikey',
      name: 'DigiKey',
      host: 'digikey.com',
      searchPath: '/en/products/result?keywords={query}',
    },
    {
      id: 'mouser',
      name: 'Mouser',
      host: 'mouser.com',
      searchPath: '/c/?q={query}',
    },
    {
      id: 'home-depot',
      name: 'The Home Depot',
      host: 'homedepot.com',
      searchPath: '/s/{query}',
    },
  ];
}

function getSearchQuery({ name, brand }) {
  if (
    !brand ||
    ` ${normalizeName(name)} `.includes(` ${normalizeName(brand)} `)
  ) {
    return name;
  }
  return `${brand} ${name}`;
}

export function getReplacementUrl(retailer, item) {
  // Retailers write sizes with the letter x: M3 x 10.
  const query = encodeURIComponent(getSearchQuery(item).replaceAll('×', 'x'));
  return `https://www.${retailer.host}${retailer.searchPath.replace('{query}', query)}`;
}
