import { scaleLinear } from 'd3-scale';
import { area, curveBasis, line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import type { Size } from './drawing/camera';
import type { Scene } from './model/scene';
import { SpeedGradient } from './SpeedGradient';

const TOP_MARGIN = 6;

export interface CurveShot {
  scene: Scene;
  maxBatSpeed: number;
}

export interface SpeedCurveProps extends CurveShot {
  comparison?: CurveShot;
}

/** Bat speed from `scene.startMs` to `scene.endMs`. A comparison shares both axes. */
export function SpeedCurve({
  width,
  height,
  comparison,
  ...shot
}: SpeedCurveProps & Size): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const getX = scaleLinear([shot.scene.startMs, shot.scene.endMs], [0, width]);
  const getY = scaleLinear(
    [0, Math.max(shot.maxBatSpeed, comparison?.maxBatSpeed ?? 0)],
    [height - 1, TOP_MARGIN],
  );

  function getPoints({ scene: { speedShares }, maxBatSpeed }: CurveShot): [number, number][] {
    const { firstMs, intervalMs, values } = speedShares;
    return values.map((share, index) => [
      getX(firstMs + index * intervalMs),
      getY(share * maxBatSpeed),
    ]);
  }

  const createLine = line().curve(curveBasis);
  const createArea = area().curve(curveBasis).y0(height);
  const points = getPoints(shot);
  return (
    <Svg width={width} height={height}>
      <SpeedGradient id={gradientId} x1={0} y1={height} x2={0} y2={getY(shot.maxBatSpeed)} />
      <Line x1={0} x2={width} y1={height - 0.5} y2={height - 0.5} stroke={colors.border} />
      <Line x1={getX(0)} x2={getX(0)} y1={TOP_MARGIN} y2={height} stroke={colors.border} />
      <Path d={createArea(points) ?? ''} fill={`url(#${gradientId})`} opacity={0.22} />
      {comparison && (
        <Path
          d={createLine(getPoints(comparison)) ?? ''}
          fill="none"
          stroke={colors.comparison}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      <Path
        d={createLine(points) ?? ''}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
