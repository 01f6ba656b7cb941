import { summarizeSession } from '../src/sessions/summarizeSession';
import { createParams, createSessionWithShots } from './factories';

/** Returns `{ session, shots }` with one shot for each of `speeds`, all played towards `direction`. */
export function createSessionAtSpeeds(localDate, speeds, { direction = 20, ...plan } = {}) {
  const simulated = createSessionWithShots({
    localDate,
    startedAt: Date.parse(`${localDate}T12:00Z`),
    shotCount: speeds.length,
    ...plan,
  });
  const shots = simulated.shots.map(({ shot, motion }, index) => {
    const params = createParams({ maxBatSpeed: speeds[index], impactFaceAngle: direction });
    return { shot: { ...shot, params, direction: (direction + 360) % 360 }, motion };
  });
  const summary = summarizeSession(shots.map(({ shot }) => shot));
  return { session: { ...simulated.session, summary }, shots };
}
