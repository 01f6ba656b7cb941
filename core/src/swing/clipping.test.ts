import { toDegrees, toRadians } from '../math/angles';
import { ZERO_VECTOR } from '../math/vector';
import { restoreClippedPeaks } from './clipping';
import { STANDARD_GRAVITY } from './units';

function restoreRates(ratesDps, contact = null) {
  const readings = {
    forces: ratesDps.map(() => ZERO_VECTOR),
    angularVelocities: ratesDps.map((rate) => ({ x: 0, y: -toRadians(rate), z: 0 })),
  };
  return restoreClippedPeaks(readings, contact).angularVelocities.map(({ y }) =>
    Math.round(-toDegrees(y)),
  );
}

test('restores the top of a parabola from both of its flanks', () => {
  expect(restoreRates([-200, 700, 1400, 1900, 2000, 2000, 2000, 1900, 1400])).toEqual([
    -200, 700, 1400, 1900, 2200, 2300, 2200, 1900, 1400,
  ]);
});

test('levels off a rise that contact interrupts', () => {
  const contact = { lastCleanIndex: 4, settledIndex: 6 };

  expect(restoreRates([1530, 1740, 1950, 2000, 2000, 1300, 1250], contact)).toEqual([
    1530, 1740, 1950, 2100, 2190, 1300, 1250,
  ]);
});

test('keeps the readings of a sensor with a wider range', () => {
  const ratesDps = [900, 1400, 1800, 2000, 2300, 2000, 1500, 900];

  expect(restoreRates(ratesDps)).toEqual(ratesDps);
});

test('restores a force that is clipped at 16 g', () => {
  const forces = [-1, 9, 15, 16, 15, 9].map((forceG) => ({
    x: 0,
    y: 0,
    z: forceG * STANDARD_GRAVITY,
  }));
  const restored = restoreClippedPeaks(
    { forces, angularVelocities: forces.map(() => ZERO_VECTOR) },
    null,
  );

  expect(restored.forces[3].z / STANDARD_GRAVITY).toBeCloseTo(17);
});
