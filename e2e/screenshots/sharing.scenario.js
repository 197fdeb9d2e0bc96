import { callFunction } from '../../dev/emulator-requests.js';
import { createInventory, ORGANIZER_ID } from '../../test/factories.js';
import { getTextField, openApp, setOffline } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  failRequests,
  openWorkshop,
  pressButtons,
  pressSheetButton,
  pressSystemBack,
  stallRequests,
} from './scenario-setup.js';

function createOwner() {
  const inventory = createInventory({
    organizers: [{ labels: { A1: 'Nuts', A2: 'Bolts' } }],
    items: [{ name: 'M3 nut', stock: { A1: 40 } }],
  });
  return createUser({ displayName: 'Olivia Hart', inventory });
}

function inviteMember(owner, { email }) {
  return callFunction(owner, 'sharing', { action: 'inviteMember', email });
}

async function addMember(owner, member) {
  await inviteMember(owner, member);
  const { household } = await callFunction(owner, 'sharing', {
    action: 'getHousehold',
  });
  await callFunction(member, 'sharing', {
    action: 'acceptInvitation',
    membershipId: household.members.find(other => other.email === member.email)
      .id,
  });
}

test('inviting to a household', async ({ page }) => {
  const invitee = await createUser();
  await openWorkshop(page);
  await pressButtons(page, 'Account', 'Household');
  await captureVariants(page, 'household-empty', 'Start a household');
  await pressButtons(page, 'Invite by email');
  await getTextField(page, 'Email').fill(invitee.email);
  await captureVariants(page, 'household-invite', 'Send invitation');
  await pressButtons(page, 'Send invitation');
  await captureVariants(page, 'household', 'Waiting for an answer');
});

test('a household that does not load', async ({ page }) => {
  await openApp(page, await createUser({ plan: 'pro' }));
  const abortRequests = await stallRequests(page, '**/sharing');
  await pressButtons(page, 'Account', 'Household');
  await captureState(page, 'household-loading', 'Household');
  abortRequests();
  await captureState(page, 'household-error', 'Try again');
  await setOffline(page, true);
  await captureState(page, 'household-offline', 'Connection needed');
});

test('joining a household', async ({ page }) => {
  const member = await createUser();
  await inviteMember(await createOwner(), member);
  await openApp(page, member);
  await captureVariants(page, 'home-invitation', 'Accept');
  await pressButtons(page, 'Accept');
  await captureState(page, 'home-household', 'Bench cabinet');
  await pressButtons(page, 'Account', 'Household');
  await captureState(page, 'household-member', 'Leave household');
  await pressButtons(page, 'Leave household');
  await captureState(page, 'household-leave', 'Leave this household?');
});

test('managing a household', async ({ page }) => {
  const owner = await createOwner();
  const inventory = createInventory({
    organizers: [{ id: 'sewing-box', name: 'Sewing box' }],
  });
  const member = await createUser({ displayName: 'Sam Okafor', inventory });
  await addMember(owner, member);
  await openApp(page, owner);
  await pressButtons(page, /^Bench cabinet,/, /^A1,/, 'Move item');
  await pressButtons(page, 'Choose drawer', 'Sewing box');
  await pressSheetButton(page, /^A1,/);
  await captureVariants(page, 'drawer-picker-copy', 'Copy there');
  await pressSystemBack(page);
  await pressSystemBack(page);
  await pressButtons(page, 'Back', 'Back', 'Account', 'Household');
  await pressButtons(page, 'Remove Sam Okafor');
  await captureVariants(page, 'household-remove', 'Remove Sam Okafor?');
  await pressSystemBack(page);
  await pressButtons(page, 'End household');
  await captureVariants(page, 'household-end', 'End this household?');
});

test('sharing an organizer', async ({ page }) => {
  const guest = await createUser();
  await openApp(page, await createOwner());
  await pressButtons(page, 'More for Bench cabinet', 'Share by email');
  await captureVariants(page, 'shares-empty', 'Not shared yet');
  await pressButtons(page, 'Share by email');
  await getTextField(page, 'Email').fill(guest.email);
  await pressSheetButton(page, 'Share');
  await captureVariants(page, 'shares', 'Guests · 1');
  await pressButtons(page, /^Stop sharing with/);
  await captureState(page, 'shares-stop', 'Stop sharing?');
});

test('shares that do not load', async ({ page }) => {
  await openApp(page, await createOwner());
  await failRequests(page, '**/sharing');
  await pressButtons(page, 'More for Bench cabinet', 'Share by email');
  await captureState(page, 'shares-error', 'Try again');
});

test('the read-only screens of a guest', async ({ page }) => {
  const guest = await createUser();
  await callFunction(await createOwner(), 'sharing', {
    action: 'shareOrganizer',
    organizerId: ORGANIZER_ID,
    email: guest.email,
  });
  await openApp(page, guest);
  await captureState(page, 'home-read-only', 'Shared with me');
  await pressButtons(page, /^Bench cabinet,/);
  await captureVariants(page, 'organizer-read-only', 'View only');
  await pressButtons(page, 'More');
  await captureState(page, 'organizer-menu-read-only', 'Leave organizer');
  await pressButtons(page, 'Leave organizer');
  await captureState(page, 'organizer-leave', 'You’ll no longer see it');
  await pressSystemBack(page);
  await pressButtons(page, /^A1,/);
  await captureState(page, 'drawer-read-only', 'In this drawer');
  await pressButtons(page, /^M3 nut/);
  await captureState(page, 'item-read-only', 'Where it is');
});
