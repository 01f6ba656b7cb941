import { clamp } from '@cricket/core/math/scalar';
import { addScaledVector } from '@cricket/core/math/vector';
import { getToe } from '../model/batTrack';
import type { RibbonSample, Scene } from '../model/scene';
import { getDepth, projectPoint, type Camera } from './camera';
import { getSpeedColor, type Palette } from './palette';
import {
  createLinearGradient,
  strokeContours,
  type MeshVertex,
  type Part,
  type Shape,
} from './shapes';

/** The ribbon is sorted against the body in parts of this many segments. */
const PART_SEGMENT_COUNT = 5;
const EDGE_WIDTH = 0.014;
const GLOW = { width: 0.04, blurSigma: 0.05, opacity: 0.5, speedShare: 0.6 };
const MARKER = { radius: 0.04, minPoints: 3, maxPoints: 6, ringShare: 0.36, depthBias: -0.7 };
/** The opacity of the surface at distances from the toe. */
const SPEED_PROFILE = [
  { inset: 0, opacity: 0.7 },
  { inset: 0.08, opacity: 0.36 },
  { inset: 0.18, opacity: 0.11 },
  { inset: 0.3, opacity: 0 },
];

/** Returns one row of mesh vertices, from the toe towards the handle. */
export function projectRibbonRow(
  camera: Camera,
  { toe, axis }: RibbonSample,
  profile: typeof SPEED_PROFILE,
  color: string,
): MeshVertex[] {
  'worklet';
  return profile.map(({ inset, opacity }) => {
    const { x, y } = projectPoint(camera, addScaledVector(toe, axis, inset));
    return { x, y, color, opacity };
  });
}

export function composeRibbon(camera: Camera, ribbon: RibbonSample[], palette: Palette): Part[] {
  'worklet';
  const allRows = ribbon.map((sample) =>
    projectRibbonRow(camera, sample, SPEED_PROFILE, getSpeedColor(palette, sample.speedShare)),
  );
  const parts: Part[] = [];
  for (let index = 0; index + PART_SEGMENT_COUNT < ribbon.length; index += PART_SEGMENT_COUNT) {
    const rows = allRows.slice(index, index + PART_SEGMENT_COUNT + 1);
    const edge = rows.map((row) => row[0]);
    const [first, last] = [edge[0], edge[PART_SEGMENT_COUNT]];
    const gradient = createLinearGradient(first, last, [first.color, last.color], [0, 1]);
    parts.push({
      depth: getDepth(camera, ribbon[index + Math.floor(PART_SEGMENT_COUNT / 2)].toe),
      shapes: [{ kind: 'mesh', rows }, strokeContours([edge], gradient, EDGE_WIDTH * camera.scale)],
    });
  }
  return parts;
}

export function composeGlow(camera: Camera, ribbon: RibbonSample[], palette: Palette): Shape[] {
  'worklet';
  if (!palette.hasGlow) return [];
  const edge = ribbon.map(({ toe }) => projectPoint(camera, toe));
  const stroke = strokeContours(
    [edge],
    getSpeedColor(palette, GLOW.speedShare),
    GLOW.width * camera.scale,
  );
  return [{ ...stroke, opacity: GLOW.opacity, blurSigma: GLOW.blurSigma * camera.scale }];
}

export function composeMarkers(camera: Camera, { markedBats }: Scene, palette: Palette): Part[] {
  'worklet';
  const radius = clamp(MARKER.radius * camera.scale, MARKER.minPoints, MARKER.maxPoints);
  const fills = [palette.background, palette.impactMarker, palette.background];
  return markedBats.map(getToe).map((toe, index) => {
    const circle = { kind: 'circle', center: projectPoint(camera, toe), radius } as const;
    return {
      depth: getDepth(camera, toe) + MARKER.depthBias,
      shapes: [
        { ...circle, fill: fills[index] },
        { ...circle, fill: palette.markerRing, strokeWidth: MARKER.ringShare * radius },
      ],
    };
  });
}
