import { measureProgress } from '@cricket/core/reports/progress';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../ui/theme';

const SIZE = { width: 64, height: 30 };
const DOT_RADIUS = 3;
/** In km/h. Keeps the lines of a steady squad flat. */
const MIN_VALUE_SPAN = 8;

type Values = (number | null)[];

function getExtent(values: Values): { lowest: number; highest: number } {
  const numbers = values.filter((value) => value !== null);
  return { lowest: Math.min(...numbers), highest: Math.max(...numbers) };
}

/** Returns a `valueSpan` that fits each of `lines`, so that equal slopes mean equal changes. */
export function getSharedValueSpan(lines: Values[]): number {
  return Math.max(
    MIN_VALUE_SPAN,
    ...lines.map(getExtent).map(({ lowest, highest }) => highest - lowest),
  );
}

interface SparklineProps {
  /** Null is a gap, which a dotted line crosses. */
  values: Values;
  /** The range of values that the height stands for. */
  valueSpan: number;
  color: ColorName;
}

export function Sparkline({ values, valueSpan, color }: SparklineProps): ReactNode {
  const stroke = useTheme().colors[color];
  const progress = measureProgress(values);
  if (!progress) return null;
  const { lowest, highest } = getExtent(values);
  const bottomValue = (lowest + highest - valueSpan) / 2;
  const getX = scaleLinear([0, values.length - 1], [DOT_RADIUS, SIZE.width - DOT_RADIUS]);
  const getY = scaleLinear(
    [bottomValue, bottomValue + valueSpan],
    [SIZE.height - DOT_RADIUS, DOT_RADIUS],
  );
  const points = values.map((value, index) => ({ value, index }));
  const createLine = line<(typeof points)[number]>()
    .defined(({ value }) => value !== null)
    .x(({ index }) => getX(index))
    .y(({ value }) => getY(value ?? 0));
  const pathAcrossGaps = createLine(points.filter(({ value }) => value !== null));
  return (
    <Svg {...SIZE}>
      <G fill="none" stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
        <Path d={pathAcrossGaps ?? ''} strokeWidth={1} strokeDasharray="1 3" />
        <Path d={createLine(points) ?? ''} strokeWidth={2} />
      </G>
      <Circle
        cx={getX(progress.latestIndex)}
        cy={getY(progress.latestAverage)}
        r={DOT_RADIUS}
        fill={stroke}
      />
    </Svg>
  );
}
