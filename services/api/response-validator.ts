import { createStore } from 'zustand';

import { API_VERSION, type Compatibility, parseApiVersion } from './api-version';
import {
  type ApiError,
  hasErrorCode,
  NetworkError,
  parseApiError,
  ServerOutdatedError,
} from './errors';

/** What a fetch, an upload and a download have in common. */
export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  /** Can be empty for a success whose body is read elsewhere. */
  body: string;
}

/** Leaves the body of a successful `response` unread. */
export async function readHttpResponse(response: Response): Promise<HttpResponse> {
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: response.ok ? '' : await response.text(),
  };
}

interface ResponseValidatorOptions {
  /** Requests a route that needs a session, without a token. */
  sendUnauthenticatedRequest: () => Promise<Response>;
  onInvalidSession?: (error: ApiError) => void;
}

/** Decides whether a response is a success of a compatible API. */
export class ResponseValidator {
  readonly compatibility = createStore<Compatibility>(() => 'unknown');

  constructor(private readonly options: ResponseValidatorOptions) {}

  /** Rejects with an ApiError for the API's refusal, and otherwise with a NetworkError. */
  readonly validateResponse = async ({ status, headers, body }: HttpResponse): Promise<void> => {
    const serverVersion = parseApiVersion(headers) ?? (await this.detectUnversionedServer(status));
    if (serverVersion === null) throw new NetworkError(`status=${status} without an API version`);
    if (serverVersion < API_VERSION) {
      this.compatibility.setState('server_outdated');
      throw new ServerOutdatedError(`serverVersion=${serverVersion} is below ${API_VERSION}`);
    }
    if (status >= 200 && status < 300) return this.compatibility.setState('compatible');

    const error = parseApiError(status, body, headers);
    const isAppOutdated = hasErrorCode(error, 'app_update_required');
    this.compatibility.setState(isAppOutdated ? 'app_outdated' : 'compatible');
    if (hasErrorCode(error, 'invalid_session', 'account_deleted')) {
      this.options.onInvalidSession?.(error);
    }
    throw error;
  };

  /**
   * Resolves to 1 for a server of that version, and otherwise to null. Like a proxy it sends no
   * version header, but unlike one it refuses a missing token with the API's error code.
   */
  private async detectUnversionedServer(status: number): Promise<1 | null> {
    // A gateway error means that the server is down, so a second request would only add load.
    if (status >= 500) return null;
    try {
      const response = await readHttpResponse(await this.options.sendUnauthenticatedRequest());
      const { code } = parseApiError(response.status, response.body);
      return code === 'invalid_session' && parseApiVersion(response.headers) === null ? 1 : null;
    } catch {
      return null;
    }
  }
}
