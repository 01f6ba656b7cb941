import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ShotHeadline } from '../live/ShotHeadline';
import { SessionFallbackScreen } from '../sessions/SessionFallbackScreen';
import { useSessionWithShots } from '../sessions/useSessionWithShots';
import { ParameterGrid } from '../shots/ParameterGrid';
import { describeShot } from '../shots/ShotRow';

export function ShotDetailScreen({ route }: ScreenProps<'ShotDetail'>): ReactNode {
  const query = useSessionWithShots(route.params);
  const shotIndex = query.data?.shots.findIndex(({ id }) => id === route.params.shotId) ?? -1;
  if (!query.data || shotIndex === -1) return <SessionFallbackScreen title="Shot" query={query} />;

  const { session, shots } = query.data;
  const shot = shots[shotIndex];
  return (
    <Screen
      header={
        <StackHeader title={`Shot ${shotIndex + 1}`} subtitle={describeShot(shot, session)} />
      }
    >
      <ShotHeadline session={session} shot={shot} shotNumber={shotIndex + 1} />
      <ParameterGrid params={shot.params} />
    </Screen>
  );
}
