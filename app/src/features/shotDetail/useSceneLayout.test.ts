import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSceneLayout } from './useSceneLayout';

function getSceneHeight({ scrollViewHeight, fontScale = 1 }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const { result } = renderHook(() => useSceneLayout(false));
  const layout = { width: 360, height: scrollViewHeight };
  act(() => result.current.onScrollViewLayout({ nativeEvent: { layout } }));
  return result.current.sceneSize.height;
}

test('a tall display leaves room for both bands', () => {
  expect(getSceneHeight({ scrollViewHeight: 658 })).toBe(380);
});

test('a short display leaves room for one band', () => {
  expect(getSceneHeight({ scrollViewHeight: 511 })).toBe(305);
});

test('large text shrinks the scene', () => {
  expect(getSceneHeight({ scrollViewHeight: 511, fontScale: 1.6 })).toBe(281);
});

test('a split-screen window keeps the minimum scene', () => {
  expect(getSceneHeight({ scrollViewHeight: 275 })).toBe(248);
});
