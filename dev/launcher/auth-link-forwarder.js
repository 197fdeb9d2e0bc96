import escapeHtml from 'escape-html';
import nodemailer from 'nodemailer';
import { AUTH_URL, PREVIEW_URL, PROJECT_ID, SMTP_URL } from '../config.js';

const POLL_INTERVAL_MS = 1000;

const MAIL_TEMPLATES = {
  PASSWORD_RESET: {
    subject: 'Reset your password for Drawerdex',
    // The emulator has no page that asks for the new password.
    getLink: oobLink =>
      `${PREVIEW_URL}/reset-password.html?${new URLSearchParams({ oobLink })}`,
  },
  VERIFY_EMAIL: {
    subject: 'Verify your email for Drawerdex',
    getLink: oobLink => oobLink,
  },
};

const transport = nodemailer.createTransport(SMTP_URL);
const forwardedCodes = new Set();

function sendAuthLink({ email, requestType, oobLink }) {
  const { subject, getLink } = MAIL_TEMPLATES[requestType];
  const link = getLink(oobLink);
  return transport.sendMail({
    from: 'Firebase Auth emulator <auth@drawerdex.test>',
    to: email,
    subject,
    text: link,
    html: `<a href="${escapeHtml(link)}" target="_blank">${subject}</a>`,
  });
}

async function forwardNewAuthLinks() {
  const response = await fetch(
    `${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  const requests = oobCodes.filter(
    ({ requestType }) => requestType in MAIL_TEMPLATES,
  );
  for (const request of requests) {
    if (!forwardedCodes.has(request.oobCode)) {
      forwardedCodes.add(request.oobCode);
      await sendAuthLink(request);
    }
  }
}

/**
 * Firebase Auth mails its verification and reset links, but the emulator only
 * lists them. This sends them to the inbox, and returns its stop function.
 */
export function startAuthLinkForwarder() {
  const timer = setInterval(
    () => forwardNewAuthLinks().catch(console.error),
    POLL_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
