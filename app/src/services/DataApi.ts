import type { ApiOf } from '@cricket/core/contracts/endpoint';
import { sessionEndpoints } from '@cricket/core/contracts/session';
import { syncEndpoints } from '@cricket/core/contracts/sync';
import { createApi, type SendRequest } from './createApi';

const dataEndpoints = { ...syncEndpoints, ...sessionEndpoints };

export type DataApi = ApiOf<typeof dataEndpoints>;

export function createDataApi(sendRequest: SendRequest): DataApi {
  return createApi(dataEndpoints, sendRequest);
}
