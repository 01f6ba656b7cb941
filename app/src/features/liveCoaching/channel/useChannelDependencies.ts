import { useMemo } from 'react';
import { useDevice } from '../../../lifecycle/Device';
import { useServices } from '../../../services/Services';
import { useUser } from '../../profile/useUser';
import type { ChannelDependencies } from './ChannelClient';

export function useChannelDependencies(): ChannelDependencies {
  const { liveChannel, network } = useServices();
  const { auth } = useDevice();
  const { id: userId } = useUser();
  return useMemo(
    () => ({
      liveChannel,
      network,
      runWithAccessToken: (operation) => auth.runWithAccessToken(userId, operation),
    }),
    [liveChannel, network, auth, userId],
  );
}
