import {
  createChallenge,
  findCodeFailure,
  getResendDelayMs,
} from '../../../../functions/src/accounts/code-challenge.js';

const REQUEST = { purpose: 'sign-in', email: 'robin@example.com', now: 0 };
const { code, challenge } = createChallenge(REQUEST);

test('creates a six-digit code', () => {
  expect(code).toMatch(/^\d{6}$/);
});

test('omits the code from the stored challenge', () => {
  expect(Object.values(challenge)).not.toContain(code);
});

test('accepts the code until just before five minutes', () => {
  expect(
    findCodeFailure(challenge, { ...REQUEST, code, now: 299_999 }),
  ).toBeNull();
});

test('expires the code at five minutes', () => {
  expect(
    findCodeFailure(challenge, { ...REQUEST, code, now: 300_000 }),
  ).toEqual({ failure: 'expired' });
});

test('refuses the code for another purpose', () => {
  expect(
    findCodeFailure(challenge, { ...REQUEST, code, purpose: 'disable' }),
  ).toEqual({ failure: 'expired' });
});

test.each([
  ['sign-in', 10_000, 20_000],
  ['sign-in', 30_000, 0],
  ['disable', 10_000, 0],
])(
  'delays a %s code requested at %i ms by %i ms',
  (purpose, now, expectedDelayMs) => {
    expect(getResendDelayMs(challenge, { purpose, now })).toBe(expectedDelayMs);
  },
);
