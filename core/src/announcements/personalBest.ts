import type { Shot } from '../contracts/shot';
import type { ShotStatistics } from '../contracts/summary';

/** Many of a new player's first swings are the fastest so far, so none of these counts. */
export const MIN_SHOTS_BEFORE_PERSONAL_BEST = 20;

/** Tests the last of `shots` against the rest of them and the player's `otherSessions`. */
export function isLatestShotPersonalBest(
  shots: Pick<Shot, 'params'>[],
  otherSessions: ShotStatistics,
): boolean {
  const earlierSpeeds = shots.map(({ params }) => params.maxBatSpeed);
  const latestSpeed = earlierSpeeds.pop();
  return (
    latestSpeed !== undefined &&
    otherSessions.shotCount + earlierSpeeds.length >= MIN_SHOTS_BEFORE_PERSONAL_BEST &&
    latestSpeed > otherSessions.parameters.maxBatSpeed.best &&
    earlierSpeeds.every((speed) => latestSpeed > speed)
  );
}
