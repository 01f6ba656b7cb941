import { PARAMETER_NAMES, PARAMETERS } from '@cricket/core/swing/parameters';
import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('parameter explanations', async ({ phone }) => {
  test.slow();
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('loftedDrive', 'sweep');
  await phone.waitForShot(2);
  await captureScreen(phone, 'parameter-grid');
  for (const name of PARAMETER_NAMES) {
    await phone.pressButton(new RegExp(`^${PARAMETERS[name].label}: `));
    await captureScreen(phone, `parameter-${name}`);
    await phone.pressButton('Close');
  }
});
