import type { Shot } from '@cricket/core/contracts/shot';
import type { ShotParameters } from '@cricket/core/swing/parameters';
import { useMemo, useState } from 'react';
import type { QueryState } from '../../ui/QueryView';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { createScene, type Scene } from '../swing/model/scene';
import { useShotWithMotion, type SessionShot } from './shotQueries';

export interface Comparison {
  shotId: string;
  /** "Best" or "Shot 7". */
  title: string;
  /** "PB" or "vs". */
  prefix: string;
  params: ShotParameters;
  scene: Scene;
}

export interface ComparisonControl {
  comparison: Comparison | undefined;
  /** Takes the id of the personal best or of a shot of the session. Null ends the comparison. */
  compareWith: (shotId: string | null) => void;
}

export interface ComparisonSource extends SessionWithShots {
  shot: Shot;
  personalBest: SessionShot | null;
  /** Defined when a coach is viewing a linked player's shot. */
  playerId: string | undefined;
}

/** The choice outlasts a change of `shot`, but no shot is compared with itself. */
export function useComparison({
  session,
  shots,
  shot,
  personalBest,
  playerId,
}: ComparisonSource): ComparisonControl & { comparisonQuery: QueryState<unknown> } {
  const [shotId, compareWith] = useState<string | null>(null);
  const comparisonQuery = useShotWithMotion({ sessionId: session.id, playerId, shotId });
  const { data } = comparisonQuery;
  const motion = data?.motion;
  const isBest = personalBest !== null && personalBest.shot.id === shotId;
  const { battingHand, calibration } = isBest ? personalBest.session : session;
  const scene = useMemo(
    () => motion && createScene({ motion, battingHand, calibration, hasContact: false }),
    [motion, battingHand, calibration],
  );
  if (!scene || data?.shot.id !== shotId || shotId === shot.id) {
    return { comparison: undefined, compareWith, comparisonQuery };
  }

  const shotNumber = shots.findIndex(({ id }) => id === shotId) + 1;
  const names = isBest
    ? { title: 'Best', prefix: 'PB' }
    : { title: `Shot ${shotNumber}`, prefix: 'vs' };
  return {
    comparison: { ...names, shotId, params: data.shot.params, scene },
    compareWith,
    comparisonQuery,
  };
}
