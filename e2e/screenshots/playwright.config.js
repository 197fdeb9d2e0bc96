import { defineConfig } from '@playwright/test';
import flowConfig from '../../playwright.config.js';

export default defineConfig(flowConfig, {
  testDir: '.',
  testMatch: '*.scenario.js',
  timeout: 300_000,
  use: { screenshot: 'off' },
});
