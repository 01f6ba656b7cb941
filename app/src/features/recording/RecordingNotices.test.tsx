import { act, screen } from '@testing-library/react-native';
import { advanceTime, RecordingFixture } from '../../../test/RecordingFixture';
import { renderComponent } from '../../../test/renderComponent';
import { RecordingNotices } from './RecordingNotices';
import { RecordingProvider } from './RecordingProvider';

let fixture;
beforeEach(async () => {
  fixture = await RecordingFixture.createLive();
});
afterEach(() => jest.useRealTimers());

async function stopWithShotOnSensor() {
  fixture.sensor.setInRange(false);
  await fixture.playShots(1);
  await fixture.stopSession();
  fixture.killApp();
}

async function renderNotices() {
  const { bluetooth, database } = fixture;
  renderComponent(
    <RecordingProvider>
      <RecordingNotices session={await fixture.getSession()} />
    </RecordingProvider>,
    { services: { bluetooth }, database },
  );
  // The provider connects in an effect that follows its first query.
  await act(() => advanceTime(100));
  await act(() => advanceTime(3000));
}

test('shows nothing for a session that was stopped with the sensor connected', async () => {
  await fixture.stopSession();
  fixture.killApp();
  fixture.sensor.setInRange(false);

  await renderNotices();

  expect(screen.toJSON()).toBeNull();
});

test('says that shots may still be on the sensor', async () => {
  await stopWithShotOnSensor();

  await renderNotices();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Sensor not connected/);
});

test('offers the settings when Bluetooth is off, because a reconnection cannot succeed', async () => {
  await stopWithShotOnSensor();
  fixture.bluetooth.setState('off');

  await renderNotices();

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('says that the sensor restarted before its shots were fetched', async () => {
  await stopWithShotOnSensor();
  fixture.sensor.rebootSensor();
  fixture.sensor.setInRange(true);

  await renderNotices();

  expect(screen.getByText('The sensor restarted')).toBeOnTheScreen();
});

test('says that fetched shots cannot be saved', async () => {
  await stopWithShotOnSensor();
  jest.spyOn(fixture.database.adapter, 'batch').mockRejectedValue(new Error('disk full'));
  fixture.sensor.setInRange(true);

  await renderNotices();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Shots are waiting to be saved/);
});
