import { auth, createTestUser } from '../../../test/emulator.js';
import { waitForMail } from '../../../test/mail-inbox.js';

test('mails a link that verifies the address', async () => {
  const { userId, email } = await createTestUser({ isEmailVerified: false });
  await auth.generateEmailVerificationLink(email);

  const mail = await waitForMail({ to: email, subject: /Verify your email/ });
  await fetch(mail.text.trim());

  expect((await auth.getUser(userId)).emailVerified).toBe(true);
});
