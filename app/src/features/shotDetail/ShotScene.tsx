import type { ShotParameters } from '@cricket/core/swing/parameters';
import { formatValue, formatValueWithUnit, SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GUTTER, SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import type { Size } from '../swing/drawing/camera';
import type { Scene } from '../swing/model/scene';
import { SpeedGradient } from '../swing/SpeedGradient';
import { SwingViewer } from '../swing/SwingViewer';
import type { OrbitControl } from '../swing/useOrbit';
import type { Comparison } from './useComparison';

const COMPARISON_LEGEND_HEIGHT = 32;
const SPEED_LEGEND_HEIGHT = 26;
const COLOR_BAR = { width: 64, height: 4 };
const LEGEND_TEXT_PROPS = { variant: 'labelStrong', maxFontSizeMultiplier: 1.2 } as const;

interface ShotSceneProps extends Size {
  scene: Scene;
  params: ShotParameters;
  comparison: Comparison | undefined;
  orbitControl: OrbitControl;
  timeMs: SharedValue<number>;
}

/** The 3D swing with its legends. */
export function ShotScene({ comparison, ...viewerProps }: ShotSceneProps): ReactNode {
  const { maxBatSpeed } = viewerProps.params;
  return (
    <View>
      <SwingViewer
        {...viewerProps}
        comparison={comparison?.scene}
        topInset={comparison ? COMPARISON_LEGEND_HEIGHT : 0}
        bottomInset={SPEED_LEGEND_HEIGHT}
      />
      {comparison && (
        <Row justify="space-between" style={[styles.legend, styles.comparisonLegend]}>
          <ComparedSpeed title="This shot" speed={maxBatSpeed} />
          <ComparedSpeed title={comparison.title} speed={comparison.params.maxBatSpeed} isOverlay />
        </Row>
      )}
      <Row justify="space-between" aria-hidden style={[styles.legend, styles.speedLegend]}>
        <Row gap={SPACING.xs}>
          <Icon source={Rotate3d} size={16} />
          <Text {...LEGEND_TEXT_PROPS}>Drag to rotate</Text>
        </Row>
        <SpeedScale maxBatSpeed={maxBatSpeed} />
      </Row>
    </View>
  );
}

function ComparedSpeed({
  title,
  speed,
  isOverlay,
}: {
  title: string;
  speed: number;
  isOverlay?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  return (
    <Row
      gap={SPACING.sm}
      accessible
      aria-label={`${title}: ${formatValueWithUnit('maxBatSpeed', speed, speedUnit)}`}
    >
      <Svg width={16} height={3}>
        <Line
          x2={16}
          y1={1.5}
          y2={1.5}
          stroke={isOverlay ? colors.comparison : colors.accent}
          strokeWidth={3}
          strokeDasharray={isOverlay ? '6 4' : undefined}
        />
      </Svg>
      <Text
        {...LEGEND_TEXT_PROPS}
        variant="overline"
        color={isOverlay ? 'comparison' : 'textSecondary'}
      >
        {title}
      </Text>
      <Numeral
        size="parameter"
        value={formatValue('maxBatSpeed', speed, speedUnit)}
        unit={SPEED_UNIT_LABELS[speedUnit]}
        color={isOverlay ? 'comparison' : 'textPrimary'}
        allowFontScaling={false}
      />
    </Row>
  );
}

function SpeedScale({ maxBatSpeed }: { maxBatSpeed: number }): ReactNode {
  const { speedUnit } = useUser();
  const gradientId = useId();
  return (
    <Row gap={SPACING.xs}>
      <Text {...LEGEND_TEXT_PROPS}>0</Text>
      <Svg {...COLOR_BAR}>
        <SpeedGradient id={gradientId} x1={0} y1={0} x2={COLOR_BAR.width} y2={0} />
        <Rect {...COLOR_BAR} rx={COLOR_BAR.height / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <Text {...LEGEND_TEXT_PROPS}>
        {formatValueWithUnit('maxBatSpeed', maxBatSpeed, speedUnit)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  comparisonLegend: { top: 0, height: COMPARISON_LEGEND_HEIGHT },
  speedLegend: { bottom: 0, height: SPEED_LEGEND_HEIGHT },
});
