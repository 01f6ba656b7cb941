import type { Player } from '@cricket/core/contracts/coaching';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../../ui/List';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { GUTTER, SPACING } from '../../../ui/theme';
import { usePlayers } from '../../coaching/playerQueries';
import { searchPlayers } from '../../coaching/searchPlayers';

interface PlayerSheetProps {
  title: string;
  /** Shown above the players, except during a search. */
  header?: ReactElement;
  footer?: ReactNode;
  renderPlayer: (player: Player) => ReactElement;
  onClose: () => void;
}

/** A searchable list of the coach's players. */
export function PlayerSheet({
  title,
  header,
  footer,
  renderPlayer,
  onClose,
}: PlayerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const players = searchPlayers(usePlayers().data ?? [], searchText);
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <View style={styles.bar}>
        <TextField
          isLabelHidden
          label="Search players"
          placeholder="Search players"
          autoCorrect={false}
          enterKeyHint="search"
          value={searchText}
          onChangeText={setSearchText}
        />
        {isSearching && players.length === 0 && (
          <Text color="textSecondary">No player has that name. Check the spelling.</Text>
        )}
      </View>
      <List
        data={players}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={isSearching ? null : header}
        renderItem={({ item }) => renderPlayer(item)}
      />
      {footer && <View style={styles.bar}>{footer}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, gap: SPACING.lg },
});
