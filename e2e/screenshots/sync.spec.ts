import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

const SERVER_ERROR = {
  status: 500,
  json: {
    code: 'serverError',
    message: 'Something went wrong on our side. Try again in a moment.',
  },
};

function captureSessionRow(phone, name, syncLabel) {
  const scrollTarget = phone.getByRole('button', new RegExp(`, ${syncLabel}$`));
  return captureScreen(phone, name, { scrollTarget });
}

test('a restore on a new phone', async ({ phone }) => {
  const heldPulls = [];
  await phone.page.route('**/sync/pull', (route) => heldPulls.push(route));
  await phone.signIn(DEMO_PLAYER.email);
  await followSystemTheme(phone);
  await captureScreen(phone, 'sync-restoring');
  await phone.setOnline(false);
  await captureScreen(phone, 'sync-restore-offline');
  await phone.setOnline(true);
  await heldPulls[0].continue();
  await expect(phone.getByText('Restoring older sessions…')).toBeVisible();
  await captureScreen(phone, 'sync-restoring-older');
  await captureSessionRow(phone, 'sync-restoring-session', 'Restoring…');
  await phone.setOnline(false);
  await captureScreen(phone, 'sync-restore-paused', {
    scrollTarget: phone.getByText('Older sessions will appear when you’re online.').locator('..'),
  });
});

test('a restore that fails', async ({ phone }) => {
  await phone.page.route('**/sync/pull', (route) => route.fulfill(SERVER_ERROR));
  await phone.signIn(DEMO_PLAYER.email);
  await followSystemTheme(phone);
  await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'sync-restore-failed');
});

test('a session that waits, then fails', async ({ phone }) => {
  await phone.page.route('**/sync/push', (route) => route.fulfill(SERVER_ERROR));
  await phone.signIn(DEMO_PLAYER.email);
  await followSystemTheme(phone);
  await expect(phone.getByText('Synced').first()).toBeVisible();
  await expect(phone.getByText('Restoring older sessions…')).toBeHidden();
  await phone.setOnline(false);
  await phone.pairSensor();
  await phone.startSession('Front-foot drives against the bowling machine at full pace');
  await phone.playStrokes('coverDrive', 'straightDrive', 'loftedDrive');
  await phone.waitForShot(3);
  await phone.stopSession();
  await phone.pressButton('Back');
  await captureScreen(phone, 'sync-waiting');
  await phone.setOnline(true);
  await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'sync-failed');
  await phone.page.route('**/sync/push', () => undefined);
  await phone.pressButton('Retry');
  await expect(phone.getByText('Syncing…')).toBeVisible();
  await captureScreen(phone, 'sync-retrying');
});

test('sessions that another phone has not ended', async ({ phone }) => {
  await phone.page.route(
    '**/sync/pull',
    async (route) => {
      const response = await route.fetch();
      const page = await response.json();
      const [newest, previous] = page.changes
        .filter(({ tableName }) => tableName === 'sessions')
        .sort((a, b) => b.row.startedAt - a.row.startedAt);
      Object.assign(newest.row, { state: 'live', endedAt: null });
      Object.assign(previous.row, { state: 'interrupted', endedAt: null });
      await route.fulfill({ response, json: page });
    },
    { times: 1 },
  );
  await phone.signIn(DEMO_PLAYER.email);
  await followSystemTheme(phone);
  await expect(phone.getByText('Not finished')).toBeVisible();
  await expect(phone.getByText('Restoring older sessions…')).toBeHidden();
  await captureSessionRow(phone, 'sync-interrupted', 'In progress');
});
