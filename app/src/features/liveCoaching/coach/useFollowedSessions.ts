import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsInBackground } from '../../../lifecycle/useIsInBackground';
import { useFeedFactory } from '../channel/useFeedFactory';
import type { SessionTarget } from '../liveQueries';
import { SessionFollower, type FollowerState } from './SessionFollower';

export interface FollowedSessions extends FollowerState {
  selectSession: (target: SessionTarget) => void;
  discardUnsentChats: () => void;
}

/** Leaves every channel in the background, so a player is never told that a pocketed phone is watching. */
export function useFollowedSessions(firstTarget: SessionTarget): FollowedSessions {
  const createFeed = useFeedFactory();
  const [follower] = useState(() => new SessionFollower(createFeed, firstTarget));
  const isInBackground = useIsInBackground();
  useEffect(() => {
    if (isInBackground) return undefined;
    follower.joinChannels();
    return () => follower.leaveChannels();
  }, [follower, isInBackground]);
  return {
    ...useStore(follower.store),
    selectSession: (target) => follower.selectSession(target),
    discardUnsentChats: () => follower.discardUnsentChats(),
  };
}
