import { once } from 'node:events';
import { appendFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { startDevServer } from '../../dev/startDevServer';
import { setUpTestServer } from '../../test/testServer';
import { createTestVideo, downloadBytes, getTusHeaders, VIDEO_BYTES } from '../../test/videos';

const testServer = setUpTestServer();
let video;

beforeEach(async () => (video = await createTestVideo(testServer)));

function getUploadPath() {
  return path.join(testServer.dependencies.media.files.directory, 'uploads', video.uploadId);
}

async function isStoredIntact() {
  return VIDEO_BYTES.equals(await downloadBytes(await video.getSignedUrl()));
}

/** Starts a request for the whole video, and returns it once the server holds `byteCount` bytes. */
async function startStalledRequest(byteCount) {
  await video.requestShare();
  const headers = { ...getTusHeaders(video.owner, 0), 'content-length': VIDEO_BYTES.length };
  const stalledRequest = request(video.getUploadUrl(), { method: 'PATCH', headers });
  stalledRequest.on('error', () => undefined).write(VIDEO_BYTES.subarray(0, byteCount));
  let offset = 0;
  while (offset < byteCount) offset = (await video.requestShare()).body.offset;
  return stalledRequest;
}

test('a complete upload leaves only videos/{playerId}/{videoId}.mp4', async () => {
  await video.uploadBytes();

  const { playerId, videoId } = video.params;
  expect(await video.listFiles()).toEqual([`videos/${playerId}/${videoId}.mp4`]);
});

test('an upload resumes within a chunk whose connection dropped', async () => {
  (await startStalledRequest(5000)).destroy();

  await video.sendBytes(5000);

  expect(await isStoredIntact()).toBe(true);
});

test('bytes beyond the declared size are refused', async () => {
  await video.requestShare({ byteCount: 100 });

  expect((await video.sendBytes(0, 101)).status).toBe(413);
});

test('a complete video cannot be overwritten', async () => {
  await video.uploadBytes();

  expect((await video.sendBytes(0, 100)).status).toBe(404);
});

test('concurrent shares cannot exceed the quota together', async () => {
  const videos = await Promise.all(
    Array.from({ length: 7 }, () => createTestVideo(testServer, video)),
  );

  const responses = await Promise.all(videos.map((each) => each.requestShare({ byteCount: 4e9 })));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
});

describe('after a crash', () => {
  test('an upload whose last byte was written is completed', async () => {
    await video.uploadBytes(100);
    await appendFile(getUploadPath(), VIDEO_BYTES.subarray(100));

    await video.requestShare();

    expect(await isStoredIntact()).toBe(true);
  });

  test('an upload whose file was moved is completed', async () => {
    await video.uploadBytes(100);
    await appendFile(getUploadPath(), VIDEO_BYTES.subarray(100));
    const { files } = testServer.dependencies.media;
    await files.publishUpload({ ...video.params, uploadId: video.uploadId });

    await video.requestShare();

    expect(await isStoredIntact()).toBe(true);
  });

  test('an upload whose file was lost starts again', async () => {
    await video.uploadBytes(100);
    await rm(getUploadPath());

    expect((await video.requestShare()).body.offset).toBe(0);
  });
});

describe('with a second server on the same directory', () => {
  let secondServer;

  beforeAll(async () => {
    const mediaDirectory = testServer.dependencies.media.files.directory;
    secondServer = await startDevServer({ databaseUrl: testServer.databaseUrl, mediaDirectory });
  });
  afterAll(() => secondServer.stopServer());

  test('an upload continues on the other server', async () => {
    await video.uploadBytes(5000);

    await video.sendBytes(5000, undefined, { url: video.getUploadUrl(secondServer) });

    expect(await isStoredIntact()).toBe(true);
  });

  test('a stalled request that overlaps its own retry leaves the file intact', async () => {
    const stalledRequest = await startStalledRequest(5000);
    await video.sendBytes(5000, 90_000, { url: video.getUploadUrl(secondServer) });

    stalledRequest.end(VIDEO_BYTES.subarray(5000));
    const [response] = await once(stalledRequest, 'response');
    response.resume();

    expect(await isStoredIntact()).toBe(true);
  });
});
