import { expect } from '@playwright/test';
import { captureScreen } from './screenshots';

/**
 * Captures `NAME-loading` and `NAME-failed` by first stalling, then aborting, the requests that match
 * `urlPattern`. `openScreen` must open a screen that has not cached them. Ends on the loaded screen.
 */
export async function captureRequestStates(phone, name, urlPattern, openScreen) {
  let abortRequests;
  const abortTrigger = new Promise((resolve) => (abortRequests = resolve));
  await phone.page.route(urlPattern, (route) => abortTrigger.then(() => route.abort()));
  await openScreen();
  await captureScreen(phone, `${name}-loading`);

  abortRequests();
  await expect(phone.getByRole('button', 'Try again')).toBeVisible();
  await captureScreen(phone, `${name}-failed`);

  await phone.page.unroute(urlPattern);
  await phone.pressButton('Try again');
  await expect(phone.getByLabel('Loading')).toBeHidden();
}
