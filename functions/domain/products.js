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
