import escapeHtml from 'escape-html';
import { APP_ID } from '../association-files.js';
import { LOGO_URL, renderPage } from './page-template.js';

function renderMessagePage({ title, message, actionsHtml = '' }) {
  return renderPage({
    title,
    className: 'message',
    contentHtml: `
<img src="${LOGO_URL}" alt="" width="144" height="126">
<h1>${escapeHtml(title)}</h1>
<p class="muted">${escapeHtml(message)}</p>
${actionsHtml}`,
  });
}

function renderStoreLinks({ appStoreAppId }) {
  const appStoreLink = appStoreAppId
    ? `<a class="button" href="https://apps.apple.com/app/id${escapeHtml(appStoreAppId)}">Get it for iPhone</a>`
    : '';
  return `${appStoreLink}
<a class="button" href="https://play.google.com/store/apps/details?id=${APP_ID}">Get it for Android</a>`;
}

export function renderHomePage(linkConfig) {
  return renderMessagePage({
    title: 'Know which drawer it’s in',
    message:
      'Drawerdex maps your cabinets and organizers, so you can find any part by name, photo or barcode.',
    actionsHtml: renderStoreLinks(linkConfig),
  });
}

export function renderDrawerPage(linkConfig) {
  return renderMessagePage({
    title: 'This label opens in Drawerdex',
    message:
      'Get the app, sign in and scan the label again. Only its owner and the people they share with can see what’s inside.',
    actionsHtml: `${renderStoreLinks(linkConfig)}
<p class="muted">Have the app? Open it and tap Scan.</p>`,
  });
}

export function renderNotFoundPage() {
  return renderMessagePage({
    title: 'Page not found',
    message: 'Check the address, or use one of the links below.',
  });
}

export function renderUnavailablePage() {
  return renderMessagePage({
    title: 'This page isn’t available',
    message: 'Please try again later.',
  });
}
