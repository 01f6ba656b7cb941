import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useServices } from '../../services/Services';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SensorLink } from './SensorLink';
import { SessionRecorder } from './SessionRecorder';
import { startRecording } from './startRecording';

const [SensorLinkContext, useSensorLink] = createRequiredContext<SensorLink>('SensorLinkContext');
const [RecorderContext, useRecorder] = createRequiredContext<SessionRecorder>('RecorderContext');
export { useRecorder, useSensorLink };

export function RecordingProvider({ children }: PropsWithChildren): ReactNode {
  const { bluetooth } = useServices();
  const database = useDatabase();
  const [link] = useState(() => new SensorLink(bluetooth, database));
  const [recorder] = useState(() => new SessionRecorder(database, link));
  const resumeQuery = useQuery({
    queryKey: ['resumeSession'],
    queryFn: () => recorder.resumeSession().then(() => true),
    staleTime: 'static',
    gcTime: Infinity,
  });
  const isResumed = resumeQuery.isSuccess;

  useEffect(() => {
    if (!isResumed) return undefined;
    return startRecording(link, recorder);
  }, [isResumed, link, recorder]);

  if (!isResumed)
    return (
      <Screen>
        <QueryFallback query={resumeQuery} />
      </Screen>
    );
  return (
    <SensorLinkContext value={link}>
      <RecorderContext value={recorder}>{children}</RecorderContext>
    </SensorLinkContext>
  );
}
