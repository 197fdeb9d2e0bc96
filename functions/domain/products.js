/** The subscription products, with the same ids in both stores, highest plan first. */
export const PRODUCTS = [
  { productId: 'drawerdex.pro.yearly', plan: 'pro', period: 'year' },
  { productId: 'drawerdex.pro.monthly', plan: 'pro', period: 'month' },
  { productId: 'drawerdex.standard.yearly', plan: 'standard', period: 'year' },
  {
    productId: 'drawerdex.standard.monthly',
    plan: 'standard',
    period: 'month',
  },
];

export function findProduct(productId) {
  return PRODUCTS.find(product => product.productId === productId) ?? null;
}

/** A lower rank is a higher plan. */
export function getProductRank(productId) {
  return PRODUCTS.indexOf(findProduct(productId));
}

/** Both stores start a downgrade at the next renewal. */
export function isDowngrade(oldProductId, newProductId) {
  return (
    findProduct(oldProductId).plan !== findProduct(newProductId).plan &&
    getProductRank(newProductId) > getProductRank(oldProductId)
  );
}
