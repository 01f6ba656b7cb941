import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

/** Smaller than `EmptyState`, so that the schedule under it stays in view. */
export function NoGoalsCard({
  message,
  playerIds,
}: {
  message: string;
  playerIds: string[];
}): ReactNode {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  return (
    <Column gap={SPACING.lg} style={[styles.card, { backgroundColor: colors.surface }]}>
      <Column align="center" gap={SPACING.sm}>
        <Icon source={Target} size={40} color="accent" />
        <Text variant="headline" role="heading" align="center">
          No active goals
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Button
        isCompact
        title="Set a goal"
        onPress={() => navigation.navigate('GoalForm', { playerIds })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.sm, padding: 20, borderRadius: RADII.card },
});
