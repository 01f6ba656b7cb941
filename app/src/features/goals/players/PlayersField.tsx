import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { FieldButton } from '../../../ui/FieldButton';
import { usePlayerNames, usePlayersTitle } from '../../coaching/usePlayerNames';
import { PlayerOption } from './PlayerOption';
import { PlayerSheet } from './PlayerSheet';
import { SquadAvatar } from './SquadAvatar';

interface PlayersFieldProps {
  playerIds: string[];
  errorMessage?: string;
  /** Returns the line under a player's name. */
  describePlayer?: (playerId: string) => string | undefined;
  onChange: (playerIds: string[]) => void;
}

/** Picks one, several or all of the coach's players. */
export function PlayersField({
  playerIds,
  errorMessage,
  describePlayer,
  onChange,
}: PlayersFieldProps): ReactNode {
  const linkedIds = [...usePlayerNames().keys()];
  const chosenIds = new Set(playerIds);
  const checkedIds = linkedIds.filter((id) => chosenIds.has(id));
  const title = usePlayersTitle(checkedIds);
  const [isOpen, setIsOpen] = useState(false);
  const hasAllPlayers = checkedIds.length === linkedIds.length;
  const summary = `${hasAllPlayers && checkedIds.length > 1 ? 'All ' : ''}${title}`;

  function togglePlayer(toggledId: string): void {
    const otherIds = checkedIds.filter((id) => id !== toggledId);
    onChange(chosenIds.has(toggledId) ? otherIds : [...otherIds, toggledId]);
  }

  return (
    <>
      <FieldButton
        label="Players"
        value={checkedIds.length === 0 ? 'Choose players' : summary}
        icon={ChevronDown}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlayerSheet
          title={`Players · ${checkedIds.length} of ${linkedIds.length}`}
          header={
            <PlayerOption
              role="checkbox"
              title="All players"
              leading={<SquadAvatar />}
              isChecked={hasAllPlayers}
              onPress={() => onChange(hasAllPlayers ? [] : linkedIds)}
            />
          }
          renderPlayer={({ id, displayName }) => (
            <PlayerOption
              role="checkbox"
              title={displayName}
              subtitle={describePlayer?.(id)}
              leading={<Avatar name={displayName} />}
              isChecked={chosenIds.has(id)}
              onPress={() => togglePlayer(id)}
            />
          )}
          footer={<Button title="Done" onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
