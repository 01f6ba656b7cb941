// Runs the whole app on React Native's own components, which the browser tests replace.
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launchApp, signUp } from '../test/operateApp';
import { removeApisMissingOnHermes } from '../test/removeApisMissingOnHermes';
import { pressControl } from '../test/userActions';

removeApisMissingOnHermes();

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

let services;

beforeEach(async () => {
  services = launchApp();
  await signUp();
  await pressControl('Pair your bat');
  await pressControl('Pair Bat Sensor 4F2A');
  await pressControl('Skip');
});

async function startSession() {
  await pressControl('Start session');
  await screen.findByText('Play your first shot');
}

test('takes a new player from sign-up to the summary of a first session', async () => {
  await startSession();

  act(() => void services.bluetooth.activeSensor.playStroke('coverDrive'));
  await screen.findByRole('heading', { name: /^Shot 1 ·/ });
  await pressControl('Stop session');

  expect(await screen.findByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
});

test('asks before Android’s back button stops a live session', async () => {
  await startSession();
  const [, handleBackPress] = addBackListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(await screen.findByText('Stop this session?')).toBeOnTheScreen();
});

test('keeps no tab mounted behind a live session', async () => {
  await startSession();

  expect(
    screen.queryByRole('heading', { name: 'Sessions', includeHiddenElements: true }),
  ).toBeNull();
});

test('stops a session whose live screen cannot render', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(services.keepAwake, 'acquireLock').mockImplementation(() => {
    throw new Error('acquireLock failed');
  });
  await pressControl('Start session');
  await screen.findByText('Something went wrong');

  await pressControl('Stop session');

  expect(await screen.findByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();
});
