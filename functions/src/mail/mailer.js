import nodemailer from 'nodemailer';
import { renderMail } from './mail-template.js';

export function createMailer({ smtpUrl, senderAddress }) {
  const transport = nodemailer.createTransport(smtpUrl);

  return {
    async sendMail({ to, subject, ...content }) {
      await transport.sendMail({
        from: { name: 'Drawerdex', address: senderAddress },
        // Nodemailer parses a string as a list of recipients.
        to: { address: to },
        subject,
        ...renderMail(content),
      });
    },
  };
}
