import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import type { ScreenProps, StackRoutes } from '../../../navigation/routes';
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
import type { LibraryView } from '../../videos/library/libraryItems';
import { LibraryScreen } from '../../videos/library/LibraryScreen';
import { NotUploadedScreen } from './NotUploadedScreen';
import { useSharedLibrary } from './useSharedLibrary';

export function SharedVideosScreen({ route: { params } }: ScreenProps<'SharedVideos'>): ReactNode {
  const { id: userId } = useUser();
  const playersQuery = usePlayers();
  if (params.playerId === userId)
    return (
      <SharedLibraryScreen
        params={params}
        initialView="recordings"
        subtitle="Shared with your coach"
        emptyMessage="Your coach can’t watch any of your recordings. Share one from the Videos tab."
      />
    );

  const player = playersQuery.data?.find(({ id }) => id === params.playerId);
  if (!player) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  return (
    <SharedLibraryScreen
      params={params}
      initialView="clips"
      subtitle={`Shared by ${player.displayName}`}
      emptyMessage={`Ask ${getFirstName(player.displayName)} to share a recording from the Videos tab. Its clips appear here.`}
    />
  );
}

interface SharedLibraryScreenProps {
  params: StackRoutes['SharedVideos'];
  initialView: LibraryView;
  subtitle: string;
  emptyMessage: string;
}

function SharedLibraryScreen({
  params,
  initialView,
  subtitle,
  emptyMessage,
}: SharedLibraryScreenProps): ReactNode {
  const query = useSharedLibrary(params);
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const renderHeader = (action?: ReactNode): ReactNode => (
    <StackHeader title="Videos" subtitle={subtitle}>
      <Column style={{ paddingRight: SPACING.xs }}>{action}</Column>
    </StackHeader>
  );

  if (query.data?.length)
    return (
      <LibraryScreen
        sessions={query.data}
        playerId={params.playerId}
        initialView={initialView}
        renderHeader={renderHeader}
        onLoadNextPage={query.hasNextPage ? loadNextPage : undefined}
      />
    );
  if (query.data && params.sessionId) return <NotUploadedScreen />;
  return (
    <Screen header={renderHeader()}>
      <QueryView query={query}>
        {() => <EmptyState icon={Video} title="No videos shared" message={emptyMessage} />}
      </QueryView>
    </Screen>
  );
}
