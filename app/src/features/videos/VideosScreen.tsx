import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { OtherPhoneVideosRow } from '../sharing/OtherPhoneVideosRow';
import { LibraryScreen } from './library/LibraryScreen';
import { observeVideoLibrary } from './library/observeVideoLibrary';

const PAGE_VIDEO_COUNT = 10;

function renderHeader(action?: ReactNode): ReactNode {
  return <TabHeader title="Videos">{action}</TabHeader>;
}

export function VideosScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [videoCount, setVideoCount] = useState(PAGE_VIDEO_COUNT);
  const query = useDatabaseQuery(observeVideoLibrary, videoCount);
  const loadNextPage = (): void => setVideoCount(videoCount + PAGE_VIDEO_COUNT);

  if (query.data?.sessions.length)
    return (
      <LibraryScreen
        sessions={query.data.sessions}
        initialView="clips"
        renderHeader={renderHeader}
        onLoadNextPage={query.data.hasNextPage ? loadNextPage : undefined}
      />
    );
  return (
    <Screen header={renderHeader()}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Video}
            title="No videos yet"
            message="Switch on “Record video” when you start a session. Every shot is cut into a clip that you can slow down and compare."
            action={{
              title: 'Go to Sessions',
              onPress: () => navigation.navigate('Home', { screen: 'Sessions' }),
            }}
          />
        )}
      </QueryView>
      <OtherPhoneVideosRow />
    </Screen>
  );
}
