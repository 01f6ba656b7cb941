import type { Shot } from '@cricket/core/contracts/shot';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { observePairedSensor } from '../../../database/sensors';
import { shotMotionsTable } from '../../../database/sessionTables';
import { useDatabase, useDatabaseQuery } from '../../../database/useDatabaseQuery';
import { useSyncEngine } from '../../../sync/SyncProvider';
import { useCoachRefresh } from '../../coaching/coachQueries';
import { useSensorLink } from '../../recording/RecordingProvider';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { SessionFeed } from '../channel/SessionFeed';
import { useChannelDependencies } from '../channel/useChannelDependencies';

/** Keeps the session live for the coach while the calling component is mounted. */
export function useBroadcast({ session, shots }: SessionWithShots): SessionFeed {
  const dependencies = useChannelDependencies();
  const [feed] = useState(() => new SessionFeed(dependencies, session.id));
  useEffect(() => {
    feed.joinChannel();
    return () => feed.leaveChannel();
  }, [feed]);
  useStatusEvents(feed);
  useShotEvents(feed, shots.at(-1));
  useRecovery(feed);
  return feed;
}

function useStatusEvents(feed: SessionFeed): void {
  const isJoined = useStore(feed.store, (state) => state.connection === 'joined');
  const connection = useStore(useSensorLink().store, ({ status }) => status);
  const batteryPercent = useDatabaseQuery(observePairedSensor).data?.lastBattery;
  useEffect(() => {
    if (isJoined && batteryPercent !== undefined)
      feed.sendEvent({ type: 'status', sensorStatus: { connection, batteryPercent } });
  }, [feed, isJoined, connection, batteryPercent]);
}

/** Sync delivers every shot. The channel only keeps the latest from waiting behind a sync request. */
function useShotEvents(feed: SessionFeed, shot: Shot | undefined): void {
  const database = useDatabase();
  const { clientId } = useSyncEngine();
  useEffect(() => {
    if (!shot || !feed.store.getState().presence?.isCoachWatching) return;
    void shotMotionsTable.findRow(database, shot.id).then((motion) => {
      if (motion) feed.sendEvent({ type: 'shot', clientId, shot, motion });
    });
  }, [feed, database, clientId, shot]);
}

/** The server refuses a join until it has the session, and after the coach's link has ended. */
function useRecovery(feed: SessionFeed): void {
  const syncEngine = useSyncEngine();
  const { refetch: refreshCoach } = useCoachRefresh();
  const isJoined = useStore(feed.store, (state) => state.connection === 'joined');
  const refusal = useStore(feed.store, (state) => state.refusal);
  useEffect(() => {
    // Either answer shows that the server is reachable, so sync can end its backoff.
    if (isJoined || refusal) void syncEngine.requestSync();
    if (refusal) void refreshCoach();
  }, [isJoined, refusal, syncEngine, refreshCoach]);
}
