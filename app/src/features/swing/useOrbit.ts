import { getAngleDifference } from '@cricket/core/math/angles';
import { clamp } from '@cricket/core/math/scalar';
import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CAMERA_PRESETS, getDefaultPreset, type CameraPreset, type Orbit } from './drawing/camera';
import type { Scene } from './model/scene';

const DEGREES_PER_POINT = 0.5;
const ELEVATION_DEG = { min: 2, max: 85 };
const ZOOM = { min: 0.7, max: 2 };
const PRESET_TIMING = { duration: 450 };
const SPIN_DECELERATION = 0.99;
/** Under the threshold of a scroll view, so that a touch on the scene never scrolls the screen. */
const MIN_DRAG_DISTANCE = 2;
/** A drag that starts at the left edge belongs to the back swipe. */
const DRAG_HIT_SLOP = { left: -24 };

export interface OrbitControl {
  orbit: DerivedValue<Orbit>;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Null after a drag or a pinch. */
  preset: CameraPreset | null;
  selectPreset: (preset: CameraPreset) => void;
}

/** The camera follows each scene's default preset until the user moves it. */
export function useOrbit(scene: Scene): OrbitControl {
  const [selection, setSelection] = useState<CameraPreset | 'default' | null>('default');
  const preset = selection === 'default' ? getDefaultPreset(scene) : selection;
  const initialOrbit = CAMERA_PRESETS[getDefaultPreset(scene)];
  const azimuthDeg = useSharedValue(initialOrbit.azimuthDeg);
  const elevationDeg = useSharedValue(initialOrbit.elevationDeg);
  const zoom = useSharedValue(initialOrbit.zoom);

  useEffect(() => {
    if (!preset) return;
    const target = CAMERA_PRESETS[preset];
    const currentDeg = azimuthDeg.get();
    azimuthDeg.set(
      withTiming(currentDeg + getAngleDifference(currentDeg, target.azimuthDeg), PRESET_TIMING),
    );
    elevationDeg.set(withTiming(target.elevationDeg, PRESET_TIMING));
    zoom.set(withTiming(target.zoom, PRESET_TIMING));
  }, [preset, azimuthDeg, elevationDeg, zoom]);

  const azimuthPerPoint = scene.isLeftHanded ? -DEGREES_PER_POINT : DEGREES_PER_POINT;
  const drag = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    averageTouches: true,
    hitSlop: DRAG_HIT_SLOP,
    onActivate: () => scheduleOnRN(setSelection, null),
    onUpdate: ({ changeX, changeY }) => {
      azimuthDeg.set(azimuthDeg.get() + azimuthPerPoint * changeX);
      elevationDeg.set(
        clamp(
          elevationDeg.get() + DEGREES_PER_POINT * changeY,
          ELEVATION_DEG.min,
          ELEVATION_DEG.max,
        ),
      );
    },
    onDeactivate: ({ velocityX, canceled }) => {
      if (canceled) return;
      azimuthDeg.set(
        withDecay({ velocity: azimuthPerPoint * velocityX, deceleration: SPIN_DECELERATION }),
      );
    },
  });
  const pinch = usePinchGesture({
    onActivate: () => scheduleOnRN(setSelection, null),
    onUpdate: ({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, ZOOM.min, ZOOM.max)),
  });

  const orbit = useDerivedValue(() => ({
    azimuthDeg: azimuthDeg.get(),
    elevationDeg: elevationDeg.get(),
    zoom: zoom.get(),
  }));
  return {
    orbit,
    gesture: useSimultaneousGestures(drag, pinch),
    preset,
    selectPreset: setSelection,
  };
}
