import { FIELD_SETUPS, isInZone } from './fieldSetups';
import { scoreShot } from './scoreShot';

test('ships the seven setups', () => {
  expect(FIELD_SETUPS.map(({ name }) => name)).toEqual([
    'Balanced',
    'Attacking',
    'Defensive',
    'Off-side packed',
    'Leg-side packed',
    'Death overs',
    'Test slips',
  ]);
});

test.each(FIELD_SETUPS)('a straight block is no boundary against $name', (setup) => {
  const block = { impactBatSpeed: 32, impactFaceAngle: 0, impactLiftAngle: -20 };

  expect(scoreShot(block, setup).runs).toBeLessThan(4);
});

describe.each(FIELD_SETUPS)('$name', ({ zones }) => {
  function countFielders(fromDeg, toDeg) {
    return zones.filter(
      ({ fielderBearingDeg }) => fielderBearingDeg > fromDeg && fielderBearingDeg < toDeg,
    ).length;
  }

  test('covers every degree once', () => {
    const zoneCounts = Array.from(
      { length: 360 },
      (_, degree) => zones.filter((zone) => isInZone(zone, degree)).length,
    );

    expect(new Set(zoneCounts)).toEqual(new Set([1]));
  });

  test('has eleven fielders', () => {
    expect(zones).toHaveLength(11);
  });

  test('puts each fielder inside their own zone', () => {
    expect(zones.filter((zone) => !isInZone(zone, zone.fielderBearingDeg))).toEqual([]);
  });

  test('has at most two fielders behind square on the leg side', () => {
    expect(countFielders(180, 270)).toBeLessThanOrEqual(2);
  });

  test('has at most five fielders on the leg side', () => {
    expect(countFielders(180, 360)).toBeLessThanOrEqual(5);
  });
});
