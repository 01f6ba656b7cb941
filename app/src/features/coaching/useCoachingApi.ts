import { coachingEndpoints } from '@cricket/core/contracts/coaching';
import type { ApiOf } from '@cricket/core/contracts/endpoint';
import { liveEndpoints } from '@cricket/core/contracts/live';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { useApi } from '../../services/useApi';

const endpoints = { ...coachingEndpoints, ...liveEndpoints, ...sessionEndpoints };

export function useCoachingApi(): ApiOf<typeof endpoints> {
  return useApi(endpoints);
}
