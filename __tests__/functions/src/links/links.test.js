import { once } from 'node:events';
import express from 'express';
import { error as logError } from 'firebase-functions/logger';
import { createLinkFunctions } from '../../../../functions/src/links/functions.js';
import { readLinkConfig } from '../../../../functions/src/links/link-config.js';

jest.mock('firebase-functions/logger');

const ENV = {
  OPERATOR_NAME: 'Nuts & <Bolts> Ltd',
  CONTACT_EMAIL: 'help@drawerdex.test',
  APPLE_TEAM_ID: 'ABCDE12345',
  APP_STORE_APP_ID: '1234567890',
  ANDROID_CERT_FINGERPRINTS: 'aa:bb, CC:DD',
  PHOTO_DESCRIBER_NAME: 'Example AI',
};

async function requestPath(path, env = ENV) {
  const { links } = createLinkFunctions({ linkConfig: readLinkConfig(env) });
  const server = express().use(links).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const response = await fetch(
      `http://127.0.0.1:${server.address().port}${path}`,
      { redirect: 'manual' },
    );
    const headers = Object.fromEntries(response.headers);
    return { status: response.status, headers, text: await response.text() };
  } finally {
    server.close();
  }
}

test.each([
  ['/.well-known/apple-app-site-association', 'application/json'],
  ['/.well-known/assetlinks.json', 'application/json'],
  ['/', 'text/html'],
  ['/d/1B4E28BA-2FA1-41D2-883F-0016D3CCA427', 'text/html'],
  ['/privacy/?source=store', 'text/html'],
])('serves %s as %s', async (path, contentType) => {
  const { status, headers } = await requestPath(path);

  expect(status).toBe(200);
  expect(headers['content-type']).toContain(contentType);
});

test('associates only drawer links with the iOS app', async () => {
  const { text } = await requestPath('/.well-known/apple-app-site-association');

  expect(JSON.parse(text).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.drawerdex.app'], components: [{ '/': '/d/*' }] },
  ]);
});

test('lists every signing fingerprint of the Android app', async () => {
  const { text } = await requestPath('/.well-known/assetlinks.json');

  expect(JSON.parse(text)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.drawerdex.app',
        sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
      },
    },
  ]);
});

test('serves the same page for every drawer', async () => {
  const firstPage = await requestPath('/d/FIRST-CODE');
  const secondPage = await requestPath('/d/SECOND-CODE');

  expect(firstPage.text).toBe(secondPage.text);
});

test('links the drawer page to both stores', async () => {
  const { text } = await requestPath('/d/CODE');

  expect(text).toContain('https://apps.apple.com/app/id1234567890');
  expect(text).toContain('details?id=com.drawerdex.app');
});

test('omits the App Store link without APP_STORE_APP_ID', async () => {
  const { text } = await requestPath('/d/CODE', {});

  expect(text).not.toContain('apps.apple.com');
});

test('keeps the code of a drawer out of the Referer header', async () => {
  const { headers } = await requestPath('/d/CODE');

  expect(headers['referrer-policy']).toBe('no-referrer');
});

test.each(['/privacy', '/terms', '/delete-account'])(
  'names the operator and its address on %s',
  async path => {
    const { text } = await requestPath(path);

    expect(text).toContain('Nuts &amp; &lt;Bolts&gt; Ltd');
    expect(text).toContain('mailto:help@drawerdex.test');
  },
);

test('names the AI provider in the privacy policy', async () => {
  const { text } = await requestPath('/privacy');

  expect(text).toContain('outside AI service (Example AI)');
});

test.each([
  ['/terms', 'OPERATOR_NAME, CONTACT_EMAIL'],
  ['/.well-known/apple-app-site-association', 'APPLE_TEAM_ID'],
  ['/.well-known/assetlinks.json', 'ANDROID_CERT_FINGERPRINTS'],
])('reports missing configuration for %s', async (path, missingKeys) => {
  const { status } = await requestPath(path, { ANDROID_CERT_FINGERPRINTS: '' });

  expect(status).toBe(503);
  expect(logError).toHaveBeenLastCalledWith(
    `Missing configuration for ${path}: ${missingKeys}`,
  );
});

test('responds with 404 to an unknown path', async () => {
  expect((await requestPath('/drawers')).status).toBe(404);
});
