import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import type { ApiOf } from '@cricket/core/contracts/endpoint';
import { liveEndpoints } from '@cricket/core/contracts/live';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { useMemo } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { createApi } from '../../services/createApi';
import { useUser } from '../profile/useUser';

const endpoints = { ...coachingEndpoints, ...liveEndpoints, ...sessionEndpoints };

export function useCoachingApi(): ApiOf<typeof endpoints> {
  const { auth } = useDevice();
  const { id: userId } = useUser();
  return useMemo(() => createApi(endpoints, auth.createRequestSender(userId)), [auth, userId]);
}
