import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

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
