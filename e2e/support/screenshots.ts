import { expect } from '@playwright/test';
import { findControlViolations } from './findControlViolations';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 350;
/** Longer than the sensor's reconnection timeout. */
const TEXT_TIMEOUT_MS = 40_000;
const SMALL_DISPLAY = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const TALL_DISPLAY = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

/** Keyed by file name suffix. The test continues with the last variant. */
const VARIANTS = {
  'large.360': { ...SMALL_DISPLAY, colorScheme: 'dark', fontScale: 1.6 },
  'light.360': { ...SMALL_DISPLAY, colorScheme: 'light', fontScale: 1 },
  'dark.360': { ...SMALL_DISPLAY, colorScheme: 'dark', fontScale: 1 },
  'light.390': { ...TALL_DISPLAY, colorScheme: 'light', fontScale: 1 },
  'dark.390': { ...TALL_DISPLAY, colorScheme: 'dark', fontScale: 1 },
};

/** Makes a signed-in phone follow the colour scheme that `captureScreen` emulates. */
export async function followSystemTheme(phone) {
  await phone.openTab('Profile');
  await phone.selectOption('System');
  await phone.openTab('Sessions');
}

/**
 * Writes `screenshots/NAME.VARIANT.png` for both themes and display sizes, and for large text.
 * Each variant is scrolled to the locator `scrollTarget`, if given.
 * Fails the test if a control lacks a role, a label or a 48 pt target.
 */
export async function captureScreen({ page }, name, { scrollTarget } = {}) {
  const devTools = await page.context().newCDPSession(page);
  for (const [suffix, { viewport, insets, colorScheme, fontScale }] of Object.entries(VARIANTS)) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate((scale) => window.simulator.setFontScale(scale), fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scrollTarget?.evaluate((element) => element.scrollIntoView());
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png` });
    expect.soft(await findControlViolations(page), `controls of ${name}.${suffix}`).toEqual([]);
  }
}

export function waitForText(phone, text) {
  return phone.getByText(text).waitFor({ timeout: TEXT_TIMEOUT_MS });
}

export async function captureWhenShown(phone, text, name) {
  await waitForText(phone, text);
  await captureScreen(phone, name);
}
