import {
  randomBytes,
  randomInt,
  scryptSync,
  timingSafeEqual,
} from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '#domain/accounts';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * millisecondsInMinute;
const RESEND_INTERVAL_MS = 30_000;
const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

// A fast hash of a six-digit code could be reversed within its lifetime.
function hashCode(code, salt) {
  return scryptSync(code, salt, HASH_BYTE_COUNT);
}

/** Returns a random code and the challenge to store, which omits the code. */
export function createChallenge({ purpose, email, now }) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const codeHash = hashCode(code, salt).toString('hex');
  return {
    code,
    challenge: {
      purpose,
      email,
      salt,
      codeHash,
      sentAt: now,
      remainingAttemptCount: MAX_ATTEMPT_COUNT,
    },
  };
}

export function getResendDelayMs(challenge, { purpose, now }) {
  if (challenge?.purpose !== purpose) {
    return 0;
  }
  return Math.max(0, challenge.sentAt + RESEND_INTERVAL_MS - now);
}

export function isChallengeLive(challenge, { purpose, now }) {
  return (
    challenge?.purpose === purpose && now - challenge.sentAt < CODE_LIFETIME_MS
  );
}

/** Returns null for the correct code, otherwise `{ failure }` and its details. */
export function findCodeFailure(challenge, { purpose, code, now }) {
  if (!isChallengeLive(challenge, { purpose, now })) {
    return { failure: 'expired' };
  }
  if (challenge.remainingAttemptCount === 0) {
    return { failure: 'incorrect', remainingAttemptCount: 0 };
  }
  const expectedHash = Buffer.from(challenge.codeHash, 'hex');
  if (timingSafeEqual(hashCode(code, challenge.salt), expectedHash)) {
    return null;
  }
  return {
    failure: 'incorrect',
    remainingAttemptCount: challenge.remainingAttemptCount - 1,
  };
}
