import { describeChase, getChaseState } from '@cricket/core/chase/chaseState';
import type { ReactNode } from 'react';
import { formatCount } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SessionWithShots } from '../sessions/useSessionWithShots';

/** "18 needed from 9" beside a progress bar. Renders nothing for a session without a chase. */
export function ChaseStatus({ session: { chase }, shots }: SessionWithShots): ReactNode {
  if (!chase) return null;
  const state = getChaseState(chase, shots);
  return (
    <Row accessible gap={SPACING.md} style={{ paddingBottom: SPACING.xs }}>
      <Text
        variant="headline"
        allowFontScaling={false}
        color={state.outcome === 'won' ? 'accent' : 'textPrimary'}
      >
        {describeChase(state)}
      </Text>
      <Column flex={1} gap={2}>
        <Text
          variant="captionStrong"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {state.outcome === 'inProgress'
            ? `${formatCount(state.wicketsLeft, 'wicket')} left`
            : `Target ${chase.targetRuns}`}
        </Text>
        <ProgressBar fraction={state.runs / chase.targetRuns} />
      </Column>
    </Row>
  );
}
