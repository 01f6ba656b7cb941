import { sumBy } from '@cricket/core/math/sumBy';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { sharesTable } from '../../database/shares';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useCoach } from '../coaching/coachQueries';
import { getPlayerQueryKey } from '../coaching/playerQueries';
import { useUser } from '../profile/useUser';
import { formatByteCount } from '../videos/videoText';
import { fetchSharedVideos } from './viewing/sharedVideoQueries';
import { useMediaApi } from './useMediaApi';

/** Opens the user's own shared videos. Renders nothing unless another phone has shared one. */
export function OtherPhoneVideosRow(): ReactNode {
  const navigation = useStackNavigation();
  const database = useDatabase();
  const api = useMediaApi();
  const { id: playerId } = useUser();
  const coach = useCoach();
  const isFocused = useIsFocused();
  const { data: videos = [] } = useQuery({
    queryKey: getPlayerQueryKey(playerId, 'otherPhoneVideos', coach?.linkId),
    enabled: isFocused && Boolean(coach),
    async queryFn() {
      const ownIds = new Set((await sharesTable.getRows(database)).map(({ id }) => id));
      return (await fetchSharedVideos(api, playerId)).filter(({ id }) => !ownIds.has(id));
    },
  });
  if (videos.length === 0) return null;

  const size = formatByteCount(sumBy(videos, ({ byteCount }) => byteCount));
  return (
    <ListRow
      icon={Cloud}
      title="Shared from another phone"
      subtitle={`${formatCount(videos.length, 'recording')} · ${size}`}
      onPress={() => navigation.navigate('SharedVideos', { playerId })}
    />
  );
}
