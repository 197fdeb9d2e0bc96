import { updateDocument } from './compare-and-swap.js';
import { createUserError } from './user-error.js';

/** Adds `cost` to the user's fixed-window counter `name`, or throws above `limit`. */
export async function consumeRateLimit(
  { firestore, getNow },
  userId,
  { name, limit, windowMs, userMessage, cost = 1 },
) {
  const reference = firestore.doc(`users/${userId}/rateLimits/${name}`);
  await updateDocument(reference, counter => {
    const now = getNow();
    const { count, resetsAt } =
      counter?.resetsAt > now
        ? counter
        : { count: 0, resetsAt: now + windowMs };
    if (count + cost > limit) {
      throw createUserError(
        'resource-exhausted',
        `Rate limit ${name} of ${limit} per ${windowMs} ms exceeded`,
        userMessage,
        { retryAfterMs: resetsAt - now },
      );
    }
    return { count: count + cost, resetsAt };
  });
}
