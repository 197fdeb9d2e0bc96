import escapeHtml from 'escape-html';
import {
  FREE_MONTHLY_PHOTO_SEARCH_LIMIT,
  getOrganizerLimit,
  PLAN_NAMES,
} from '#domain/plans';
import { formatCount } from '#domain/text';
import { renderMailLink, renderPage } from './page-template.js';

function renderPlanLimit(plan) {
  const limit = formatCount(getOrganizerLimit(plan), 'organizer');
  return `<strong>${PLAN_NAMES[plan]}:</strong> ${limit}`;
}

export function renderTermsPage({ operatorName, contactEmail }) {
  return renderPage({
    title: 'Terms of use',
    contentHtml: `
<h1>Terms of use</h1>
<p>These terms are between you and ${escapeHtml(operatorName)} (“we”). By creating an account or using Drawerdex, you accept them.</p>

<h2>Your account</h2>
<p>Use an email address you control and keep your password to yourself. Sign-in codes and reset links go to that address, so keep access to it. You are responsible for what is done with your account.</p>

<h2>Your content</h2>
<p>Your inventory and photos stay yours. You allow us to store and process them, and to show them to the people you share with, only to run Drawerdex as the <a href="/privacy">privacy policy</a> describes. Household members can change and delete your items, so invite people you trust.</p>

<h2>Plans</h2>
<ul>
<li>${renderPlanLimit('free')} and ${FREE_MONTHLY_PHOTO_SEARCH_LIMIT} photo searches a month. It needs a connection.</li>
<li>${renderPlanLimit('standard')}, photo search without a monthly limit, and offline access.</li>
<li>${renderPlanLimit('pro')}, everything else in ${PLAN_NAMES.standard}, and Family Sharing when bought on the App Store.</li>
</ul>
<p>Every plan has unlimited items, barcode scanning, alerts, sharing and export. Hourly and daily caps on photo searches, barcode lookups and emails protect the service from abuse.</p>

<h2>Subscriptions</h2>
<ul>
<li>Apple or Google bills you monthly or yearly, at the price shown before you buy.</li>
<li>A subscription renews automatically until you cancel it in your store’s settings. On the App Store, cancel at least 24 hours before the period ends.</li>
<li>Deleting the app or your account doesn’t cancel it. Refunds are handled by the store.</li>
<li>When a plan ends you keep all your data, but can’t add an organizer while you are at or over your new limit.</li>
</ul>

<h2>Fair use</h2>
<p>Don’t store unlawful content, send unwanted invitations, try to reach other people’s data or overload the service. We may suspend an account that does.</p>

<h2>What we can’t promise</h2>
<p>Photo matches and product details come from outside services and can be wrong. Your phone can delay or block alerts. For medicine, food and anything else that affects safety, check the package itself.</p>
<p>Drawerdex is provided as it is and may sometimes be unavailable. As far as the law allows, we aren’t liable for indirect losses. Nothing here limits the rights that consumer law gives you.</p>

<h2>Ending and changes</h2>
<p>You can export your inventory and <a href="/delete-account">delete your account</a> at any time. If these terms change, the new version appears on this page.</p>

<h2>Contact</h2>
<p>Write to ${renderMailLink(contactEmail)}.</p>`,
  });
}
