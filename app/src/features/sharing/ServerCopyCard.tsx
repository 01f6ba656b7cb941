import type { VideoReference } from '@cricket/core/contracts/media';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { withdrawShare } from '../../database/shares';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useCoach } from '../coaching/coachQueries';
import { getPlayerQueryKey } from '../coaching/playerQueries';
import { SharedCard } from './SharedCard';
import { useMediaApi } from './useMediaApi';

/** Lets the owner unshare a video on the server, whichever phone shared it. */
export function ServerCopyCard({ playerId, videoId }: VideoReference): ReactNode {
  const api = useMediaApi();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const coach = useCoach();
  if (!coach) return null;

  async function unshareVideo(): Promise<void> {
    await api.unshareVideo({ params: { playerId, videoId } });
    await withdrawShare(database, videoId);
    await queryClient.invalidateQueries({ queryKey: getPlayerQueryKey(playerId) });
  }

  return (
    <SharedCard
      key={videoId}
      coachName={coach.displayName}
      remainingCopyNote="Only the phone that recorded it keeps a copy."
      onUnshare={unshareVideo}
    />
  );
}
