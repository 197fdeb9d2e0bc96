import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { LINK_CONFIG_KEYS } from './link-config.js';
import { createLinkResponse } from './link-routes.js';

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; frame-ancestors 'none'",
  // The drawer page's URL contains a label's code, and the page links to the stores.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

export function createLinkFunctions({ linkConfig }) {
  return {
    links: onRequest(({ path }, response) => {
      const { status, body, missingOptions } = createLinkResponse(
        linkConfig,
        path,
      );
      if (missingOptions) {
        const missingKeys = missingOptions.map(name => LINK_CONFIG_KEYS[name]);
        logError(
          `Missing configuration for ${path}: ${missingKeys.join(', ')}`,
        );
      }
      response
        .status(status)
        .set(SECURITY_HEADERS)
        .set(
          'Cache-Control',
          status === 200 ? 'public, max-age=3600' : 'no-store',
        )
        .send(body);
    }),
  };
}
