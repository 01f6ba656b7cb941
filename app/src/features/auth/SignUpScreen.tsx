import { hasErrorCode } from '@cricket/core/contracts/ApiError';
import { signUpSchema, type SignUpInput } from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../lifecycle/Device';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormSegmentedControl } from '../../ui/FormSegmentedControl';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import {
  BATTING_HAND_OPTIONS,
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_FIELD_PROPS,
  ROLE_OPTIONS,
} from './fieldOptions';
import { FormIntro } from './FormIntro';

const DEFAULT_VALUES: SignUpInput = {
  displayName: '',
  email: '',
  password: '',
  role: 'player',
  battingHand: 'right',
};

export function SignUpScreen(): ReactNode {
  const { auth } = useDevice();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const signUp = useMutation({
    mutationFn: (input: SignUpInput) => auth.signUp(input),
    onError: (error) =>
      setError(
        hasErrorCode(error, 'conflict') ? 'email' : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      ),
  });
  const submitForm = handleSubmit((input) => signUp.mutate(input));

  return (
    <Screen
      header={<StackHeader title="Create an account" />}
      footer={
        <>
          <ErrorText message={formState.errors.root?.message} />
          <Button title="Create account" isBusy={signUp.isPending} onPress={submitForm} />
        </>
      }
    >
      <Column gap={SPACING.lg}>
        <FormIntro title="Take guard">One account keeps every shot you play.</FormIntro>
        {/* Fields with a default come first: below the keyboard, they would be submitted unseen. */}
        <Column gap={SPACING.xs}>
          <FormSegmentedControl
            control={control}
            name="role"
            label="I am a"
            options={ROLE_OPTIONS}
          />
          <Text variant="caption" color="textSecondary">
            Coaches can bat too. You can’t change this later.
          </Text>
        </Column>
        <FormSegmentedControl
          control={control}
          name="battingHand"
          label="Batting hand"
          options={BATTING_HAND_OPTIONS}
        />
        <FormTextField
          control={control}
          name="displayName"
          {...NAME_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          {...NEW_PASSWORD_FIELD_PROPS}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
      </Column>
      <DiscardGuard
        isEnabled={formState.isDirty}
        title="Discard your details?"
        message="Your account hasn’t been created yet."
      />
    </Screen>
  );
}
