import fc from 'fast-check';
import { FIELD_SETUPS } from './fieldSetups';
import { scoreShot } from './scoreShot';

function scoreCarry({ carryM, liftDeg = 0, faceDeg = 10, catchRisk = 0.5 }) {
  const zone = { fielderDistanceM: 50, catchRisk };
  const setup = {
    zones: [
      { ...zone, fromDeg: 0, toDeg: 180 },
      { ...zone, fromDeg: 180, toDeg: 0 },
    ],
  };
  const impactBatSpeed = carryM / 0.9 / Math.cos((liftDeg * Math.PI) / 180);
  return scoreShot({ impactBatSpeed, impactFaceAngle: faceDeg, impactLiftAngle: liftDeg }, setup);
}

test.each([
  [14.9, 0, 0],
  [15.1, 0, 1],
  [29.9, 0, 1],
  [30.1, 0, 2],
  [49.9, 0, 2],
  [50.1, 0, 4],
  [64.9, 11, 4],
  [65.1, 10, 4],
  [65.1, 11, 6],
])('a carry of %d m at %d° scores %d against a fielder at 50 m', (carryM, liftDeg, runs) => {
  expect(scoreCarry({ carryM, liftDeg })).toMatchObject({ runs, isOut: false });
});

test.each([45.1, 54.9])('a lofted carry of %d m is out for no run', (carryM) => {
  expect(scoreCarry({ carryM, liftDeg: 26 })).toMatchObject({ runs: 0, isOut: true });
});

test.each([
  { carryM: 50, liftDeg: 25 },
  { carryM: 55.1, liftDeg: 26 },
  { carryM: 44.9, liftDeg: 26 },
  { carryM: 50, liftDeg: 26, catchRisk: 0.4 },
])('%j is not out', (shot) => {
  expect(scoreCarry(shot).isOut).toBe(false);
});

test.each([
  [-90, 270],
  [-0.4, 0],
  [89.6, 90],
  [-180, 180],
])('a face angle of %d° has direction %d', (faceDeg, direction) => {
  expect(scoreCarry({ carryM: 40, faceDeg }).direction).toBe(direction);
});

test('a faster shot along the ground never scores fewer runs', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FIELD_SETUPS),
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 20, max: 150 }),
      fc.nat(50),
      (setup, impactFaceAngle, speed, extraSpeed) => {
        const getRuns = (impactBatSpeed) =>
          scoreShot({ impactBatSpeed, impactFaceAngle, impactLiftAngle: 0 }, setup).runs;

        expect(getRuns(speed + extraSpeed)).toBeGreaterThanOrEqual(getRuns(speed));
      },
    ),
  );
});
