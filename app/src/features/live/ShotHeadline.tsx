import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { getOutcomeLabel } from '@cricket/core/scoring/describeScore';
import { PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SpringIn } from '../../ui/SpringIn';
import { Column, Row } from '../../ui/Stack';
import { FONTS, MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { GUTTER, SPACING } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { RunsBadge } from '../shots/RunsBadge';
import type { ScoreboardLayout } from './scoreboardLayout';
import { useCountUp } from './useCountUp';

/** As shares of the font size. The margins trim the font's empty space around the digits. */
const DIGIT = { width: 0.5, lineHeight: 1.2, marginTop: -0.22, marginBottom: -0.15 };

interface ShotHeadlineProps {
  session: Session;
  shot: Shot;
  shotNumber: number;
  layout: ScoreboardLayout;
}

/** What a batter reads from the crease: one number and the runs. */
export function ShotHeadline({ session, shot, shotNumber, layout }: ShotHeadlineProps): ReactNode {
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
      <Row key={shot.id} align="flex-start" justify="space-between">
        <LeadValue name={name} value={shot.params[name]} layout={layout} />
        {session.scoringOn && (
          <Column align="center" gap={SPACING.xs} style={styles.outcome}>
            <SpringIn>
              <RunsBadge score={shot} size={layout.badgeSize} />
            </SpringIn>
            {layout.hasOutcomeLabel && (
              <Text variant="heading" aria-hidden maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {getOutcomeLabel(shot)}
              </Text>
            )}
          </Column>
        )}
      </Row>
    </Column>
  );
}

interface LeadValueProps {
  name: ParameterName;
  value: number;
  layout: ScoreboardLayout;
}

function LeadValue({
  name,
  value,
  layout: { valueFontSize, badgeSize },
}: LeadValueProps): ReactNode {
  const { speedUnit } = useUser();
  const maxWidth = useWindowDimensions().width - 2 * GUTTER - badgeSize;
  // The final value decides the size, so that the digits do not shrink while they count up.
  const characterCount = formatValue(name, value, speedUnit).length;
  return (
    <Text
      color="accent"
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.leadValue,
        {
          fontSize: Math.min(valueFontSize, maxWidth / (DIGIT.width * characterCount)),
          lineHeight: DIGIT.lineHeight * valueFontSize,
          marginTop: DIGIT.marginTop * valueFontSize,
          marginBottom: DIGIT.marginBottom * valueFontSize,
        },
      ]}
    >
      {formatValue(name, useCountUp(value), speedUnit)}
    </Text>
  );
}

const styles = StyleSheet.create({
  leadValue: {
    fontFamily: FONTS.condensedBold,
    fontVariant: ['tabular-nums'],
    flexShrink: 0,
    pointerEvents: 'none',
  },
  outcome: { paddingTop: SPACING.sm },
});
