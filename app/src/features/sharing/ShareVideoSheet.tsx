import type { Coach } from '@cricket/core/contracts/coaching';
import type { ReactNode } from 'react';
import type { Video } from '../../database/videoTables';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ShareForm } from './ShareForm';

interface ShareVideoSheetProps {
  video: Video;
  coach: Coach | null;
  onClose: () => void;
}

export function ShareVideoSheet({ video, coach, onClose }: ShareVideoSheetProps): ReactNode {
  return (
    <Sheet title="Share with your coach" onClose={onClose}>
      {coach ? (
        <ShareForm video={video} coach={coach} onClose={onClose} />
      ) : (
        <NoCoachNotice onClose={onClose} />
      )}
    </Sheet>
  );
}

function NoCoachNotice({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useStackNavigation();

  function openCoachScreen(): void {
    onClose();
    navigation.navigate('OwnCoach');
  }

  return (
    <>
      <Text color="textSecondary">
        You haven’t linked a coach yet. Ask yours for an invite code, then come back to share this
        recording.
      </Text>
      <Button title="Enter an invite code" onPress={openCoachScreen} />
    </>
  );
}
