import type { ReactNode } from 'react';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useUser } from '../profile/useUser';
import { CoachLinkView } from './CoachLinkView';
import { PlayersScreen } from './PlayersScreen';

export function CoachingScreen(): ReactNode {
  if (useUser().role === 'coach') return <PlayersScreen />;
  return (
    <Screen header={<TabHeader title="Coach" />}>
      <CoachLinkView />
    </Screen>
  );
}
