import { ApiError, STATUS_BY_ERROR_CODE } from '@cricket/core/contracts/ApiError';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === STATUS_BY_ERROR_CODE.limitExceeded) {
    return new ApiError(
      'limitExceeded',
      `A request can hold at most ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalidRequest', error.message);
  request.log.error(error, 'request failed');
  return new ApiError('serverError', 'Something went wrong on our side. Try again in a moment.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterMs } = toApiError(error, request);
  if (retryAfterMs !== undefined) reply.header('Retry-After', Math.ceil(retryAfterMs / 1000));
  reply.status(STATUS_BY_ERROR_CODE[code]).send({ code, message });
}

export function handleUnknownRoute(): never {
  throw new ApiError(
    'notFound',
    'The server doesn’t know that request. Update the app and try again.',
  );
}
