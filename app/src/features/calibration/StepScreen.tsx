import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const STEP_COUNT = 2;

interface StepScreenProps {
  stepNumber: number;
  title: string;
  instruction: string;
  footer: ReactNode;
  onSkip: () => void;
  children: ReactNode;
}

export function StepScreen({
  stepNumber,
  title,
  instruction,
  footer,
  onSkip,
  children,
}: StepScreenProps): ReactNode {
  return (
    <Screen
      header={
        <StackHeader title="Calibrate" subtitle={`Step ${stepNumber} of ${STEP_COUNT}`}>
          <Button variant="quiet" title="Skip" onPress={onSkip} />
        </StackHeader>
      }
      footer={footer}
    >
      <Column gap={SPACING.xs} style={{ paddingVertical: SPACING.md }}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{instruction}</Text>
      </Column>
      {children}
    </Screen>
  );
}
