import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  awaitWithTimers,
  createVideoFixture,
} from '../../../../test/video/videoFixtures';
import { insertRecording } from '../../../database/recordings';
import { getShots } from '../../../database/sessionReads';
import { deleteSession } from '../../../database/sessionWrites';
import { VideoProblemBanner } from '../capture/VideoProblemBanner';
import { eraseAccountVideos } from './VideoStorage';

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
});
afterEach(() => jest.useRealTimers());

const launchApp = () => fixture.renderElement(<VideoProblemBanner />);
const readShots = (session) => awaitWithTimers(getShots(fixture.database, session.id));

test('links a shot that arrives after its video finished', async () => {
  const { session, video } = await fixture.addFilmedSession([]);
  await launchApp();
  await fixture.addShot(session, video.startedAt + 12_345);
  await advanceTime(100);
  expect(await readShots(session)).toMatchObject([{ videoId: video.id, videoOffsetMs: 12_345 }]);
});

test('links a shot that arrives after a later session was filmed', async () => {
  const { session, video } = await fixture.addFilmedSession([]);
  await awaitWithTimers(insertRecording(fixture.database, session.id));
  await fixture.addFilmedSession([], { video: { startedAt: video.startedAt + 3_600_000 } });
  await launchApp();
  await fixture.addShot(session, video.startedAt + 12_345);
  await advanceTime(100);
  expect(await readShots(session)).toMatchObject([{ videoId: video.id }]);
});

describe('after the app was killed while recording', () => {
  test('a playable file gets its shots', async () => {
    const { session, video } = await fixture.addFilmedSession([9000], {
      video: { isFinished: false },
    });
    await launchApp();
    expect(await readShots(session)).toMatchObject([{ videoId: video.id }]);
  });

  test('an unplayable file is removed', async () => {
    await fixture.addFilmedSession([9000], { video: { isFinished: false, byteCount: null } });
    await launchApp();
    expect(await fixture.getVideos()).toEqual([]);
    expect(fixture.files.filesByPath.size).toBe(0);
  });

  test('the player is told of an unplayable file', async () => {
    await fixture.addFilmedSession([], { video: { isFinished: false, byteCount: null } });
    await launchApp();
    expect(screen.getByText('Some video was lost')).toBeOnTheScreen();
  });
});

test('deleting a session removes only its videos', async () => {
  const deleted = await fixture.addFilmedSession([9000]);
  const kept = await fixture.addFilmedSession([9000]);
  await launchApp();
  await awaitWithTimers(deleteSession(fixture.database, deleted.session.id));
  await advanceTime(100);
  expect(await fixture.getVideos()).toEqual([kept.video]);
  expect([...fixture.files.filesByPath.keys()]).toEqual([kept.video.localPath]);
});

test('a failed removal is tried again', async () => {
  const { session } = await fixture.addFilmedSession([]);
  await awaitWithTimers(deleteSession(fixture.database, session.id));
  jest.spyOn(fixture.files, 'deleteDirectory').mockRejectedValueOnce(new Error('EBUSY'));
  await launchApp();
  await advanceTime(11_000, 1000);
  expect(fixture.files.filesByPath.size).toBe(0);
});

test('erasing an account leaves the files of other accounts', async () => {
  await fixture.addFilmedSession([]);
  fixture.files.filesByPath.set('videos/other/1/recording.mp4', {});
  await eraseAccountVideos(fixture.files, DEMO_PLAYER.id);
  expect([...fixture.files.filesByPath.keys()]).toEqual(['videos/other/1/recording.mp4']);
});
