import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useChannelDependencies } from '../channel/useChannelDependencies';
import { useIsInForeground } from '../useIsInForeground';
import { SessionFollower, type FollowerState, type SessionTarget } from './SessionFollower';

export interface FollowedSessions extends FollowerState {
  selectSession: (target: SessionTarget) => void;
}

/** Leaves every channel in the background, so a player is never told that a pocketed phone is watching. */
export function useFollowedSessions(firstTarget: SessionTarget): FollowedSessions {
  const dependencies = useChannelDependencies();
  const [follower] = useState(() => new SessionFollower(dependencies, firstTarget));
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isInForeground) return undefined;
    follower.joinChannels();
    return () => follower.leaveChannels();
  }, [follower, isInForeground]);
  return { ...useStore(follower.store), selectSession: (target) => follower.selectSession(target) };
}
