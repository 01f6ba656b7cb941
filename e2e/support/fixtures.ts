import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';

export const test = baseTest.extend({
  /** Opens a freshly installed app. An uncaught error in any phone fails the test. */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await phone.launchApp();
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),

  /** A new player on the Live session screen. */
  battingPhone: async ({ phone }, provide) => {
    await phone.signUp();
    await phone.pairSensor();
    await phone.startSession();
    await provide(phone);
  },
});

export { expect };
