import type { Session } from '@cricket/core/contracts/session';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { Numeral } from '../../ui/Numeral';
import { Column } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { useUser } from '../profile/useUser';
import { describeTotal, formatAverage, formatScore } from '../sessions/sessionText';

interface RunningTotalProps {
  session: Session;
  size: 'lead' | 'card' | 'row';
  /** A longer score shrinks to the width of this many characters. */
  fitLength?: number;
}

/** The score so far, or the average bat speed when the score game is off. */
export function RunningTotal({ session, size, fitLength = 3.8 }: RunningTotalProps): ReactNode {
  const { summary, scoringOn } = session;
  const { speedUnit } = useUser();
  return (
    <Column>
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {scoringOn ? 'Runs / outs' : `Average, ${SPEED_UNIT_LABELS[speedUnit]}`}
      </Text>
      {scoringOn ? (
        <Numeral
          size={size}
          fitLength={fitLength}
          value={formatScore(summary)}
          aria-label={describeTotal(summary)}
        />
      ) : (
        <Numeral size={size} value={formatAverage(summary, 'maxBatSpeed', speedUnit)} />
      )}
    </Column>
  );
}
