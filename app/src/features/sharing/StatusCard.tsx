import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';
import { Icon, type IconSource } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme, type ColorName } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';

export interface StatusCardProps {
  icon: IconSource;
  color: ColorName;
  title: string;
  detail: string;
  percent?: number;
  action?: Pick<ButtonProps, 'title' | 'label' | 'onPress'>;
  /** Shown after the action. */
  children?: ReactNode;
}

export function StatusCard(props: StatusCardProps): ReactNode {
  const { icon, color, title, detail, percent, action, children } = props;
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Row style={[styles.card, { backgroundColor: colors.surface }]}>
      <Icon source={icon} size={22} color={color} />
      <Column flex={1} style={styles.text}>
        <Text variant="bodyStrong" aria-live="polite">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
        {percent !== undefined && (
          <View style={styles.progress}>
            <ProgressBar fraction={percent / 100} />
          </View>
        )}
        {action && hasLargeText && (
          <Button variant="link" {...action} style={styles.stackedAction} />
        )}
      </Column>
      {action && !hasLargeText && <Button variant="link" {...action} style={styles.action} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADII.control },
  text: { paddingLeft: SPACING.md, paddingVertical: 10 },
  action: { maxWidth: '40%', paddingHorizontal: SPACING.sm },
  stackedAction: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  progress: { paddingTop: 6 },
});
