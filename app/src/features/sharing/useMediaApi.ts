import { useMemo } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { createMediaApi, type MediaApi } from '../../services/MediaApi';
import { useServices } from '../../services/Services';
import { useUser } from '../profile/useUser';

export function useMediaApi(): MediaApi {
  const services = useServices();
  const { auth } = useDevice();
  const { id: userId } = useUser();
  return useMemo(
    () => createMediaApi(services, (operation) => auth.runWithAccessToken(userId, operation)),
    [services, auth, userId],
  );
}
