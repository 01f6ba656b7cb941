import { signUpSchema, type SignUpInput } from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../lifecycle/Device';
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
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const signUp = useMutation({ mutationFn: (input: SignUpInput) => auth.signUp(input) });

  return (
    <Screen
      header={<StackHeader title="Create an account" />}
      footer={
        <>
          <ErrorText message={getErrorMessage(signUp.error)} />
          <Button
            title="Create account"
            isBusy={signUp.isPending}
            onPress={handleSubmit((input) => signUp.mutate(input))}
          />
        </>
      }
    >
      <Column gap={SPACING.lg}>
        <FormIntro title="Take guard">One account keeps every shot you play.</FormIntro>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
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
          enterKeyHint="done"
        />
        <Column gap={SPACING.xs}>
          <FormSegmentedControl
            control={control}
            name="role"
            label="I am a"
            options={ROLE_OPTIONS}
          />
          <Text variant="caption" color="textSecondary">
            A coach guides players, and can record their own batting too.
          </Text>
        </Column>
        <FormSegmentedControl
          control={control}
          name="battingHand"
          label="Batting hand"
          options={BATTING_HAND_OPTIONS}
        />
      </Column>
    </Screen>
  );
}
