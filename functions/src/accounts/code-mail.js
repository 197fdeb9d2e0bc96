import { CODE_LIFETIME_MINUTES } from '#domain/accounts';

const HEADINGS = {
  'sign-in': 'Your code to sign in',
  enable: 'Your code to turn on two-factor sign-in',
  disable: 'Your code to turn off two-factor sign-in',
};

export function createCodeMail({ email, purpose, code }) {
  return {
    to: email,
    subject: `Drawerdex: ${HEADINGS[purpose]}`,
    heading: HEADINGS[purpose],
    code,
    paragraphs: [
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you didn’t ask for it, someone may know your password. Change it with “Forgot password?” on the sign-in screen, and give this code to nobody.',
    ],
  };
}

/** Hides most of the address from a caller who has only the password. */
export function maskEmail(email) {
  return `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;
}
