import { formatValue } from '@cricket/core/swing/units';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Numeral } from '../../ui/Numeral';
import { Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useUser } from '../profile/useUser';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { RunsBadge } from '../shots/RunsBadge';
import { ShotListSheet } from '../shots/ShotListSheet';

const RECENT_BADGE_COUNT = 6;
const RECENT_SPEED_COUNT = 4;
const BADGE_SIZE = 24;
const BADGE_GAP = 3;
export const RECENT_SHOTS_WIDTH = RECENT_BADGE_COUNT * (BADGE_SIZE + BADGE_GAP) - BADGE_GAP;

interface RecentShotsProps extends SessionWithShots {
  onSelectShot: (shotId: string) => void;
}

/** The last few results. Pressing them lists every shot so far. */
export function RecentShots({ session, shots, onSelectShot }: RecentShotsProps): ReactNode {
  const { speedUnit } = useUser();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <Touchable label="All shots" onPress={() => setIsListOpen(true)} style={{ gap: 6 }}>
        {session.scoringOn ? (
          <Row gap={BADGE_GAP}>
            {shots.slice(-RECENT_BADGE_COUNT).map((shot) => (
              <RunsBadge key={shot.id} score={shot} size={BADGE_SIZE} />
            ))}
          </Row>
        ) : (
          <Row gap={SPACING.md}>
            {shots.slice(-RECENT_SPEED_COUNT).map(({ id, params }) => (
              <Numeral
                key={id}
                size="table"
                color="secondary"
                allowFontScaling={false}
                value={formatValue('maxBatSpeed', params.maxBatSpeed, speedUnit)}
              />
            ))}
          </Row>
        )}
        <Row>
          <Text
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            All shots
          </Text>
          <Icon source={ChevronRight} size={14} color="textSecondary" />
        </Row>
      </Touchable>
      {isListOpen && (
        <ShotListSheet
          title="Shots so far"
          session={session}
          shots={shots}
          onSelectShot={onSelectShot}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
