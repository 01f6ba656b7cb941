const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 350;
const DISPLAYS = [
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Makes a signed-in phone follow the colour scheme that `captureScreen` emulates. */
export async function followSystemTheme(phone) {
  await phone.openTab('Profile');
  await phone.selectOption('System');
  await phone.openTab('Sessions');
}

/** Writes `screenshots/NAME.THEME.WIDTH.png` for both themes and both display sizes. */
export async function captureScreen({ page }, name) {
  const devTools = await page.context().newCDPSession(page);
  for (const { insets, ...viewport } of DISPLAYS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
}
