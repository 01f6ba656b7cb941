import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDatabase } from '../database/useDatabaseQuery';
import { useUser } from '../features/profile/useUser';
import { useDevice } from '../lifecycle/Device';
import { createDataApi } from '../services/DataApi';
import { useServices } from '../services/Services';
import { createRequiredContext } from '../ui/createRequiredContext';
import { SyncEngine } from './SyncEngine';

const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngineContext');
export { useSyncEngine };

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const { network } = useServices();
  const { auth } = useDevice();
  const database = useDatabase();
  const { id: userId } = useUser();
  const [engine] = useState(
    () => new SyncEngine(database, createDataApi(auth.createRequestSender(userId)), network),
  );

  useEffect(() => {
    engine.startSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void engine.requestSync();
    });
    return () => {
      subscription.remove();
      engine.stopSync();
    };
  }, [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
