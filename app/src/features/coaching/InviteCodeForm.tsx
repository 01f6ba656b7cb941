import { inviteCodeFormSchema } from '@cricket/core/contracts/coaching';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { AcceptInviteSheet } from './AcceptInviteSheet';
import { useCoachingApi } from './useCoachingApi';

export function InviteCodeForm(): ReactNode {
  const api = useCoachingApi();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(inviteCodeFormSchema),
    defaultValues: { inviteCode: '' },
  });
  const preview = useMutation({
    mutationFn: (inviteCode: string) => api.previewInvite({ body: { inviteCode } }),
    onSuccess: () => Keyboard.dismiss(),
    onError: (error) => setError('inviteCode', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit(({ inviteCode }) => preview.mutate(inviteCode));

  return (
    <EmptyState
      icon={MessagesSquare}
      title="Bring your coach to every net"
      message="Enter the code your coach sent you. They can then watch you bat from anywhere and advise you between shots."
    >
      <FormTextField
        control={control}
        name="inviteCode"
        label="Invite code"
        placeholder="6 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button title="Find my coach" isBusy={preview.isPending} onPress={submitForm} />
      {preview.isSuccess && (
        <AcceptInviteSheet
          inviteCode={preview.variables}
          coachName={preview.data.coachName}
          onClose={preview.reset}
        />
      )}
    </EmptyState>
  );
}
