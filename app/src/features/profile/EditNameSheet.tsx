import { profileSchema, type Profile } from '@cricket/core/contracts/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../database/useDatabaseQuery';
import { updateProfile } from '../../database/users';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Sheet } from '../../ui/Sheet';
import { useUser } from './useUser';

const nameSchema = profileSchema.pick({ displayName: true });

export function EditNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const { displayName } = useUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName },
  });
  const update = useMutation({
    mutationFn: (changes: Partial<Profile>) => updateProfile(database, changes),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((changes) => update.mutate(changes));
  return (
    <Sheet title="Your name" onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorText message={getErrorMessage(update.error)} />
      <Button title="Save" isBusy={update.isPending} onPress={submitForm} />
    </Sheet>
  );
}
