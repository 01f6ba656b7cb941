import type { BattingHand } from '@cricket/core/contracts/user';
import { PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Numeral } from '../../ui/Numeral';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { EXPLANATIONS } from './explanations';
import { describeVerdict, VerdictMark } from './VerdictMark';

interface ParameterSheetProps {
  name: ParameterName;
  value: number;
  /** Says what `value` is: "This shot". */
  valueLabel: string;
  /** Undefined for a parameter without a target. */
  isOnTarget?: boolean;
  battingHand: BattingHand;
  onClose: () => void;
}

export function ParameterSheet({
  name,
  value,
  valueLabel,
  isOnTarget,
  battingHand,
  onClose,
}: ParameterSheetProps): ReactNode {
  const { speedUnit } = useUser();
  const { definition, interpretation, Diagram } = EXPLANATIONS[name];
  return (
    <Sheet title={PARAMETERS[name].label} onClose={onClose}>
      <Row accessible align="baseline" justify="space-between" gap={SPACING.md}>
        <Numeral
          size="card"
          color="accent"
          value={formatValue(name, value, speedUnit)}
          unit={getUnitLabel(name, speedUnit)}
        />
        <Text variant="overline" color="textSecondary" align="right">
          {valueLabel}
        </Text>
      </Row>
      {isOnTarget !== undefined && (
        <Row gap={SPACING.sm}>
          <VerdictMark isOnTarget={isOnTarget} />
          <Text variant="captionStrong">{`Goal: ${describeVerdict(isOnTarget)}`}</Text>
        </Row>
      )}
      <Diagram value={value} battingHand={battingHand} />
      <Column gap={SPACING.xs}>
        <Text variant="rowTitle">{definition}</Text>
        <Text color="textSecondary">{interpretation}</Text>
      </Column>
    </Sheet>
  );
}
