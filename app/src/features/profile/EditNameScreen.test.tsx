import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton, signUp } from '../../../test/operateApp';

beforeEach(async () => {
  launchApp();
  await signUp();
  await pressButton('Profile');
  await pressButton('Edit name');
  await fillField('Name', 'Zara Khan');
});

test('a saved name shows in Profile', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Zara Khan')).toBeOnTheScreen();
});

test('asks before discarding a typed name', async () => {
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
