import { shotMotionSchema } from './shot';

const POINT = [0, 0, 0, 1, 1, 0, 0, 0];
const pathSchema = shotMotionSchema.pick({ path: true });

test.each([1, 255])('accepts a path of %i points', (pointCount) => {
  expect(pathSchema.safeParse({ path: Array(pointCount).fill(POINT) }).success).toBe(true);
});

test.each([
  ['is missing', {}],
  ['is empty', { path: [] }],
  ['has 256 points', { path: Array(256).fill(POINT) }],
  ['has a point of 7 numbers', { path: [POINT.slice(1)] }],
  ['holds a string', { path: [['0', ...POINT.slice(1)]] }],
  ['holds NaN', { path: [[NaN, ...POINT.slice(1)]] }],
])('refuses a path that %s', (_, motion) => {
  expect(pathSchema.safeParse(motion).success).toBe(false);
});
