import { randomUUID } from 'node:crypto';
import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import { MAX_VIDEO_BYTE_COUNT } from '@cricket/core/limits';
import { createMediaApi } from '../../app/src/services/MediaApi';
import { describeBackends } from '../test/describeBackends';
import { signUpPlayer } from '../test/signUpPlayer';

const CONTENT = 'the bytes of a video';

describeBackends((backend) => {
  let player, coach, params, body;

  function getApi(caller) {
    const mediaTransport = backend.createMediaTransport(async () => new Blob([CONTENT]));
    return createMediaApi({ apiTransport: backend.transport, mediaTransport }, (operation) =>
      operation(caller.accessToken),
    );
  }

  const shareVideo = (fields, videoId = params.videoId) =>
    getApi(player).shareVideo({ params: { ...params, videoId }, body: { ...body, ...fields } });
  const listVideos = async (caller) => (await getApi(caller).listVideos({ params })).videos;
  const getLinkId = async () =>
    (await backend.createApi(coachingEndpoints, player).getCoach()).coach.linkId;
  const revokeLink = () =>
    backend.createApi(coachingEndpoints, player).revokeLink({ params: { linkId: body.linkId } });

  async function uploadRange(start = 0, end = CONTENT.length, caller = player) {
    const { uploadId } = await shareVideo();
    const range = { localPath: 'recording.mp4', start, end };
    return getApi(caller).sendChunk({ uploadId, range, signal: new AbortController().signal });
  }

  async function fillQuota() {
    for (const videoId of [params.videoId, ...Array.from({ length: 4 }, () => randomUUID())])
      await shareVideo({ byteCount: MAX_VIDEO_BYTE_COUNT }, videoId);
  }

  beforeEach(async () => {
    player = await signUpPlayer(backend);
    coach = await backend.linkCoach(player);
    const { session } = await player.pushSession({ shotCount: 1 });
    params = { playerId: player.user.id, videoId: randomUUID() };
    body = {
      sessionId: session.id,
      linkId: await getLinkId(),
      startedAt: session.startedAt,
      durationMs: 60_000,
      fps: 59.94,
      byteCount: CONTENT.length,
    };
  });

  describe('an incomplete upload', () => {
    beforeEach(() => uploadRange(0, 5));

    test('resumes at the bytes received', async () => {
      expect((await shareVideo()).offset).toBe(5);
    });

    test('is listed as not uploaded', async () => {
      expect(await listVideos(coach)).toMatchObject([{ id: params.videoId, isUploaded: false }]);
    });

    test('has no playback URI', async () => {
      await expect(getApi(coach).getPlaybackUri(params)).rejects.toThrow('Video not yet uploaded');
    });

    test('refuses a chunk at another offset with a temporary error', async () => {
      await expect(uploadRange(6)).rejects.toMatchObject({ isTemporary: true });
    });

    test('refuses a chunk with an invalid token as unauthorized', async () => {
      await expect(uploadRange(5, 9, { accessToken: 'expired' })).rejects.toMatchObject({
        code: 'unauthorized',
      });
    });

    test('cannot change its size', async () => {
      await expect(shareVideo({ byteCount: 5 })).rejects.toMatchObject({ code: 'invalidRequest' });
    });
  });

  describe('an uploaded video', () => {
    beforeEach(async () => {
      await uploadRange(0, 5);
      await uploadRange(5);
    });

    test('is listed with its details', async () => {
      const { linkId, ...details } = body;
      expect(await listVideos(coach)).toMatchObject([{ ...details, isUploaded: true }]);
    });

    test('reaches the coach byte for byte', async () => {
      const response = await fetch(await getApi(coach).getPlaybackUri(params));
      expect(await response.text()).toBe(CONTENT);
    });

    test('needs no bytes when it is shared again', async () => {
      expect((await shareVideo()).offset).toBe(CONTENT.length);
    });

    test('is not listed once unshared', async () => {
      await getApi(player).unshareVideo({ params });
      expect(await listVideos(coach)).toEqual([]);
    });

    test('is not listed once its session is deleted', async () => {
      await player.pushDeletion('sessions', body.sessionId);
      expect(await listVideos(coach)).toEqual([]);
    });

    test('has no playback URI for a revoked coach', async () => {
      await revokeLink();
      await expect(getApi(coach).getPlaybackUri(params)).rejects.toMatchObject({
        code: 'notFound',
      });
    });

    describe('after a change of coach', () => {
      let newCoach;
      beforeEach(async () => {
        await revokeLink();
        newCoach = await backend.linkCoach(player);
      });

      test('is not listed for the new coach', async () => {
        expect(await listVideos(newCoach)).toEqual([]);
      });

      test('has no playback URI for the new coach', async () => {
        await expect(getApi(newCoach).getPlaybackUri(params)).rejects.toMatchObject({
          code: 'notFound',
        });
      });

      test('cannot be shared under the old link', async () => {
        await expect(shareVideo()).rejects.toMatchObject({ code: 'forbidden' });
      });

      test('can be shared afresh under the new link', async () => {
        expect((await shareVideo({ linkId: await getLinkId() })).offset).toBe(0);
      });
    });
  });

  test('a video of a session that is live in private is hidden from the coach', async () => {
    const { session } = player.createSession({ shotCount: 1 });
    const row = { ...session, state: 'live', endedAt: null, sharedLive: false };
    await player.pushChanges([{ tableName: 'sessions', id: row.id, row }]);
    await shareVideo({ sessionId: row.id });
    expect(await listVideos(coach)).toEqual([]);
  });

  test('unsharing an unknown video succeeds', async () => {
    expect(await getApi(player).unshareVideo({ params })).toEqual({});
  });

  test('a video over the size limit is refused with the limit', async () => {
    await expect(shareVideo({ byteCount: MAX_VIDEO_BYTE_COUNT + 1 })).rejects.toMatchObject({
      code: 'limitExceeded',
      message: 'A shared video can be at most 4 GB.',
    });
  });

  test('a video over the quota is refused with the quota', async () => {
    await fillQuota();
    await expect(shareVideo({ byteCount: 1 }, randomUUID())).rejects.toThrow('up to 20 GB');
  });

  test('an upload resumes when the quota is full', async () => {
    await fillQuota();
    expect((await shareVideo({ byteCount: MAX_VIDEO_BYTE_COUNT })).offset).toBe(0);
  });

  test('unsharing frees the quota', async () => {
    await fillQuota();
    await getApi(player).unshareVideo({ params });
    expect((await shareVideo({}, randomUUID())).offset).toBe(0);
  });
});
