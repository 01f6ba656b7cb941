import type { PropsWithChildren, ReactNode } from 'react';
import { CoachingRefresher } from '../features/coaching/CoachingRefresher';
import { TimeZoneReporter } from '../features/goals/TimeZoneReporter';
import { RecordingProvider } from '../features/recording/RecordingProvider';
import { UploadProvider } from '../features/sharing/UploadProvider';
import { VideoProvider } from '../features/videos/VideoProvider';
import { SyncProvider } from '../sync/SyncProvider';

/** Starts what runs for as long as an account is signed in. */
export function FeatureProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <SyncProvider>
      <CoachingRefresher />
      <TimeZoneReporter />
      <RecordingProvider>
        <VideoProvider>
          <UploadProvider>{children}</UploadProvider>
        </VideoProvider>
      </RecordingProvider>
    </SyncProvider>
  );
}
