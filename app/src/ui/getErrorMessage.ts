import { ApiError } from '@cricket/core/contracts/ApiError';

/** Returns the text that a user reads for `error`, or undefined when there is no error. */
export function getErrorMessage(
  error: Error | null,
  fallbackMessage = 'That didn’t work. Try again.',
): string | undefined {
  if (!error) return undefined;
  return error instanceof ApiError ? error.message : fallbackMessage;
}
