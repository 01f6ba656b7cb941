import { screen } from '@testing-library/react-native';
import { launchApp, signUp } from '../../../test/operateApp';
import { fillField, pressControl } from '../../../test/userActions';

beforeEach(async () => {
  launchApp();
  await signUp();
  await pressControl('Profile');
  await pressControl('Edit name');
  await fillField('Name', 'Zara Khan');
});

test('a saved name shows in Profile', async () => {
  await pressControl('Save');

  expect(await screen.findByText('Zara Khan')).toBeOnTheScreen();
});

test('asks before discarding a typed name', async () => {
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
