import { createDemoSessions } from './demoSessions';
import { DEMO_PLAYERS } from './demoUsers';

const demoSessions = createDemoSessions(Date.UTC(2027, 0, 9));

function getShots(player) {
  return demoSessions
    .filter(({ session }) => session.playerId === player.id)
    .flatMap(({ shots }) => shots.map(({ shot }) => shot));
}

describe.each(DEMO_PLAYERS)('$displayName', (player) => {
  test('hits under 55% of the shots to the boundary', () => {
    const shots = getShots(player);

    expect(shots.filter(({ runs }) => runs >= 4).length / shots.length).toBeLessThan(0.55);
  });

  test('has every outcome', () => {
    const outcomes = getShots(player).map(({ runs, isOut }) => (isOut ? 'out' : runs));

    expect(new Set(outcomes)).toEqual(new Set([0, 1, 2, 4, 6, 'out']));
  });
});
