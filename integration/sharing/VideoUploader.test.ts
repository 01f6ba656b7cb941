import { randomUUID } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_MS } from '@cricket/core/contracts/auth';
import { mediaEndpoints } from '@cricket/core/contracts/media';
import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { createFakes } from '../../app/dev/backend/createFakeBackend';
import { withdrawShare } from '../../app/src/database/shares';
import { deleteVideoRow, updateVideo } from '../../app/src/database/videoWrites';
import { CHUNK_BYTE_COUNT } from '../../app/src/features/sharing/upload/uploadVideo';
import { createUnavailableError } from '../../app/src/services/ApiTransport';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { SharingPhone } from '../test/SharingPhone';

/** Longer than every backoff of one upload together. */
const SETTLING_TIME_MS = 50_000;

let fakes, phone, link;

/** Returns the result of `promise` after the uploader has done all that it can. */
async function settleAfter(promise) {
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  return promise;
}

const shareVideo = (options) => settleAfter(phone.shareVideo(options));
const unshareVideo = () => settleAfter(withdrawShare(phone.database, phone.videoId));
const deleteVideo = () => settleAfter(deleteVideoRow(phone.database, phone.videoId));
const setNetwork = (state) => settleAfter(phone.network.setState(state));
const restartApp = () => settleAfter(phone.restartApp());
const getUploadState = async () => (await phone.findVideo()).uploadState;

function createLink() {
  link = { id: randomUUID(), coachId: randomUUID(), playerId: DEMO_PLAYER.id, state: 'active' };
  fakes.access.coachLinks = [link];
  return phone.saveLink(link);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: DEMO_PLAYER.createdAt });
  fakes = createFakes({ getTime: () => Date.now() });
  fakes.accounts.addAccount(DEMO_PLAYER, TEST_PASSWORD);
  phone = await settleAfter(new SharingPhone(fakes).signIn(DEMO_PLAYER));
  await settleAfter(Promise.all([createLink(), phone.recordVideo()]));
});

afterEach(() => {
  phone.subscription.unsubscribe();
  phone.engine.stopSync();
  jest.useRealTimers();
});

test('nothing uploads until the video is shared', () => {
  expect(phone.getRequestBodies(mediaEndpoints.shareVideo)).toEqual([]);
});

test('a shared video of an unsynced session is uploaded', async () => {
  await shareVideo();

  expect(await phone.getServerVideos()).toMatchObject([{ isUploaded: true }]);
});

test('an uploaded video records its remote key', async () => {
  await shareVideo();

  expect(await phone.findVideo()).toMatchObject({
    uploadState: 'uploaded',
    remoteKey: `videos/${DEMO_PLAYER.id}/${phone.videoId}.mp4`,
  });
});

describe('on mobile data', () => {
  beforeEach(() => setNetwork({ isWifi: false }));

  test('no chunk is sent by default', async () => {
    await shareVideo();

    expect(phone.sendChunk).not.toHaveBeenCalled();
  });

  test('a waiting upload starts once mobile data is allowed', async () => {
    await shareVideo();

    await shareVideo({ isMobileDataAllowed: true });

    expect(await getUploadState()).toBe('uploaded');
  });
});

describe('an upload in progress', () => {
  beforeEach(() => {
    phone.stallSecondChunk();
    return shareVideo();
  });

  test('reports its offset', () => {
    expect(phone.uploader.store.getState().offset).toBe(CHUNK_BYTE_COUNT);
  });

  test('keeps the screen on until it stops', async () => {
    expect(phone.screenLockCount).toBe(1);
    await unshareVideo();
    expect(phone.screenLockCount).toBe(0);
  });

  test('is aborted when Wi-Fi is lost', async () => {
    await setNetwork({ isWifi: false });

    expect(phone.sendChunk.mock.lastCall[0].signal.aborted).toBe(true);
  });

  test('resumes at its offset when Wi-Fi returns', async () => {
    await setNetwork({ isWifi: false });
    await setNetwork({ isWifi: true });

    expect(phone.getChunkIndexes()).toEqual([0, 1, 1, 2]);
  });

  test('resumes at its offset after a restart', async () => {
    await restartApp();

    expect(phone.getChunkIndexes()).toEqual([0, 1, 1, 2]);
  });

  test('is deleted from the server when cancelled', async () => {
    await unshareVideo();

    expect(await phone.getServerVideos()).toEqual([]);
  });
});

