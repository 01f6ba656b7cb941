import { getMaxTargetRuns, suggestTarget } from '@cricket/core/chase/suggestTarget';
import type { Chase } from '@cricket/core/contracts/session';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { observeSummariesOnField } from '../../database/sessionHistory';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Numeral } from '../../ui/Numeral';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';

const HISTORY_SESSION_COUNT = 5;
const DEFAULT_FORMAT = { overs: 2, wickets: 3 };
const OVER_OPTIONS = [1, 2, 5, 10, 20].map((value) => ({ value, title: String(value) }));
const WICKET_OPTIONS = [1, 2, 3, 5, 10].map((value) => ({ value, title: String(value) }));

interface ChaseOptionsProps {
  fieldSetupId: number;
  chase: Chase | null;
  onChange: (chase: Chase | null) => void;
}

/** The target returns to the suggestion whenever the field, overs or wickets change the suggestion. */
export function ChaseOptions({ fieldSetupId, chase, onChange }: ChaseOptionsProps): ReactNode {
  const history = useDatabaseQuery(observeSummariesOnField, fieldSetupId, HISTORY_SESSION_COUNT);
  const { targetRuns: suggestedRuns, isFromHistory } = suggestTarget(
    chase ?? DEFAULT_FORMAT,
    history.data ?? [],
  );

  const applySuggestion = useEffectEvent((targetRuns: number) => {
    if (chase) onChange({ ...chase, targetRuns });
  });
  useEffect(() => applySuggestion(suggestedRuns), [suggestedRuns]);

  return (
    <>
      <SwitchRow
        icon={Flag}
        title="Chase a target"
        subtitle={
          chase
            ? `${chase.targetRuns} to win in ${formatCount(chase.overs, 'over')}, ${formatCount(chase.wickets, 'wicket')}`
            : 'Every shot is one ball'
        }
        isOn={chase !== null}
        onChange={(isOn) =>
          onChange(isOn ? { ...DEFAULT_FORMAT, targetRuns: suggestedRuns } : null)
        }
      />
      {chase && (
        <Column gap={SPACING.md} style={{ paddingBottom: SPACING.lg }}>
          <SegmentedControl
            label="Overs"
            isLabelVisible
            options={OVER_OPTIONS}
            value={chase.overs}
            onChange={(overs) => onChange({ ...chase, overs })}
          />
          <SegmentedControl
            label="Wickets"
            isLabelVisible
            options={WICKET_OPTIONS}
            value={chase.wickets}
            onChange={(wickets) => onChange({ ...chase, wickets })}
          />
          <TargetStepper
            chase={chase}
            hint={
              isFromHistory
                ? `Your recent scoring on this field suggests ${suggestedRuns}`
                : `Try ${suggestedRuns} for a first go on this field`
            }
            onChange={(targetRuns) => onChange({ ...chase, targetRuns })}
          />
        </Column>
      )}
    </>
  );
}

interface TargetStepperProps {
  chase: Chase;
  hint: string;
  onChange: (targetRuns: number) => void;
}

function TargetStepper({
  chase: { overs, targetRuns },
  hint,
  onChange,
}: TargetStepperProps): ReactNode {
  return (
    <Row gap={SPACING.sm}>
      <Column flex={1}>
        <Text variant="rowTitle">Target</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Column>
      <IconButton
        icon={Minus}
        label="Lower the target"
        background="surfaceRaised"
        isDisabled={targetRuns <= 1}
        onPress={() => onChange(targetRuns - 1)}
      />
      <Numeral
        size="row"
        color="accent"
        align="center"
        value={targetRuns}
        aria-label={`Target: ${formatCount(targetRuns, 'run')}`}
        aria-live="polite"
        style={{ minWidth: MIN_TARGET_SIZE }}
      />
      <IconButton
        icon={Plus}
        label="Raise the target"
        background="surfaceRaised"
        isDisabled={targetRuns >= getMaxTargetRuns(overs)}
        onPress={() => onChange(targetRuns + 1)}
      />
    </Row>
  );
}
