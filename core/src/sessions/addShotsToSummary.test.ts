import fc from 'fast-check';
import { createSessionWithShots } from '../../test/factories';
import { MAX_RECENT_SCORE_COUNT } from '../contracts/summary';
import { addShotsToSummary } from './addShotsToSummary';
import { summarizeSession } from './summarizeSession';

const shots = createSessionWithShots({ shotCount: 50 }).shots.map(({ shot }) => shot);

test('gives the summary of the whole session, whichever shots arrive late', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(shots), (lateShots) => {
      const storedShots = shots.filter((shot) => !lateShots.includes(shot));
      const latestShots = storedShots.slice(-MAX_RECENT_SCORE_COUNT);

      expect(addShotsToSummary(summarizeSession(storedShots), latestShots, lateShots)).toEqual(
        summarizeSession(shots),
      );
    }),
    { numRuns: 50 },
  );
});
