import { getActivePlan } from '#domain/plans';

test.each([
  [undefined, 'free'],
  [{ plan: 'pro', expiresAt: null }, 'pro'],
  [{ plan: 'standard', expiresAt: 1001 }, 'standard'],
  [{ plan: 'standard', expiresAt: 1000 }, 'free'],
])('at time 1000, entitlement %j gives plan %s', (entitlement, expected) => {
  expect(getActivePlan(entitlement, 1000)).toBe(expected);
});
