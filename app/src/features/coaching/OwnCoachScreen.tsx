import type { ReactNode } from 'react';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { CoachLinkView } from './CoachLinkView';

/** The Coach tab of a coach who also bats. */
export function OwnCoachScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Your own coach" />}>
      <CoachLinkView />
    </Screen>
  );
}
