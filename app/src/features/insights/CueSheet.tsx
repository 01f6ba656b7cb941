import type { Shot } from '@cricket/core/contracts/shot';
import { assessCue } from '@cricket/core/insights/assessCue';
import type { ParameterChange } from '@cricket/core/insights/compareShots';
import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, getUnitLabel } from '@cricket/core/swing/units';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../ui/Notice';
import { Numeral } from '../../ui/Numeral';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { describeCue } from './describeCue';

export const CUE_TITLE = 'Did that cue work?';
const VALUE_PROPS = {
  align: 'right',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  style: { width: '20%' },
} as const;

interface CueProps {
  text: string;
  sentAt: number;
  /** The session's shots, in the order played. */
  shots: Shot[];
}

export function CueSheet({ onClose, ...cue }: CueProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={CUE_TITLE} onClose={onClose}>
      <CueComparison {...cue} />
    </Sheet>
  );
}

/** Compares the shots before and after a coach's message. */
export function CueComparison({ text, sentAt, shots }: CueProps): ReactNode {
  const assessment = useMemo(() => assessCue(shots, sentAt), [shots, sentAt]);
  return (
    <>
      <Text variant="rowTitle" color="secondary">{`“${text}”`}</Text>
      <Notice icon={Lightbulb} {...describeCue(assessment)} />
      {assessment.status === 'compared' && (
        <>
          <ChangeTable title="Real change" changes={assessment.changes} isReal />
          <ChangeTable title="Normal variation" changes={assessment.changes} isReal={false} />
        </>
      )}
    </>
  );
}

interface ChangeTableProps {
  title: string;
  changes: Record<ParameterName, ParameterChange>;
  /** Selects the rows of `changes` to show. */
  isReal: boolean;
}

function ChangeTable({ title, changes, isReal }: ChangeTableProps): ReactNode {
  const names = PARAMETER_NAMES.filter((name) => changes[name].isReal === isReal);
  if (names.length === 0) return null;
  return (
    <Column>
      <Row style={styles.header}>
        <Text variant="overline" color="textSecondary" role="heading" style={styles.label}>
          {title}
        </Text>
        {['Before', 'After'].map((heading) => (
          <Text key={heading} variant="overline" color="textSecondary" aria-hidden {...VALUE_PROPS}>
            {heading}
          </Text>
        ))}
      </Row>
      {names.map((name) => (
        <ChangeRow key={name} name={name} change={changes[name]} />
      ))}
    </Column>
  );
}

function ChangeRow({ name, change }: { name: ParameterName; change: ParameterChange }): ReactNode {
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const { label } = PARAMETERS[name];
  const unit = getUnitLabel(name, speedUnit);
  const before = formatValue(name, change.averageBefore, speedUnit);
  const after = formatValue(name, change.averageAfter, speedUnit);
  return (
    <Row
      accessible
      aria-label={`${label}: from ${before} to ${after} ${unit}`.trim()}
      style={[styles.row, { borderTopColor: colors.divider }]}
    >
      <Text style={styles.label}>
        {`${label} `}
        <Text variant="label" color="textSecondary">
          {unit}
        </Text>
      </Text>
      <Numeral size="table" value={before} color="textSecondary" {...VALUE_PROPS} />
      <Numeral
        size="table"
        value={after}
        color={change.isReal ? 'accent' : 'textPrimary'}
        {...VALUE_PROPS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
  row: { minHeight: 36, borderTopWidth: 1 },
  label: { width: '60%' },
});
