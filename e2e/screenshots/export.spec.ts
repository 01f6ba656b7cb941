import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('a failed export', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('coverDrive');
  await phone.stopSession();
  await phone.operateServices(({ shareSheet }) => {
    shareSheet.shareFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await phone.pressButton('Export shots');
  await captureScreen(phone, 'export-failed');
});
