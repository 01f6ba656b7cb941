import type { Player } from '@cricket/core/contracts/coaching';
import { useQueryClient } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { getFirstName } from './coachingText';
import { PLAYERS_QUERY_KEY } from './playerQueries';
import { useCoachingApi } from './useCoachingApi';

export function UnlinkPlayerButton({ player }: { player: Player }): ReactNode {
  const api = useCoachingApi();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const firstName = getFirstName(player.displayName);

  async function unlinkPlayer(): Promise<void> {
    await api.revokeLink({ params: { linkId: player.linkId } });
    navigation.popToTop();
    await queryClient.invalidateQueries({ queryKey: PLAYERS_QUERY_KEY });
  }

  return (
    <>
      <IconButton icon={Unlink} label="Unlink player" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Unlink ${firstName}?`}
          message={`You stop seeing ${firstName}’s sessions, videos and chats straight away. Linking again takes a new code.`}
          confirmTitle="Unlink now"
          onConfirm={unlinkPlayer}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
