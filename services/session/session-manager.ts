import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { type ApiClient, createApiClient, unwrapResponse } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas, User } from '@/services/api/types';
import type { PlatformAdapters } from '@/services/platform/adapters';
import { buildFirstAnswerKey } from '@/services/storage-keys';
import { getActiveLanguage } from '@/utils/active-language';

import { AccountSession } from './account-session';
import { clearLocalData } from './clear-local-data';
import { type Credentials, SessionStorage } from './session-storage';
import { deleteRetainedWork, deleteUnsentWork, listUnsentScopes } from './unsent-work';
import { deleteUserSettings, migrateUserSettings } from './user-settings';

interface SessionState {
  /** The server that the next sign-in uses. */
  serverUrl: string;
  account: AccountSession | null;
  /** Whether the server ended the last session. */
  wasRevoked: boolean;
}

/** Signs in and out. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    serverUrl: '',
    account: null,
    wasRevoked: false,
  }));
  private readonly storage: SessionStorage;
  private readonly mutex = new Mutex();

  constructor(
    private readonly adapters: PlatformAdapters,
    private readonly queryClient: QueryClient,
    private readonly isOnline: () => boolean,
  ) {
    this.storage = new SessionStorage(adapters);
  }

  async restoreSession(defaultServerUrl: string): Promise<void> {
    const [serverUrl, storedSession] = await Promise.all([
      this.storage.readServerUrl(),
      this.storage.readSession(),
    ]);
    this.state.setState({ serverUrl: serverUrl ?? defaultServerUrl });
    if (storedSession) await this.openAccount(storedSession.credentials, storedSession.user);
    // This completes a sign-out that was interrupted.
    else await clearLocalData(this.adapters, this.queryClient);
    this.resumeNetworking();
  }

  resumeNetworking(): void {
    this.state.getState().account?.resumeNetworking();
    void this.sendPendingLogouts();
  }

  async setServerUrl(serverUrl: string): Promise<void> {
    await this.storage.writeServerUrl(serverUrl);
    this.state.setState({ serverUrl });
  }

  async requestCode(email: string): Promise<void> {
    const body = { email, locale: getActiveLanguage() };
    await unwrapResponse(this.createClient().POST('/auth/request-code', { body }));
  }

  async signIn(signInFields: Schemas['CodeSignIn'] | Schemas['PasswordSignIn']): Promise<void> {
    const api = this.createClient();
    const body = { ...signInFields, deviceName: this.adapters.system.deviceName };
    const { token, user } = await unwrapResponse(api.POST('/auth/verify', { body }));
    const credentials = { serverUrl: api.serverUrl, token };
    await this.mutex.runExclusive(async () => {
      await this.storage.writeSession(credentials, user);
      await this.openAccount(credentials, user);
    });
    this.resumeNetworking();
  }

  /** Works offline. The server revokes the session and its push token at the next connection. */
  async signOut(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const { account } = this.state.getState();
      if (!account) return;
      await this.storage.writePendingLogouts([
        ...(await this.storage.readPendingLogouts()),
        account.credentials,
      ]);
      await this.closeAccount(account, { wasRevoked: false });
    });
    void this.sendPendingLogouts();
  }

  /** The server refuses this while the user is paired. */
  deleteAccount(account: AccountSession): Promise<void> {
    // The mutex keeps the revocation, which the deletion causes, from being handled first.
    return this.mutex.runExclusive(async () => {
      await unwrapResponse(account.api.DELETE('/me'));
      await this.closeDeletedAccount(account);
    });
  }

  private createClient(credentials?: Credentials): ApiClient {
    const { serverUrl } = this.state.getState();
    return createApiClient({ fetch: this.adapters.network.fetch, serverUrl, ...credentials });
  }

  private async openAccount(credentials: Credentials, user: User): Promise<void> {
    await this.state.getState().account?.closeSession();
    const account: AccountSession = new AccountSession(credentials, user, {
      adapters: this.adapters,
      queryClient: this.queryClient,
      storage: this.storage,
      isOnline: this.isOnline,
      onInvalidSession: ({ code }) =>
        void this.mutex.runExclusive(() =>
          code === 'account_deleted'
            ? this.closeDeletedAccount(account)
            : this.closeAccount(account, { wasRevoked: true }),
        ),
    });
    await migrateUserSettings(this.adapters.keyValueStore, user);
    await account.openSession();
    this.state.setState({ account, wasRevoked: false });
  }

  private async closeAccount(
    account: AccountSession,
    { wasRevoked }: { wasRevoked: boolean },
  ): Promise<void> {
    if (account !== this.state.getState().account) return;
    await account.closeSession();
    await this.storage.removeSession();
    this.state.setState({ account: null, wasRevoked });
    await clearLocalData(this.adapters, this.queryClient);
  }

  private async closeDeletedAccount(account: AccountSession): Promise<void> {
    await this.closeAccount(account, { wasRevoked: false });
    const userId = account.state.getState().user.id;
    await deleteUnsentWork(this.adapters, await listUnsentScopes(this.adapters, userId));
    await this.adapters.keyValueStore.removeItem(buildFirstAnswerKey(userId));
    await deleteRetainedWork(this.adapters, account.snapshotOwner);
    await deleteUserSettings(this.adapters.keyValueStore, userId);
  }

  private async sendPendingLogouts(): Promise<void> {
    for (const credentials of await this.storage.readPendingLogouts()) {
      try {
        await unwrapResponse(this.createClient(credentials).POST('/auth/logout'));
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_session', 'account_deleted')) continue;
      }
      await this.mutex.runExclusive(async () => {
        const pendingLogouts = await this.storage.readPendingLogouts();
        await this.storage.writePendingLogouts(
          pendingLogouts.filter(({ token }) => token !== credentials.token),
        );
      });
    }
  }
}
