import range from 'lodash/range.js';
import { consumeRateLimit } from '../../../../functions/src/common/rate-limit.js';
import {
  createTestDependencies,
  createTestUser,
} from '../../../../test/emulator.js';

const RATE_LIMIT = {
  name: 'test',
  limit: 3,
  windowMs: 1000,
  userMessage: 'Try again later.',
};

function consumeAt(now, { userId }, cost) {
  return consumeRateLimit(
    createTestDependencies({ getNow: () => now }),
    userId,
    { ...RATE_LIMIT, cost },
  );
}

test('allows exactly the limit among concurrent calls', async () => {
  const user = await createTestUser();

  const results = await Promise.allSettled(
    range(6).map(() => consumeAt(0, user)),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(
    3,
  );
});

test('reports the time until the window ends', async () => {
  const user = await createTestUser();
  await consumeAt(0, user, 3);

  await expect(consumeAt(400, user)).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { retryAfterMs: 600 },
  });
});

test('resets when the window ends', async () => {
  const user = await createTestUser();
  await consumeAt(0, user, 3);

  await expect(consumeAt(1000, user, 3)).resolves.toBeUndefined();
});
