import type { ApiOf } from '@cricket/core/contracts/endpoint';
import { goalEndpoints } from '@cricket/core/contracts/goal';
import { scheduleEndpoints } from '@cricket/core/contracts/schedule';
import { useApi } from '../../services/useApi';

const endpoints = { ...goalEndpoints, ...scheduleEndpoints };

export function usePlanApi(): ApiOf<typeof endpoints> {
  return useApi(endpoints);
}
