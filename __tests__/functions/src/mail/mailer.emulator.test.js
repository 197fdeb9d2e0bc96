import { randomUUID } from 'node:crypto';
import { SMTP_URL } from '../../../../dev/config.js';
import { createMailer } from '../../../../functions/src/mail/mailer.js';
import { waitForMail } from '../../../../test/mail-inbox.js';

const mailer = createMailer({
  smtpUrl: SMTP_URL,
  senderAddress: 'no-reply@drawerdex.test',
});

async function deliverMail(subject) {
  const to = `${randomUUID()}@drawerdex.test`;
  await mailer.sendMail({ to, subject, heading: 'Винты', paragraphs: [] });
  return waitForMail({ to });
}

test('delivers a message over SMTP', async () => {
  expect(await deliverMail('4.7kΩ')).toMatchObject({
    from: [{ name: 'Drawerdex', address: 'no-reply@drawerdex.test' }],
    subject: '4.7kΩ',
    text: expect.stringContaining('Винты'),
  });
});

test('keeps a line break in the subject from starting a header', async () => {
  const mail = await deliverMail('Cabinet\r\nBcc: other@drawerdex.test');

  expect(mail.subject).toBe('Cabinet Bcc: other@drawerdex.test');
});
