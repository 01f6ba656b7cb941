import { signInSchema, type SignInInput } from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../lifecycle/Device';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EMAIL_FIELD_PROPS, NEXT_FIELD_PROPS } from './fieldOptions';
import { SignInHero } from './SignInHero';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { auth } = useDevice();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({ mutationFn: (input: SignInInput) => auth.signIn(input) });
  const submitForm = handleSubmit((input) => signIn.mutate(input));

  return (
    <Screen>
      <SignInHero />
      <Column gap={SPACING.md}>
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
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorText message={getErrorMessage(signIn.error)} />
        <Button
          title="Sign in"
          isBusy={signIn.isPending}
          onPress={submitForm}
          style={{ marginTop: SPACING.sm }}
        />
      </Column>
      <Touchable label="Create an account" onPress={() => navigation.navigate('SignUp')}>
        <Text color="textSecondary" align="center">
          New here?{' '}
          <Text variant="bodyStrong" color="accent">
            Create an account
          </Text>
        </Text>
      </Touchable>
    </Screen>
  );
}
