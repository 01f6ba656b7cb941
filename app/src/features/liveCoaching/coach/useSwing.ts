import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import { useState } from 'react';
import { useSharedMotion } from '../../coaching/sharedSessionQueries';
import type { SwingData } from '../../swing/model/scene';

/**
 * Returns the swing of a linked player's `shot`, or null if it cannot be loaded. The previous swing
 * stays while a motion loads, so the canvas stays mounted. `received` saves the request for its shot.
 */
export function useSwing(
  { playerId, battingHand, calibration }: Session,
  shot: Shot,
  received: ShotWithMotion | null = null,
): SwingData | null {
  const receivedMotion = received?.shot.id === shot.id ? received.motion : null;
  const query = useSharedMotion(playerId, receivedMotion ? null : shot.id);
  const motion = receivedMotion ?? (query.isPlaceholderData ? null : query.data);
  const [swing, setSwing] = useState<SwingData | null>(null);
  if (motion && motion !== swing?.motion)
    setSwing({ motion, hasContact: shot.hasContact, battingHand, calibration });
  return motion || query.isFetching ? swing : null;
}
