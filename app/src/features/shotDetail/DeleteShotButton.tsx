import type { Shot } from '@cricket/core/contracts/shot';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { deleteShot } from '../../database/shotWrites';
import { useDatabase } from '../../database/useDatabaseQuery';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { SPACING } from '../../ui/theme';

export function DeleteShotButton({
  shot,
  shotNumber,
}: {
  shot: Shot;
  shotNumber: number;
}): ReactNode {
  const database = useDatabase();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        title="Delete shot"
        isCompact
        onPress={() => setIsConfirming(true)}
        style={{ marginTop: SPACING.lg }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete shot ${shotNumber}?`}
          message="The session’s totals and averages will be worked out again without it. This can’t be undone."
          confirmTitle="Delete"
          onConfirm={() => deleteShot(database, shot).then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
