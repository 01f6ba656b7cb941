import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { createParams, createSessionWithShots } from '@cricket/core/test/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { v4 as createUuid } from 'uuid';
import { saveCoach } from '../../src/database/coach';
import { insertSession } from '../../src/database/sessionWrites';
import { insertShot } from '../../src/database/shotWrites';
import { videosTable } from '../../src/database/videoTables';
import { updateVideo } from '../../src/database/videoWrites';
import { VideoStorage } from '../../src/features/videos/storage/VideoStorage';
import { VideoProvider } from '../../src/features/videos/VideoProvider';
import { DeviceContext } from '../../src/lifecycle/Device';
import { createUnavailableError } from '../../src/services/ApiTransport';
import { createTestDatabase } from '../memoryStorage';
import { renderComponent } from '../renderComponent';
import { createMemoryVideoServices } from './memoryVideoServices';

const DEVICE = {
  auth: { createRequestSender: () => () => Promise.reject(createUnavailableError()) },
};
const TEMPLATE = createSessionWithShots({ shotCount: 1 });

function wrapElement(element) {
  return (
    <GestureHandlerRootView>
      <DeviceContext value={DEVICE}>
        <VideoProvider>{element}</VideoProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}

/** Advances fake timers in steps, so that React renders between them. */
export async function advanceTime(durationMs, stepMs = 100) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
}

/** Presses the control named `label`, then waits for the writes and seeks that follow. */
export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(500, 25);
}

/** Runs fake timers, on which WatermelonDB's queue depends, until `promise` settles. */
export async function awaitWithTimers(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await advanceTime(1);
  return promise;
}

/** A database and video services, with shortcuts to fill and read them. Requires fake timers. */
export function createVideoFixture() {
  const database = createTestDatabase();
  const services = createMemoryVideoServices();
  const storage = new VideoStorage(database, services.files, DEMO_PLAYER.id);

  async function addCoach() {
    const coach = { id: 'coach', displayName: 'Meera Nair', linkId: 'link' };
    await awaitWithTimers(saveCoach(database, coach));
    return coach;
  }

  async function addSession(fields = {}) {
    const session = {
      ...TEMPLATE.session,
      id: createUuid(),
      videoOn: true,
      summary: EMPTY_SUMMARY,
      ...fields,
    };
    await awaitWithTimers(insertSession(database, session));
    return session;
  }

  async function addShot(session, timestamp, fields = {}) {
    const [{ shot: templateShot, motion }] = TEMPLATE.shots;
    const shot = {
      ...templateShot,
      id: createUuid(),
      sessionId: session.id,
      timestamp,
      params: createParams(),
      ...fields,
    };
    await awaitWithTimers(insertShot(database, { shot, motion }));
    return shot;
  }

  /** A `byteCount` of null gives a file that cannot be played. */
  async function addVideo(session, { byteCount = 75e6, ...overrides } = {}) {
    const video = await awaitWithTimers(storage.createVideo(session.id, 60));
    const fields = {
      durationMs: 60_000,
      byteCount: byteCount ?? 0,
      isFinished: true,
      ...overrides,
    };
    services.files.filesByPath.set(video.localPath, { byteCount });
    await awaitWithTimers(updateVideo(database, video.id, fields));
    return { ...video, ...fields };
  }

  /** Adds a session with one video, and a shot at each of `impactOffsetsMs`, linked if the video is finished. */
  async function addFilmedSession(
    impactOffsetsMs,
    { session: sessionFields, video: videoFields, params = [] } = {},
  ) {
    const session = await addSession(sessionFields);
    const video = await addVideo(session, videoFields);
    const shots = [];
    for (const [index, offsetMs] of impactOffsetsMs.entries()) {
      const link = video.isFinished && { videoId: video.id, videoOffsetMs: offsetMs };
      const fields = { params: createParams(params[index]), ...link };
      shots.push(await addShot(session, video.startedAt + offsetMs, fields));
    }
    return { session, video, shots };
  }

  async function getVideos() {
    const videos = await awaitWithTimers(videosTable.getRows(database));
    return videos.sort((a, b) => a.startedAt - b.startedAt);
  }

  async function renderElement(element, user = {}) {
    renderComponent(wrapElement(element), {
      database,
      user,
      services: { video: services },
    });
    await advanceTime(100, 10);
  }

  async function replaceElement(element) {
    screen.rerender(wrapElement(element));
    await advanceTime(100, 10);
  }

  return {
    ...services,
    database,
    addCoach,
    addSession,
    addShot,
    addVideo,
    addFilmedSession,
    getVideos,
    renderElement,
    replaceElement,
  };
}
