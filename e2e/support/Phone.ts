import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '@cricket/core/dev/demo/demoUsers';
import { expect } from '@playwright/test';

/** The preview's database reaches IndexedDB on a 100 ms timer. */
const AUTOSAVE_DELAY_MS = 600;

/** Operates the app in one browser page, as a user does. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  async launchApp() {
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}phone.html`);
    await this.page.waitForFunction(() => window.simulator);
  }

  async relaunchApp() {
    await this.page.waitForTimeout(AUTOSAVE_DELAY_MS);
    await this.launchApp();
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByLabel(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  toggleSwitch(name) {
    return this.getByRole('switch', name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.getByLabel(label).fill(text);
  }

  /** Runs `operate(services, argument)` in the page, on the app's stand-ins. */
  async operateServices(operate, argument) {
    const services = await this.page.evaluateHandle(() => window.simulator.services);
    return services.evaluate(operate, argument);
  }

  setOnline(isOnline) {
    return this.operateServices(({ network }, state) => network.setState(state), { isOnline });
  }

  /** Returns the e-mail address of the new account. */
  async signUp({ name = 'Arjun Rao', role = 'Player', hand = 'Right-handed' } = {}) {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    await this.pressButton('Create an account');
    await this.fillField('Name', name);
    await this.fillField('E-mail', email);
    await this.fillField('Password', DEMO_PASSWORD);
    await this.selectOption(role);
    await this.selectOption(hand);
    await this.pressButton('Create account');
    await expect(this.getByRole('tab', 'Sessions')).toBeVisible();
    return email;
  }

  async signIn(email, password = DEMO_PASSWORD) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  async signOut() {
    await this.openTab('Profile');
    await this.pressButton('Sign out');
    await this.pressButton('Sign out now');
  }

  /** Goes from the Sessions tab to New session. */
  async pairSensor() {
    await this.pressButton('Pair your bat');
    await this.pressButton('Pair Bat Sensor 4F2A');
    await this.pressButton('Skip');
    await expect(this.getByRole('heading', 'New session')).toBeVisible();
  }

  /** Goes from New session to Live session. */
  async startSession(name = 'Cover drive nets') {
    await this.fillField('Session name', name);
    await this.pressButton('Start session');
    await expect(this.getByRole('button', 'Stop session')).toBeVisible();
  }

  playStrokes(...strokes) {
    return this.operateServices(
      ({ bluetooth }, names) =>
        names.forEach((stroke) => bluetooth.activeSensor.playStroke(stroke)),
      strokes,
    );
  }

  async waitForShot(shotNumber) {
    await expect(this.getByRole('heading', new RegExp(`^Shot ${shotNumber} ·`))).toBeVisible();
  }

  /** Goes from Live session to Session summary. */
  async stopSession() {
    await this.pressButton('Stop session');
    await expect(this.getByRole('button', 'Delete session')).toBeVisible();
  }
}
