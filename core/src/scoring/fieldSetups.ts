import { wrapDegrees } from '../math/angles';

/** The sector [fromDeg, toDeg) of one fielder. Bearings: 0 bowler, 90 point, 180 keeper, 270 square leg. */
export interface Zone {
  fielderName: string;
  fromDeg: number;
  toDeg: number;
  fielderBearingDeg: number;
  fielderDistanceM: number;
  catchRisk: number;
}

export interface FieldSetup {
  id: number;
  name: string;
  zones: Zone[];
}

export const BOUNDARY_DISTANCE_M = 82;

type Position = [bearingDeg: number, distanceM: number, catchRisk: number];

const POSITIONS = {
  // At the start of the run-up. A shot that carries past a fielder is a four, and a block carries 25 m.
  Bowler: [0, 32, 0.5],
  'Long-off': [14, 76, 0.7],
  'Mid-off': [22, 42, 0.7],
  'Extra cover': [42, 38, 0.7],
  'Deep cover': [56, 75, 0.6],
  Cover: [62, 36, 0.7],
  'Deep point': [88, 72, 0.6],
  Point: [96, 33, 0.8],
  Gully: [118, 26, 0.8],
  Third: [138, 72, 0.4],
  'Third slip': [136, 24, 0.9],
  'Second slip': [150, 22, 0.9],
  Slip: [163, 20, 0.9],
  Keeper: [180, 14, 0.9],
  'Fine leg': [208, 74, 0.4],
  'Short fine': [222, 30, 0.6],
  'Square leg': [272, 32, 0.7],
  'Deep square': [274, 72, 0.7],
  'Short leg': [286, 12, 0.6],
  Midwicket: [308, 36, 0.7],
  'Deep midwicket': [310, 76, 0.7],
  'Mid-on': [336, 42, 0.7],
  'Long-on': [344, 76, 0.7],
} satisfies Record<string, Position>;

/** `sectorStarts` gives each fielder's `fromDeg`, clockwise. A sector ends where the next one starts. */
function createZones(sectorStarts: Partial<Record<keyof typeof POSITIONS, number>>): Zone[] {
  const entries = Object.entries(sectorStarts) as [keyof typeof POSITIONS, number][];
  return entries.map(([fielderName, fromDeg], index) => {
    const [fielderBearingDeg, fielderDistanceM, catchRisk] = POSITIONS[fielderName];
    const [, toDeg] = entries[(index + 1) % entries.length];
    return { fielderName, fromDeg, toDeg, fielderBearingDeg, fielderDistanceM, catchRisk };
  });
}

export const FIELD_SETUPS: FieldSetup[] = [
  {
    id: 1,
    name: 'Balanced',
    zones: createZones({
      Bowler: 359,
      'Mid-off': 2,
      'Deep cover': 24,
      Point: 92,
      Third: 101,
      Slip: 158,
      Keeper: 170,
      'Fine leg': 190,
      'Deep square': 240,
      Midwicket: 305,
      'Long-on': 312,
    }),
  },
  {
    id: 2,
    name: 'Attacking',
    zones: createZones({
      Bowler: 355,
      'Mid-off': 6,
      Cover: 42,
      Point: 80,
      Gully: 108,
      'Second slip': 135,
      Slip: 157,
      Keeper: 170,
      'Fine leg': 190,
      'Short leg': 280,
      'Mid-on': 300,
    }),
  },
  {
    id: 3,
    name: 'Defensive',
    zones: createZones({
      Bowler: 359,
      'Long-off': 1,
      'Deep cover': 35,
      'Deep point': 74,
      Third: 114,
      Keeper: 172,
      'Fine leg': 188,
      'Deep square': 240,
      'Deep midwicket': 290,
      'Mid-on': 334,
      'Long-on': 338,
    }),
  },
  {
    id: 4,
    name: 'Off-side packed',
    zones: createZones({
      Bowler: 358,
      'Long-off': 2,
      'Extra cover': 40,
      'Deep cover': 45,
      Point: 93,
      Gully: 108,
      Third: 124,
      Slip: 158,
      Keeper: 170,
      'Fine leg': 190,
      'Mid-on': 285,
    }),
  },
  {
    id: 5,
    name: 'Leg-side packed',
    zones: createZones({
      Bowler: 359,
      'Long-off': 2,
      Cover: 40,
      Point: 80,
      Third: 112,
      Keeper: 170,
      'Fine leg': 188,
      'Deep square': 240,
      'Deep midwicket': 292,
      'Mid-on': 333,
      'Long-on': 339,
    }),
  },
  {
    id: 6,
    name: 'Death overs',
    zones: createZones({
      Bowler: 358,
      'Long-off': 2,
      'Extra cover': 39,
      'Deep cover': 46,
      Point: 88,
      Gully: 108,
      Keeper: 155,
      'Short fine': 195,
      'Deep square': 235,
      'Deep midwicket': 292,
      'Long-on': 328,
    }),
  },
  {
    id: 7,
    name: 'Test slips',
    zones: createZones({
      Bowler: 354,
      'Mid-off': 7,
      Cover: 42,
      Gully: 92,
      'Third slip': 128,
      'Second slip': 143,
      Slip: 157,
      Keeper: 170,
      'Fine leg': 190,
      'Square leg': 262,
      'Mid-on': 304,
    }),
  },
];

export const DEFAULT_FIELD_SETUP_ID = 1;

export function getFieldSetup(fieldSetupId: number): FieldSetup {
  const setup = FIELD_SETUPS.find(({ id }) => id === fieldSetupId);
  if (!setup)
    throw new RangeError(`fieldSetupId ${fieldSetupId} is not in 1 to ${FIELD_SETUPS.length}`);
  return setup;
}

export function isInZone({ fromDeg, toDeg }: Zone, directionDeg: number): boolean {
  return wrapDegrees(directionDeg - fromDeg) < wrapDegrees(toDeg - fromDeg);
}

export function findZone(setup: FieldSetup, directionDeg: number): Zone {
  const zone = setup.zones.find((candidate) => isInZone(candidate, directionDeg));
  if (!zone)
    throw new RangeError(`directionDeg ${directionDeg} is in no zone of field setup ${setup.id}`);
  return zone;
}
