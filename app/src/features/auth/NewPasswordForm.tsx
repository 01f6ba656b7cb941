import { hasErrorCode } from '@cricket/core/contracts/ApiError';
import {
  RESET_CODE_LIFETIME_MINUTES,
  resetPasswordSchema,
  type ResetPasswordInput,
} from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useDevice } from '../../lifecycle/Device';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { NEW_PASSWORD_FIELD_PROPS } from './fieldOptions';
import { FormIntro } from './FormIntro';
import { ResendCodeButton } from './ResendCodeButton';
import { ResetCodeField } from './ResetCodeField';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactNode {
  const { auth } = useDevice();
  const { control, formState, handleSubmit, resetField, setError, setFocus } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const passwordReset = useMutation({
    mutationFn: (input: ResetPasswordInput) => auth.resetPassword(input),
    onError: (error) =>
      setError(hasErrorCode(error, 'forbidden') ? 'code' : 'root', {
        message: getErrorMessage(error),
      }),
  });
  const submitForm = handleSubmit((input) => passwordReset.mutate(input));

  return (
    <Column gap={SPACING.lg}>
      <FormIntro title="Check your e-mail">
        If <Text variant="bodyStrong">{email}</Text> has an account, a code is on its way. It works
        for {RESET_CODE_LIFETIME_MINUTES} minutes.
      </FormIntro>
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <ResetCodeField
            ref={field.ref}
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
            onComplete={() => setFocus('password')}
          />
        )}
      />
      <Column gap={SPACING.xs}>
        <FormTextField
          control={control}
          name="password"
          label="New password"
          {...NEW_PASSWORD_FIELD_PROPS}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <Text variant="caption" color="textSecondary">
          Your other phones will be signed out.
        </Text>
      </Column>
      <ErrorText message={formState.errors.root?.message} />
      <Column gap={SPACING.xs}>
        <Button title="Save and sign in" isBusy={passwordReset.isPending} onPress={submitForm} />
        <ResendCodeButton email={email} onRequested={() => resetField('code')} />
        <Button variant="quiet" title="Use another e-mail" onPress={onChangeEmail} />
      </Column>
      <DiscardGuard
        isEnabled={formState.isDirty}
        title="Discard this reset?"
        message="Your password hasn’t been changed, and you’ll need a new code."
      />
    </Column>
  );
}
