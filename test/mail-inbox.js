import { INBOX_URL } from '../dev/config.js';
import { waitUntil } from '../dev/wait-until.js';

const MAIL_TIMEOUT_MS = 30_000;

/** Lists the messages that the local SMTP server received for `to`, oldest first. */
async function listMails(to) {
  const query = new URLSearchParams({ 'to.address': to });
  const response = await fetch(`${INBOX_URL}/api/email?${query}`);
  return response.json();
}

/**
 * Resolves with message number `index` among those for `to` whose subject
 * matches the RegExp `subject`.
 */
export function waitForMail({ to, subject = /./, index = 0 }) {
  return waitUntil(
    async () => {
      const mails = await listMails(to);
      return mails.filter(mail => mail.subject.match(subject))[index];
    },
    {
      description: `a message with to=${to}, subject=${subject}, index=${index}`,
      timeoutMs: MAIL_TIMEOUT_MS,
    },
  );
}
