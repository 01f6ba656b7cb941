import type { SharedVideo } from '@cricket/core/contracts/media';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { StackRoutes } from '../../../navigation/routes';
import { getPlayerQueryKey } from '../../coaching/playerQueries';
import { useCoachingApi } from '../../coaching/useCoachingApi';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { createFootage, type Footage } from '../../videos/clips';
import { useMediaApi } from '../useMediaApi';
import { fetchSharedVideos, filterBySession } from './sharedVideoQueries';

const PAGE_SESSION_COUNT = 5;

interface LibraryPage {
  footage: Footage<SharedVideo>[];
  nextIndex: number | null;
}

/** An incomplete upload is a recording without clips. `videos` must be newest first. */
function createSharedFootage(
  { session, shots }: SessionWithShots,
  videos: SharedVideo[],
): Footage<SharedVideo> {
  const footage = createFootage(session, shots, filterBySession(videos, session.id).reverse());
  return { ...footage, clips: footage.clips.filter(({ video }) => video.isUploaded) };
}

function joinPages({ pages }: InfiniteData<LibraryPage>): Footage<SharedVideo>[] {
  return pages.flatMap(({ footage }) => footage);
}

/** The sessions that have a shared video, newest first. */
export function useSharedLibrary({
  playerId,
  sessionId,
}: StackRoutes['SharedVideos']): UseInfiniteQueryResult<Footage<SharedVideo>[]> {
  const mediaApi = useMediaApi();
  const coachingApi = useCoachingApi();
  return useInfiniteQuery({
    queryKey: getPlayerQueryKey(playerId, 'videoLibrary', sessionId),
    queryFn: async ({ pageParam: startIndex }): Promise<LibraryPage> => {
      const videos = filterBySession(await fetchSharedVideos(mediaApi, playerId), sessionId);
      const sessionIds = [...new Set(videos.map((video) => video.sessionId))];
      const endIndex = startIndex + PAGE_SESSION_COUNT;
      const sessions = await Promise.all(
        sessionIds
          .slice(startIndex, endIndex)
          .map((id) => coachingApi.getSession({ params: { sessionId: id } })),
      );
      return {
        footage: sessions.map((session) => createSharedFootage(session, videos)),
        nextIndex: endIndex < sessionIds.length ? endIndex : null,
      };
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextIndex }) => nextIndex,
    select: joinPages,
  });
}
