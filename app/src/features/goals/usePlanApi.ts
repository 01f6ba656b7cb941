import type { ApiOf } from '@cricket/core/contracts/endpoint';
import { goalEndpoints } from '@cricket/core/contracts/goal';
import { scheduleEndpoints } from '@cricket/core/contracts/schedule';
import { useMemo } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { createApi } from '../../services/createApi';
import { useUser } from '../profile/useUser';

const endpoints = { ...goalEndpoints, ...scheduleEndpoints };

export function usePlanApi(): ApiOf<typeof endpoints> {
  const { auth } = useDevice();
  const { id: userId } = useUser();
  return useMemo(() => createApi(endpoints, auth.createRequestSender(userId)), [auth, userId]);
}
