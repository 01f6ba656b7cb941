import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { composeBackground, composeForeground } from './drawing/composeFrame';
import { paintShapes } from './drawing/paintShapes';
import type { Shape } from './drawing/shapes';
import type { SceneView } from './useSceneView';

function recordPicture(shapes: Shape[]): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  paintShapes(recorder.beginRecording(), shapes);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/**
 * Disposes each picture once two newer ones exist. A mounting canvas reads the current one from the
 * JavaScript thread, and throws if the UI thread has disposed it in the meantime.
 */
function usePictureDisposal(picture: DerivedValue<SkPicture>): void {
  const replacedPicture = useSharedValue<SkPicture | null>(null);
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (current === previous) return;
      replacedPicture.get()?.dispose();
      replacedPicture.set(previous);
    },
  );
}

/** Memoized, because each render makes Skia record its tree again on the JavaScript thread. */
const PictureLayers = memo(function PictureLayers({
  background,
  foreground,
}: Record<'background' | 'foreground', DerivedValue<SkPicture>>): ReactNode {
  return (
    // sRGB, so that the faded edges match the colour of the views around the canvas.
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={background} />
      <Picture picture={foreground} />
    </Canvas>
  );
});

interface SwingCanvasProps extends SceneView {
  /** Counted from impact. */
  timeMs: SharedValue<number>;
}

/** Fills its parent. It draws only when the content, the camera or the time changes. */
export function SwingCanvas({ content, camera, timeMs }: SwingCanvasProps): ReactNode {
  // An animation notifies on every frame of a delay. A derived value passes on only the changes.
  const distinctTimeMs = useDerivedValue(() => timeMs.get());
  const background = useDerivedValue(() =>
    recordPicture(composeBackground(content.get(), camera.get())),
  );
  const foreground = useDerivedValue(() =>
    recordPicture(composeForeground(content.get(), camera.get(), distinctTimeMs.get())),
  );
  usePictureDisposal(background);
  usePictureDisposal(foreground);
  return <PictureLayers background={background} foreground={foreground} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
