import type { ReactNode } from 'react';
import { Row } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps): ReactNode {
  return (
    <Row
      justify="space-between"
      isWrapping
      style={{ columnGap: SPACING.sm, paddingTop: 20, paddingBottom: SPACING.sm }}
    >
      <Text variant="overline" color="textSecondary" role="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}
