import { execFileSync } from 'node:child_process';
import { auth, createTestUser, firestore } from '../../test/emulator.js';

function runScript({ email }, answer) {
  // Without `env`, the child would miss the emulator addresses in Jest's copy of it.
  execFileSync(process.execPath, ['scripts/delete-account.js', email], {
    env: process.env,
    input: `${answer}\n`,
  });
}

async function readAccountState({ userId }) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  const profile = await firestore.doc(`users/${userId}`).get();
  return { hasAuthUser: users.length > 0, hasProfile: profile.exists };
}

test('deletes the account when the operator confirms', async () => {
  const user = await createTestUser();

  runScript(user, 'yes');

  expect(await readAccountState(user)).toEqual({
    hasAuthUser: false,
    hasProfile: false,
  });
});

test('keeps the account when the operator declines', async () => {
  const user = await createTestUser();

  runScript(user, 'no');

  expect(await readAccountState(user)).toEqual({
    hasAuthUser: true,
    hasProfile: true,
  });
});
