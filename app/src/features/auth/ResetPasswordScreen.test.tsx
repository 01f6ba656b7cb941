import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccountsBackend } from '../../../test/createAccountsBackend';
import { createMemorySecureStore } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { fillField, pressControl } from '../../../test/userActions';
import { DeviceContext } from '../../lifecycle/Device';
import { Stack } from '../../navigation/StackNavigator';
import { createUnavailableError } from '../../services/ApiTransport';
import { AuthManager } from './AuthManager';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

const CODE_LABEL = '6-digit code';

let sentCodes;
let backend;
let auth;

beforeEach(async () => {
  jest.useFakeTimers();
  sentCodes = [];
  backend = createAccountsBackend({
    sendMail: async ({ text }) => sentCodes.push(text.match(/\d{6}/)[0]),
  });
  auth = new AuthManager({ apiTransport: backend, secureStore: createMemorySecureStore() });
  renderComponent(
    <DeviceContext value={{ auth }}>
      <Stack.Navigator>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </DeviceContext>,
  );
  await fillField('E-mail', DEMO_PLAYER.email);
  await pressControl('Forgot password?');
});

afterEach(() => jest.useRealTimers());

test('explains why no code can be requested offline', async () => {
  jest.spyOn(backend, 'sendRequest').mockRejectedValue(createUnavailableError());

  await pressControl('Send code');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

describe('after a code was requested', () => {
  beforeEach(async () => {
    await pressControl('Send code');
    await screen.findByText('Check your e-mail');
  });

  test('signs in with the code', async () => {
    await fillField(CODE_LABEL, sentCodes[0]);
    await fillField('New password', 'new password');

    await pressControl('Save and sign in');

    await waitFor(() => expect(auth.store.getState().credentials?.user).toEqual(DEMO_PLAYER));
  });

  test('accepts digits from a Bengali keypad', async () => {
    await fillField(CODE_LABEL, '০৪২');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('042');
  });

  test('explains a refused code', async () => {
    await fillField(CODE_LABEL, sentCodes[0] === '000000' ? '000001' : '000000');
    await fillField('New password', 'new password');

    await pressControl('Save and sign in');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  test('can retry after a network failure', async () => {
    jest.spyOn(backend, 'sendRequest').mockRejectedValueOnce(createUnavailableError());
    await fillField(CODE_LABEL, sentCodes[0]);
    await fillField('New password', 'new password');
    await pressControl('Save and sign in');
    await screen.findByText(/Can’t reach the server/);

    fireEvent.press(await screen.findByRole('button', { name: 'Save and sign in', busy: false }));

    await waitFor(() => expect(auth.store.getState().credentials?.user).toEqual(DEMO_PLAYER));
  });

  test('keeps only the digits of pasted text', async () => {
    await fillField(CODE_LABEL, 'Your code is 042 137');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('042137');
  });

  test('replaces typed digits with a pasted code', async () => {
    await fillField(CODE_LABEL, '999999');

    await fillField(CODE_LABEL, '999999042137');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('042137');
  });

  test('asks before discarding a typed code', async () => {
    await fillField(CODE_LABEL, '042');

    await pressControl('Back');

    expect(screen.getByText('Discard this reset?')).toBeOnTheScreen();
  });

  test('offers no new code for 30 s', async () => {
    await act(() => jest.advanceTimersByTimeAsync(29_000));

    expect(screen.getByText('You can ask for another code in 1 s')).toBeOnTheScreen();
  });

  test('sends a new code after 30 s', async () => {
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressControl('Send a new code');
    await screen.findByText('You can ask for another code in 30 s');

    expect(sentCodes).toHaveLength(2);
  });

  test('lets the user correct the address', async () => {
    await pressControl('Use another e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(DEMO_PLAYER.email);
  });
});
