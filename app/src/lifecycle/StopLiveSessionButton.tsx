import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useRecorder } from '../features/recording/RecordingProvider';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { getErrorMessage } from '../ui/getErrorMessage';

/**
 * For the recovery screen. Recovering reopens a live session, so a render error that repeats on
 * the live screen would otherwise leave no way to stop it.
 */
export function StopLiveSessionButton(): ReactNode {
  const recorder = useRecorder();
  const isLive = useStore(recorder.store, ({ liveSessionId }) => liveSessionId !== null);
  const { resetBoundary } = useErrorBoundary();
  const stop = useMutation({ mutationFn: () => recorder.stopSession(), onSuccess: resetBoundary });

  if (!isLive) return null;
  return (
    <>
      <Button
        variant="secondary"
        title="Stop session"
        isBusy={stop.isPending}
        onPress={stop.mutate}
      />
      <ErrorText message={getErrorMessage(stop.error)} />
    </>
  );
}
