import type { SharedVideo } from '@cricket/core/contracts/media';
import type { Session } from '@cricket/core/contracts/session';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { StackRoutes } from '../../../navigation/routes';
import { getPlayerQueryKey } from '../../coaching/playerQueries';
import { useCoachingApi } from '../../coaching/useCoachingApi';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { getAutoCutClips, getFullClip, type Clip } from '../../videos/clips';
import { useMediaApi } from '../useMediaApi';
import { fetchSharedVideos, filterBySession } from './sharedVideoQueries';

const PAGE_SESSION_COUNT = 5;

export interface SharedFootage {
  session: Session;
  /** Oldest first, incomplete uploads included. */
  recordings: Clip<SharedVideo>[];
  /** Of the uploaded recordings, in the order played. */
  clips: Clip<SharedVideo>[];
}

function createFootage({ session, shots }: SessionWithShots, videos: SharedVideo[]): SharedFootage {
  const recordings = filterBySession(videos, session.id)
    .map((video) => getFullClip(video, shots))
    .reverse();
  const clips = recordings.filter(({ video }) => video.isUploaded).flatMap(getAutoCutClips);
  return { session, recordings, clips };
}

/** The sessions that have a shared video, newest first. */
export function useSharedLibrary({
  playerId,
  sessionId,
}: StackRoutes['SharedVideos']): UseInfiniteQueryResult<SharedFootage[]> {
  const mediaApi = useMediaApi();
  const coachingApi = useCoachingApi();
  return useInfiniteQuery({
    queryKey: getPlayerQueryKey(playerId, 'videoLibrary', sessionId),
    queryFn: async ({ pageParam: startIndex }) => {
      const videos = filterBySession(await fetchSharedVideos(mediaApi, playerId), sessionId);
      const sessionIds = [...new Set(videos.map((video) => video.sessionId))];
      const endIndex = startIndex + PAGE_SESSION_COUNT;
      const sessions = await Promise.all(
        sessionIds
          .slice(startIndex, endIndex)
          .map((id) => coachingApi.getSession({ params: { sessionId: id } })),
      );
      return {
        footage: sessions.map((session) => createFootage(session, videos)),
        nextIndex: endIndex < sessionIds.length ? endIndex : null,
      };
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextIndex }) => nextIndex,
    select: ({ pages }) => pages.flatMap(({ footage }) => footage),
  });
}
