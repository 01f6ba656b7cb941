import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { mediaEndpoints } from '@cricket/core/contracts/media';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { storeSession } from '../dev/storeSession';
import { linkCoach } from './coachLinks';

export const VIDEO_BYTES = randomBytes(200_000);

export function getTusHeaders(caller, offset) {
  return {
    ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
    'content-type': 'application/offset+octet-stream',
    'tus-resumable': '1.0.0',
    'upload-offset': String(offset),
  };
}

/** Returns a video of a new session, not yet shared, with shorthands for its requests. */
export async function createTestVideo(testServer, callers = {}) {
  const owner = callers.owner ?? (await testServer.signUpUser());
  const linkedCoach = callers.linkedCoach ?? (await linkCoach(testServer, owner));
  const { session, shots } = createSessionWithShots({ playerId: owner.user.id, shotCount: 1 });
  await storeSession(testServer.dependencies.database, { session, shots });
  const params = { playerId: owner.user.id, videoId: randomUUID() };
  const body = {
    sessionId: session.id,
    linkId: linkedCoach.linkId,
    startedAt: session.startedAt,
    durationMs: 60_000,
    fps: 60,
    byteCount: VIDEO_BYTES.length,
  };

  const video = {
    owner,
    linkedCoach,
    params,
    body,

    async requestShare(fields = {}, caller = owner) {
      const request = { params, body: { ...body, ...fields } };
      const response = await testServer.callEndpoint(caller, mediaEndpoints.shareVideo, request);
      video.uploadId = response.body.uploadId ?? video.uploadId;
      return response;
    },

    getUploadUrl: (server = testServer) => `${server.serverUrl}/uploads/${video.uploadId}`,

    sendBytes: (start = 0, end = undefined, { caller = owner, url = video.getUploadUrl() } = {}) =>
      fetch(url, {
        method: 'PATCH',
        headers: getTusHeaders(caller, start),
        body: VIDEO_BYTES.subarray(start, end),
      }),

    /** Shares the video and sends its first `byteCount` bytes, by default all. */
    async uploadBytes(byteCount = VIDEO_BYTES.length) {
      await video.requestShare();
      await video.sendBytes(0, byteCount);
      return video;
    },

    callEndpoint: (name, caller = owner) =>
      testServer.callEndpoint(caller, mediaEndpoints[name], { params }),

    async getSignedUrl() {
      const { body: signed } = await video.callEndpoint('signVideoUrl', linkedCoach);
      return testServer.serverUrl + signed.signedPath;
    },

    /** Returns the paths of the video's files, relative to the media directory. */
    async listFiles() {
      const paths = await readdir(testServer.dependencies.media.files.directory, {
        recursive: true,
      });
      return paths.filter((path) => path.includes(params.videoId) || path.includes(video.uploadId));
    },
  };
  return video;
}

export async function downloadBytes(url, headers = {}) {
  return Buffer.from(await (await fetch(url, { headers })).arrayBuffer());
}

export async function getDownloadStatus(url, headers = {}) {
  const response = await fetch(url, { headers });
  await response.arrayBuffer();
  return response.status;
}
