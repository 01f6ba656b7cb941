import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { firstValueFrom } from 'rxjs';
import { useDatabase } from '../../database/useDatabaseQuery';
import { observeSessionVideos } from '../../database/videoReads';
import { useServices } from '../../services/Services';
import type { QueryState } from '../../ui/QueryView';
import { useSessionWithShots } from '../sessions/useSessionWithShots';
import { useSharedPlayableVideos } from '../sharing/viewing/sharedVideoQueries';
import { createFootage, type Clip, type Footage } from './clips';
import type { VideoSource } from './playback/useRenewedUri';

export interface PlayableVideo extends VideoSource {
  id: string;
  fps: number;
  durationMs: number;
}

export type PlayableClip = Clip<PlayableVideo>;
export type SessionFootage = Footage<PlayableVideo>;

type SessionSource = Parameters<typeof useSessionWithShots>[0];

function usePlayableVideos({ sessionId, playerId }: SessionSource): QueryState<PlayableVideo[]> {
  const database = useDatabase();
  const { files } = useServices().video;
  const sharedQuery = useSharedPlayableVideos(playerId, sessionId);
  const ownQuery = useQuery({
    queryKey: ['playableVideos', sessionId],
    gcTime: 0,
    async queryFn() {
      const videos = await firstValueFrom(observeSessionVideos(database, sessionId));
      return Promise.all(
        videos.map(async ({ id, fps, durationMs, localPath }) => ({
          id,
          fps,
          durationMs,
          uri: await files.getPlaybackUri(localPath),
        })),
      );
    },
  });
  return playerId ? sharedQuery : ownQuery;
}

/** The only source of what the player and Compare show. `data` is null for a deleted session. */
export function useSessionFootage(source: SessionSource): QueryState<SessionFootage | null> {
  const sessionQuery = useSessionWithShots(source);
  const videosQuery = usePlayableVideos(source);

  const data = useMemo(() => {
    if (!sessionQuery.data) return sessionQuery.data;
    const { session, shots } = sessionQuery.data;
    return videosQuery.data && createFootage(session, shots, videosQuery.data);
  }, [sessionQuery.data, videosQuery.data]);

  return {
    data,
    error: sessionQuery.error ?? videosQuery.error,
    refetch: () => Promise.all([sessionQuery.refetch(), videosQuery.refetch()]),
  };
}
