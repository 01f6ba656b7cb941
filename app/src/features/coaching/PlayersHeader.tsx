import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TabHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { GUTTER, SPACING } from '../../ui/theme';
import { usePlayers } from './playerQueries';

interface PlayersHeaderProps {
  /** Null closes the search field. */
  searchText: string | null;
  onSearch: (searchText: string | null) => void;
  onInvite: () => void;
}

export function PlayersHeader({ searchText, onSearch, onInvite }: PlayersHeaderProps): ReactNode {
  const { isOnline } = useStore(useServices().network);
  const { isError } = usePlayers();
  const isSearching = searchText !== null;
  return (
    <>
      <TabHeader title="Players">
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search players'}
          onPress={() => onSearch(isSearching ? null : '')}
        />
        <Button
          isCompact
          variant="secondary"
          title="Invite"
          label="Invite a player"
          icon={UserPlus}
          onPress={onInvite}
        />
      </TabHeader>
      <Column gap={SPACING.sm} style={styles.below}>
        {isSearching && (
          <TextField
            isLabelHidden
            label="Player’s name"
            placeholder="Search by name"
            value={searchText}
            onChangeText={onSearch}
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
          />
        )}
        {(!isOnline || isError) && (
          <Banner
            icon={WifiOff}
            title="Coach view unavailable offline"
            message="This list may be out of date."
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  below: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
});
