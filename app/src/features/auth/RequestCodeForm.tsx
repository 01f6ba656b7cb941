import { requestResetCodeSchema } from '@cricket/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../lifecycle/Device';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useCanShowIllustration } from '../../ui/useCanShowIllustration';
import { EMAIL_FIELD_PROPS } from './fieldOptions';
import { FormIntro } from './FormIntro';

interface RequestCodeFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

export function RequestCodeForm({ initialEmail, onRequested }: RequestCodeFormProps): ReactNode {
  const { auth } = useDevice();
  const canShowIllustration = useCanShowIllustration();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestResetCodeSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => auth.requestResetCode(email),
    onSuccess: (_, email) => onRequested(email),
  });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <Column gap={SPACING.lg} style={{ flexGrow: 1 }}>
      {canShowIllustration && <StumpsIllustration />}
      <FormIntro title="Not out yet">
        Enter your account’s e-mail and we’ll send you a code to set a new password.
      </FormIntro>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorText message={getErrorMessage(codeRequest.error)} />
      <Button title="Send code" icon={Mail} isBusy={codeRequest.isPending} onPress={submitForm} />
    </Column>
  );
}
