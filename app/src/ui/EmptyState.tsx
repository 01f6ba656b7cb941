import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';

/** Wraps a long title into two lines of similar length. */
const MAX_TITLE_WIDTH = 250;

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: IconSource;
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
  illustration,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Column justify="center" gap={SPACING.lg} style={styles.container}>
      {illustration}
      {icon && (
        <Column
          align="center"
          justify="center"
          style={[
            styles.iconDisc,
            { backgroundColor: colors.surfaceRaised, borderColor: colors.surface },
          ]}
        >
          <Icon source={icon} size={40} color="accent" />
        </Column>
      )}
      <Column gap={SPACING.sm} style={styles.text}>
        <Text
          variant="headline"
          role="heading"
          align="center"
          style={{ alignSelf: 'center', maxWidth: MAX_TITLE_WIDTH * fontScale }}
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
  iconDisc: {
    alignSelf: 'center',
    width: 120,
    height: 120,
    borderWidth: 14,
    borderRadius: RADII.full,
  },
  text: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
