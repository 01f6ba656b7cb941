import { createNativeKeepAwake } from './nativeKeepAwake';

let mockIsScreenKeptOn = false;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsScreenKeptOn = true),
  deactivateKeepAwake: () => (mockIsScreenKeptOn = false),
}));

test('the screen stays on until the last lock is released', () => {
  const keepAwake = createNativeKeepAwake();
  const releaseFirstLock = keepAwake.acquireLock();
  const releaseSecondLock = keepAwake.acquireLock();

  releaseFirstLock();
  expect(mockIsScreenKeptOn).toBe(true);
  releaseSecondLock();
  expect(mockIsScreenKeptOn).toBe(false);
});
