// Runs the whole app on React Native's own components, which the browser tests replace.
import { DEMO_PASSWORD } from '@cricket/core/dev/demo/demoUsers';
import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createMemoryServices } from '../test/createMemoryServices';
import { removeApisMissingOnHermes } from '../test/removeApisMissingOnHermes';
import { App } from './App';

removeApisMissingOnHermes();

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function signUp() {
  const services = createMemoryServices();
  // A string outside Text is an error on a phone only.
  render(<App services={services} />, { unstable_validateStringsRenderedWithinText: true });
  await pressButton('Create an account');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Arjun Rao');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'arjun@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), DEMO_PASSWORD);
  await pressButton('Create account');
  return services;
}

async function startFirstSession() {
  const services = await signUp();
  await pressButton('Pair your bat');
  await pressButton('Pair Bat Sensor 4F2A');
  await pressButton('Skip');
  await pressButton('Start session');
  await screen.findByText('Play your first shot');
  return services;
}

test('takes a new player from sign-up to the summary of a first session', async () => {
  const { bluetooth } = await startFirstSession();

  act(() => void bluetooth.activeSensor.playStroke('coverDrive'));
  await screen.findByRole('heading', { name: /^Shot 1 ·/ });
  await pressButton('Stop session');

  expect(await screen.findByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
});

test('asks before Android’s back button stops a live session', async () => {
  await startFirstSession();
  const [, handleBackPress] = addBackListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(await screen.findByText('Stop this session?')).toBeOnTheScreen();
});

test('keeps no tab mounted behind a live session', async () => {
  await startFirstSession();

  expect(
    screen.queryByRole('heading', { name: 'Sessions', includeHiddenElements: true }),
  ).toBeNull();
});
