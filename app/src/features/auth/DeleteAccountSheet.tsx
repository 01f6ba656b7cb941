import { deleteAccountSchema } from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../lifecycle/Device';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useUser } from '../profile/useUser';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { auth } = useDevice();
  const { email } = useUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });
  const deletion = useMutation({ mutationFn: (password: string) => auth.deleteAccount(password) });

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="textSecondary">
        Every session, shot, video, goal and message of <Text variant="bodyStrong">{email}</Text>{' '}
        will be removed from your phones and our server. This can’t be undone.
      </Text>
      <FormTextField
        control={control}
        name="password"
        label="Password"
        placeholder="Enter it to confirm"
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
      />
      <ErrorText message={getErrorMessage(deletion.error)} />
      <Button
        variant="destructive"
        title="Delete for good"
        isBusy={deletion.isPending}
        onPress={handleSubmit(({ password }) => deletion.mutate(password))}
      />
      <Button variant="quiet" title="Cancel" isDisabled={deletion.isPending} onPress={onClose} />
    </Sheet>
  );
}
