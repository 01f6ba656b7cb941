import { Skia } from '@shopify/react-native-skia';
import { paintShapes } from './paintShapes';
import { fillContours } from './shapes';

const SIZE = 8;
const SQUARE = [
  { x: 0, y: 0 },
  { x: SIZE, y: 0 },
  { x: SIZE, y: SIZE },
  { x: 0, y: SIZE },
];

function paintFirstPixel(shapes) {
  const surface = Skia.Surface.Make(SIZE, SIZE);
  paintShapes(surface.getCanvas(), shapes);
  return [...surface.makeImageSnapshot().readPixels().slice(0, 4)];
}

test('a shape does not inherit the style of the previous one', () => {
  const shapes = [
    { ...fillContours([SQUARE], '#FF0000'), opacity: 0.5, blurSigma: 2 },
    fillContours([SQUARE], '#0000FF'),
  ];

  expect(paintFirstPixel(shapes)).toEqual([0, 0, 255, 255]);
});

// CanvasKit ignores the flag, so only the call can be observed.
test('a blurred path is volatile', () => {
  const setIsVolatile = jest.spyOn(Object.getPrototypeOf(Skia.PathBuilder.Make()), 'setIsVolatile');

  paintFirstPixel([{ ...fillContours([SQUARE], '#000000'), blurSigma: 2 }]);

  expect(setIsVolatile).toHaveBeenCalledWith(true);
});
