import { defineConfig } from '@playwright/test';
import { HOST, PREVIEW_URL } from './dev/config.js';
import { CHROMIUM, findExecutable } from './dev/launcher/prerequisites.js';

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context would load two hidden address bar pages, at about half the CPU time of the app's own load.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Playwright's defaults, which a second --disable-features argument replaces.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SkipListAccountsWithoutGaiaCookies',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  // The first call of each function starts a process in the emulator.
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findExecutable(CHROMIUM),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        // Covers the browser's own requests, which Playwright's routes do not intercept.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
});
