import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Camera } from './drawing/camera';
import { composeBackground, composeForeground, type SceneContent } from './drawing/composeFrame';
import { paintShapes } from './drawing/paintShapes';
import type { Shape } from './drawing/shapes';

function recordPicture(shapes: Shape[]): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  paintShapes(recorder.beginRecording(), shapes);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Records a picture on the UI thread whenever a value that the worklet `composeShapes` captures changes. */
function usePicture(composeShapes: () => Shape[]): SharedValue<SkPicture> {
  const picture = useSharedValue(() => recordPicture([]));
  // Disposal lags by one frame, because the canvas may still read the picture that was just replaced.
  const replacedPicture = useSharedValue<SkPicture | null>(null);
  useAnimatedReaction(composeShapes, (shapes) => {
    replacedPicture.get()?.dispose();
    replacedPicture.set(picture.get());
    picture.set(recordPicture(shapes));
  });
  return picture;
}

/** Memoized, because each render makes Skia record its tree again on the JavaScript thread. */
const PictureLayers = memo(function PictureLayers({
  background,
  foreground,
}: Record<'background' | 'foreground', SharedValue<SkPicture>>): ReactNode {
  return (
    // sRGB, so that the faded edges match the colour of the views around the canvas.
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={background} />
      <Picture picture={foreground} />
    </Canvas>
  );
});

interface SwingCanvasProps {
  content: SceneContent;
  camera: DerivedValue<Camera>;
  /** Counted from impact. */
  timeMs: SharedValue<number>;
}

/** Fills its parent. It draws only when the content, the camera or the time changes. */
export function SwingCanvas({ content, camera, timeMs }: SwingCanvasProps): ReactNode {
  const background = usePicture(() => {
    'worklet';
    return composeBackground(content, camera.get());
  });
  const foreground = usePicture(() => {
    'worklet';
    return composeForeground(content, camera.get(), timeMs.get());
  });
  return <PictureLayers background={background} foreground={foreground} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
