import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function CoachingScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Coaching" />}>
      <EmptyState
        icon={Users}
        title="Not in this version"
        message="This version doesn’t link players and coaches."
      />
    </Screen>
  );
}
