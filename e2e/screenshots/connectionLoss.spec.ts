import { DEMO_COACH } from '@cricket/core/dev/demo/demoUsers';
import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { startSharedSession, watchPlayer } from '../support/liveCoaching';
import { captureWhenShown, followSystemTheme } from '../support/screenshots';

/** Relaunches the app. The returned function closes its session sockets, and stalls later ones. */
async function interceptSessionSockets(phone) {
  const sockets = [];
  let isReachable = true;
  await phone.page.routeWebSocket(/live\/sessions/, (socket) => {
    if (isReachable) socket.connectToServer();
    sockets.push(socket);
  });
  await phone.relaunchApp();
  return () => {
    isReachable = false;
    return Promise.all(sockets.map((socket) => socket.close()));
  };
}

test('a live channel that drops while both phones are online', async ({ openPhone }) => {
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await Promise.all([coachPhone, playerPhone].map(followSystemTheme));
  const dropCoachSockets = await interceptSessionSockets(coachPhone);
  const dropPlayerSockets = await interceptSessionSockets(playerPhone);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await playerPhone.playStrokes('pull', 'cut', 'coverDrive');
  await coachPhone.waitForShot(3);
  await dropCoachSockets();
  await captureWhenShown(coachPhone, 'Connection lost – rejoining', 'watch-rejoining');
  await dropPlayerSockets();
  await captureWhenShown(playerPhone, 'Connecting to Meera…', 'live-rejoining');
});

test('a player’s page that cannot be refreshed', async ({ phone }) => {
  await phone.signIn(DEMO_COACH.email);
  await followSystemTheme(phone);
  await phone.openTab('Players');
  await phone.pressButton(/^Arjun Rao, /);
  await expect(phone.getByRole('button', /^Cover drive nets/).first()).toBeVisible();
  await phone.page.route(/\/api\/players/, (route) => route.abort());
  // Reconnecting refetches every query.
  await phone.setOnline(false);
  await phone.setOnline(true);
  await captureWhenShown(phone, 'Couldn’t refresh', 'player-refresh-failed');
  await phone.pressButton('Back');
  await captureWhenShown(phone, 'Couldn’t refresh', 'players-refresh-failed');
});
