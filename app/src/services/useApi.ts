import type { ApiOf, EndpointMap } from '@cricket/core/contracts/endpoint';
import { useMemo } from 'react';
import { useUser } from '../features/profile/useUser';
import { useDevice } from '../lifecycle/Device';
import { createApi } from './createApi';

/** Returns a client that calls `endpoints` as the signed-in user. */
export function useApi<Endpoints extends EndpointMap>(endpoints: Endpoints): ApiOf<Endpoints> {
  const { auth } = useDevice();
  const { id: userId } = useUser();
  return useMemo(
    () => createApi(endpoints, auth.createRequestSender(userId)),
    [endpoints, auth, userId],
  );
}
