import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { paintShapes } from '../../../src/features/swing/drawing/paintShapes';
import type { CameraPosition } from '../../../src/services/Camera';
import { drawBatter } from './drawBatter';
import { composeNet, createNetCamera, FRAME_SIZE } from './netScene';
import { isSameState, type BatterState } from './SwingHistory';

const PIXEL_FORMAT = {
  ...FRAME_SIZE,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

/** Draws the batter in a net with Skia's CPU renderer, and copies the pixels to `canvas`. */
export class NetPainter {
  private readonly surface = Skia.Surface.Make(FRAME_SIZE.width, FRAME_SIZE.height) as SkSurface;
  private background: { isLeftHanded: boolean; image: SkImage } | null = null;
  private paintedState: BatterState | null = null;

  constructor(
    private readonly canvas: HTMLCanvasElement,
    private readonly position: CameraPosition,
  ) {
    Object.assign(canvas, FRAME_SIZE);
  }

  paintFrame(state: BatterState): void {
    if (isSameState(state, this.paintedState)) return;
    this.paintedState = state;
    const { isLeftHanded } = state.scene;
    const camera = createNetCamera(state.scene, this.position);
    const skiaCanvas = this.surface.getCanvas();

    if (this.background?.isLeftHanded === isLeftHanded) {
      skiaCanvas.drawImage(this.background.image, 0, 0);
    } else {
      this.background?.image.dispose();
      paintShapes(skiaCanvas, composeNet(camera, state.scene));
      this.background = { isLeftHanded, image: this.surface.makeImageSnapshot() };
    }
    drawBatter(skiaCanvas, state.scene, camera, state.timeMs);

    const pixels = new Uint8ClampedArray(skiaCanvas.readPixels(0, 0, PIXEL_FORMAT) as Uint8Array);
    this.canvas
      .getContext('2d', { willReadFrequently: true })
      ?.putImageData(new ImageData(pixels, FRAME_SIZE.width), 0, 0);
  }

  dispose(): void {
    this.background?.image.dispose();
    this.surface.dispose();
  }
}
