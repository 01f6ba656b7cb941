import type { ReactNode } from 'react';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function FormIntro({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={SPACING.xs} style={{ paddingTop: SPACING.sm }}>
      <Text variant="title" color="accent" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}
