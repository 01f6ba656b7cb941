import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { observePairedSensor } from '../../../database/sensors';
import { useDatabase, useDatabaseQuery } from '../../../database/useDatabaseQuery';
import { useSyncEngine } from '../../../sync/SyncProvider';
import { useCoachRefresh } from '../../coaching/coachQueries';
import { useSensorLink } from '../../recording/RecordingProvider';
import { SessionFeed } from '../channel/SessionFeed';
import { useChannelDependencies } from '../channel/useChannelDependencies';
import { createShotRelay } from './createShotRelay';

/** Keeps the session live for the coach while the calling component is mounted. */
export function useBroadcast(sessionId: string): SessionFeed {
  const dependencies = useChannelDependencies();
  const [feed] = useState(() => new SessionFeed(dependencies, sessionId));
  useEffect(() => {
    feed.joinChannel();
    return () => feed.leaveChannel();
  }, [feed]);
  useStatusEvents(feed);
  useShotEvents(feed);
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

function useShotEvents(feed: SessionFeed): void {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  useEffect(() => {
    syncEngine.setRelay(createShotRelay(database, feed, syncEngine.clientId));
    return () => syncEngine.setRelay(null);
  }, [feed, database, syncEngine]);
}

/** The server refuses a join until it has the session, and after the coach's link has ended. */
function useRecovery(feed: SessionFeed): void {
  const syncEngine = useSyncEngine();
  const { refetch: refreshCoach } = useCoachRefresh();
  const isJoined = useStore(feed.store, (state) => state.connection === 'joined');
  const refusal = useStore(feed.store, (state) => state.refusal);
  useEffect(() => {
    // The server is reachable, so sync ends its backoff and pushes the shots that a dead socket lost.
    if (isJoined || refusal) void syncEngine.requestSync();
    if (refusal) void refreshCoach();
  }, [isJoined, refusal, syncEngine, refreshCoach]);
}
