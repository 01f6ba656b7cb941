import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function GoalsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Goals" />}>
      <EmptyState
        icon={Target}
        title="Not in this version"
        message="This version has no goals or schedules."
      />
    </Screen>
  );
}
