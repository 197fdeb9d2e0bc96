import escapeHtml from 'escape-html';
import { PAGE_STYLES } from './page-styles.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 140">
<rect x="4" y="3" width="152" height="134" rx="14" fill="#2B3A4A" stroke="#51657A" stroke-width="1.5"/>
<defs>
<g id="drawer"><rect width="42" height="36" rx="5"/><path d="M13 19h16a8 7 0 0 1-16 0z" fill="#17212B" opacity=".42"/></g>
<g id="row"><use href="#drawer" x="13"/><use href="#drawer" x="59"/><use href="#drawer" x="105"/></g>
</defs>
<use href="#row" y="12" fill="#A8C6E8"/><use href="#row" y="52" fill="#E7DAA7"/><use href="#row" y="92" fill="#AAD3BD"/>
<g transform="translate(102 53) scale(1.2)"><rect x="-2" y="-2" width="46" height="40" rx="7" fill="#FFF"/><use href="#drawer" fill="#F7941E"/></g>
</svg>`;

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

export function renderMailLink(email) {
  const escapedEmail = escapeHtml(email);
  return `<a href="mailto:${escapedEmail}">${escapedEmail}</a>`;
}

/** `title` is text. `contentHtml` is markup whose variable parts are already escaped. */
export function renderPage({ title, contentHtml, className = 'article' }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#16324F">
<title>${escapeHtml(title)} · Drawerdex</title>
<link rel="icon" href="${LOGO_URL}">
<style>${PAGE_STYLES}</style>
</head>
<body>
<header><a href="/"><img src="${LOGO_URL}" alt="" width="40" height="35">Drawerdex</a></header>
<main class="${className}">${contentHtml}</main>
<footer>
<a href="/privacy">Privacy</a>
<a href="/terms">Terms</a>
<a href="/delete-account">Delete account</a>
</footer>
</body>
</html>`;
}
