import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useServices } from '../../services/Services';
import { useSyncEngine } from '../../sync/SyncProvider';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { useUser } from '../profile/useUser';
import { VideoUploader } from './upload/VideoUploader';
import { useMediaApi } from './useMediaApi';

export const [UploaderContext, useUploader] =
  createRequiredContext<VideoUploader>('UploaderContext');

export function UploadProvider({ children }: PropsWithChildren): ReactNode {
  const { network, keepAwake } = useServices();
  const { id: playerId } = useUser();
  const database = useDatabase();
  const api = useMediaApi();
  const syncEngine = useSyncEngine();
  const [uploader] = useState(() => {
    const requestSync = (): Promise<void> => syncEngine.requestSync();
    return new VideoUploader({ playerId, database, api, network, keepAwake, requestSync });
  });

  useEffect(() => {
    const subscription = uploader.watchShares();
    return () => subscription.unsubscribe();
  }, [uploader]);

  return <UploaderContext value={uploader}>{children}</UploaderContext>;
}
