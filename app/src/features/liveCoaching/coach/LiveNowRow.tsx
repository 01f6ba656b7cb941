import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { Avatar } from '../../../ui/Avatar';
import { ListRow } from '../../../ui/ListRow';
import { LiveBadge } from '../../../ui/LiveBadge';
import { useUser } from '../../profile/useUser';
import { toSessionTarget, type LivePlayer } from '../liveQueries';
import { describeProgress } from './describeProgress';

export function LiveNowRow(props: LivePlayer): ReactNode {
  const { displayName, session } = props;
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  return (
    <ListRow
      title={displayName}
      subtitle={describeProgress(props, speedUnit)}
      label={`Watch ${displayName} live`}
      leading={<Avatar name={displayName} />}
      trailing={<LiveBadge text="Live now" />}
      onPress={() => navigation.navigate('WatchLive', toSessionTarget(session))}
    />
  );
}
