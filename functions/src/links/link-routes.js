import {
  createAndroidAssociation,
  createAppleAssociation,
} from './association-files.js';
import { renderDeleteAccountPage } from './pages/delete-account-page.js';
import {
  renderDrawerPage,
  renderHomePage,
  renderNotFoundPage,
  renderUnavailablePage,
} from './pages/message-pages.js';
import { renderPrivacyPage } from './pages/privacy-page.js';
import { renderTermsPage } from './pages/terms-page.js';

const OPERATOR_OPTIONS = ['operatorName', 'contactEmail'];

// `createBody` receives only the configuration, so no response depends on a drawer's code.
const ROUTES = [
  { pattern: /^\/?$/, createBody: renderHomePage },
  { pattern: /^\/d\/[^/]+\/?$/, createBody: renderDrawerPage },
  {
    pattern: /^\/\.well-known\/apple-app-site-association$/,
    requiredOptions: ['appleTeamId'],
    createBody: createAppleAssociation,
  },
  {
    pattern: /^\/\.well-known\/assetlinks\.json$/,
    requiredOptions: ['androidFingerprints'],
    createBody: createAndroidAssociation,
  },
  {
    pattern: /^\/privacy\/?$/,
    requiredOptions: OPERATOR_OPTIONS,
    createBody: renderPrivacyPage,
  },
  {
    pattern: /^\/terms\/?$/,
    requiredOptions: OPERATOR_OPTIONS,
    createBody: renderTermsPage,
  },
  {
    pattern: /^\/delete-account\/?$/,
    requiredOptions: OPERATOR_OPTIONS,
    createBody: renderDeleteAccountPage,
  },
];

/** Returns `{ status, body, missingOptions? }`. `body` is an HTML string or a JSON value. */
export function createLinkResponse(linkConfig, path) {
  const route = ROUTES.find(({ pattern }) => pattern.test(path));
  if (!route) {
    return { status: 404, body: renderNotFoundPage() };
  }
  const { requiredOptions = [], createBody } = route;
  const missingOptions = requiredOptions.filter(name => !linkConfig[name]);
  if (missingOptions.length > 0) {
    return { status: 503, body: renderUnavailablePage(), missingOptions };
  }
  return { status: 200, body: createBody(linkConfig) };
}
