import { clamp } from '@cricket/core/math/scalar';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { SLIDER_PROPS } from '../../../ui/accessibilityProps';
import { GUTTER, useTheme } from '../../../ui/theme';
import { ChartCanvas } from './ChartCanvas';
import { PeriodLabels, ValueLabels } from './ChartLabels';
import {
  CHART_HEIGHT,
  layOutChart,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ChartData,
  type ChartLayout,
} from './chartLayout';

/** A sideways drag moves the selection. A vertical one is left to the scroll view. */
const DRAG_THRESHOLD = { x: 6, y: 10 };

interface LineChartProps {
  /** A new object redraws the canvas. */
  data: ChartData;
  /** For screen readers: the whole chart, and the selected period. */
  label: string;
  selectionText: string;
  selectedIndex: number;
  onSelect: (periodIndex: number) => void;
  renderOverlay?: (layout: ChartLayout) => ReactNode;
  renderFooter?: (layout: ChartLayout) => ReactNode;
}

/** Spans the screen between its gutters. A tap or a drag selects a period. */
export function LineChart({
  data,
  label,
  selectionText,
  selectedIndex,
  onSelect,
  renderOverlay,
  renderFooter,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const layout = useMemo(() => layOutChart(data, width), [data, width]);

  const selectTouchedPeriod = ({ x }: { x: number }): void => onSelect(layout.getPeriodIndex(x));
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD.x, DRAG_THRESHOLD.x],
      failOffsetY: [-DRAG_THRESHOLD.y, DRAG_THRESHOLD.y],
      onUpdate: selectTouchedPeriod,
    }),
    useTapGesture({ disableReanimated: true, onActivate: selectTouchedPeriod }),
  );

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(selectedIndex + step, 0, data.periodLabels.length - 1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...SLIDER_PROPS}
        aria-label={label}
        aria-valuetext={selectionText}
        onAccessibilityAction={stepSelection}
        collapsable={false}
      >
        <View style={styles.plot}>
          <View
            style={[
              styles.cursor,
              { left: layout.getX(selectedIndex), backgroundColor: colors.border },
            ]}
          />
          <ChartCanvas data={data} layout={layout} />
          <ValueLabels layout={layout} />
          {renderOverlay?.(layout)}
        </View>
        <PeriodLabels layout={layout} labels={data.periodLabels} selectedIndex={selectedIndex} />
        {renderFooter?.(layout)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  cursor: {
    position: 'absolute',
    top: PLOT_TOP,
    height: PLOT_BOTTOM - PLOT_TOP,
    width: 1,
    marginLeft: -0.5,
    opacity: 0.6,
  },
});
