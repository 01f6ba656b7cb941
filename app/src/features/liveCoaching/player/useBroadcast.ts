import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { observePairedSensor } from '../../../database/sensors';
import { useDatabase, useDatabaseQuery } from '../../../database/useDatabaseQuery';
import { useSyncEngine } from '../../../sync/SyncProvider';
import { useCoachRefresh } from '../../coaching/coachQueries';
import { useSensorLink } from '../../recording/RecordingProvider';
import type { SessionFeed } from '../channel/SessionFeed';
import { useFeedFactory } from '../channel/useFeedFactory';
import { createShotRelay } from './createShotRelay';
import { isSyncRequired } from './isSyncRequired';

/** Keeps the session live for the coach while the calling component is mounted. */
export function useBroadcast(sessionId: string): SessionFeed {
  const createFeed = useFeedFactory();
  const [feed] = useState(() => createFeed(sessionId));
  useEffect(() => {
    feed.joinChannel();
    return () => feed.leaveChannel();
  }, [feed]);
  useStatusEvents(feed);
  useShotEvents(feed);
  useSyncRequests(feed);
  useCoachRefreshOnRefusal(feed);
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

function useSyncRequests(feed: SessionFeed): void {
  const syncEngine = useSyncEngine();
  useEffect(
    () =>
      feed.store.subscribe((state, previous) => {
        const hasSyncFailed = syncEngine.store.getState().error !== null;
        if (isSyncRequired(state, previous, hasSyncFailed)) void syncEngine.requestSync();
      }),
    [feed, syncEngine],
  );
}

/** The server refuses a join once the coach's link has ended. */
function useCoachRefreshOnRefusal(feed: SessionFeed): void {
  const { refetch: refreshCoach } = useCoachRefresh();
  const refusal = useStore(feed.store, (state) => state.refusal);
  useEffect(() => {
    if (refusal) void refreshCoach();
  }, [refusal, refreshCoach]);
}
