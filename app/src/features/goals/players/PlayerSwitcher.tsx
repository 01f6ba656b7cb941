import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { GUTTER, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { usePlayerNames } from '../../coaching/usePlayerNames';
import { useUser } from '../../profile/useUser';
import { PlayerOption } from './PlayerOption';
import { PlayerSheet } from './PlayerSheet';
import { SquadAvatar } from './SquadAvatar';

interface PlayerSwitcherProps {
  /** Null selects the whole squad. */
  playerId: string | null;
  onChange: (playerId: string | null) => void;
}

export function PlayerSwitcher({ playerId, onChange }: PlayerSwitcherProps): ReactNode {
  const user = useUser();
  const playerNames = usePlayerNames();
  const [isOpen, setIsOpen] = useState(false);

  function getName(id: string | null): string {
    return id === null ? 'All players' : (playerNames.get(id) ?? user.displayName);
  }

  function renderAvatar(id: string | null, size?: number): ReactElement {
    return id === null ? <SquadAvatar size={size} /> : <Avatar name={getName(id)} size={size} />;
  }

  function renderOption(id: string | null, subtitle?: string): ReactElement {
    return (
      <PlayerOption
        role="radio"
        title={getName(id)}
        subtitle={subtitle}
        leading={renderAvatar(id)}
        isChecked={id === playerId}
        onPress={() => {
          setIsOpen(false);
          onChange(id);
        }}
      />
    );
  }

  return (
    <>
      <Touchable
        label={`Showing ${getName(playerId)}`}
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      >
        {renderAvatar(playerId, 32)}
        <Text variant="rowTitle" numberOfLines={1}>
          {getName(playerId)}
        </Text>
        <Icon source={ChevronDown} size={20} />
      </Touchable>
      {isOpen && (
        <PlayerSheet
          title="Show goals for"
          header={
            <>
              {renderOption(null)}
              {renderOption(user.id, 'Your own batting')}
            </>
          }
          renderPlayer={({ id }) => renderOption(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
});
