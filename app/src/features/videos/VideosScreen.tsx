import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { GUTTER, SPACING } from '../../ui/theme';
import { OtherPhoneVideosRow } from '../sharing/OtherPhoneVideosRow';
import { ClipList } from './library/ClipList';
import { observeVideoLibrary, type VideoLibrary } from './library/observeVideoLibrary';
import { RecordingList } from './library/RecordingList';
import { CompareButton, SelectionToggle } from './library/SelectionControls';
import { useClipSelection } from './library/useClipSelection';

const PAGE_VIDEO_COUNT = 10;
const VIEW_OPTIONS = [
  { value: 'clips', title: 'Clips' },
  { value: 'recordings', title: 'Full recordings' },
] as const;

export function VideosScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [videoCount, setVideoCount] = useState(PAGE_VIDEO_COUNT);
  const query = useDatabaseQuery(observeVideoLibrary, videoCount);

  if (query.data?.sessions.length)
    return (
      <LibraryScreen
        library={query.data}
        onLoadNextPage={() => setVideoCount(videoCount + PAGE_VIDEO_COUNT)}
      />
    );
  return (
    <Screen header={<TabHeader title="Videos" />}>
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

interface LibraryScreenProps {
  library: VideoLibrary;
  onLoadNextPage: () => void;
}

function LibraryScreen({ library, onLoadNextPage }: LibraryScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('clips');
  const allClips = library.sessions.flatMap(({ clips }) => clips);
  const clipSelection = useClipSelection(allClips);
  const { selection, cancelSelection, toggleShot } = clipSelection;
  const canCompare = view === 'clips' && allClips.length >= 2;

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title="Videos">
          {(selection || canCompare) && <SelectionToggle {...clipSelection} />}
        </TabHeader>
      }
      footer={selection && <CompareButton selection={selection} />}
    >
      <Column style={styles.viewControl}>
        <SegmentedControl
          label="Show"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => {
            setView(value);
            cancelSelection();
          }}
        />
      </Column>
      {view === 'clips' ? (
        <ClipList
          library={library}
          selection={selection}
          onPressClip={selection ? toggleShot : (shot) => navigation.navigate('VideoPlayer', shot)}
          onLoadNextPage={onLoadNextPage}
        />
      ) : (
        <RecordingList library={library} onLoadNextPage={onLoadNextPage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
