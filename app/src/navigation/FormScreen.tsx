import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { getErrorMessage } from '../ui/getErrorMessage';
import { StackHeader } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { SPACING } from '../ui/theme';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitTitle: string;
  isDirty: boolean;
  saving: Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;
  onSubmit: () => void;
  children: ReactNode;
}

/** Closes once the form is saved, and asks before it closes with unsaved input. */
export function FormScreen({
  title,
  subtitle,
  submitTitle,
  isDirty,
  saving,
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} isModal />}
      footer={
        <>
          <ErrorText
            message={getErrorMessage(saving.error, 'This couldn’t be saved. Try again.')}
          />
          <Button title={submitTitle} isBusy={saving.isPending} onPress={onSubmit} />
        </>
      }
    >
      <Column gap={SPACING.md} style={{ paddingTop: SPACING.sm }}>
        {children}
      </Column>
      <DiscardGuard
        isEnabled={isDirty && !saving.isSuccess}
        title="Discard your changes?"
        message="They haven’t been saved."
      />
    </Screen>
  );
}
