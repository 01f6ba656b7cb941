import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useStackNavigation, type ScreenProps, type StackRoutes } from '../../../navigation/routes';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/Header';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { getFirstName } from '../../coaching/coachingText';
import { usePlayers } from '../../coaching/playerQueries';
import { UnlinkedPlayerScreen } from '../../coaching/UnlinkedPlayerScreen';
import { useUser } from '../../profile/useUser';
import { CompareButton, SelectionToggle } from '../../videos/library/SelectionControls';
import { useClipSelection } from '../../videos/library/useClipSelection';
import { NotUploadedScreen } from './NotUploadedScreen';
import { SharedVideoList } from './SharedVideoList';
import { useSharedLibrary } from './useSharedLibrary';

export function SharedVideosScreen({ route: { params } }: ScreenProps<'SharedVideos'>): ReactNode {
  const { id: userId } = useUser();
  const playersQuery = usePlayers();
  if (params.playerId === userId)
    return (
      <SharedLibraryScreen
        params={params}
        subtitle="Shared with your coach"
        emptyMessage="Your coach can’t watch any of your recordings. Share one from the Videos tab."
      />
    );

  const player = playersQuery.data?.find(({ id }) => id === params.playerId);
  if (!player) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  return (
    <SharedLibraryScreen
      params={params}
      subtitle={`Shared by ${player.displayName}`}
      emptyMessage={`Ask ${getFirstName(player.displayName)} to share a recording from the Videos tab. Its clips appear here.`}
    />
  );
}

interface SharedLibraryScreenProps {
  params: StackRoutes['SharedVideos'];
  subtitle: string;
  emptyMessage: string;
}

function SharedLibraryScreen({
  params,
  subtitle,
  emptyMessage,
}: SharedLibraryScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const query = useSharedLibrary(params);
  const clips = query.data?.flatMap((footage) => footage.clips) ?? [];
  const clipSelection = useClipSelection(clips);
  const { selection, toggleShot } = clipSelection;

  if (params.sessionId && query.data?.length === 0) return <NotUploadedScreen />;

  const header = (
    <StackHeader title="Videos" subtitle={subtitle}>
      {(selection || clips.length >= 2) && (
        <Column style={{ paddingRight: SPACING.xs }}>
          <SelectionToggle {...clipSelection} />
        </Column>
      )}
    </StackHeader>
  );

  if (!query.data?.length)
    return (
      <Screen header={header}>
        <QueryView query={query}>
          {() => <EmptyState icon={Video} title="No videos shared" message={emptyMessage} />}
        </QueryView>
      </Screen>
    );

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={selection && <CompareButton selection={selection} />}
    >
      <SharedVideoList
        library={query.data}
        selection={selection}
        onPressClip={selection ? toggleShot : (shot) => navigation.navigate('VideoPlayer', shot)}
        onLoadNextPage={
          query.hasNextPage ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined
        }
      />
    </Screen>
  );
}
