import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { NewPasswordForm } from './NewPasswordForm';
import { RequestCodeForm } from './RequestCodeForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const [email, setEmail] = useState(route.params.email);
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  function showNewPasswordForm(requestedEmail: string): void {
    setEmail(requestedEmail);
    setIsCodeRequested(true);
  }

  return (
    <Screen header={<StackHeader title="Reset password" />}>
      {isCodeRequested ? (
        <NewPasswordForm email={email} onChangeEmail={() => setIsCodeRequested(false)} />
      ) : (
        <RequestCodeForm initialEmail={email} onRequested={showNewPasswordForm} />
      )}
    </Screen>
  );
}
