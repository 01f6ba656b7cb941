import { hasErrorCode } from '@cricket/core/contracts/ApiError';
import type { SharedVideo } from '@cricket/core/contracts/media';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MediaApi } from '../../../services/MediaApi';
import { getPlayerQueryKey } from '../../coaching/playerQueries';
import type { PlayableVideo } from '../../videos/useSessionFootage';
import { useMediaApi } from '../useMediaApi';

/** An ended link gives an empty list, whereas an error would leave the cached list on screen. */
export async function fetchSharedVideos(api: MediaApi, playerId: string): Promise<SharedVideo[]> {
  try {
    return (await api.listVideos({ params: { playerId } })).videos;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) return [];
    throw error;
  }
}

/** Keeps every video when `sessionId` is undefined. */
export function filterBySession(videos: SharedVideo[], sessionId?: string): SharedVideo[] {
  return videos.filter((video) => !sessionId || video.sessionId === sessionId);
}

/** Of one session or of all, newest first, incomplete uploads included. */
export function useSharedVideos(
  playerId: string,
  sessionId?: string,
): UseQueryResult<SharedVideo[]> {
  const api = useMediaApi();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'videos'),
    queryFn: () => fetchSharedVideos(api, playerId),
    select: (videos) => filterBySession(videos, sessionId),
  });
}

async function fetchPlayableVideos(
  api: MediaApi,
  playerId: string,
  sessionId: string,
): Promise<PlayableVideo[]> {
  const videos = filterBySession(await fetchSharedVideos(api, playerId), sessionId)
    .filter(({ isUploaded }) => isUploaded)
    .reverse();
  return Promise.all(
    videos.map(async ({ id, fps, durationMs }) => {
      const renewUri = (): Promise<string> => api.getPlaybackUri({ playerId, videoId: id });
      return { id, fps, durationMs, uri: await renewUri(), renewUri };
    }),
  );
}

/** A session's uploaded videos with signed URLs, oldest first. Loads nothing without a `playerId`. */
export function useSharedPlayableVideos(
  playerId: string | undefined,
  sessionId: string,
): UseQueryResult<PlayableVideo[]> {
  const api = useMediaApi();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'playableVideos', sessionId),
    queryFn: playerId ? () => fetchPlayableVideos(api, playerId, sessionId) : skipToken,
    gcTime: 0,
  });
}