test('an access token that expires between chunks is refreshed', async () => {
  phone.sendChunk.mockImplementationOnce(async (...request) => {
    const offset = await phone.mediaTransport.sendChunk(...request);
    jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
    return offset;
  });

  await shareVideo();

  expect(phone.getChunkIndexes()).toEqual([0, 1, 1, 2]);
});

test('an upload that keeps advancing survives any number of lost responses', async () => {
  phone.sendChunk.mockImplementation(async ({ range, ...chunk }, accessToken) => {
    const end = Math.min(range.end, range.start + CHUNK_BYTE_COUNT / 4);
    await phone.mediaTransport.sendChunk({ ...chunk, range: { ...range, end } }, accessToken);
    throw createUnavailableError();
  });

  await shareVideo();

  expect(await getUploadState()).toBe('uploaded');
});

describe('an upload that cannot advance', () => {
  beforeEach(() => {
    phone.sendChunk.mockRejectedValue(createUnavailableError());
    return shareVideo();
  });

  test('fails after five attempts', async () => {
    expect([await getUploadState(), phone.sendChunk.mock.calls.length]).toEqual(['failed', 5]);
  });

  test('can be retried', async () => {
    phone.sendChunk.mockImplementation(phone.mediaTransport.sendChunk);

    await shareVideo();

    expect(await getUploadState()).toBe('uploaded');
  });
});

test('a refused upload keeps the server’s message', async () => {
  await settleAfter(updateVideo(phone.database, phone.videoId, { byteCount: 5e9 }));

  await shareVideo();

  expect((await phone.findShare()).failureMessage).toBe('A shared video can be at most 4 GB.');
});

test('an unreadable file is named as the cause', async () => {
  phone.sendChunk.mockRejectedValue(new Error('ENOENT'));

  await shareVideo();

  expect((await phone.findShare()).failureMessage).toMatch('couldn’t be read');
});

test.each([
  ['unsharing', unshareVideo],
  ['deleting', deleteVideo],
])('%s offline reaches the server after a restart', async (_, removeVideo) => {
  await shareVideo();
  await setNetwork({ isOnline: false });
  await removeVideo();
  await restartApp();
  expect(await phone.getServerVideos()).toHaveLength(1);

  await setNetwork({ isOnline: true, isWifi: false });

  expect(await phone.getServerVideos()).toEqual([]);
});

test('a cancellation does not overtake a slow share request', async () => {
  phone.sendRequest.mockImplementation(async (endpoint, ...request) => {
    if (endpoint === mediaEndpoints.shareVideo) {
      await withdrawShare(phone.database, phone.videoId);
      await new Promise((resolve) => setTimeout(resolve, 5000));
    }
    return fakes.backend.sendRequest(endpoint, ...request);
  });

  await shareVideo();

  expect(await phone.getServerVideos()).toEqual([]);
});

describe('after a restart', () => {
  beforeEach(() => shareVideo());

  test('an uploaded video is still shared', async () => {
    await restartApp();

    expect(await getUploadState()).toBe('uploaded');
  });

  test('a video that another phone unshared is local again', async () => {
    const params = { playerId: DEMO_PLAYER.id, videoId: phone.videoId };
    await settleAfter(phone.api.unshareVideo({ params }));

    await restartApp();

    expect(await getUploadState()).toBe('local');
  });
});

describe('after a change of coach', () => {
  test('an uploaded video is local again', async () => {
    await shareVideo();

    await settleAfter(createLink());

    expect(await getUploadState()).toBe('local');
  });

  test('a waiting upload is not sent', async () => {
    await setNetwork({ isWifi: false });
    await shareVideo();
    await settleAfter(createLink());

    await setNetwork({ isWifi: true });

    expect(phone.sendChunk).not.toHaveBeenCalled();
  });
});
