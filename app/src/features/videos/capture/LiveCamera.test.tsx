import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mockAppState } from '../../../../test/mockAppState';
import {
  advanceTime,
  awaitWithTimers,
  createVideoFixture,
} from '../../../../test/video/videoFixtures';
import { getShots } from '../../../database/sessionReads';
import { LiveCamera } from './LiveCamera';

let fixture;
let session;
let emitAppState;

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  emitAppState = mockAppState();
  fixture = createVideoFixture();
  session = await fixture.addSession({ state: 'live' });
});
afterEach(() => jest.useRealTimers());

async function startCamera(durationMs = 3000) {
  await fixture.renderElement(<LiveCamera session={session} />);
  await advanceTime(durationMs);
}

async function stopCamera() {
  await fixture.replaceElement(null);
  return fixture.getVideos();
}

function setAppState(state) {
  AppState.currentState = state;
  emitAppState(state);
}

test.each([0, 300, 1600])(
  'maps an impact within 35 ms when the camera takes %d ms to start',
  async (startDelayMs) => {
    fixture.camera.startDelayMs = startDelayMs;
    await startCamera();
    const impactAt = Date.now();
    await advanceTime(800);
    await fixture.addShot(session, impactAt);
    const [video] = await stopCamera();

    const [shot] = await awaitWithTimers(getShots(fixture.database, session.id));
    const { firstFrameAt } = fixture.files.filesByPath.get(video.localPath);
    expect(Math.abs(shot.videoOffsetMs - (impactAt - firstFrameAt))).toBeLessThanOrEqual(35);
  },
);

test('stores the duration although the recorder forgets it at the finish', async () => {
  await startCamera(5000);
  const stoppedAt = Date.now();
  const [video] = await stopCamera();
  expect(stoppedAt - (video.startedAt + video.durationMs)).toBeLessThan(120);
});

describe.each([
  {
    cause: 'a phone call',
    title: 'Video paused',
    begin: () => fixture.camera.setInterrupted(true),
    end: () => fixture.camera.setInterrupted(false),
  },
  {
    cause: 'the background',
    title: 'Video paused',
    begin: () => setAppState('background'),
    end: () => setAppState('active'),
  },
  {
    cause: 'a camera error',
    title: 'Camera stopped – restarting',
    begin: () => fixture.camera.raiseError(),
  },
  {
    cause: 'a recording that the system finishes',
    title: 'Video paused',
    begin: () => fixture.camera.recording.finishRecording('completed'),
  },
  {
    cause: 'full storage',
    title: 'Video paused – storage is full',
    begin: () => void (fixture.files.freeByteCount = 150e6),
    end: () => void (fixture.files.freeByteCount = 1e9),
  },
])('$cause', ({ title, begin, end = () => {} }) => {
  beforeEach(async () => {
    await startCamera(4000);
    act(begin);
    await advanceTime(2000);
  });

  test('keeps what was recorded', async () => {
    const videos = await fixture.getVideos();
    expect(videos).toMatchObject([{ isFinished: true }]);
    expect(videos[0].durationMs).toBeGreaterThan(3400);
  });

  test('is explained', () => {
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('is followed by a new recording', async () => {
    act(end);
    await advanceTime(4000);
    expect(screen.getByText('Video is recording again')).toBeOnTheScreen();
    expect(await stopCamera()).toMatchObject([{ isFinished: true }, { isFinished: true }]);
  });
});

test('the notice of a gap clears once recording is steady', async () => {
  await startCamera(1000);
  act(() => fixture.camera.raiseError());
  await advanceTime(11_000, 500);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a stop before the first frame leaves no video', async () => {
  fixture.camera.startDelayMs = 1600;
  await startCamera(200);
  act(() => fixture.camera.setInterrupted(true));
  await advanceTime(2000);
  expect(await stopCamera()).toEqual([]);
});

test('switching cameras continues in a new file', async () => {
  await startCamera();
  fireEvent.press(screen.getByLabelText('Use front camera'));
  await advanceTime(2000);
  const videos = await stopCamera();
  const positions = videos.map(
    ({ localPath }) => fixture.files.filesByPath.get(localPath).position,
  );
  expect(positions).toEqual(['back', 'front']);
});

test('rotating the phone continues in a new file', async () => {
  await startCamera();
  act(() => screen.UNSAFE_getByType(fixture.camera.CameraView).props.onRotated());
  await advanceTime(2000);
  expect(await stopCamera()).toHaveLength(2);
});

test('resizing the preview does not end the recording', async () => {
  await startCamera();
  fireEvent.press(screen.getByLabelText('Shrink camera preview'));
  await advanceTime(2000);
  expect(await stopCamera()).toHaveLength(1);
});

test('an enlarged preview shrinks at the next shot', async () => {
  await fixture.renderElement(<LiveCamera session={{ ...session, summary: { shotCount: 1 } }} />);
  fireEvent.press(screen.getByLabelText('Enlarge camera preview'));
  await fixture.replaceElement(<LiveCamera session={{ ...session, summary: { shotCount: 2 } }} />);
  expect(screen.getByLabelText('Enlarge camera preview')).toBeOnTheScreen();
});

test('after 10 minutes the file ends with the next clip', async () => {
  await startCamera();
  act(() => jest.advanceTimersByTime(600_000));
  await advanceTime(1000);
  const { timestamp } = await fixture.addShot(session, Date.now());
  await advanceTime(4000);
  const [first, second] = await stopCamera();
  expect(first.startedAt + first.durationMs - timestamp).toBeGreaterThan(1450);
  expect(second.startedAt - timestamp).toBeLessThan(2500);
});

test('a finished file leaves no timer running', async () => {
  await startCamera(10_000);
  const initialTimerCount = jest.getTimerCount();
  act(() => fixture.camera.raiseError());
  await advanceTime(11_000, 500);
  expect(jest.getTimerCount()).toBe(initialTimerCount);
});

test('a refused camera shows no preview', async () => {
  fixture.camera.answers.hasCamera = false;
  await startCamera();
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/camera preview/)).toBeNull();
});

test('granting the camera in the settings starts recording', async () => {
  fixture.camera.answers.hasCamera = false;
  await startCamera();
  fireEvent.press(screen.getByLabelText('Settings'));
  await advanceTime(1000);
  expect(screen.getByText('Rec')).toBeOnTheScreen();
});

test('a refused microphone records without sound', async () => {
  fixture.camera.answers.hasMicrophone = false;
  await startCamera();
  expect(screen.UNSAFE_getByType(fixture.camera.CameraView).props.hasAudio).toBe(false);
  expect(await stopCamera()).toHaveLength(1);
});

test('a session without video asks for no permission', async () => {
  session = { ...session, videoOn: false };
  const requestPermissions = jest.spyOn(fixture.camera, 'requestPermissions');
  await startCamera();
  expect(requestPermissions).not.toHaveBeenCalled();
});
