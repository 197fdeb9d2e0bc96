import { randomUUID } from 'node:crypto';
import { createInventory } from '../test/factories.js';
import { waitForMail } from '../test/mail-inbox.js';
import { getButton, openApp, pressButton } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

const LOST_ACCESS_MESSAGE = /no longer shared with you/;

function createOwner() {
  return createUser({
    plan: 'standard',
    displayName: 'Olivia',
    inventory: createInventory({
      organizers: [{ name: 'Bench cabinet' }, { name: 'Medicine chest' }],
      items: [{ name: 'M3 nut', stock: { A1: 4 } }],
    }),
  });
}

async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.keyboard.press('Enter');
}

async function openFirstDrawer(page) {
  await pressButton(page, /^Bench cabinet,/);
  await pressButton(page, /^A1,/);
}

async function signUp(page, email) {
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Name' }).fill('Gus');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('test-password');
  await pressButton(page, 'Create account');
}

test('a household member’s edit reaches the owner, until the member is removed', async ({
  page: ownerPage,
  createDevice,
}) => {
  const member = await createUser({ displayName: 'Max' });
  const memberPage = await createDevice();
  await openApp(ownerPage, await createOwner());
  await openApp(memberPage, member);

  await pressButton(ownerPage, 'Account');
  await pressButton(ownerPage, /^Household/);
  await pressButton(ownerPage, 'Invite by email');
  await submitEmail(ownerPage, member.email);
  await expect(memberPage.getByText('Join Olivia’s household?')).toBeVisible();
  await expect(getButton(memberPage, /^Bench cabinet,/)).toBeHidden();

  await pressButton(memberPage, 'Accept');
  await openFirstDrawer(memberPage);
  await pressButton(ownerPage, 'Back');
  await pressButton(ownerPage, 'Back');
  await openFirstDrawer(ownerPage);
  await pressButton(memberPage, 'Increase M3 nut');
  await expect(getButton(ownerPage, 'M3 nut: 5')).toBeVisible();

  await pressButton(ownerPage, 'Back');
  await pressButton(ownerPage, 'Back');
  await pressButton(ownerPage, 'Account');
  await pressButton(ownerPage, /^Household/);
  await pressButton(ownerPage, 'Remove Max');
  await pressButton(ownerPage, 'Remove');
  await expect(memberPage.getByText(LOST_ACCESS_MESSAGE).last()).toBeVisible();
});

test('a share waits until its address signs up and verifies', async ({
  page: ownerPage,
  createDevice,
}) => {
  const email = `${randomUUID()}@drawerdex.test`;
  await openApp(ownerPage, await createOwner());
  await pressButton(ownerPage, /^Bench cabinet,/);
  await pressButton(ownerPage, 'More');
  await ownerPage.getByRole('dialog').getByText('Share by email').click();
  await expect(ownerPage.getByText('Not shared yet')).toBeVisible();
  await pressButton(ownerPage, 'Share by email');
  await submitEmail(ownerPage, email.toUpperCase());
  await waitForMail({ to: email, subject: /Olivia shared an organizer/ });

  const guestPage = await createDevice();
  await signUp(guestPage, email);
  await pressButton(guestPage, 'Send link');
  await expect(getButton(guestPage, /^Bench cabinet,/)).toBeHidden();
  const verificationMail = await waitForMail({ to: email, subject: /Verify/ });
  await fetch(verificationMail.text.trim());
  await pressButton(guestPage, 'I’ve verified');

  await expect(getButton(guestPage, /^Bench cabinet,/)).toBeVisible();
  await expect(getButton(guestPage, /^Medicine chest,/)).toBeHidden();
  await openFirstDrawer(guestPage);
  await expect(getButton(guestPage, /^M3 nut/)).toBeVisible();
  await expect(getButton(guestPage, 'Increase M3 nut')).toBeHidden();

  await pressButton(ownerPage, `Stop sharing with ${email}`);
  await pressButton(ownerPage, 'Stop sharing');
  await expect(guestPage.getByText(LOST_ACCESS_MESSAGE).last()).toBeVisible();
});
