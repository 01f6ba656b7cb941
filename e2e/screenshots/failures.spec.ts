import { DEMO_PASSWORD } from '@cricket/core/dev/demo/demoUsers';
import { playShadowDrives } from '../support/calibration';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureWhenShown, followSystemTheme } from '../support/screenshots';

const QUERY_FAILURE_TIMEOUT_MS = 45_000;

/** Stores the next database adapter that the app creates in `window.databaseAdapter`. */
function exposeDatabaseAdapter(phone) {
  return phone.operateServices((services) => {
    const { createDatabaseAdapter } = services;
    services.createDatabaseAdapter = (options) => {
      window.databaseAdapter = createDatabaseAdapter(options);
      return window.databaseAdapter;
    };
  });
}

function failDatabaseWrites(phone) {
  return phone.page.evaluate(() => {
    window.databaseAdapter.batch = (_, callback) => callback({ error: new Error('Disk full') });
  });
}

test.beforeEach(async ({ phone }) => {
  await exposeDatabaseAdapter(phone);
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pairSensor();
});

test('a render error', async ({ phone }) => {
  await phone.operateServices(({ keepAwake }) => {
    keepAwake.acquireLock = () => {
      throw new Error('acquireLock failed');
    };
  });
  await phone.pressButton('Start session');
  await expect(phone.getByText('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'recovery');
});

test('a session that cannot be stored', async ({ phone }) => {
  await failDatabaseWrites(phone);
  await phone.pressButton('Start session');
  await expect(phone.getByText('The session couldn’t be started. Try again.')).toBeVisible();
  await captureScreen(phone, 'new-session-failed');
});

test('a shot that cannot be stored', async ({ phone }) => {
  await phone.startSession();
  await phone.playStrokes('coverDrive');
  await phone.waitForShot(1);
  await failDatabaseWrites(phone);
  await phone.playStrokes('pull');
  await expect(phone.getByText('Shots are waiting to be saved')).toBeVisible();
  await captureScreen(phone, 'live-storage-failed');
  await phone.pressButton('Stop session');
  await captureScreen(phone, 'live-stop-failed');
});

test('a calibration that cannot be stored', async ({ phone }) => {
  await phone.pressButton('Close');
  await phone.openTab('Profile');
  await phone.pressButton(/^Calibrate/);
  await failDatabaseWrites(phone);
  await phone.selectOption('Size 5');
  await captureScreen(phone, 'calibration-size-failed');
  await phone.pressButton('Next');
  await phone.getByLabel('0 of 3 drives played').waitFor();
  await playShadowDrives(phone, [0, 0, 0]);
  await expect(phone.getByText('Couldn’t save the calibration')).toBeVisible();
  await captureScreen(phone, 'calibration-failed');
});

test('a profile that cannot be stored', async ({ phone }) => {
  await phone.pressButton('Close');
  await phone.openTab('Profile');
  await failDatabaseWrites(phone);
  await phone.selectOption('Left-handed');
  await expect(phone.getByText(/^That change couldn’t be saved/)).toBeVisible();
  await captureScreen(phone, 'profile-failed', { scrollTarget: phone.getByText('Preferences') });
  await phone.pressButton('Edit name');
  await phone.fillField('Name', 'Arjun K. Rao');
  await phone.pressButton('Save');
  await captureWhenShown(phone, /^This couldn’t be saved/, 'profile-name-failed');
});

test('an erasure that fails', async ({ phone }) => {
  await phone.page.evaluate(() => {
    window.databaseAdapter.unsafeResetDatabase = (callback) =>
      callback({ error: new Error('Disk full') });
  });
  await phone.pressButton('Close');
  await phone.openTab('Profile');
  await phone.pressButton('Delete account');
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressButton('Delete for good');
  await expect(phone.getByText(/still on this phone/)).toBeVisible();
  await captureScreen(phone, 'sign-in-erasure-failed');
});

test('a database read that times out', async ({ phone }) => {
  await phone.startSession();
  await phone.playStrokes('coverDrive');
  await phone.waitForShot(1);
  await phone.stopSession();
  await phone.pressButton('Back');
  await expect(phone.getByText('Synced')).toBeVisible();
  await phone.page.evaluate(() => {
    window.databaseAdapter.query = () => undefined;
    window.databaseAdapter.unsafeQueryRaw = () => undefined;
  });
  await phone.openTab('Videos');
  await captureScreen(phone, 'videos-loading');
  await phone.openTab('Sessions');
  await phone.pressButton(/^Cover drive nets/);
  await captureScreen(phone, 'summary-loading');
  await phone.getByText('Couldn’t load this').waitFor({ timeout: QUERY_FAILURE_TIMEOUT_MS });
  await captureScreen(phone, 'summary-failed');
  await phone.pressButton('Back');
  await phone.openTab('Videos');
  await captureScreen(phone, 'videos-failed');
});
