import { clamp } from '@cricket/core/math/scalar';
import { scaleLinear } from 'd3-scale';
import type { SeriesStyle } from './seriesStyles';

export const AXIS_WIDTH = 32;
export const CHART_HEIGHT = 180;
/** Leaves room for a label above the highest point. */
export const PLOT_TOP = 28;
export const PLOT_BOTTOM = CHART_HEIGHT - 8;
const TICK_COUNT = 4;
/** In display units. Keeps the ticks whole numbers. */
const MIN_VALUE_SPAN = 6;
/** As a share of the values. Keeps a steady player's line flat. */
const MIN_RELATIVE_SPAN = 0.1;
const VALUE_SPAN_MARGIN = 1.1;

export interface ChartSeries {
  /** In display units, one for each period. Null is a gap. */
  values: (number | null)[];
  style: SeriesStyle;
}

export interface ChartData {
  periodLabels: string[];
  series: ChartSeries[];
  /** The target of each period, in display units. Null for a period without a goal. */
  goalValues?: (number | null)[];
}

export interface ChartLayout {
  width: number;
  periodWidth: number;
  ticks: number[];
  getX: (periodIndex: number) => number;
  getY: (value: number) => number;
  getPeriodIndex: (x: number) => number;
}

function getValueDomain({ series, goalValues = [] }: ChartData): [number, number] {
  const values = series.flatMap((line) => line.values).filter((value) => value !== null);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const middle = (lowest + highest) / 2;
  const minimumSpan = Math.max(MIN_VALUE_SPAN, MIN_RELATIVE_SPAN * Math.abs(middle));
  const halfSpan = Math.max(VALUE_SPAN_MARGIN * (highest - lowest), minimumSpan) / 2;
  const targets = goalValues.filter((value) => value !== null);
  return [Math.min(middle - halfSpan, ...targets), Math.max(middle + halfSpan, ...targets)];
}

/** `data` must hold at least one value. */
export function layOutChart(data: ChartData, width: number): ChartLayout {
  const periodCount = data.periodLabels.length;
  const periodWidth = (width - AXIS_WIDTH) / periodCount;
  const getY = scaleLinear(getValueDomain(data), [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  return {
    width,
    periodWidth,
    ticks: getY.ticks(TICK_COUNT),
    getX: (periodIndex) => AXIS_WIDTH + (periodIndex + 0.5) * periodWidth,
    getY,
    getPeriodIndex: (x) => clamp(Math.floor((x - AXIS_WIDTH) / periodWidth), 0, periodCount - 1),
  };
}
