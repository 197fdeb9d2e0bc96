import { randomBytes } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { HOST } from '../../dev/config.js';
import {
  commitChangeGroups,
  seedAccount,
} from '../../dev/seed/seed-account.js';
import { collectConsoleErrors } from './console-errors.js';

const REMOTE_URL_PATTERN = new RegExp(`^https?://(?!${escapeRegExp(HOST)}:)`);

/** Confines `context` to the loopback interface and returns its console errors. */
async function prepareContext(context) {
  // After a transport error, Firestore requests an image from a Google host.
  await context.route(REMOTE_URL_PATTERN, route => route.abort());
  return collectConsoleErrors(context);
}

/** Creates a unique account. `inventory` is a result of createInventory in test/factories.js. */
export async function createUser({ inventory = [], ...account } = {}) {
  const user = await seedAccount({
    email: `user-${randomBytes(4).toString('hex')}@drawerdex.test`,
    password: 'test-password',
    displayName: 'Test User',
    ...account,
  });
  await commitChangeGroups(user, inventory);
  return user;
}

export const test = baseTest.extend({
  /** The message of an error that the test causes on purpose. */
  expectedErrorMessage: [null, { option: true }],

  async context({ context, expectedErrorMessage }, runTest) {
    const errors = await prepareContext(context);
    await runTest(context);
    const unexpectedErrors = errors.filter(
      error => !expectedErrorMessage || !error.includes(expectedErrorMessage),
    );
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },

  /** `await createDevice()` returns a page with its own storage and network state. */
  async createDevice({ browser }, runTest) {
    const devices = [];
    await runTest(async () => {
      const context = await browser.newContext();
      devices.push({ context, errors: await prepareContext(context) });
      return context.newPage();
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(
      devices.flatMap(({ errors }) => errors),
      'console errors',
    ).toEqual([]);
  },
});

export { expect };
