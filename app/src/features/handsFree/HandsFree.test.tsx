import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { createParams, createSessionWithShots } from '@cricket/core/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createFakeKeepAwake } from '../../../dev/fakeKeepAwake';
import { createTestDatabase } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { loadDeviceSetting } from '../../database/DeviceSetting';
import { insertSession } from '../../database/sessionWrites';
import { DeviceContext } from '../../lifecycle/Device';
import { HandsFree } from './HandsFree';
import { MuteButton } from './MuteButton';
import { DEFAULT_SPEECH_PREFERENCES } from './speechPreferences';
import { useChaseAnnouncement } from './useChaseAnnouncement';

const mockLink = { store: createStore(() => ({ status: 'connected' })) };
jest.mock('../recording/RecordingProvider', () => ({ useSensorLink: () => mockLink }));
const mockSyncEngine = { store: createStore(() => ({ isRestoring: false })) };
jest.mock('../../sync/SyncProvider', () => ({ useSyncEngine: () => mockSyncEngine }));

const NOW = Date.UTC(2027, 0, 5, 12);
const { session } = createSessionWithShots({ shotCount: 0 });

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));

function createShot(maxBatSpeed, ageMs = 500) {
  return {
    id: `shot-${maxBatSpeed}`,
    timestamp: NOW - ageMs,
    direction: 20,
    runs: 4,
    isOut: false,
    params: createParams({ maxBatSpeed }),
  };
}

async function renderAnnouncer({
  initialShots = [],
  Announcer = HandsFree,
  database = createTestDatabase(),
  isRestoring = false,
} = {}) {
  mockSyncEngine.store.setState({ isRestoring });
  const speech = { speakText: jest.fn(), stopSpeaking: jest.fn() };
  const device = {
    speechSetting: await loadDeviceSetting(
      database.localStorage,
      'speech',
      DEFAULT_SPEECH_PREFERENCES,
    ),
  };
  const createElement = (shots) => (
    <DeviceContext value={device}>
      <Announcer session={session} shots={shots} />
      <MuteButton />
    </DeviceContext>
  );
  const showShots = (shots) => screen.rerenderAsync(createElement(shots));
  renderComponent(createElement(initialShots), {
    database,
    services: { speech, keepAwake: createFakeKeepAwake() },
  });
  await screen.findByRole('button', { name: 'Mute voice' });
  return { speech, showShots };
}

test('a shot is spoken once, however often it is rendered', async () => {
  const { speech, showShots } = await renderAnnouncer();

  await showShots([createShot(92)]);
  await showShots([createShot(92)]);

  expect(speech.speakText.mock.calls).toEqual([['Four. 92.']]);
});

test('a shot played 20 s before it arrives is not spoken', async () => {
  const { speech, showShots } = await renderAnnouncer();

  await showShots([createShot(92, 20_000)]);

  expect(speech.speakText).not.toHaveBeenCalled();
});

test('the last shot of a resumed session is not spoken again', async () => {
  const { speech } = await renderAnnouncer({ initialShots: [createShot(92)] });

  expect(speech.speakText).not.toHaveBeenCalled();
});

test('deleting the last shot does not repeat the one before it', async () => {
  const earlierShot = createShot(92, 5000);
  const { speech, showShots } = await renderAnnouncer({
    initialShots: [earlierShot, createShot(80)],
  });

  await showShots([earlierShot]);

  expect(speech.speakText).not.toHaveBeenCalled();
});

test('muting interrupts the current utterance', async () => {
  const { speech } = await renderAnnouncer();

  fireEvent.press(screen.getByRole('button', { name: 'Mute voice' }));
  await screen.findByRole('button', { name: 'Unmute voice' });

  expect(speech.stopSpeaking).toHaveBeenCalled();
});

test('only a shot faster than every earlier session is a personal best', async () => {
  const database = createTestDatabase();
  const summary = summarizeSession(Array(20).fill(createShot(100)));
  await insertSession(database, { ...createSessionWithShots({ shotCount: 0 }).session, summary });
  const { speech, showShots } = await renderAnnouncer({
    database,
    initialShots: [createShot(101)],
  });
  await screen.findByText('New personal best');

  await showShots([createShot(99, 400)]);
  await showShots([createShot(99, 400), createShot(104, 300)]);

  expect(speech.speakText.mock.calls).toEqual([['Four. 99.'], ['Four. 104. Personal best!']]);
});

test('no shot is a personal best while older sessions are being restored', async () => {
  const initialShots = Array(20).fill(createShot(90));
  const { speech, showShots } = await renderAnnouncer({ initialShots, isRestoring: true });

  await showShots([...initialShots, createShot(104, 300)]);

  expect(speech.speakText.mock.calls).toEqual([['Four. 104.']]);
});

test('a coach hears only the chase', async () => {
  function CoachAnnouncer({ shots }) {
    const chase = { overs: 1, wickets: 1, targetRuns: 10 };
    useChaseAnnouncement({ session: { ...session, chase }, shots });
    return null;
  }
  const { speech, showShots } = await renderAnnouncer({ Announcer: CoachAnnouncer });

  await showShots([createShot(92)]);

  expect(speech.speakText.mock.calls).toEqual([['6 needed from 5.']]);
});
