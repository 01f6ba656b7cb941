import { authEndpoints } from '@cricket/core/contracts/auth';
import { DEMO_PASSWORD, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { screen } from '@testing-library/react-native';
import { launchApp, signUp } from '../../../test/operateApp';
import { fillField, pressControl } from '../../../test/userActions';
import { createUnavailableError } from '../../services/ApiTransport';

test('asks before discarding typed details', async () => {
  launchApp();
  await pressControl('Create an account');
  await fillField('Name', 'Arjun Rao');

  await pressControl('Back');

  expect(screen.getByText('Discard your details?')).toBeOnTheScreen();
});

test('clears the error of a registered address once it is edited', async () => {
  const { apiTransport } = launchApp();
  await screen.findByLabelText('E-mail');
  const body = { ...DEMO_PLAYER, password: DEMO_PASSWORD };
  await apiTransport.sendRequest(authEndpoints.signUp, { body });
  await signUp(DEMO_PLAYER.email);
  const error = await screen.findByText(/already has an account/);

  await fillField('E-mail', 'zara@example.com');

  expect(error).not.toBeOnTheScreen();
});

test('can retry after a network failure', async () => {
  const { apiTransport } = launchApp();
  jest.spyOn(apiTransport, 'sendRequest').mockRejectedValueOnce(createUnavailableError());
  await signUp();
  await screen.findByText(/Can’t reach the server/);
  await screen.findByRole('button', { name: 'Create account', busy: false });

  await pressControl('Create account');

  expect(await screen.findByRole('button', { name: 'Pair your bat' })).toBeOnTheScreen();
});
