import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../../profile/useUser';
import { useChannelDependencies } from '../channel/useChannelDependencies';
import { useIsInForeground } from '../useIsInForeground';
import { SquadSubscription } from './SquadSubscription';

/** Does nothing for a user whose role is player. */
export function useSquadSubscription(): void {
  const dependencies = useChannelDependencies();
  const queryClient = useQueryClient();
  const isCoach = useUser().role === 'coach';
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isCoach || !isInForeground) return undefined;
    return new SquadSubscription(dependencies, queryClient).subscribeToChanges();
  }, [isCoach, isInForeground, dependencies, queryClient]);
}
