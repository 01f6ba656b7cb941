import type { Shot } from '@cricket/core/contracts/shot';
import type { ShotParameters } from '@cricket/core/swing/parameters';
import { useMemo, useState } from 'react';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { createScene, type Scene } from '../swing/model/scene';
import { useShotWithMotion, type SessionShot } from './shotQueries';

export interface Comparison {
  shotId: string;
  /** "Best" or "Shot 7". */
  title: string;
  /** "PB" or "#7". */
  prefix: string;
  params: ShotParameters;
  scene: Scene;
}

export interface ComparisonControl {
  comparison: Comparison | undefined;
  /** Takes the id of the personal best or of a shot of the session. Null ends the comparison. */
  compareWith: (shotId: string | null) => void;
}

/** The choice outlasts a change of `currentShot`, but no shot is compared with itself. */
export function useComparison(
  { session, shots }: SessionWithShots,
  currentShot: Shot,
  personalBest: SessionShot | null,
): ComparisonControl {
  const [shotId, compareWith] = useState<string | null>(null);
  const { data } = useShotWithMotion({ shotId });
  const isBest = personalBest !== null && personalBest.shot.id === shotId;
  const { battingHand, calibration } = isBest ? personalBest.session : session;
  const scene = useMemo(
    () =>
      data &&
      createScene({
        motion: data.motion,
        hasContact: data.shot.hasContact,
        battingHand,
        calibration,
      }),
    [data, battingHand, calibration],
  );
  if (!scene || data?.shot.id !== shotId || shotId === currentShot.id)
    return { comparison: undefined, compareWith };

  const shotNumber = shots.findIndex(({ id }) => id === shotId) + 1;
  const names = isBest
    ? { title: 'Best', prefix: 'PB' }
    : { title: `Shot ${shotNumber}`, prefix: `#${shotNumber}` };
  return { comparison: { ...names, shotId, params: data.shot.params, scene }, compareWith };
}
