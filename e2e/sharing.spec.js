import { randomUUID } from 'node:crypto';
import { createInventory } from '../test/factories.js';
import { waitForMail } from '../test/mail-inbox.js';
import { openApp } from './support/app.js';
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

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.keyboard.press('Enter');
}

async function openFirstDrawer(page) {
  await getButton(page, /^Bench cabinet,/).click();
  await getButton(page, /^A1,/).click();
}

async function signUp(page, email) {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gus');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('test-password');
  await getButton(page, 'Create account').click();
}

test('a household member’s edit reaches the owner, until the member is removed', async ({
  page: ownerPage,
  createDevice,
}) => {
  const member = await createUser({ displayName: 'Max' });
  const memberPage = await createDevice();
  await openApp(ownerPage, await createOwner());
  await openApp(memberPage, member);

  await getButton(ownerPage, 'Account').click();
  await getButton(ownerPage, /^Household/).click();
  await getButton(ownerPage, 'Invite by email').click();
  await submitEmail(ownerPage, member.email);
  await expect(memberPage.getByText('Join Olivia’s household?')).toBeVisible();
  await expect(getButton(memberPage, /^Bench cabinet,/)).toBeHidden();

  await getButton(memberPage, 'Accept').click();
  await openFirstDrawer(memberPage);
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Back').click();
  await openFirstDrawer(ownerPage);
  await getButton(memberPage, 'Increase M3 nut').click();
  await expect(getButton(ownerPage, 'M3 nut: 5')).toBeVisible();

  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Account').click();
  await getButton(ownerPage, /^Household/).click();
  await getButton(ownerPage, 'Remove Max').click();
  await getButton(ownerPage, 'Remove').click();
  await expect(memberPage.getByText(LOST_ACCESS_MESSAGE).last()).toBeVisible();
});

test('a share waits until its address signs up and verifies', async ({
  page: ownerPage,
  createDevice,
}) => {
  const email = `${randomUUID()}@drawerdex.test`;
  await openApp(ownerPage, await createOwner());
  await getButton(ownerPage, /^Bench cabinet,/).click();
  await getButton(ownerPage, 'More').click();
  await ownerPage.getByRole('dialog').getByText('Share by email').click();
  await expect(ownerPage.getByText('Not shared yet')).toBeVisible();
  await getButton(ownerPage, 'Share by email').click();
  await submitEmail(ownerPage, email.toUpperCase());
  await waitForMail({ to: email, subject: /Olivia shared an organizer/ });

  const guestPage = await createDevice();
  await signUp(guestPage, email);
  await getButton(guestPage, 'Send link').click();
  await expect(getButton(guestPage, /^Bench cabinet,/)).toBeHidden();
  const verificationMail = await waitForMail({ to: email, subject: /Verify/ });
  await fetch(verificationMail.text.trim());
  await getButton(guestPage, 'I’ve verified').click();

  await expect(getButton(guestPage, /^Bench cabinet,/)).toBeVisible();
  await expect(getButton(guestPage, /^Medicine chest,/)).toBeHidden();
  await openFirstDrawer(guestPage);
  await expect(getButton(guestPage, /^M3 nut/)).toBeVisible();
  await expect(getButton(guestPage, 'Increase M3 nut')).toBeHidden();

  await getButton(ownerPage, `Stop sharing with ${email}`).click();
  await getButton(ownerPage, 'Stop sharing').click();
  await expect(guestPage.getByText(LOST_ACCESS_MESSAGE).last()).toBeVisible();
});
