import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../../test/buttons.js';
import { createInventory, ORGANIZER_ID } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import { renderApp } from '../../../../test/render-app.js';
import { seedAccount } from '../../../../test/server-accounts.js';

const HOUSEHOLD_ROUTE = { name: 'Household' };
const SHARES_ROUTE = {
  name: 'OrganizerShares',
  params: { organizerId: ORGANIZER_ID },
};

/** A household of the test account and Olivia. */
function createHousehold({ ownerId }) {
  const members = [
    { userId: TEST_ACCOUNT.id, displayName: 'Max', email: TEST_ACCOUNT.email },
    { userId: 'olivia', displayName: 'Olivia', email: 'olivia@drawerdex.test' },
  ].map(member => ({
    ...member,
    id: `membership-${member.userId}`,
    status: 'active',
    role: member.userId === ownerId ? 'owner' : 'member',
  }));
  return { household: { ownerId, members } };
}

let actions;

beforeEach(() => {
  actions = {
    claimInvitations: jest.fn(() => null),
    getHousehold: jest.fn(() => ({ household: null })),
    inviteMember: jest.fn(() => ({ isMailSent: true })),
    acceptInvitation: jest.fn(),
    removeMembership: jest.fn(),
    listShares: jest.fn(() => ({ shares: [] })),
    revokeShare: jest.fn(),
  };
});

function renderSharing(options) {
  return renderApp({
    ...options,
    functions: { sharing: ({ action, ...input }) => actions[action](input) },
  });
}

async function sendInvitation(email) {
  const { user } = await renderSharing({
    initialRoute: HOUSEHOLD_ROUTE,
  });
  await pressButtons(user, 'Invite by email');
  await user.paste(screen.getByLabelText('Email'), email);
  await pressButtons(user, 'Send invitation');
}

describe('Household', () => {
  test('shows an invalid address beside the field and sends nothing', async () => {
    await sendInvitation('olivia');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(actions.inviteMember).not.toHaveBeenCalled();
  });

  test('keeps the typed address when the request fails', async () => {
    actions.inviteMember.mockRejectedValue(createNetworkError());

    await sendInvitation('olivia@drawerdex.test');

    expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'olivia@drawerdex.test',
    );
  });

  test('asks before discarding a typed address', async () => {
    const { services, user } = await renderSharing({
      initialRoute: HOUSEHOLD_ROUTE,
    });
    await pressButtons(user, 'Invite by email');
    await user.paste(screen.getByLabelText('Email'), 'olivia@');

    await act(() => services.simulate.pressBack());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('reports that the invitation’s mail was not sent', async () => {
    actions.inviteMember.mockReturnValue({ isMailSent: false });

    await sendInvitation('olivia@drawerdex.test');

    expect(
      await screen.findByText(/the email couldn’t be sent/),
    ).toBeOnTheScreen();
  });

  test('offers a member neither inviting nor removing', async () => {
    actions.getHousehold.mockReturnValue(
      createHousehold({ ownerId: 'olivia' }),
    );

    await renderSharing({ initialRoute: HOUSEHOLD_ROUTE });

    expect(await screen.findByText('Max (you)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  });

  test.each([
    ['Leave household', 'Leave', 'olivia'],
    ['End household', 'End', TEST_ACCOUNT.id],
  ])(
    '"%s" removes the own membership after confirmation',
    async (label, confirmLabel, ownerId) => {
      actions.getHousehold.mockReturnValue(createHousehold({ ownerId }));
      const { user } = await renderSharing({
        initialRoute: HOUSEHOLD_ROUTE,
      });

      await pressButtons(user, label);
      actions.getHousehold.mockReturnValue({ household: null });
      await pressButtons(user, confirmLabel);

      expect(await screen.findByText('Start a household')).toBeOnTheScreen();
      expect(actions.removeMembership).toHaveBeenCalledWith({
        membershipId: `membership-${TEST_ACCOUNT.id}`,
      });
    },
  );

  test('loads again after a failure', async () => {
    actions.getHousehold.mockRejectedValueOnce(createNetworkError());
    const { user } = await renderSharing({
      initialRoute: HOUSEHOLD_ROUTE,
    });

    await pressButtons(user, 'Try again');

    expect(await screen.findByText('Start a household')).toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    const { services } = await renderSharing({ initialRoute: HOUSEHOLD_ROUTE });

    await act(() => services.simulate.setOnline(false));

    expect(
      await screen.findByText(/Connect to the internet/),
    ).toBeOnTheScreen();
  });
});

describe('an invitation on Home', () => {
  const access = {
    invitations: [
      {
        membershipId: 'membership-1',
        inviter: { displayName: 'Olivia', email: 'olivia@drawerdex.test' },
      },
    ],
  };

  test('can be declined', async () => {
    const { user } = await renderSharing({ access });

    await pressButtons(user, 'Decline');

    expect(await screen.findByText('Invitation declined')).toBeOnTheScreen();
    expect(actions.removeMembership).toHaveBeenCalledWith({
      membershipId: 'membership-1',
    });
  });

  test('shows why accepting failed', async () => {
    actions.acceptInvitation.mockRejectedValue({
      details: { userMessage: 'This invitation is no longer open.' },
    });
    const { user } = await renderSharing({ access });

    await pressButtons(user, 'Accept');

    expect(
      await screen.findByText('This invitation is no longer open.'),
    ).toBeOnTheScreen();
  });
});

describe('a guest', () => {
  async function renderAsGuest(initialRoute) {
    const server = createMemoryServer();
    await seedAccount(server, 'olivia', { inventory: createInventory() });
    const shares = [
      { shareId: 'share-1', ownerId: 'olivia', organizerId: ORGANIZER_ID },
    ];
    return renderSharing({ server, access: { shares }, initialRoute });
  }

  test('cannot share the organizer', async () => {
    await renderAsGuest(SHARES_ROUTE);

    expect(
      await screen.findByText('Only its owner can share it'),
    ).toBeOnTheScreen();
  });

  test('can leave the organizer', async () => {
    const { user } = await renderAsGuest({
      ...SHARES_ROUTE,
      name: 'Organizer',
    });

    await pressButtons(user, 'More');
    await pressButtons(user, 'Leave organizer');
    await pressButtons(user, 'Leave');

    expect(
      await screen.findByText('You left “Bench cabinet”'),
    ).toBeOnTheScreen();
    expect(actions.revokeShare).toHaveBeenCalledWith({ shareId: 'share-1' });
  });
});
