import { authEndpoints } from '@cricket/core/contracts/auth';
import { UPLOAD_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import { eq } from 'drizzle-orm';
import { startDevServer } from '../../dev/startDevServer';
import { revokeCoach } from '../../test/coachLinks';
import { setUpTestServer, TEST_PASSWORD } from '../../test/testServer';
import { createTestVideo, VIDEO_BYTES } from '../../test/videos';
import { users } from '../auth/tables';
import { sessions } from '../sessions/tables';
import { purgeVideos } from './purgeVideos';

let time = Date.UTC(2027, 0, 8);
const testServer = setUpTestServer({ getTime: () => time });
let video;

beforeEach(async () => (video = await createTestVideo(testServer)));

function purgeAfter(delayMs) {
  return purgeVideos({ ...testServer.dependencies, getTime: () => time + delayMs });
}

function deleteAccount(caller) {
  const body = { password: TEST_PASSWORD };
  return testServer.callEndpoint(caller, authEndpoints.deleteAccount, { body });
}

describe.each([
  ['a complete video', VIDEO_BYTES.length],
  ['an incomplete upload', 100],
])('the files of %s are deleted', (_, byteCount) => {
  beforeEach(() => video.uploadBytes(byteCount));

  test('when it is unshared', async () => {
    await video.callEndpoint('unshareVideo');

    expect(await video.listFiles()).toEqual([]);
  });

  test('with the player’s account', async () => {
    await deleteAccount(video.owner);

    expect(await video.listFiles()).toEqual([]);
  });
});

describe('the purge deletes a video', () => {
  beforeEach(() => video.uploadBytes());

  test('whose session was deleted', async () => {
    const { database } = testServer.dependencies;
    await database.delete(sessions).where(eq(sessions.id, video.body.sessionId));

    await purgeAfter(0);

    expect(await video.listFiles()).toEqual([]);
  });

  test('whose link was revoked', async () => {
    await revokeCoach(testServer, video.linkedCoach);

    await purgeAfter(0);

    expect(await video.listFiles()).toEqual([]);
  });

  test('whose coach deleted their account', async () => {
    await deleteAccount(video.linkedCoach);

    await purgeAfter(0);

    expect(await video.listFiles()).toEqual([]);
  });

  test('that an earlier purge failed to delete', async () => {
    await revokeCoach(testServer, video.linkedCoach);
    const { files } = testServer.dependencies.media;
    jest.spyOn(files, 'deleteFiles').mockRejectedValueOnce(new Error('EIO'));
    await expect(purgeAfter(0)).rejects.toThrow('EIO');

    await purgeAfter(0);

    expect(await video.listFiles()).toEqual([]);
  });

  test('at start-up, after a crash that followed the deletion of its account', async () => {
    const { databaseUrl, dependencies } = testServer;
    await dependencies.database.delete(users).where(eq(users.id, video.params.playerId));

    const mediaDirectory = dependencies.media.files.directory;
    await (await startDevServer({ databaseUrl, mediaDirectory })).stopServer();

    expect(await video.listFiles()).toEqual([]);
  });
});

test('an abandoned upload expires', async () => {
  await video.uploadBytes(100);

  await purgeAfter(UPLOAD_LIFETIME_MS);

  expect(await video.listFiles()).toEqual([]);
});

test('resuming an upload postpones its expiry', async () => {
  await video.uploadBytes(100);
  time += 1000;
  await video.requestShare();

  await purgeAfter(UPLOAD_LIFETIME_MS - 1);

  expect((await video.requestShare()).body.offset).toBe(100);
});

test('a complete video does not expire', async () => {
  await video.uploadBytes();

  await purgeAfter(100 * UPLOAD_LIFETIME_MS);

  expect(await video.listFiles()).toHaveLength(1);
});
