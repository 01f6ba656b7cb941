import type { Session } from '@cricket/core/contracts/session';
import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { getCenteredViewBox } from './fieldGeometry';
import { Outfield } from './Outfield';
import { ShotLines } from './ShotLines';

/** Memoized, because each change of the sync status renders the rows of the Sessions tab again. */
export const SmallWagonWheel = memo(function SmallWagonWheel({
  session,
  size = 72,
}: {
  session: Session;
  size?: number;
}): ReactNode {
  const radius = size / 2 - 1;
  return (
    <Svg width={size} height={size} viewBox={getCenteredViewBox(size)} aria-hidden>
      <Outfield radius={radius} />
      <ShotLines
        scores={session.summary.recentScores}
        radius={radius}
        battingHand={session.battingHand}
      />
    </Svg>
  );
});
