import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  /** The access or refresh token is missing, expired or revoked. */
  unauthorized: 401,
  /** A password or code is wrong, or the caller's role does not allow the action. */
  forbidden: 403,
  /** Also the answer for a row that the caller may not see. */
  notFound: 404,
  conflict: 409,
  expired: 410,
  limitExceeded: 413,
  rateLimited: 429,
  serverError: 500,
  /** Also raised by the client when no response arrives. */
  unavailable: 503,
} as const;

type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  message: z.string(),
});

/** A refusal or failure of the backend. The app shows `message`, so it is in the user's words. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }

  /** True when the same request can succeed later. */
  get isTemporary(): boolean {
    return (
      this.code === 'unavailable' || this.code === 'serverError' || this.code === 'rateLimited'
    );
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
