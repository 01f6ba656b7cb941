import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { getOutcomeLabel } from '@cricket/core/scoring/describeScore';
import { PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { SpringIn } from '../../ui/SpringIn';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { GUTTER, SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { RunsBadge } from '../shots/RunsBadge';
import { useCountUp } from './useCountUp';

const BADGE_SIZE = 92;
const HERO_DIGIT_WIDTH = 90;

interface ShotHeadlineProps {
  session: Session;
  shot: Shot;
  shotNumber: number;
}

/** What a batter reads from the crease: one number and the runs. */
export function ShotHeadline({ session, shot, shotNumber }: ShotHeadlineProps): ReactNode {
  const { speedUnit } = useUser();
  const name = session.drill?.focusParameter ?? 'maxBatSpeed';
  const parameterLabel = [PARAMETERS[name].label, getUnitLabel(name, speedUnit)]
    .filter(Boolean)
    .join(', ');
  return (
    <Column>
      <Text
        variant="overline"
        color="textSecondary"
        role="heading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`Shot ${shotNumber} · ${parameterLabel}${shot.hasContact ? '' : ' · No contact'}`}
      </Text>
      <Row key={shot.id} justify="space-between">
        <LeadValue name={name} value={shot.params[name]} />
        {session.scoringOn && (
          <Column align="center" gap={SPACING.xs}>
            <SpringIn>
              <RunsBadge score={shot} size={BADGE_SIZE} />
            </SpringIn>
            <Text variant="heading" aria-hidden maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {getOutcomeLabel(shot)}
            </Text>
          </Column>
        )}
      </Row>
    </Column>
  );
}

function LeadValue({ name, value }: { name: ParameterName; value: number }): ReactNode {
  const { speedUnit } = useUser();
  const { width } = useWindowDimensions();
  const fitLength = (width - 2 * GUTTER - BADGE_SIZE) / HERO_DIGIT_WIDTH;
  return (
    <Numeral
      size="hero"
      color="accent"
      fitLength={fitLength}
      value={formatValue(name, useCountUp(value), speedUnit)}
      style={styles.leadValue}
    />
  );
}

const styles = StyleSheet.create({
  // Trims the font's empty space above and below the digits.
  leadValue: { marginTop: -22, marginBottom: -10, pointerEvents: 'none' },
});
