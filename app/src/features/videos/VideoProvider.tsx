import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useServices } from '../../services/Services';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { useUser } from '../profile/useUser';
import { VideoRecorder } from './capture/VideoRecorder';
import { VideoStorage } from './storage/VideoStorage';

const [StorageContext, useVideoStorage] =
  createRequiredContext<VideoStorage>('VideoStorageContext');
const [RecorderContext, useVideoRecorder] =
  createRequiredContext<VideoRecorder>('VideoRecorderContext');
export { useVideoRecorder, useVideoStorage };

export function VideoProvider({ children }: PropsWithChildren): ReactNode {
  const { files } = useServices().video;
  const database = useDatabase();
  const userId = useUser().id;
  const [storage] = useState(() => new VideoStorage(database, files, userId));
  const [recorder] = useState(() => new VideoRecorder(storage));

  useEffect(() => {
    recorder.recoverVideos();
    const subscription = storage.watchDatabase();
    return () => subscription.unsubscribe();
  }, [recorder, storage]);

  return (
    <StorageContext value={storage}>
      <RecorderContext value={recorder}>{children}</RecorderContext>
    </StorageContext>
  );
}
