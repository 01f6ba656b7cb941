import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { Screen } from '../../ui/Screen';
import { ChaseStatus } from '../chase/ChaseStatus';
import { HandsFree } from '../handsFree/HandsFree';
import { LiveSharing } from '../liveCoaching/player/LiveSharing';
import { useRecorder } from '../recording/RecordingProvider';
import { DrillProgress } from '../schedule/DrillProgress';
import { useSessionWithShots } from '../sessions/useSessionWithShots';
import { LiveCamera } from '../videos/capture/LiveCamera';
import { LatestShot } from './LatestShot';
import { LiveHeader } from './LiveHeader';

export function LiveSessionScreen({ navigation, route }: ScreenProps<'LiveSession'>): ReactNode {
  const { sessionId } = route.params;
  const recorder = useRecorder();
  const query = useSessionWithShots({ sessionId });
  const isLive = useStore(recorder.store, ({ liveSessionId }) => liveSessionId === sessionId);
  const isFocused = useIsFocused();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const stop = useMutation({ mutationFn: () => recorder.stopSession() });

  // Android's back button must not leave a session recording out of sight.
  usePreventRemove(isLive, () => setIsConfirmingStop(true));

  useEffect(() => {
    if (!isLive && isFocused) navigation.replace('SessionSummary', { sessionId });
  }, [isLive, isFocused, navigation, sessionId]);

  if (!query.data) return <FallbackScreen title="Session" query={query} />;

  const { session, shots } = query.data;
  return (
    <Screen
      header={<LiveHeader session={session} />}
      footer={
        <>
          <ErrorText
            message={getErrorMessage(stop.error, 'The session couldn’t be stopped. Try again.')}
          />
          {session.sharedLive && <LiveSharing session={session} shots={shots} />}
          <LiveCamera session={session}>
            <Button
              variant="secondary"
              title="Stop session"
              icon={Square}
              isIconFilled
              isBusy={stop.isPending}
              onPress={stop.mutate}
            />
          </LiveCamera>
        </>
      }
    >
      <HandsFree session={session} shots={shots} />
      {session.drill && <DrillProgress drill={session.drill} shotCount={shots.length} />}
      <ChaseStatus session={session} shots={shots} />
      {shots.length > 0 ? (
        <LatestShot session={session} shots={shots} />
      ) : (
        <EmptyState
          illustration={<StumpsIllustration />}
          title="Play your first shot"
          message="Put the phone where you can see it. Each shot appears here as you play it."
        />
      )}
      {isConfirmingStop && (
        <ConfirmSheet
          title="Stop this session?"
          message="Every shot so far is saved."
          confirmTitle="Stop now"
          onConfirm={stop.mutateAsync}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Screen>
  );
}
