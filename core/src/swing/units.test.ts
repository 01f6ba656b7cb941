import { formatValueWithUnit } from './units';

test.each([
  ['maxBatSpeed', 104.4, 'kmh', '104 km/h'],
  ['maxBatSpeed', 160.9, 'mph', '100 mph'],
  ['impactFaceAngle', -12.2, 'mph', '−12°'],
  ['impactFaceAngle', -0.2, 'kmh', '0°'],
  ['timeToImpact', 280, 'mph', '280 ms'],
  ['powerIndex', 82, 'mph', '82'],
])('formats %s %d in %s as %s', (name, value, speedUnit, expected) => {
  expect(formatValueWithUnit(name, value, speedUnit)).toBe(expected);
});
