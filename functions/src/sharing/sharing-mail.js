import * as logger from 'firebase-functions/logger';
import { millisecondsInDay } from 'date-fns/constants';
import { HOUSEHOLD_DISCLOSURE } from '#domain/sharing';
import { consumeRateLimit } from '../common/rate-limit.js';
import { createUserError } from '../common/user-error.js';

export const SHARING_MAIL_LIMIT = {
  name: 'sharing-mail',
  limit: 30,
  windowMs: millisecondsInDay,
  userMessage: 'You can send 30 invitations a day. Try again tomorrow.',
};

/** The mail names the sender's address, so that address must be verified. */
export async function authorizeMail(dependencies, caller, email) {
  if (!caller.isEmailVerified) {
    throw createUserError(
      'failed-precondition',
      'The caller’s email_verified claim is false',
      'Verify your own email address first.',
    );
  }
  if (email === caller.email) {
    throw createUserError(
      'invalid-argument',
      'email equals the caller’s address',
      'That’s your own address.',
    );
  }
  await consumeRateLimit(dependencies, caller.userId, SHARING_MAIL_LIMIT);
}

function getSignInInstruction(email) {
  return `Open Drawerdex and sign in, or create an account, with ${email}. It appears on Home once that address is verified.`;
}

/** The invitation or share is already stored, so a failure is reported and not thrown. */
async function trySendMail({ mailer }, message) {
  try {
    await mailer.sendMail(message);
    return { isMailSent: true };
  } catch (error) {
    logger.error('Sending a sharing mail failed', error);
    return { isMailSent: false };
  }
}

export function sendInvitationMail(dependencies, { email, inviter }) {
  return trySendMail(dependencies, {
    to: email,
    subject: `${inviter.displayName} invited you to a household on Drawerdex`,
    heading: 'You’re invited to a household',
    paragraphs: [
      `${inviter.displayName} (${inviter.email}) invited you to their household.`,
      HOUSEHOLD_DISCLOSURE,
      getSignInInstruction(email),
      'Nothing is shared until you accept.',
    ],
  });
}

export function sendShareMail(dependencies, { email, owner, organizerName }) {
  return trySendMail(dependencies, {
    to: email,
    subject: `${owner.displayName} shared an organizer with you on Drawerdex`,
    heading: 'An organizer was shared with you',
    paragraphs: [
      `${owner.displayName} (${owner.email}) shared “${organizerName}” with you. You can browse and search it. Nothing of yours is shared in return.`,
      getSignInInstruction(email),
    ],
  });
}
