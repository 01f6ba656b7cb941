import { toRadians } from './angles';
import {
  fromAxisAngle,
  fromRotationVector,
  IDENTITY_ROTATION,
  interpolateRotation,
  multiplyQuaternions,
  rotateVector,
  toRotationVector,
} from './quaternion';
import { getDistance, X_AXIS, Y_AXIS, Z_AXIS, ZERO_VECTOR } from './vector';

const createRotation = (axis, angleDeg) => fromAxisAngle(axis, toRadians(angleDeg));

function expectVector(actual, expected) {
  expect(getDistance(actual, expected)).toBeCloseTo(0, 10);
}

test('rotates by the right-hand rule', () => {
  expectVector(rotateVector(createRotation(Z_AXIS, 90), X_AXIS), Y_AXIS);
});

test('a product applies its second factor first', () => {
  const rotation = multiplyQuaternions(createRotation(X_AXIS, 90), createRotation(Z_AXIS, 90));

  expectVector(rotateVector(rotation, X_AXIS), Z_AXIS);
});

test('converts a zero rotation vector to the identity', () => {
  expect(fromRotationVector(ZERO_VECTOR)).toEqual(IDENTITY_ROTATION);
});

test('toRotationVector inverts fromRotationVector', () => {
  const rotationVector = { x: 0.3, y: -1.2, z: 2 };

  expectVector(toRotationVector(fromRotationVector(rotationVector)), rotationVector);
});

test('interpolates by the shortest turn', () => {
  const midpoint = interpolateRotation(
    createRotation(Z_AXIS, 170),
    createRotation(Z_AXIS, -170),
    0.5,
  );

  expectVector(rotateVector(midpoint, X_AXIS), { x: -1, y: 0, z: 0 });
});
