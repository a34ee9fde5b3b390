import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { type ApiClient, createApiClient, unwrapResponse } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import type { Schemas, User } from '@/services/api/types';
import type { PlatformAdapters } from '@/services/platform/adapters';
import type { SnapshotOwner } from '@/services/recovery/snapshot';
import { EventSocket } from '@/services/sync/event-socket';
import { getActiveLanguage } from '@/utils/active-language';

import { clearLocalData } from './clear-local-data';
import { closeCoupleSession, type CoupleSession, openCoupleSession } from './couple-session';
import type { Credentials, SessionStorage } from './session-storage';
import { deleteWorkOfPurgedCouples } from './unsent-work';

interface AccountSessionOptions {
  adapters: PlatformAdapters;
  queryClient: QueryClient;
  storage: SessionStorage;
  isOnline: () => boolean;
  onInvalidSession: (error: ApiError) => void;
}

interface AccountState {
  user: User;
  /** null while unpaired or suspended by a restore, and briefly while the couple changes. */
  coupleSession: CoupleSession | null;
}

function getOpenCoupleId({ coupleId, restoreStatus }: User): string | null {
  return restoreStatus ? null : coupleId;
}

/** Whether a rollback, and not an unpairing, took the couple of `previousUser` away. */
function isRolledBack(previousUser: User, user: User): boolean {
  return Boolean(user.restoreStatus) || user.pairingCount < previousUser.pairingCount;
}

/** One signed-in user. It keeps `coupleSession` in step with the user's couple on the server. */
export class AccountSession {
  readonly state: StoreApi<AccountState>;
  readonly api: ApiClient;
  readonly snapshotOwner: SnapshotOwner;
  private readonly socket: EventSocket;
  private readonly mutex = new Mutex();
  /** Incremented by each change and reload of the user, to detect an outdated response. */
  private userRevision = 0;
  private isClosed = false;
  /** Whether a restore ended the session. A revocation must leave no records on the phone. */
  private isLostInRestore = false;

  constructor(
    readonly credentials: Credentials,
    user: User,
    private readonly options: AccountSessionOptions,
  ) {
    const {
      adapters: { network },
      onInvalidSession,
    } = options;
    this.state = createStore<AccountState>(() => ({ user, coupleSession: null }));
    this.api = createApiClient({
      ...credentials,
      fetch: network.fetch,
      onInvalidSession: (error) => {
        this.isLostInRestore = error.reason === 'server_restored';
        onInvalidSession(error);
      },
    });
    this.snapshotOwner = { serverUrl: credentials.serverUrl, email: user.email };
    this.socket = new EventSocket({
      ...credentials,
      network,
      getCursor: () => this.state.getState().coupleSession?.cache.getCursor() ?? null,
      onChange: () => {
        const { coupleSession } = this.state.getState();
        if (coupleSession) coupleSession.sender.requestThrottledSync();
        else void this.reloadUser();
      },
    });
  }

  /** Reads local storage only. `resumeNetworking` starts the requests. */
  async openSession(): Promise<void> {
    await this.mutex.runExclusive(() => this.openCouple());
  }

  async closeSession(): Promise<void> {
    this.isClosed = true;
    this.socket.closeSocket();
    await this.mutex.runExclusive(() =>
      this.closeCouple({ shouldRetainRecords: this.isLostInRestore }),
    );
  }

  /** Runs on launch, foreground and reconnect. */
  resumeNetworking(): void {
    if (this.isClosed) return;
    this.socket.openSocket();
    // After a failure, the next launch, foreground or reconnect tries again.
    this.reloadUser()
      .then(() => this.reportLanguage())
      .catch(() => undefined);
    this.startCoupleRequests();
    const { user } = this.state.getState();
    deleteWorkOfPurgedCouples(this.options.adapters, this.api, user).catch(() => undefined);
  }

  /** Never rejects: after a failure, the socket's next event or reconnect calls it again. */
  async reloadUser(): Promise<void> {
    const revision = ++this.userRevision;
    const user = await unwrapResponse(this.api.GET('/me')).catch(() => null);
    if (user && revision === this.userRevision) await this.applyUserChanges(user);
  }

  async updateProfile(body: Schemas['UserUpdate']): Promise<void> {
    const { displayName, timeZone, photoKey } = await unwrapResponse(
      this.api.PATCH('/me', { body }),
    );
    await this.applyUserChanges({ displayName, timeZone, photoKey });
    this.startCoupleRequests();
  }

  /** Stores what the server has reported. A change of couple replaces the couple session. */
  applyUserChanges(changes: Partial<User>): Promise<void> {
    this.userRevision += 1;
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      const { adapters, queryClient, storage } = this.options;
      const previousUser = this.state.getState().user;
      const user = { ...previousUser, ...changes };
      if (JSON.stringify(user) === JSON.stringify(previousUser)) return;
      if (getOpenCoupleId(user) === getOpenCoupleId(previousUser)) {
        await storage.writeUser(user);
        this.state.setState({ user });
        return;
      }
      await this.closeCouple({ shouldRetainRecords: isRolledBack(previousUser, user) });
      this.state.setState({ coupleSession: null });
      await clearLocalData(adapters, queryClient);
      await storage.writeUser(user);
      this.state.setState({ user });
      await this.openCouple();
      this.startCoupleRequests();
    });
  }

  /** Pushes use one language per user: that of the phone on which the app was last opened. */
  private async reportLanguage(): Promise<void> {
    let { locale } = this.state.getState().user;
    // The language can change again during the request.
    while (!this.isClosed && locale !== getActiveLanguage()) {
      locale = getActiveLanguage();
      await unwrapResponse(this.api.PATCH('/me', { body: { locale } }));
    }
  }

  private startCoupleRequests(): void {
    const { coupleSession } = this.state.getState();
    void coupleSession?.sender.retryImmediately();
    void coupleSession?.sync.requestSync();
  }

  private async openCouple(): Promise<void> {
    const { user } = this.state.getState();
    const coupleId = getOpenCoupleId(user);
    if (!coupleId) return;
    const coupleSession = await openCoupleSession({
      ...this.options,
      api: this.api,
      scope: { userId: user.id, coupleId },
      owner: this.snapshotOwner,
      getLocale: getActiveLanguage,
      onCoupleChanged: () => void this.reloadUser(),
    });
    this.state.setState({ coupleSession });
  }

  private async closeCouple(options: { shouldRetainRecords: boolean }): Promise<void> {
    const { coupleSession } = this.state.getState();
    if (!coupleSession) return;
    await closeCoupleSession(coupleSession);
    if (options.shouldRetainRecords) await coupleSession.recovery.takeSnapshot();
  }
}
