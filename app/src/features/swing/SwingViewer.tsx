import type { ShotParameters } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { GUTTER } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { describeSwing } from './describeSwing';
import type { Size } from './drawing/camera';
import { MarkerTags } from './MarkerTags';
import type { Scene } from './model/scene';
import { SwingCanvas } from './SwingCanvas';
import type { OrbitControl } from './useOrbit';
import { useSceneView } from './useSceneView';

/** Keeps room for a tag above and below the swing. */
const TAG_CLEARANCE = 38;

interface SwingViewerProps extends Size {
  scene: Scene;
  comparison?: Scene;
  params: ShotParameters;
  orbitControl: OrbitControl;
  timeMs: SharedValue<number>;
  /** Heights of whatever the parent lays over the top and the bottom of the view. */
  topInset: number;
  bottomInset: number;
}

/** The full scene, which a drag turns and a pinch zooms. */
export function SwingViewer(props: SwingViewerProps): ReactNode {
  const { scene, comparison, params, timeMs, width, height, topInset, bottomInset } = props;
  const { orbit, gesture } = props.orbitControl;
  const { speedUnit } = useUser();
  const padding = {
    top: topInset + TAG_CLEARANCE,
    bottom: bottomInset + TAG_CLEARANCE,
    horizontal: GUTTER,
  };
  const view = useSceneView({ scene, comparison, hasStadium: true }, orbit, {
    width,
    height,
    padding,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        accessible
        aria-label={describeSwing({ params, hasContact: scene.hasContact }, speedUnit)}
        collapsable={false}
        style={[styles.viewer, { width, height }]}
      >
        <SwingCanvas {...view} timeMs={timeMs} />
        <MarkerTags
          {...view}
          params={params}
          hasContact={scene.hasContact}
          minY={topInset}
          maxY={height - bottomInset}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewer: { overflow: 'hidden' } });
