import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeBluetooth } from '../../../dev/sensor/FakeBluetooth';
import { createTestDatabase } from '../../../test/memoryStorage';
import { mockAppState } from '../../../test/mockAppState';
import { advanceTime, waitForResult } from '../../../test/RecordingFixture';
import { renderComponent } from '../../../test/renderComponent';
import { deletePairedSensor, replacePairedSensor } from '../../database/sensors';
import { RecordingProvider } from '../recording/RecordingProvider';
import { PairSensorScreen } from './PairSensorScreen';

let bluetooth, database, navigation, setAppState;
beforeEach(() => {
  jest.useFakeTimers();
  bluetooth = new FakeBluetooth();
  database = createTestDatabase();
  navigation = { replace: jest.fn(), goBack: jest.fn() };
  setAppState = mockAppState();
});
afterEach(() => jest.useRealTimers());

function renderScreen(params) {
  renderComponent(
    <RecordingProvider>
      <PairSensorScreen navigation={navigation} route={{ params }} />
    </RecordingProvider>,
    { services: { bluetooth }, database },
  );
}

async function pressPair() {
  fireEvent.press(await screen.findByLabelText('Pair Bat Sensor 4F2A'));
  await act(() => advanceTime(200));
}

test('warns of a low battery in the list', async () => {
  renderScreen();

  expect(await screen.findByText('12% · Low')).toBeOnTheScreen();
});

test.each([
  ['Bluetooth is off', () => bluetooth.setState('off')],
  ['Bluetooth isn’t allowed', () => bluetooth.setState('unauthorized')],
  ['Location is off', () => (bluetooth.scanFailure = 'locationOff')],
  ['Location isn’t allowed', () => (bluetooth.scanFailure = 'locationUnauthorized')],
])('recovers from “%s” on return from Settings', async (title, causeProblem) => {
  causeProblem();
  renderScreen();
  await screen.findByText(title);

  fireEvent.press(screen.getByLabelText('Open settings'));
  act(() => setAppState('background'));
  act(() => setAppState('active'));

  expect(await screen.findByText('Bat Sensor 4F2A')).toBeOnTheScreen();
});

test('offers no retry while Bluetooth is off', async () => {
  bluetooth.setState('off');
  renderScreen();
  await screen.findByText('Bluetooth is off');

  expect(screen.queryByLabelText('Try again')).toBeNull();
});

test('scans again on a retry', async () => {
  bluetooth.scanFailure = 'scanFailed';
  renderScreen();
  await screen.findByText('Couldn’t search');
  bluetooth.scanFailure = null;

  fireEvent.press(screen.getByLabelText('Try again'));

  expect(await screen.findByText('Bat Sensor 4F2A')).toBeOnTheScreen();
});

test('stops scanning in the background', async () => {
  renderScreen();
  await screen.findByText('Bat Sensor 4F2A');

  act(() => setAppState('background'));

  expect(bluetooth.isScanning).toBe(false);
});

test('stops scanning while it connects', async () => {
  jest.spyOn(bluetooth, 'openConnection').mockReturnValue(new Promise(() => undefined));
  renderScreen();

  await pressPair();

  expect(bluetooth.isScanning).toBe(false);
});

test('lists a sensor that wakes after “No sensors found”', async () => {
  bluetooth.setSensorsInRange(false);
  renderScreen();
  await screen.findByText('No sensors found');

  bluetooth.setSensorsInRange(true);

  expect(await screen.findByText('Bat Sensor 4F2A')).toBeOnTheScreen();
});

test('shows that pairing failed', async () => {
  renderScreen();
  await screen.findByText('Bat Sensor 4F2A');
  bluetooth.setSensorsInRange(false);

  await pressPair();

  expect(screen.getByText('Couldn’t pair. Move closer.')).toBeOnTheScreen();
});

test.each([
  [undefined, true],
  [{ isFromProfile: true }, false],
])('with params %j, opens Calibration with isAfterPairing %s', async (params, isAfterPairing) => {
  renderScreen(params);

  await pressPair();

  expect(navigation.replace).toHaveBeenCalledWith('Calibration', { isAfterPairing });
});

describe('pairing a forgotten sensor again', () => {
  async function pairForgottenSensor(calibration) {
    const sensor = { id: 'CBS-4F2A', deviceId: '4F2A', name: '', firmware: '', lastBattery: 0 };
    await waitForResult(replacePairedSensor(database, { ...sensor, pairedAt: 0, calibration }));
    await waitForResult(deletePairedSensor(database));
    renderScreen();
    await pressPair();
  }

  test('skips Calibration if it was calibrated', async () => {
    await pairForgottenSensor(DEFAULT_CALIBRATION);

    expect(navigation.replace).toHaveBeenCalledWith('NewSession', { scheduleItem: undefined });
  });

  test('opens Calibration if it has only a bat size', async () => {
    await pairForgottenSensor({ sweetSpotDistanceM: 0.664 });

    expect(navigation.replace).toHaveBeenCalledWith('Calibration', { isAfterPairing: true });
  });
});
