import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeKeepAwake } from '../../../dev/fakeKeepAwake';
import { FakeBluetooth } from '../../../dev/sensor/FakeBluetooth';
import { createTestDatabase } from '../../../test/memoryStorage';
import { mockAppState } from '../../../test/mockAppState';
import { renderComponent } from '../../../test/renderComponent';
import { getCalibration, getPairedSensor, replacePairedSensor } from '../../database/sensors';
import { RecordingProvider } from '../recording/RecordingProvider';
import { CalibrationScreen } from './CalibrationScreen';
import { CalibrationSettingsRow } from './CalibrationSettingsRow';

// Drawing the 3D batter in software would take most of this file's time.
jest.mock('../swing/SmallSwing', () => ({ SmallSwing: () => null }));

const SENSOR = {
  id: 'CBS-4F2A',
  deviceId: '4F2A',
  name: 'Bat Sensor 4F2A',
  firmware: '1.4.2',
  lastBattery: 82,
  pairedAt: 0,
};
const TURNED_SENSOR = { ...DEFAULT_CALIBRATION, mountAngleDeg: 120, stanceAngleDeg: -15 };

let bluetooth;
let database;
let keepAwake;
let navigation;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 5, 12) });
  mockAppState();
  bluetooth = new FakeBluetooth();
  database = createTestDatabase();
  keepAwake = createFakeKeepAwake();
  navigation = { replace: jest.fn() };
});

afterEach(() => jest.useRealTimers());

function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderScreen({ calibration = null, user } = {}) {
  void replacePairedSensor(database, { ...SENSOR, calibration });
  await advanceTime();
  renderComponent(
    <RecordingProvider>
      <CalibrationScreen navigation={navigation} route={{ params: { isAfterPairing: true } }} />
    </RecordingProvider>,
    { database, user, services: { bluetooth, keepAwake } },
  );
  await screen.findByLabelText('Next');
  await advanceTime();
}

async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

async function openDriveStep(options) {
  await renderScreen(options);
  await pressControl('Next');
}

async function playStroke(stroke, options) {
  act(() =>
    bluetooth.activeSensor.playStroke(stroke, {
      hasContact: false,
      calibration: TURNED_SENSOR,
      ...options,
    }),
  );
  await advanceTime(2000);
}

async function playDrives(faceAnglesDeg, options) {
  for (const faceAngleDeg of faceAnglesDeg) {
    await playStroke('straightDrive', { shape: { faceAngleDeg }, ...options });
  }
}

function expectSavedCalibration(expected) {
  return waitFor(async () =>
    expect(getCalibration(await getPairedSensor(database))).toEqual(expected),
  );
}

test.each(['right', 'left'])('saves the angles of three %s-handed drives', async (battingHand) => {
  await openDriveStep({ user: { battingHand } });

  await playDrives([0, 0, 0], { battingHand });

  await expectSavedCalibration({
    sweetSpotDistanceM: 0.68,
    mountAngleDeg: expect.closeTo(120, 0),
    stanceAngleDeg: expect.closeTo(-15, 0),
  });
});

test('changes only the bat size when the drives are skipped', async () => {
  await renderScreen({ calibration: TURNED_SENSOR });

  await pressControl('Harrow');
  await pressControl('Skip');

  await expectSavedCalibration({ ...TURNED_SENSOR, sweetSpotDistanceM: 0.664 });
});

describe('the row in Profile', () => {
  beforeEach(async () => {
    await renderScreen();
    await pressControl('Harrow');
  });

  test('asks for the drives after a bat size alone', async () => {
    renderComponent(<CalibrationSettingsRow />, { database });

    expect(await screen.findByText('Harrow · Three drives still to play')).toBeOnTheScreen();
  });

  test('shows a finished calibration after the drives', async () => {
    await pressControl('Next');
    await playDrives([0, 0, 0]);

    renderComponent(<CalibrationSettingsRow />, { database });

    expect(await screen.findByText('Harrow · Repeat if the sensor moves')).toBeOnTheScreen();
  });
});

test('keeps the screen awake for the drives', async () => {
  await openDriveStep();

  expect(keepAwake.isLocked()).toBe(true);
});

test('continues to a new session when the drives are skipped after pairing', async () => {
  await openDriveStep();

  await pressControl('Skip');

  expect(navigation.replace).toHaveBeenCalledWith('NewSession', { scheduleItem: undefined });
});

test.each([
  ['That one was too gentle', 'practice', {}],
  ['That one went across the line', 'pull', {}],
  ['Couldn’t read that swing', 'straightDrive', { ranges: { accelerometerG: 0 } }],
])('says "%s" without losing the count', async (expectedText, stroke, options) => {
  await openDriveStep();
  await playDrives([0]);

  await playStroke(stroke, options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 3 drives played')).toBeOnTheScreen();
});

test('asks again when the drives disagree', async () => {
  await openDriveStep();

  await playDrives([0, 0, 45]);

  expect(screen.getByText('Those three didn’t match')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 3 drives played')).toBeOnTheScreen();
});

test('offers to reconnect a sensor that stays out of range', async () => {
  await openDriveStep();

  act(() => bluetooth.setSensorsInRange(false));
  await advanceTime(35_000);

  expect(screen.getByLabelText('Reconnect')).toBeOnTheScreen();
});

test('does not count a drive that the sensor stored while out of range', async () => {
  await openDriveStep();
  act(() => bluetooth.setSensorsInRange(false));
  await playDrives([0]);
  await advanceTime(15_000);
  act(() => bluetooth.setSensorsInRange(true));
  await advanceTime(5000);

  await playDrives([0]);

  expect(screen.getByLabelText('1 of 3 drives played')).toBeOnTheScreen();
});

test('retries a failed save without new drives', async () => {
  await openDriveStep();
  const write = jest.spyOn(database, 'write').mockRejectedValue(new Error('disk full'));
  await playDrives([0, 0, 0]);
  write.mockRestore();

  await pressControl('Retry');

  expect(screen.getByText('Your bat is ready')).toBeOnTheScreen();
});
