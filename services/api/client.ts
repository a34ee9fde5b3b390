import createClient, { type Client } from 'openapi-fetch';

import type { Network } from '@/services/platform/network';

import { API_VERSION, API_VERSION_HEADER } from './api-version';
import { ApiError, NetworkError } from './errors';
import type { paths } from './generated-types';
import { readHttpResponse, ResponseValidator } from './response-validator';

const REQUEST_TIMEOUT_MS = 10_000;

/** A client is bound to one token for its lifetime, so no request can use another account's. */
export interface ApiClient
  extends Client<paths>, Pick<ResponseValidator, 'compatibility' | 'validateResponse'> {
  serverUrl: string;
  /** For uploads, downloads and images, which native libraries request. */
  requestHeaders: Record<string, string>;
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
  const requestHeaders = {
    [API_VERSION_HEADER]: String(API_VERSION),
    // eslint-disable-next-line lingui/no-unlocalized-strings -- An HTTP authentication scheme.
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const fetchWithTimeout = (request: Request): Promise<Response> =>
    fetch(request, {
      signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
  const { compatibility, validateResponse } = new ResponseValidator({
    sendUnauthenticatedRequest: () => fetchWithTimeout(new Request(`${serverUrl}/me`)),
    onInvalidSession,
  });
  const client = createClient<paths>({
    baseUrl: serverUrl,
    headers: requestHeaders,
    fetch: async (request) => {
      const response = await fetchWithTimeout(request);
      await validateResponse(await readHttpResponse(response));
      return response;
    },
  });
  return { ...client, serverUrl, requestHeaders, compatibility, validateResponse };
}

/** Resolves to the body of `request`. Rejects with an ApiError or a NetworkError. */
export async function unwrapResponse<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  try {
    return (await request).data as Body;
  } catch (error) {
    if (error instanceof ApiError || error instanceof NetworkError) throw error;
    throw new NetworkError('Request failed', { cause: error });
  }
}
