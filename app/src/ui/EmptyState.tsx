import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Disc } from './Disc';
import { Icon, type IconSource } from './Icon';
import { Column } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { SPACING, type ColorName } from './theme';
import { useCanShowIllustration } from './useCanShowIllustration';

/** Wraps a long title into two lines of similar length. */
const MAX_TITLE_WIDTH = 250;

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: IconSource;
  iconColor?: ColorName;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
  /** Shown under the action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  iconColor = 'accent',
  illustration,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const canShowIllustration = useCanShowIllustration();
  const maxTitleWidth = MAX_TITLE_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return (
    <Column justify="center" gap={SPACING.lg} style={styles.container}>
      {canShowIllustration && illustration}
      {canShowIllustration && icon && (
        <Disc size={120} color="surface" style={styles.iconDisc}>
          <Disc size={92}>
            <Icon source={icon} size={40} color={iconColor} />
          </Disc>
        </Disc>
      )}
      <Column gap={SPACING.sm} style={styles.text}>
        <Text
          variant="headline"
          role="heading"
          align="center"
          style={{ alignSelf: 'center', maxWidth: maxTitleWidth }}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  iconDisc: { alignSelf: 'center' },
  text: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
