import { v4 as createUuid } from 'uuid';
import { millisecondsInHour } from 'date-fns/constants';
import { requireSecondFactor } from '../common/caller.js';
import { updateDocument } from '../common/compare-and-swap.js';
import { consumeRateLimit } from '../common/rate-limit.js';
import { createUserError } from '../common/user-error.js';
import { readAuthUser } from './auth-user.js';
import {
  createChallenge,
  findCodeFailure,
  getResendDelayMs,
  isChallengeLive,
} from './code-challenge.js';
import { createCodeMail, maskEmail } from './code-mail.js';
import {
  createPasswordRequiredError,
  getPasswordAuthTime,
} from './password-claim.js';

const CODE_RATE_LIMIT = {
  name: 'second-factor-code',
  limit: 10,
  windowMs: millisecondsInHour,
  userMessage: 'Too many codes were requested. Try again in an hour.',
};

/** The server-only document `{ email, challenge }`; `email` is set at enrolment. */
export function getSecondFactorReference(firestore, userId) {
  return firestore.doc(`secondFactors/${userId}`);
}

function checkPurpose(caller, purpose) {
  const isEnabled = caller.access.secondFactorId !== null;
  const message = `purpose=${purpose} is invalid while isEnabled=${isEnabled}`;
  if (purpose === 'sign-in') {
    if (!isEnabled) {
      throw createPasswordRequiredError(message);
    }
    return;
  }
  requireSecondFactor(caller);
  if (isEnabled === (purpose === 'enable')) {
    throw createUserError(
      'failed-precondition',
      message,
      `Two-factor sign-in is already ${isEnabled ? 'on' : 'off'}.`,
    );
  }
}

/**
 * Replaces a live code only for `isResend`, after the resend interval. An app that
 * restarts while the user reads the mail therefore does not invalidate the code.
 */
export async function sendCode(dependencies, caller, { purpose, isResend }) {
  checkPurpose(caller, purpose);
  const reference = getSecondFactorReference(
    dependencies.firestore,
    caller.userId,
  );
  const snapshot = await reference.get();
  // A password alone can change the Auth user's email, so only enrolment trusts it.
  const { email } =
    purpose === 'enable'
      ? await readAuthUser(dependencies.auth, caller.userId)
      : snapshot.data();
  const request = { purpose, email, now: dependencies.getNow() };

  let challenge = snapshot.get('challenge');
  const needsNewCode = isResend
    ? getResendDelayMs(challenge, request) === 0
    : !isChallengeLive(challenge, request);
  if (needsNewCode) {
    await consumeRateLimit(dependencies, caller.userId, CODE_RATE_LIMIT);
    challenge = await mailChallenge(dependencies.mailer, request);
    await reference.set({ challenge }, { merge: true });
  }
  return {
    maskedEmail: maskEmail(challenge.email),
    resendDelayMs: getResendDelayMs(challenge, request),
  };
}

async function mailChallenge(mailer, request) {
  const { code, challenge } = createChallenge(request);
  await mailer.sendMail(createCodeMail({ ...request, code }));
  return challenge;
}

/** Counts the attempt or consumes the challenge before it reveals the result. */
async function recordAttempt(reference, attempt) {
  let result;
  await updateDocument(reference, document => {
    const challenge = document?.challenge;
    const failure = findCodeFailure(challenge, attempt);
    result = { challenge, failure };
    if (!failure) {
      return { ...document, challenge: null };
    }
    const { remainingAttemptCount } = failure;
    return remainingAttemptCount === undefined
      ? undefined
      : { ...document, challenge: { ...challenge, remainingAttemptCount } };
  });
  return result;
}

/** Enrols `email`, or ends the enrolment if it is null. Returns the secondFactorId. */
async function setEnrolment(firestore, userId, email) {
  const secondFactorId = email === null ? null : createUuid();
  await firestore
    .batch()
    .update(getSecondFactorReference(firestore, userId), { email })
    .update(firestore.doc(`access/${userId}`), { secondFactorId })
    .update(firestore.doc(`users/${userId}`), {
      twoFactorEnabled: email !== null,
    })
    .commit();
  return secondFactorId;
}

/** Returns `{ customToken }`, or `{ failure }` for an incorrect or expired code. */
export async function verifyCode(
  { auth, firestore, getNow },
  caller,
  { purpose, code },
) {
  checkPurpose(caller, purpose);
  const { challenge, failure } = await recordAttempt(
    getSecondFactorReference(firestore, caller.userId),
    {
      purpose,
      code,
      now: getNow(),
    },
  );
  if (failure) {
    return failure;
  }

  let { secondFactorId } = caller.access;
  if (purpose !== 'sign-in') {
    const email = purpose === 'enable' ? challenge.email : null;
    secondFactorId = await setEnrolment(firestore, caller.userId, email);
  }
  const customToken = await auth.createCustomToken(caller.userId, {
    secondFactorId,
    passwordAuthTime: getPasswordAuthTime(caller.token),
  });
  return { customToken };
}
