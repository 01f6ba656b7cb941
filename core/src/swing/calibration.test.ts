import fc from 'fast-check';
import { simulateSwing } from '../../dev/simulator/simulateSwing';
import { DEFAULT_SETUP, expectWithin } from '../../test/swings';
import { getAngleDifference } from '../math/angles';
import { BAT_SIZES, findNearestBatSize } from './batSizes';
import { averageDrives, measureDrive } from './calibration';

const SHADOW_DRIVE = {
  stroke: 'straightDrive',
  seed: 1,
  hasContact: false,
  shape: { faceAngleDeg: 0 },
};

function measureSimulatedDrive(changes) {
  const options = { ...DEFAULT_SETUP, ...SHADOW_DRIVE, ...changes };
  return measureDrive(
    simulateSwing(options).samples,
    options.battingHand,
    options.calibration.sweetSpotDistanceM,
  );
}

function createDrives(name, anglesDeg) {
  return anglesDeg.map((angleDeg) => ({ mountAngleDeg: 0, stanceAngleDeg: 0, [name]: angleDeg }));
}

test.each(['mountAngleDeg', 'stanceAngleDeg'])('finds %s within 3° for any setup', (name) => {
  const setupArbitrary = fc.record({
    battingHand: fc.constantFrom('right', 'left'),
    calibration: fc.record({
      sweetSpotDistanceM: fc.constantFrom(...BAT_SIZES.map((size) => size.sweetSpotDistanceM)),
      mountAngleDeg: fc.integer({ min: -180, max: 180 }),
      stanceAngleDeg: fc.integer({ min: -45, max: 45 }),
    }),
  });

  fc.assert(
    fc.property(setupArbitrary, fc.nat(1_000_000), (setup, seed) => {
      const drives = [0, 1, 2].map(
        (offset) => measureSimulatedDrive({ ...setup, seed: seed + offset }).drive,
      );

      expectWithin(getAngleDifference(averageDrives(drives)[name], setup.calibration[name]), 0, 3);
    }),
    { numRuns: 40 },
  );
});

test('measures a drive that hits a ball from the samples before contact', () => {
  const calibration = { ...DEFAULT_SETUP.calibration, mountAngleDeg: 70 };

  expectWithin(measureSimulatedDrive({ calibration, hasContact: true }).drive.mountAngleDeg, 70, 3);
});

test.each([
  ['tooGentle', { stroke: 'practice' }],
  ['crossBat', { stroke: 'pull', shape: {} }],
  ['unreadable', { ranges: { accelerometerG: 0 } }],
])('reports the problem %s', (problem, options) => {
  expect(measureSimulatedDrive(options)).toEqual({ problem });
});

test('averages angles across 180°', () => {
  expect(averageDrives(createDrives('mountAngleDeg', [178, -178, -174])).mountAngleDeg).toBe(-178);
});

test.each(['mountAngleDeg', 'stanceAngleDeg'])('refuses drives whose %s disagrees', (name) => {
  expect(averageDrives(createDrives(name, [0, 2, 25]))).toBeNull();
});

test('treats the default calibration as a short handle', () => {
  expect(findNearestBatSize(DEFAULT_SETUP.calibration.sweetSpotDistanceM)).toMatchObject({
    label: 'Short handle',
    sweetSpotDistanceM: 0.68,
  });
});
