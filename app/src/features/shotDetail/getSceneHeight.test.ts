import { getSceneHeight } from './getSceneHeight';

const DEFAULTS = { fontScale: 1, hasComparison: false };

test('an 844 pt display leaves room for both bands', () => {
  expect(getSceneHeight({ ...DEFAULTS, safeHeight: 763 })).toBe(380);
});

test('a 640 pt display leaves room for one band', () => {
  expect(getSceneHeight({ ...DEFAULTS, safeHeight: 616 })).toBe(305);
});

test('the scene gives way to large text', () => {
  expect(getSceneHeight({ ...DEFAULTS, safeHeight: 616, fontScale: 1.6 })).toBe(281);
});

test('a split-screen window keeps the minimum scene', () => {
  expect(getSceneHeight({ ...DEFAULTS, safeHeight: 380 })).toBe(248);
});
