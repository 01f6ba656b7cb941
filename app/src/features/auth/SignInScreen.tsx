import { signInSchema, type SignInInput } from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useDevice } from '../../lifecycle/Device';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AccountErasure } from './AccountErasure';
import { EMAIL_FIELD_PROPS, NEXT_FIELD_PROPS } from './fieldOptions';
import { SignInHero } from './SignInHero';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { auth } = useDevice();
  const signOutCause = useStore(auth.store, (state) => state.signOutCause);
  const wasTokenRefused = signOutCause?.type === 'tokenRefused';
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: wasTokenRefused ? signOutCause.email : '', password: '' },
  });
  const signIn = useMutation({ mutationFn: (input: SignInInput) => auth.signIn(input) });
  const submitForm = handleSubmit((input) => signIn.mutate(input));

  return (
    <Screen>
      {/* A notice takes the slogan's space, so that the form still fits a small display. */}
      <SignInHero hasSlogan={signOutCause === null} />
      <Column gap={SPACING.md}>
        {wasTokenRefused && (
          <Notice
            icon={LogOut}
            title="You’ve been signed out"
            message="Your password changed or your sign-in expired. Your sessions are safe on this phone."
          />
        )}
        <AccountErasure />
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
      </Column>
      <Touchable
        label="Forgot password?"
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        style={{ alignSelf: 'flex-end' }}
      >
        <Text variant="bodyStrong" color="textSecondary">
          Forgot password?
        </Text>
      </Touchable>
      <Button title="Sign in" isBusy={signIn.isPending} onPress={submitForm} />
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
