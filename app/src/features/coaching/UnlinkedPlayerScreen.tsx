import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { QueryView, type QueryState } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BackToPlayersButton } from './BackToPlayersButton';

/** Stands in for a screen whose player is not among the players of `playersQuery`. */
export function UnlinkedPlayerScreen({
  playersQuery,
}: {
  playersQuery: QueryState<unknown>;
}): ReactNode {
  return (
    <Screen header={<StackHeader title="Player" />}>
      <QueryView query={playersQuery}>
        {() => (
          <EmptyState
            icon={Unlink}
            title="No longer linked"
            message="This player’s sessions aren’t shared with you any more. Send a new code to link again."
          >
            <BackToPlayersButton />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
