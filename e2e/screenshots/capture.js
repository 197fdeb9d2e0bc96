import path from 'node:path';
import { expect } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/launcher/paths.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

// Chromium draws a focus ring after a key press, and a phone does not.
const HIDDEN_FOCUS_RING_STYLE = '* { outline: none !important; }';

const PHONE_VIEWPORT = { width: 390, height: 844 };

// `phone` is last, so the scenario continues in it.
const VARIANTS = {
  dark: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  tablet: { viewport: { width: 820, height: 1180 }, colorScheme: 'light' },
  phone: { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
};

/** Repeats the screenshot until two in a row are equal, which means that layout is done. */
async function saveScreenshot(page, variantName, name) {
  const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
  let previousImage = Buffer.alloc(0);

  async function isImageStable() {
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
      style: HIDDEN_FOCUS_RING_STYLE,
    });
    const isEqual = image.equals(previousImage);
    previousImage = image;
    return isEqual;
  }

  await expect.poll(isImageStable, `${filePath} is stable`).toBe(true);
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

/** Saves the screen at 390 x 844 in the light theme, once it shows `expectedText`. */
export async function captureState(page, name, expectedText) {
  await waitForText(page, expectedText);
  await saveScreenshot(page, 'phone', name);
}

/** Like `captureState`, and also in the dark theme, on a small phone and on a tablet. */
export async function captureVariants(page, name, expectedText) {
  await waitForText(page, expectedText);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize(variant.viewport);
    await saveScreenshot(page, variantName, name);
  }
}
