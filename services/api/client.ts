import createClient, { type Client } from 'openapi-fetch';

import type { Network } from '@/services/platform/network';

import { ApiError, hasErrorCode, NetworkError, parseApiError } from './errors';
import type { paths } from './generated-types';

const REQUEST_TIMEOUT_MS = 10_000;

/** A client is bound to one token for its lifetime, so no request can use another account's. */
export interface ApiClient extends Client<paths> {
  serverUrl: string;
  /** For uploads, downloads and images, which native libraries request. */
  authHeaders: Record<string, string>;
}

interface ApiClientOptions {
  fetch: Network['fetch'];
  serverUrl: string;
  token?: string;
  onInvalidSession?: (error: ApiError) => void;
}

export function createApiClient({
  fetch,
  serverUrl,
  token,
  onInvalidSession,
}: ApiClientOptions): ApiClient {
  const authHeaders: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({
    baseUrl: serverUrl,
    headers: authHeaders,
    fetch: async (request) => {
      const signal = AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
      const response = await fetch(request, { signal });
      if (response.ok) return response;
      const error = parseApiError(response.status, await response.text());
      if (hasErrorCode(error, 'invalid_session', 'account_deleted')) onInvalidSession?.(error);
      throw error;
    },
  });
  return { ...client, serverUrl, authHeaders };
}

/** Resolves to the body of `request`. Rejects with an ApiError or a NetworkError. */
export async function unwrapResponse<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  try {
    return (await request).data as Body;
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError('Request failed', { cause: error });
  }
}
