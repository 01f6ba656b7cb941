import type { authEndpoints } from '@cricket/core/contracts/auth';
import type { ApiOf } from '@cricket/core/contracts/endpoint';

export type AuthApi = ApiOf<typeof authEndpoints>;
