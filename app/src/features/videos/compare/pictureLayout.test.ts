import { Platform } from 'react-native';
import { getPictureLayout } from './pictureLayout';

const WINDOW = { width: 400, height: 1000 };
const ASPECT_RATIOS = { landscape: 16 / 9, portrait: 9 / 16 };

test.each([
  ['ios', 'landscape', { isStacked: false, resizeMode: 'cover' }],
  ['android', 'landscape', { isStacked: true, resizeMode: 'contain' }],
  ['android', 'portrait', { isStacked: false, resizeMode: 'contain' }],
])('on %s, %s videos have the layout %j', (platform, orientation, expectedLayout) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(getPictureLayout(ASPECT_RATIOS[orientation], WINDOW)).toMatchObject(expectedLayout);
});

test('stacked pictures share the maximum height', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(getPictureLayout(ASPECT_RATIOS.landscape, WINDOW).pictureHeight).toBe(210);
});
