import type { PropsWithChildren, ReactNode } from 'react';
import { RecordingProvider } from '../features/recording/RecordingProvider';

/** Starts what runs for as long as an account is signed in. */
export function FeatureProviders({ children }: PropsWithChildren): ReactNode {
  return <RecordingProvider>{children}</RecordingProvider>;
}
