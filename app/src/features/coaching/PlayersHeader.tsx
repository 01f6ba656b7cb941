import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TabHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { GUTTER, SPACING } from '../../ui/theme';
import { usePlayers } from './playerQueries';
import { StaleDataBanner } from './StaleDataBanner';
import { TabHeaderButton } from './TabHeaderButton';

interface PlayersHeaderProps {
  /** Null closes the search field. */
  searchText: string | null;
  onSearch: (searchText: string | null) => void;
  onInvite: () => void;
}

export function PlayersHeader({ searchText, onSearch, onInvite }: PlayersHeaderProps): ReactNode {
  const playersQuery = usePlayers();
  const isSearching = searchText !== null;
  return (
    <>
      <TabHeader title="Players">
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search players'}
          onPress={() => onSearch(isSearching ? null : '')}
        />
        <TabHeaderButton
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
        <StaleDataBanner query={playersQuery} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  below: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
});
