import type { ReactNode } from 'react';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionWithShots } from '../sessions/useSessionWithShots';
import { DeleteShotButton } from './DeleteShotButton';
import { ShotDetail } from './ShotDetail';
import { usePersonalBest, useShotWithMotion } from './shotQueries';

export function ShotDetailScreen({ navigation, route }: ScreenProps<'ShotDetail'>): ReactNode {
  const { playerId } = route.params;
  const isOwnShot = playerId === undefined;
  const sessionQuery = useSessionWithShots(route.params);
  const shotQuery = useShotWithMotion(route.params);
  const personalBest = usePersonalBest();
  if (!sessionQuery.data) return <FallbackScreen title="Shot" query={sessionQuery} />;

  const shotIndex = sessionQuery.data.shots.findIndex(({ id }) => id === shotQuery.data?.shot.id);
  if (!shotQuery.data || shotIndex === -1) return <FallbackScreen title="Shot" query={shotQuery} />;

  return (
    <ShotDetail
      {...sessionQuery.data}
      {...shotQuery.data}
      shotIndex={shotIndex}
      playerId={playerId}
      personalBest={isOwnShot ? personalBest : null}
      onSelectShot={(shotId) => navigation.setParams({ shotId })}
    >
      {isOwnShot && <DeleteShotButton shot={shotQuery.data.shot} shotNumber={shotIndex + 1} />}
    </ShotDetail>
  );
}
