import escapeHtml from 'escape-html';
import { renderMailLink, renderPage } from './page-template.js';

export function renderDeleteAccountPage({ operatorName, contactEmail }) {
  return renderPage({
    title: 'Delete your account',
    contentHtml: `
<h1>Delete your account</h1>
<p>Deleting your Drawerdex account can’t be undone. To keep a copy of your inventory, export it first.</p>
<p class="note"><strong>Have a subscription?</strong> Cancel it in the App Store or Google Play too. The store keeps billing until you do.</p>

<h2>In the app</h2>
<ol>
<li>Open <strong>Account</strong> and tap <strong>Delete account</strong>.</li>
<li>Enter your password, and the emailed code if two-factor sign-in is on.</li>
<li>Tap <strong>Delete my account</strong> and confirm. It takes effect at once.</li>
</ol>

<h2>Without the app</h2>
<p>Write to ${escapeHtml(operatorName)} at ${renderMailLink(contactEmail)} from your account’s email address and ask us to delete it. We reply to that address to confirm, then delete the account.</p>

<h2>What is deleted</h2>
<ul>
<li>Your sign-in, name, email address and settings.</li>
<li>Your organizers, drawers, items, categories and history.</li>
<li>Your photos and their descriptions.</li>
<li>Your shares, invitations and household membership, and the household itself if you created it.</li>
<li>Your plan and usage counts.</li>
</ul>

<h2>What stays</h2>
<ul>
<li>Anything you added to another household member’s organizers stays with that member.</li>
<li>A subscription’s store reference stays, no longer tied to you, so it can be restored on a new account.</li>
<li>If you never verified your email address, invitations sent to it stay with their senders.</li>
<li>Server logs stay until they expire.</li>
<li>Another phone you are signed in on signs out and erases its copy if the app is open there. Otherwise it keeps its copy until you sign out there.</li>
</ul>`,
  });
}
