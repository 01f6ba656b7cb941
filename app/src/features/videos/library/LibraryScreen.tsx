import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column } from '../../../ui/Stack';
import { GUTTER, SPACING } from '../../../ui/theme';
import type { LibraryView } from './libraryItems';
import { LibraryList, type LibrarySource } from './LibraryList';
import { CompareButton, SelectionToggle } from './SelectionControls';
import { useClipSelection } from './useClipSelection';

const VIEW_OPTIONS: { value: LibraryView; title: string }[] = [
  { value: 'clips', title: 'Clips' },
  { value: 'recordings', title: 'Full recordings' },
];

interface LibraryScreenProps extends LibrarySource {
  initialView: LibraryView;
  renderHeader: (action: ReactNode) => ReactNode;
}

/** The clips and recordings of this phone, or those that a player has shared. */
export function LibraryScreen({
  initialView,
  renderHeader,
  ...source
}: LibraryScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const [view, setView] = useState(initialView);
  const allClips = source.sessions.flatMap(({ clips }) => clips);
  const clipSelection = useClipSelection(allClips);
  const { selection, cancelSelection, toggleShot } = clipSelection;
  const canCompare = view === 'clips' && allClips.length >= 2;

  return (
    <Screen
      isScrollable={false}
      header={renderHeader((selection || canCompare) && <SelectionToggle {...clipSelection} />)}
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
      <LibraryList
        {...source}
        view={view}
        selection={selection}
        onPressClip={selection ? toggleShot : (shot) => navigation.navigate('VideoPlayer', shot)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
