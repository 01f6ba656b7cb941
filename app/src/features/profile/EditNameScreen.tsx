import { profileSchema, type Profile } from '@cricket/core/contracts/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDatabase } from '../../database/useDatabaseQuery';
import { updateProfile } from '../../database/users';
import { FormScreen } from '../../navigation/FormScreen';
import { Avatar } from '../../ui/Avatar';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { NAME_FIELD_PROPS } from '../auth/fieldOptions';
import { useUser } from './useUser';

const nameSchema = profileSchema.pick({ displayName: true });

export function EditNameScreen(): ReactNode {
  const database = useDatabase();
  const { displayName, role } = useUser();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName },
  });
  const typedName = useWatch({ control, name: 'displayName' });
  const saving = useMutation({
    mutationFn: (changes: Partial<Profile>) => updateProfile(database, changes),
  });
  const submitForm = handleSubmit((changes) => saving.mutate(changes));

  return (
    <FormScreen
      title="Your name"
      subtitle={role === 'coach' ? 'Shown to your players' : 'Shown to your coach'}
      submitTitle="Save"
      isDirty={formState.isDirty}
      saving={saving}
      onSubmit={submitForm}
    >
      <Column align="center" style={{ paddingTop: SPACING.lg }}>
        <Avatar name={typedName.trim() || displayName} size={96} />
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        {...NAME_FIELD_PROPS}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
