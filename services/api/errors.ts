import type { ErrorCode, Schemas } from './types';

/** The API's response with an error status. `code` is null if its body has none. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | null,
    message: string,
    readonly reason?: Schemas['ErrorBody']['reason'],
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** No complete response arrived from the API, which may or may not have applied the request. */
export class NetworkError extends Error {}

/** The server's API is older than the app's, so its response was ignored. */
export class ServerOutdatedError extends NetworkError {}

export function parseApiError(
  status: number,
  bodyText: string,
  headers: Record<string, string> = {},
): ApiError {
  try {
    const body = JSON.parse(bodyText) as Partial<Schemas['ErrorBody']>;
    const message = body.message ?? `status=${status}`;
    const retryAfterSeconds = Number(headers['retry-after']) || undefined;
    return new ApiError(status, body.code ?? null, message, body.reason, retryAfterSeconds);
  } catch {
    return new ApiError(status, null, `status=${status} without an error body`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}
