import type { BattingHand } from '@cricket/core/contracts/user';
import type { ParameterName, ShotParameters } from '@cricket/core/swing/parameters';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { ParameterCell } from '../parameters/ParameterCell';
import { ParameterSheet } from '../parameters/ParameterSheet';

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

interface ParameterGridProps {
  params: ShotParameters;
  /** The hand that the shot was played with. */
  battingHand: BattingHand;
  /** A second shot, shown under each value after `prefix`: "PB 146°". */
  comparison?: { prefix: string; params: ShotParameters };
  /** Whether the shot is on target, for each parameter that has a target. */
  verdicts?: Partial<Record<ParameterName, boolean>>;
}

export function ParameterGrid(props: ParameterGridProps): ReactNode {
  const [explainedName, setExplainedName] = useState<ParameterName | null>(null);
  const hasLargeText = useHasLargeText();
  const bands = hasLargeText ? BANDS.flat().map((phase) => [phase]) : BANDS;
  return (
    <Column gap={SPACING.sm} style={styles.grid}>
      {bands.map((phases) => (
        <Row key={phases[0].title} align="flex-start">
          {phases.map((phase) => (
            <PhaseGroup
              key={phase.title}
              phase={phase}
              isWrapping={hasLargeText}
              onSelect={setExplainedName}
              {...props}
            />
          ))}
        </Row>
      ))}
      {explainedName && (
        <ParameterSheet
          name={explainedName}
          value={props.params[explainedName]}
          valueLabel="This shot"
          isOnTarget={props.verdicts?.[explainedName]}
          battingHand={props.battingHand}
          onClose={() => setExplainedName(null)}
        />
      )}
    </Column>
  );
}

interface PhaseGroupProps extends ParameterGridProps {
  phase: Phase;
  isWrapping: boolean;
  onSelect: (name: ParameterName) => void;
}

function PhaseGroup({
  phase,
  isWrapping,
  params,
  comparison,
  verdicts,
  onSelect,
}: PhaseGroupProps): ReactNode {
  const { colors } = useTheme();
  const cells = Object.entries(phase.shortLabels) as [ParameterName, string][];
  return (
    <Column style={{ flexGrow: cells.length, flexShrink: 1 }}>
      <Row>
        <Text variant="overline" color="secondary" numberOfLines={1} style={styles.title}>
          {phase.title}
        </Text>
        <View style={[styles.rule, { backgroundColor: colors.divider }]} />
      </Row>
      <Row isWrapping={isWrapping} align="flex-start">
        {cells.map(([name, shortLabel]) => (
          <ParameterCell
            key={name}
            name={name}
            shortLabel={shortLabel}
            value={params[name]}
            comparison={comparison && { prefix: comparison.prefix, value: comparison.params[name] }}
            isOnTarget={verdicts?.[name]}
            onPress={() => onSelect(name)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of each band's last cell.
  grid: { marginRight: -SPACING.sm },
  title: { flexShrink: 0 },
  rule: { flex: 1, height: 1, marginHorizontal: SPACING.sm },
});
