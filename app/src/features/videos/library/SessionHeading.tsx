import type { Session } from '@cricket/core/contracts/session';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../ui/format';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useToday } from '../../../ui/useToday';
import { getSessionTitle } from '../../sessions/sessionText';

interface SessionHeadingProps {
  session: Session;
  /** Follows the date. */
  detail: string;
  /** Shown beside the text, or under large text. */
  children?: ReactNode;
}

export function SessionHeading({ session, detail, children }: SessionHeadingProps): ReactNode {
  const today = useToday();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap={SPACING.sm} style={styles.heading}>
      <Column flex={1} align="flex-start">
        <Text variant="rowTitle" role="heading" numberOfLines={2}>
          {getSessionTitle(session)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDay(session.localDate, today)} · {detail}
        </Text>
        {hasLargeText && children}
      </Column>
      {!hasLargeText && children}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: 60, paddingVertical: 6 } });
