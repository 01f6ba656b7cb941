import { createRandom } from '../random';
import { simulateSession, type SimulatedSession } from '../simulateSession';
import type { StrokeName } from '../simulator/strokes';
import { DEMO_PLAYER } from './demoUsers';

const HOUR_MS = 3_600_000;

interface DemoDrill {
  name: string;
  hoursAgo: number;
  shotCount: number;
  strokes: StrokeName[];
}

const DRILLS: DemoDrill[] = [
  {
    name: 'Cover drive nets',
    hoursAgo: 1,
    shotCount: 24,
    strokes: [
      'coverDrive',
      'coverDrive',
      'straightDrive',
      'loftedDrive',
      'cut',
      'onDrive',
      'defence',
    ],
  },
  {
    name: 'Pull and hook',
    hoursAgo: 25,
    shotCount: 36,
    strokes: ['pull', 'pull', 'sweep', 'onDrive'],
  },
  {
    name: 'Death overs',
    hoursAgo: 73,
    shotCount: 42,
    strokes: ['loftedDrive', 'loftedDrive', 'pull', 'coverDrive'],
  },
  {
    name: 'Straight bat',
    hoursAgo: 97,
    shotCount: 30,
    strokes: ['straightDrive', 'straightDrive', 'defence'],
  },
  {
    name: 'Playing spin',
    hoursAgo: 217,
    shotCount: 28,
    strokes: ['sweep', 'cut', 'defence', 'onDrive'],
  },
];

export function createDemoSessions(now: number): SimulatedSession[] {
  return DRILLS.map(({ name, hoursAgo, shotCount, strokes }, index) => {
    const random = createRandom(index + 1);
    const swings = Array.from({ length: shotCount }, () => ({ stroke: random.pickItem(strokes) }));
    return simulateSession({
      seed: index + 1,
      name,
      playerId: DEMO_PLAYER.id,
      startedAt: now - hoursAgo * HOUR_MS,
      swings,
    });
  });
}
