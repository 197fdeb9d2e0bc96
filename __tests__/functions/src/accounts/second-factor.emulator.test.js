import times from 'lodash/times.js';
import { createAccountClient } from '../../../../test/account-client.js';
import {
  auth,
  commitAs,
  createTestEmail,
  createTestUser,
  readDocument,
} from '../../../../test/emulator.js';

let client;
let passwordUser;

beforeEach(async () => {
  client = createAccountClient();
  passwordUser = await createTestUser();
});

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function verifyCode(purpose, code) {
  return client.callAction(passwordUser, 'verifyCode', { purpose, code });
}

function readProfile() {
  return readDocument(`users/${passwordUser.userId}`);
}

test('enables two-factor after a correct code', async () => {
  await client.passChallenge(passwordUser, 'enable');

  expect(await readProfile()).toMatchObject({ twoFactorEnabled: true });
});

test('leaves two-factor disabled after an incorrect code', async () => {
  const code = await client.requestCode(passwordUser, 'enable');

  await verifyCode('enable', getIncorrectCode(code));

  expect(await readProfile()).toMatchObject({ twoFactorEnabled: false });
});

test('asks for the password when a sign-in code is requested without two-factor', async () => {
  await expect(
    client.requestCode(passwordUser, 'sign-in'),
  ).rejects.toMatchObject({ details: { isPasswordRequired: true } });
});

test('sends a code immediately after a failed delivery', async () => {
  jest
    .spyOn(client.dependencies.mailer, 'sendMail')
    .mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await expect(client.requestCode(passwordUser, 'enable')).rejects.toThrow(
    'ECONNREFUSED',
  );

  await client.requestCode(passwordUser, 'enable');

  expect(client.messages).toHaveLength(1);
});

describe('with two-factor enabled', () => {
  let verifiedUser;

  beforeEach(async () => {
    verifiedUser = await client.passChallenge(passwordUser, 'enable');
  });

  test('tells a password sign-in that a code is required', async () => {
    expect(
      await client.callAction(passwordUser, 'initializeAccount'),
    ).toMatchObject({ isSecondFactorRequired: true });
  });

  test('refuses an edit with only the password', async () => {
    await expect(commitAs(passwordUser, [])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('accepts an edit after a sign-in code', async () => {
    const user = await client.passChallenge(passwordUser, 'sign-in');

    expect(await commitAs(user, [])).toMatchObject({ lastSequence: 1 });
  });

  test('sends the code to the enrolled address after the email changes', async () => {
    const email = createTestEmail();
    await auth.updateUser(passwordUser.userId, { email });
    passwordUser.token.email = email;

    await client.requestCode(passwordUser, 'sign-in');

    expect(client.messages.map(message => message.to)).toEqual([
      passwordUser.email,
      passwordUser.email,
    ]);
  });

  test.each(['enable', 'disable'])(
    'refuses to %s with only the password',
    async purpose => {
      await expect(
        client.requestCode(passwordUser, purpose),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );

  test('accepts the password alone after disabling', async () => {
    await client.passChallenge(verifiedUser, 'disable');

    expect(await commitAs(passwordUser, [])).toMatchObject({ lastSequence: 1 });
  });

  test('refuses the token of an earlier enrolment', async () => {
    await client.passChallenge(verifiedUser, 'disable');
    await client.passChallenge(passwordUser, 'enable');

    await expect(commitAs(verifiedUser, [])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('issues one token for concurrent uses of one code', async () => {
    const code = await client.requestCode(passwordUser, 'sign-in');

    const results = await Promise.all(
      times(4, () => verifyCode('sign-in', code)),
    );

    expect(results.filter(result => result.customToken)).toHaveLength(1);
  });

  test.each([
    [4, true],
    [5, false],
  ])(
    'after %i concurrent incorrect attempts, the correct code is accepted: %s',
    async (attemptCount, isAccepted) => {
      const code = await client.requestCode(passwordUser, 'sign-in');
      await Promise.all(
        times(attemptCount, () =>
          verifyCode('sign-in', getIncorrectCode(code)),
        ),
      );

      const result = await verifyCode('sign-in', code);

      expect('customToken' in result).toBe(isAccepted);
    },
  );

  test('refuses a code after five minutes', async () => {
    const code = await client.requestCode(passwordUser, 'sign-in');
    client.advanceClock(300_000);

    expect(await verifyCode('sign-in', code)).toEqual({ failure: 'expired' });
  });

  test('sends nothing within the resend interval', async () => {
    await client.requestCode(passwordUser, 'sign-in');
    client.advanceClock(10_000);

    const response = await client.callAction(passwordUser, 'sendCode', {
      purpose: 'sign-in',
      isResend: true,
    });

    expect(response.resendDelayMs).toBe(20_000);
    expect(client.messages).toHaveLength(2);
  });

  test('keeps a live code valid when a restarted app requests one', async () => {
    const code = await client.requestCode(passwordUser, 'sign-in');
    client.advanceClock(60_000);

    await client.callAction(passwordUser, 'sendCode', { purpose: 'sign-in' });

    expect(await verifyCode('sign-in', code)).toHaveProperty('customToken');
  });

  test('refuses the eleventh code in an hour', async () => {
    while (client.messages.length < 10) {
      await client.requestCode(passwordUser, 'sign-in');
      client.advanceClock(30_000);
    }

    await expect(
      client.requestCode(passwordUser, 'sign-in'),
    ).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});
