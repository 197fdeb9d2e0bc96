import { MAX_HOUSEHOLD_SIZE } from '#domain/sharing';
import { consumeRateLimit } from '../../../../functions/src/common/rate-limit.js';
import { removeUserFromSharing } from '../../../../functions/src/sharing/remove-user.js';
import { SHARING_MAIL_LIMIT } from '../../../../functions/src/sharing/sharing-mail.js';
import {
  createTestEmail,
  createTestUser,
  readDocument,
} from '../../../../test/emulator.js';
import {
  addMember,
  callSharing,
  dependencies,
  inviteMember,
  readAccess,
} from '../../../../test/emulator-sharing.js';

jest.mock('firebase-functions/logger');

let owner;
let user;

async function readOwnerIds(account) {
  const { ownerIds } = await readAccess(account);
  return new Set(ownerIds);
}

function getUserIds(...accounts) {
  return new Set(accounts.map(({ userId }) => userId));
}

beforeEach(async () => {
  owner = await createTestUser({ displayName: 'Olivia' });
  user = await createTestUser({ displayName: 'Max' });
});

describe('inviting', () => {
  test('lists the invitation and grants no access', async () => {
    const membershipId = await inviteMember(owner, user);

    expect(await readAccess(user)).toMatchObject({
      ownerIds: [user.userId],
      invitations: [
        {
          membershipId,
          inviter: { displayName: 'Olivia', email: owner.email },
        },
      ],
    });
    expect(await readOwnerIds(owner)).toEqual(getUserIds(owner));
  });

  test('mails the normalized address and says what is shared', async () => {
    await callSharing(owner, 'inviteMember', {
      email: ` ${user.email.toUpperCase()} `,
    });

    expect(dependencies.mailer.messages.at(-1)).toMatchObject({
      to: user.email,
      paragraphs: expect.arrayContaining([
        expect.stringContaining('see and edit'),
      ]),
    });
  });

  test('keeps the invitation when the mail fails', async () => {
    jest
      .spyOn(dependencies.mailer, 'sendMail')
      .mockRejectedValueOnce(new Error('SMTP failure'));

    const response = await callSharing(owner, 'inviteMember', {
      email: user.email,
    });

    expect(response).toEqual({ isMailSent: false });
    expect((await readAccess(user)).invitations).toHaveLength(1);
  });

  test('waits for an address that signs up later', async () => {
    const email = createTestEmail();
    const membershipId = await inviteMember(owner, { email });
    const newUser = await createTestUser({ email });

    await callSharing(newUser, 'claimInvitations');

    expect(await readAccess(newUser)).toMatchObject({
      invitations: [{ membershipId }],
    });
  });

  test('does not reveal that the address has an account', async () => {
    await inviteMember(owner, user);

    const { household } = await callSharing(owner, 'getHousehold');

    expect(household.members[1]).toMatchObject({
      status: 'invited',
      userId: null,
      displayName: null,
    });
  });

  test('rejects a repeated address', async () => {
    await inviteMember(owner, user);

    await expect(inviteMember(owner, user)).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('rejects the caller’s own address', async () => {
    await expect(inviteMember(owner, owner)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('rejects an invitation above the household size', async () => {
    for (let memberCount = 1; memberCount < MAX_HOUSEHOLD_SIZE; memberCount++) {
      await inviteMember(owner, { email: createTestEmail() });
    }

    await expect(inviteMember(owner, user)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('is rate-limited', async () => {
    await consumeRateLimit(dependencies, owner.userId, {
      ...SHARING_MAIL_LIMIT,
      cost: SHARING_MAIL_LIMIT.limit,
    });

    await expect(inviteMember(owner, user)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });
});

describe('answering', () => {
  test('accepting gives every member access to every other', async () => {
    const thirdUser = await createTestUser();
    const members = [owner, user, thirdUser];

    await addMember(owner, user);
    await addMember(owner, thirdUser);

    for (const member of members) {
      expect(await readOwnerIds(member)).toEqual(getUserIds(...members));
    }
  });

  test('declining removes the invitation', async () => {
    const membershipId = await inviteMember(owner, user);

    await callSharing(user, 'removeMembership', { membershipId });

    expect(await readAccess(user)).toMatchObject({ invitations: [] });
  });

  test('a cancelled invitation cannot be accepted', async () => {
    const membershipId = await inviteMember(owner, user);
    await callSharing(owner, 'removeMembership', { membershipId });

    await expect(
      callSharing(user, 'acceptInvitation', { membershipId }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a member cannot join a second household', async () => {
    await addMember(owner, user);

    await expect(addMember(await createTestUser(), user)).rejects.toMatchObject(
      { code: 'failed-precondition' },
    );
  });

  test('two users who invite each other end up in one household', async () => {
    await inviteMember(user, owner);

    await addMember(owner, user);

    expect(await readOwnerIds(user)).toEqual(getUserIds(owner, user));
    expect(await readAccess(owner)).toMatchObject({ invitations: [] });
  });
});

describe('in a household of three', () => {
  let membershipId;
  let thirdUser;

  beforeEach(async () => {
    thirdUser = await createTestUser();
    membershipId = await addMember(owner, user);
    await addMember(owner, thirdUser);
  });

  test('leaving ends access in both directions and keeps the others together', async () => {
    await callSharing(user, 'removeMembership', { membershipId });

    expect(await readOwnerIds(user)).toEqual(getUserIds(user));
    expect(await readOwnerIds(thirdUser)).toEqual(getUserIds(owner, thirdUser));
  });

  test('the household ends when its owner leaves', async () => {
    const { household } = await callSharing(owner, 'getHousehold');

    await callSharing(owner, 'removeMembership', {
      membershipId: household.members[0].id,
    });

    expect(await readOwnerIds(thirdUser)).toEqual(getUserIds(thirdUser));
    expect(await callSharing(user, 'getHousehold')).toEqual({
      household: null,
    });
    expect(await readDocument(`households/${household.id}`)).toBeUndefined();
  });

  test('deleting a member’s account removes their id and name from the others', async () => {
    await removeUserFromSharing(dependencies, user);

    expect(JSON.stringify(await readAccess(owner))).not.toContain(user.userId);
  });

  test('deleting the owner’s account ends the household, also when repeated', async () => {
    await removeUserFromSharing(dependencies, owner);
    await removeUserFromSharing(dependencies, owner);

    expect(await readOwnerIds(user)).toEqual(getUserIds(user));
    expect(await readDocument(`memberships/${membershipId}`)).toBeUndefined();
  });
});
