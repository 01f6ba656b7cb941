import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/theme';
import { useCurrentTime } from '../../ui/useCurrentTime';

/** A new code invalidates the previous one, so that one gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onRequested: () => void;
}

/** Mount it when the first code has been requested. */
export function ResendCodeButton({ email, onRequested }: ResendCodeButtonProps): ReactNode {
  const { auth } = useDevice();
  const time = useCurrentTime(1000);
  const [requestedAt, setRequestedAt] = useState(time);
  const codeRequest = useMutation({
    mutationFn: () => auth.requestResetCode(email),
    onSuccess() {
      setRequestedAt(time);
      onRequested();
    },
  });

  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((time - requestedAt) / 1000);
  if (remainingSeconds > 0) {
    return (
      <Column justify="center" style={{ minHeight: MIN_TARGET_SIZE }}>
        <Text color="textSecondary" align="center" style={{ fontVariant: ['tabular-nums'] }}>
          You can ask for another code in {remainingSeconds} s
        </Text>
      </Column>
    );
  }
  return (
    <>
      <Button
        variant="link"
        title="Send a new code"
        isBusy={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
      <ErrorText message={getErrorMessage(codeRequest.error)} />
    </>
  );
}
