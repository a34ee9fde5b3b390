export const API_VERSION_HEADER = 'twinleaf-api-version';
/** The version of `server/openapi.json`. The app refuses a server with a lower one. */
export const API_VERSION = 2;

/** `unknown` lasts until the API's first response. */
export type Compatibility = 'unknown' | 'compatible' | 'app_outdated' | 'server_outdated';

/** Returns null if `headers` lack the version, which means that the API did not send them. */
export function parseApiVersion(headers: Record<string, string>): number | null {
  const [, value] =
    Object.entries(headers).find(([name]) => name.toLowerCase() === API_VERSION_HEADER) ?? [];
  return value !== undefined && /^\d+$/.test(value) ? Number(value) : null;
}
