import { openLinkedPhones } from '../support/coaching';
import { expect, test } from '../support/fixtures';
import { setSpeedGoal } from '../support/goals';
import { startSharedSession, watchPlayer } from '../support/liveCoaching';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen, followSystemTheme } from '../support/screenshots';
import { playFilmedStrokes, startFilmedSession } from '../support/video';

async function startBatting(phone, account) {
  await phone.signUp(account);
  await followSystemTheme(phone);
  await phone.pairSensor();
  await phone.startSession();
}

test('a right-hander’s shots', async ({ phone }) => {
  await startBatting(phone);
  await phone.playStrokes('loftedDrive', 'pull', 'coverDrive', 'straightDrive');
  await phone.pressButton('Open the 3D swing of shot 4');
  await captureScreen(phone, 'shot');
  await phone.pressButton('More details');
  await captureScreen(phone, 'shot-details', { scrollTarget: phone.getByText('Downswing') });
  await phone.pressButton('Show swing');
  for (const camera of ['Keeper', 'Above']) {
    await phone.selectOption(camera);
    await captureScreen(phone, `shot-${camera.toLowerCase()}`);
  }
  await phone.toggleSwitch('Compare with best swing');
  await phone.selectOption('Side');
  await captureScreen(phone, 'shot-best');
  await phone.pressButton('Compare with another shot');
  await captureScreen(phone, 'shot-compare-list');
  await phone.pressButton(/^Shot 2,/);
  await captureScreen(phone, 'shot-differences', {
    scrollTarget: phone.getByText(/^Only the bat/),
  });
  await phone.toggleSwitch('Compare with shot 2');
  await phone.pressButton('Previous shot');
  await captureScreen(phone, 'shot-fields', { scrollTarget: phone.getByText('Timing') });
  await phone.pressButton('Delete shot');
  await captureScreen(phone, 'shot-delete');
});

test('a left-hander’s shadow swing', async ({ phone }) => {
  await startBatting(phone, { hand: 'Left-handed' });
  await phone.operateServices(({ bluetooth }) =>
    bluetooth.activeSensor.playStroke('pull', { battingHand: 'left', hasContact: false }),
  );
  await phone.pressButton('Open the 3D swing of shot 1');
  await captureScreen(phone, 'shot-left-handed');
});

test('a filmed shot that misses a goal', async ({ phone }) => {
  await phone.signUp();
  await setSpeedGoal(phone, 130);
  await followSystemTheme(phone);
  await phone.pairSensor();
  await startFilmedSession(phone);
  await playFilmedStrokes(phone, 'coverDrive', 'pull');
  await phone.stopSession();
  await phone.selectOption('2 shots');
  await phone.pressButton(/^Shot 1,/);
  await expect(phone.getByRole('button', 'Watch clip')).toBeVisible();
  await captureScreen(phone, 'shot-filmed-off-target');
  await phone.pressButton(/^Max bat speed.* off target$/);
  await captureScreen(phone, 'parameter-goal-missed');
});

test('a coach’s view of a shot', async ({ openPhone }) => {
  test.slow();
  const { coachPhone, playerPhone } = await openLinkedPhones(openPhone);
  await followSystemTheme(coachPhone);
  await setSpeedGoal(coachPhone, 70);
  await startSharedSession(playerPhone);
  await watchPlayer(coachPhone);
  await playerPhone.playStrokes('sweep', 'defence', 'cut');
  await coachPhone.waitForShot(3);
  await captureRequestStates(coachPhone, 'shot', /\/motion$/, () =>
    coachPhone.pressButton('Open shot 3'),
  );
  await coachPhone.pressButton(/^Max bat speed: /);
  await captureScreen(coachPhone, 'parameter-goal');
  await coachPhone.pressButton('Close');
  await coachPhone.setOnline(false);
  await coachPhone.pressButton('Compare with another shot');
  await coachPhone.pressButton(/^Shot 1,/);
  await captureScreen(coachPhone, 'shot-compare-offline');
});
