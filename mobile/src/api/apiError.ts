/** A failed request. `status` is null when no reply arrived; `code` is then `network` or `timeout`. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True if the symbol or id in a request's path is unknown or malformed, as a link's can be. */
export function isUnknownResource(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request');
}

/** True if repeating the same request can succeed. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** Returns the key of the sentence that describes `error` to the user. */
export function getErrorMessageKey(error: unknown) {
  if (hasErrorCode(error, 'network')) return 'common.errors.network';
  if (hasErrorCode(error, 'timeout')) return 'common.errors.timeout';
  if (hasErrorCode(error, 'rate_limited')) return 'common.errors.rateLimited';
  return 'common.errors.server';
}
