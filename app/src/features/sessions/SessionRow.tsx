import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Session } from '@cricket/core/contracts/session';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../../sync/SyncStateLabel';
import type { SessionSyncState } from '../../sync/useSyncStatus';
import { Disc } from '../../ui/Disc';
import { formatCount, formatDay } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Numeral } from '../../ui/Numeral';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { SmallWagonWheel } from '../field/SmallWagonWheel';
import { useUser } from '../profile/useUser';
import { describeTotal, formatAverage, formatScore, getSessionTitle } from './sessionText';

interface SessionRowProps {
  session: Session;
  today: LocalDate;
  syncState?: SessionSyncState;
  onPress: () => void;
}

export function SessionRow({ session, today, syncState, onPress }: SessionRowProps): ReactNode {
  const { speedUnit } = useUser();
  const hasLargeText = useHasLargeText();
  const { summary, scoringOn } = session;
  const title = getSessionTitle(session);
  const subtitle = `${formatDay(session.localDate, today)} · ${formatCount(summary.shotCount, 'shot')}`;
  const averageSpeed = formatAverage(summary, 'maxBatSpeed', speedUnit);
  const unit = SPEED_UNIT_LABELS[speedUnit];
  const thumbnail = scoringOn ? <SmallWagonWheel session={session} /> : <SpeedDisc />;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={[
        title,
        subtitle,
        scoringOn && describeTotal(summary),
        `average ${averageSpeed} ${unit}`,
        syncState && SYNC_STATE_LABELS[syncState].text,
      ]
        .filter(Boolean)
        .join(', ')}
      leading={!hasLargeText && thumbnail}
      trailing={
        <Column align="flex-end">
          <Numeral
            size="row"
            fitLength={5}
            value={scoringOn ? formatScore(summary) : averageSpeed}
          />
          <Text variant="caption" color="textSecondary">
            {scoringOn ? `avg ${averageSpeed} ${unit}` : `avg ${unit}`}
          </Text>
        </Column>
      }
      onPress={onPress}
    >
      {syncState && <SyncStateLabel syncState={syncState} />}
    </ListRow>
  );
}

function SpeedDisc(): ReactNode {
  return (
    <Disc size={72}>
      <Icon source={Gauge} size={32} color="accent" />
    </Disc>
  );
}
