import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { getErrorMessage } from './getErrorMessage';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  /** Shows the confirm button as primary instead of destructive. */
  isReversible?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  isReversible,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const confirmation = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <ErrorText message={getErrorMessage(confirmation.error)} />
      <Button
        variant={isReversible ? 'primary' : 'destructive'}
        title={confirmTitle}
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button variant="quiet" title="Cancel" onPress={onClose} />
    </Sheet>
  );
}
