import { SIGNED_URL_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import { linkCoach, revokeCoach } from '../../test/coachLinks';
import { setUpTestServer } from '../../test/testServer';
import { createTestVideo, downloadBytes, getDownloadStatus, VIDEO_BYTES } from '../../test/videos';
import { issueSignedPath } from './signedUrls';

let time = Date.UTC(2027, 0, 8);
const testServer = setUpTestServer({ getTime: () => time });
let video;
let url;

beforeEach(async () => {
  video = await (await createTestVideo(testServer)).uploadBytes();
  url = await video.getSignedUrl();
});

test('serves the requested range', async () => {
  expect(await downloadBytes(url, { range: 'bytes=100-199' })).toEqual(
    VIDEO_BYTES.subarray(100, 200),
  );
});

test('describes a range as uncacheable MP4', async () => {
  const { headers } = await fetch(url, { headers: { range: 'bytes=0-1' } });

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'private, no-store',
    'content-range': `bytes 0-1/${VIDEO_BYTES.length}`,
    'content-type': 'video/mp4',
  });
});

test('answers a range beyond the file with 416', async () => {
  expect(await getDownloadStatus(url, { range: `bytes=${VIDEO_BYTES.length}-` })).toBe(416);
});

test('accepts a URL until it expires', async () => {
  time += SIGNED_URL_LIFETIME_MS - 1;

  expect(await getDownloadStatus(url)).toBe(200);
});

describe('signing again before a URL expires', () => {
  beforeEach(() => void (time += 60_000));

  test('returns the same URL', async () => {
    expect(await video.getSignedUrl()).toBe(url);
  });

  test('postpones its expiry', async () => {
    await video.getSignedUrl();
    time += SIGNED_URL_LIFETIME_MS - 1;

    expect(await getDownloadStatus(url)).toBe(200);
  });
});

describe('refuses a URL', () => {
  test('that has expired', async () => {
    time += SIGNED_URL_LIFETIME_MS;

    expect(await getDownloadStatus(url)).toBe(410);
  });

  test('that expired before the video was signed again', async () => {
    time += SIGNED_URL_LIFETIME_MS;
    await issueSignedPath(testServer.dependencies, video.uploadId);

    expect(await getDownloadStatus(url)).toBe(410);
  });

  test('without a signature', async () => {
    expect(await getDownloadStatus(url.split('?')[0])).toBe(400);
  });

  test('whose time of issue was changed', async () => {
    expect(await getDownloadStatus(url.replace('issuedAt=', 'issuedAt=9'))).toBe(404);
  });

  test('with the signature of another video', async () => {
    const otherVideo = await (await createTestVideo(testServer, video)).uploadBytes();
    const otherUrl = url.replace(video.params.videoId, otherVideo.params.videoId);

    expect(await getDownloadStatus(otherUrl)).toBe(404);
  });

  test('after the link is revoked', async () => {
    await revokeCoach(testServer, video.linkedCoach);

    expect(await getDownloadStatus(url)).toBe(404);
  });

  test('after the same coach is linked again', async () => {
    await revokeCoach(testServer, video.linkedCoach);
    await linkCoach(testServer, video.owner, { coach: video.linkedCoach });

    expect(await getDownloadStatus(url)).toBe(404);
  });

  test('after the video is unshared', async () => {
    await video.callEndpoint('unshareVideo');

    expect(await getDownloadStatus(url)).toBe(404);
  });

  test('of an earlier share of the same video', async () => {
    await video.callEndpoint('unshareVideo');
    await video.uploadBytes();

    expect(await getDownloadStatus(url)).toBe(404);
  });
});
