import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { DEFAULT_SESSION_OPTIONS } from '@cricket/core/sessions/sessionOptions';
import { createMessageBytes } from '@cricket/core/test/factories';
import { FakeBluetooth } from '../../../dev/sensor/FakeBluetooth';
import { createTestDatabase } from '../../../test/memoryStorage';
import { getShots } from '../../database/sessionReads';
import { SensorLink } from './SensorLink';
import { SessionRecorder } from './SessionRecorder';

const messageBytes = createMessageBytes({ seq: 900 });

test.each([
  ['a truncated', messageBytes.slice(0, 1000)],
  ['an oversized', Uint8Array.from([...messageBytes, 1, 2, 3])],
  ['an empty', new Uint8Array()],
])('records only the good message that follows %s one', async (_, damagedBytes) => {
  const database = createTestDatabase();
  const bluetooth = new FakeBluetooth();
  const link = new SensorLink(bluetooth, database);
  const recorder = new SessionRecorder(database);
  link.messages.subscribe((message) => recorder.recordMessage(message));
  await link.pairSensor(bluetooth.activeSensor.getAdvertisement());
  const sessionId = await recorder.startSession(DEMO_PLAYER, DEFAULT_SESSION_OPTIONS);

  bluetooth.activeSensor.sendBytes(damagedBytes);
  bluetooth.activeSensor.playStroke('pull');
  await recorder.stopSession();

  expect((await getShots(database, sessionId)).map(({ seq }) => seq)).toEqual([1]);
});
