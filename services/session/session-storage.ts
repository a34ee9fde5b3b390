import type { User } from '@/services/api/types';
import type { PlatformAdapters } from '@/services/platform/adapters';
import { parseStoredJson } from '@/services/platform/storage';

const CREDENTIALS_KEY = 'session-credentials';
const PENDING_LOGOUTS_KEY = 'pending-logouts';
const USER_KEY = 'session/user';
const SERVER_URL_KEY = 'session/server-url';

/** A token is stored with the address of the server that issued it, and sent to no other. */
export interface Credentials {
  serverUrl: string;
  token: string;
}

/** What a sign-in leaves on the phone. Tokens go to secure storage only. */
export class SessionStorage {
  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'keyValueStore' | 'secureStorage'>,
  ) {}

  async readSession(): Promise<{ credentials: Credentials; user: User } | null> {
    const [credentialsJson, userJson] = await Promise.all([
      // Android rejects the read after its keystore is reset, which means signed out.
      this.adapters.secureStorage.getItem(CREDENTIALS_KEY).catch(() => null),
      this.adapters.keyValueStore.getItem(USER_KEY),
    ]);
    const credentials = parseStoredJson<Credentials>(credentialsJson);
    const user = parseStoredJson<User>(userJson);
    return credentials && user ? { credentials, user } : null;
  }

  async writeSession(credentials: Credentials, user: User): Promise<void> {
    // In this order, an interruption never pairs one account's user with another's token.
    await this.adapters.keyValueStore.removeItem(USER_KEY);
    await this.adapters.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    await this.writeUser(user);
  }

  writeUser(user: User): Promise<void> {
    return this.adapters.keyValueStore.setItem(USER_KEY, JSON.stringify(user));
  }

  async removeSession(): Promise<void> {
    await this.adapters.keyValueStore.removeItem(USER_KEY);
    await this.adapters.secureStorage.removeItem(CREDENTIALS_KEY);
  }

  readServerUrl(): Promise<string | null> {
    return this.adapters.keyValueStore.getItem(SERVER_URL_KEY);
  }

  writeServerUrl(serverUrl: string): Promise<void> {
    return this.adapters.keyValueStore.setItem(SERVER_URL_KEY, serverUrl);
  }

  /** Returns the sessions that are signed out here, and not yet revoked on their server. */
  async readPendingLogouts(): Promise<Credentials[]> {
    const json = await this.adapters.secureStorage.getItem(PENDING_LOGOUTS_KEY).catch(() => null);
    return parseStoredJson<Credentials[]>(json) ?? [];
  }

  writePendingLogouts(pendingLogouts: Credentials[]): Promise<void> {
    return this.adapters.secureStorage.setItem(PENDING_LOGOUTS_KEY, JSON.stringify(pendingLogouts));
  }
}
