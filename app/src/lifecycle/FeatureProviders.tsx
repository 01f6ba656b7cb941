import type { PropsWithChildren, ReactNode } from 'react';
import { CoachingRefresher } from '../features/coaching/CoachingRefresher';
import { RecordingProvider } from '../features/recording/RecordingProvider';
import { SyncProvider } from '../sync/SyncProvider';

/** Starts what runs for as long as an account is signed in. */
export function FeatureProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <SyncProvider>
      <CoachingRefresher />
      <RecordingProvider>{children}</RecordingProvider>
    </SyncProvider>
  );
}
