import type { ErrorBody } from './schema.generated';

/** The API answered with an error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(`request failed: status=${status} code=${body.code}`);
    this.name = 'ApiError';
    this.status = status;
    this.body = body;
  }
}

/** The request failed to connect, timed out, or was answered by something other than the API. */
export class UnreachableError extends Error {
  constructor(reason: string) {
    super(`server unreachable: ${reason}`);
    this.name = 'UnreachableError';
  }
}

/** A read from or a write to the device's storage failed. */
export class StorageError extends Error {
  constructor(operation: string, cause: unknown) {
    super(`storage operation failed: ${operation}`, { cause });
    this.name = 'StorageError';
  }
}

/** Returns whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError
    ? error.status === 429 || error.status >= 500
    : error instanceof UnreachableError;
}

/** Returns whether the server refused the session's token, whatever the request was. */
export function isSessionRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    ['unauthenticated', 'deactivated', 'unknown_account'].includes(
      error.body.code,
    )
  );
}
