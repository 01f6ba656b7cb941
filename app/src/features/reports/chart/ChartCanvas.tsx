import {
  Canvas,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import { area } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Colors } from '../../../ui/theme';
import {
  AXIS_WIDTH,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ChartData,
  type ChartLayout,
  type ChartSeries,
} from './chartLayout';
import { createMarkerPath, GOAL_LINE } from './seriesStyles';

const MAX_MARKER_AREA = 50;
const MARKER_AREA_PER_PERIOD_WIDTH = 2;

interface SeriesLineProps {
  series: ChartSeries;
  layout: ChartLayout;
  /** Passed in, because React context does not reach the children of a Skia canvas. */
  colors: Colors;
  /** A line on its own has a shaded area and hollow markers. */
  isOnlySeries: boolean;
}

function SeriesLine({
  series: { values, style },
  layout,
  colors,
  isOnlySeries,
}: SeriesLineProps): ReactNode {
  const { getX, getY, periodWidth } = layout;
  const color = colors[style.color];
  const createArea = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y0(PLOT_BOTTOM)
    .y1((value) => getY(value ?? 0));
  const markerArea = Math.min(MAX_MARKER_AREA, MARKER_AREA_PER_PERIOD_WIDTH * periodWidth);
  const markerPath = createMarkerPath(style, markerArea);
  const isHollow = isOnlySeries && markerArea === MAX_MARKER_AREA;
  const [linePath, areaPath] = [createArea.lineY1()(values), createArea(values)];
  if (!linePath || !areaPath) return null;
  return (
    <Group>
      {isOnlySeries && (
        <Path path={areaPath}>
          <LinearGradient
            start={vec(0, PLOT_TOP)}
            end={vec(0, PLOT_BOTTOM)}
            colors={[`${color}50`, `${color}00`]}
          />
        </Path>
      )}
      <Path
        path={linePath}
        color={color}
        style="stroke"
        strokeWidth={isOnlySeries ? 3 : 2.5}
        strokeCap="round"
        strokeJoin="round"
      >
        {style.dashIntervals && <DashPathEffect intervals={style.dashIntervals} />}
      </Path>
      {values.map((value, index) =>
        value === null ? null : (
          <Group key={index} transform={[{ translateX: getX(index) }, { translateY: getY(value) }]}>
            <Path path={markerPath} color={isHollow ? colors.background : color} />
            <Path path={markerPath} color={color} style="stroke" strokeWidth={isHollow ? 2 : 1} />
          </Group>
        ),
      )}
    </Group>
  );
}

/** Returns an SVG path with one level line across each run of periods that share a target. */
function createGoalPath(values: (number | null)[], { getX, getY }: ChartLayout): string {
  const commands = values.map((value, index) => {
    if (value === null) return '';
    const move = value === values[index - 1] ? '' : `M${getX(index - 0.5)},${getY(value)}`;
    return `${move}H${getX(index + 0.5)}`;
  });
  return commands.join('');
}

/** Fills its parent. It draws only when the data, the layout or the theme changes. */
export const ChartCanvas = memo(function ChartCanvas({
  data: { series, goalValues = [] },
  layout,
}: {
  data: ChartData;
  layout: ChartLayout;
}): ReactNode {
  const { colors } = useTheme();
  const { width, ticks, getY } = layout;
  const goalPath = createGoalPath(goalValues, layout);
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      {ticks.map((tick) => (
        <Line
          key={tick}
          p1={vec(AXIS_WIDTH, getY(tick))}
          p2={vec(width, getY(tick))}
          color={colors.divider}
          strokeWidth={1}
        />
      ))}
      {goalPath !== '' && (
        <Path
          path={goalPath}
          color={colors.secondary}
          style="stroke"
          strokeWidth={GOAL_LINE.strokeWidth}
        >
          <DashPathEffect intervals={GOAL_LINE.dashIntervals} />
        </Path>
      )}
      {series.map((line) => (
        <SeriesLine
          key={line.style.color}
          series={line}
          layout={layout}
          colors={colors}
          isOnlySeries={series.length === 1}
        />
      ))}
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
