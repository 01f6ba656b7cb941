import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInBackground } from '../../../lifecycle/useIsInBackground';
import { useUser } from '../../profile/useUser';
import { useChannelDependencies } from '../channel/useChannelDependencies';
import { SquadSubscription } from './SquadSubscription';

/** Does nothing for a user whose role is player. */
export function useSquadSubscription(): void {
  const dependencies = useChannelDependencies();
  const queryClient = useQueryClient();
  const isCoach = useUser().role === 'coach';
  const isInBackground = useIsInBackground();
  useEffect(() => {
    if (!isCoach || isInBackground) return undefined;
    return new SquadSubscription(dependencies, queryClient).subscribeToChanges();
  }, [isCoach, isInBackground, dependencies, queryClient]);
}
