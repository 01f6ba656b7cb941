import {
  PARAMETERS,
  type ParameterName,
  type ShotParameters,
} from '@cricket/core/swing/parameters';
import { formatValue, formatValueWithUnit, getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';

/** Above this system font scale, each phase takes a band of its own. */
const MAX_TWO_PHASE_FONT_SCALE = 1.1;

interface Phase {
  title: string;
  shortLabels: Partial<Record<ParameterName, string>>;
}

const BANDS: Phase[][] = [
  [
    { title: 'Backlift', shortLabels: { backliftAngle: 'Angle', backliftDirection: 'Direction' } },
    {
      title: 'Downswing',
      shortLabels: { downswingAngle: 'Angle', maxBatSpeed: 'Max speed', timeToImpact: 'To impact' },
    },
  ],
  [
    {
      title: 'Impact',
      shortLabels: {
        impactBatSpeed: 'Speed',
        impactFaceAngle: 'Face',
        impactLiftAngle: 'Lift',
        powerIndex: 'Power',
      },
    },
    {
      title: 'Follow-through',
      shortLabels: { followThroughAngle: 'Angle', swingDuration: 'Duration' },
    },
  ],
];

export function ParameterGrid({ params }: { params: ShotParameters }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const bands = fontScale > MAX_TWO_PHASE_FONT_SCALE ? BANDS.flat().map((phase) => [phase]) : BANDS;
  return (
    <Column gap={SPACING.sm}>
      {bands.map((phases) => (
        <Row key={phases[0].title} align="flex-start" gap={SPACING.xs}>
          {phases.map((phase) => (
            <PhaseGroup key={phase.title} phase={phase} params={params} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

function PhaseGroup({ phase, params }: { phase: Phase; params: ShotParameters }): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const cells = Object.entries(phase.shortLabels) as [ParameterName, string][];
  return (
    <Column style={{ flexGrow: cells.length, flexShrink: 1 }}>
      <Row gap={SPACING.sm}>
        <Text variant="overline" color="secondary">
          {phase.title}
        </Text>
        <View style={[styles.rule, { backgroundColor: colors.divider }]} />
      </Row>
      <Row isWrapping align="flex-start">
        {cells.map(([name, shortLabel]) => (
          <Column
            key={name}
            accessible
            aria-label={`${PARAMETERS[name].label}: ${formatValueWithUnit(name, params[name], speedUnit)}`}
            justify="center"
            style={styles.cell}
          >
            <Numeral
              size="parameter"
              value={formatValue(name, params[name], speedUnit)}
              unit={getUnitLabel(name, speedUnit)}
            />
            <Text variant="label" color="textSecondary">
              {shortLabel}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: 1, marginRight: SPACING.xs },
  cell: { flexGrow: 1, minWidth: 44, minHeight: MIN_TARGET_SIZE },
});
