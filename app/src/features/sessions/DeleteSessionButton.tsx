import type { Session } from '@cricket/core/contracts/session';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { deleteSession } from '../../database/sessionWrites';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { getSessionTitle } from './sessionText';

export function DeleteSessionButton({ session }: { session: Session }): ReactNode {
  const database = useDatabase();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteSession(database, session.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete session" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this session?"
          message={`“${getSessionTitle(session)}” will be deleted everywhere, with its ${formatCount(session.summary.shotCount, 'shot')} and any videos and messages. This can’t be undone.`}
          confirmTitle="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
