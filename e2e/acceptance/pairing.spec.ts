import { expect, test } from '../support/fixtures';

test('check 2: Pair sensor offers the settings while Bluetooth is off', async ({ phone }) => {
  await phone.signUp();
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));

  await phone.pressButton('Pair your bat');

  await expect(phone.getByText('Bluetooth is off')).toBeVisible();
  await expect(phone.getByRole('button', 'Open settings')).toBeVisible();
});
