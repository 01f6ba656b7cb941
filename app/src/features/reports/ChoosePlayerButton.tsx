import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { PlayerOption } from '../goals/players/PlayerOption';
import { PlayerSheet } from '../goals/players/PlayerSheet';

interface ChoosePlayerButtonProps {
  playerId: string;
  onChange: (playerId: string) => void;
}

export function ChoosePlayerButton({ playerId, onChange }: ChoosePlayerButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Users} label="Choose player" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PlayerSheet
          title="Show report for"
          renderPlayer={({ id, displayName }) => (
            <PlayerOption
              role="radio"
              title={displayName}
              leading={<Avatar name={displayName} />}
              isChecked={id === playerId}
              onPress={() => {
                setIsOpen(false);
                onChange(id);
              }}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
