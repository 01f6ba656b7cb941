import { describeChase, getChaseState } from '@cricket/core/chase/chaseState';
import type { ReactNode } from 'react';
import { formatCount } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SessionWithShots } from '../sessions/useSessionWithShots';

/** "18 needed from 9" above a progress bar. Renders nothing for a session without a chase. */
export function ChaseStatus({ session: { chase }, shots }: SessionWithShots): ReactNode {
  if (!chase) return null;
  const state = getChaseState(chase, shots);
  return (
    <Column accessible gap={SPACING.xs} style={{ paddingBottom: SPACING.md }}>
      <Row isWrapping align="baseline" justify="space-between">
        <Text
          variant="headline"
          allowFontScaling={false}
          color={state.outcome === 'won' ? 'accent' : 'textPrimary'}
        >
          {describeChase(state)}
        </Text>
        <Text
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {state.outcome === 'inProgress'
            ? `${formatCount(state.wicketsLeft, 'wicket')} left`
            : `Target ${chase.targetRuns}`}
        </Text>
      </Row>
      <ProgressBar fraction={state.runs / chase.targetRuns} />
    </Column>
  );
}
