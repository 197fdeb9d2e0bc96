import escapeHtml from 'escape-html';
import { RETENTION_DAY_COUNT } from '#domain/records';
import { renderMailLink, renderPage } from './page-template.js';

function renderProviderSuffix(providerName) {
  return providerName ? ` (${escapeHtml(providerName)})` : '';
}

export function renderPrivacyPage({
  operatorName,
  contactEmail,
  photoDescriberName,
  barcodeSourceName,
}) {
  return renderPage({
    title: 'Privacy policy',
    contentHtml: `
<h1>Privacy policy</h1>
<p>Drawerdex is run by ${escapeHtml(operatorName)} (“we”). This page says what we store, who else receives it, and how you remove it.</p>
<p class="note">We use your data only to run the app. Drawerdex shows no ads, doesn’t track you, and we don’t sell your data.</p>

<h2>What we store</h2>
<ul>
<li><strong>Your account:</strong> your name, email address and settings. Firebase Authentication checks your password; we can’t read it.</li>
<li><strong>Your inventory:</strong> organizers, drawers, items, and a history of who changed each quantity and when.</li>
<li><strong>Your photos:</strong> those you add, and product pictures from barcode lookups. Location and camera details are removed on your phone first.</li>
<li><strong>Sharing:</strong> your household, and the email addresses you invite.</li>
<li><strong>Your plan:</strong> the subscription’s store reference and renewal date. We never see your payment details.</li>
<li><strong>Usage counts:</strong> such as photo searches, to apply plan limits and prevent abuse. Our hosting also logs requests, with their IP address.</li>
</ul>

<h2>Who can see your inventory</h2>
<ul>
<li><strong>Household members</strong> can see and edit all of it, and see your name and email address.</li>
<li><strong>Guests</strong> can view the one organizer you share with them, with its items, notes and photos.</li>
<li><strong>Anyone you invite</strong> gets an email with your name and email address.</li>
<li><strong>Someone who scans a label</strong> without access sees nothing about the drawer. The code holds only a random identifier.</li>
</ul>

<h2>Photo search</h2>
<p>Only if you agree, an outside AI service${renderProviderSuffix(photoDescriberName)} receives the item photos you add, earlier ones included, and each photo you search with. It returns a description, and isn’t told who you are. We keep the descriptions of item photos. We don’t keep search photos.</p>
<p>You can turn this off under Account › Photo search. No more photos are sent after that. An existing description is erased ${RETENTION_DAY_COUNT} days after you remove its photo.</p>

<h2>Other services</h2>
<ul>
<li><strong>Google Firebase</strong> hosts sign-in, the database and our servers.</li>
<li><strong>Our email provider</strong> delivers sign-in codes and invitations.</li>
<li><strong>A product database</strong>${renderProviderSuffix(barcodeSourceName)} receives the number of a barcode you look up, from our server, without your identity.</li>
<li><strong>Google ML Kit</strong> reads codes on your phone. The camera image stays there, but it may send Google diagnostics about the device.</li>
<li><strong>Apple or Google</strong> handles your payment.</li>
<li><strong>A retailer</strong> receives an item’s brand and name as a search, in your browser, when you tap Find replacement.</li>
</ul>

<h2>On your phone</h2>
<p>The app keeps a copy of your inventory and photos, and erases it when you sign out. Alerts are scheduled on the phone. App lock uses your phone’s own check, so your face, fingerprint and passcode never reach us.</p>

<h2>How long we keep it</h2>
<p>We keep your data while you have an account. Items and organizers you delete can be restored for ${RETENTION_DAY_COUNT} days and are then erased.</p>

<h2>Your choices</h2>
<p>In the app you can correct your inventory, export it as CSV or JSON, and <a href="/delete-account">delete your account</a>. For any other request or question about your data, write to ${renderMailLink(contactEmail)}.</p>`,
  });
}
