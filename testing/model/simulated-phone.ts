import { readFileSync } from 'node:fs';
import path from 'node:path';

import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/services/api/client';
import { applyPendingEntries, listAcceptedEntries } from '@/services/outbox/pending-records';
import { closeCoupleSession, openCoupleSession } from '@/services/session/couple-session';
import { buildScopePrefix } from '@/services/storage-keys';

import { MemoryFileStore } from '../memory-file-store';
import { MemoryStore } from '../memory-store';

export const NETWORK_STATES = ['online', 'offline', 'losing-requests', 'losing-responses'] as const;

const PHOTO = new Blob([readFileSync(path.join(__dirname, 'photo.jpg'))]);
/** Shared by all phones, to recognize a photo under each of its keys. */
const localKeysByServerKey = new Map<string, string>();

/** The model writes no check-ins, so only the pages of a full sync hold any. */
function isLastHistoryPage(body: string) {
  const { checkIns, hasMore, isFullSync } = JSON.parse(body || '{}');
  return checkIns?.length > 0 && !hasMore && !isFullSync;
}

/** The real cache, outbox and sync of one user, on a network that the test controls. */
export class SimulatedPhone {
  session;
  /** Every response body that has reached this phone. */
  readonly receivedBodies: string[] = [];
  /** Keeps a full sync incomplete, while other changes still sync. */
  losesLastHistoryPage = false;
  private networkState: (typeof NETWORK_STATES)[number] = 'online';
  private store = new MemoryStore();
  private fileStore = new MemoryFileStore();
  private queryClient: QueryClient;

  constructor(readonly user) {}

  async launchApp() {
    const { id: userId, coupleId, email, token, server } = this.user;
    this.queryClient = new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
    });
    this.fileStore.uploadFile.mockImplementation((options) => this.uploadPhoto(options));
    this.session = await openCoupleSession({
      adapters: {
        keyValueStore: this.store,
        fileStore: this.fileStore,
        clock: { getNow: () => new Date(), uses24HourClock: () => null },
      },
      api: createApiClient({
        serverUrl: server.url,
        token,
        fetch: (request) => this.sendRequest(request),
      }),
      queryClient: this.queryClient,
      scope: { userId, coupleId },
      owner: { serverUrl: server.url, email },
      getLocale: () => 'en',
      isOnline: () => this.networkState !== 'offline',
      onCoupleChanged: jest.fn(),
    });
    void this.session.sender.retryImmediately();
    void this.session.sync.requestSync();
  }

  /** Keeps storage as it is at this instant. Requests in flight still reach the server. */
  async killApp() {
    const storeSnapshot = new MemoryStore();
    for (const [key, value] of this.store.items) storeSnapshot.items.set(key, value);
    this.store = storeSnapshot;
    const { paths } = this.fileStore;
    this.fileStore = new MemoryFileStore();
    for (const filePath of paths) this.fileStore.paths.add(filePath);
    await closeCoupleSession(this.session);
  }

  /** Continues as an upgraded phone if `keepsRecords`, and otherwise as a new one. */
  async startFullSync({ keepsRecords }) {
    await this.killApp();
    const key = `${buildScopePrefix('cache', this.session.scope)}summary`;
    const summary = { ...JSON.parse(this.store.items.get(key)), version: 'older' };
    if (!keepsRecords) summary.scheduleTimeZone = null;
    this.store.items.set(key, JSON.stringify(summary));
    this.losesLastHistoryPage = true;
    await this.launchApp();
    await this.session.sync.requestSync();
  }

  setNetworkState(networkState) {
    this.networkState = networkState;
    void this.session.sender.retryImmediately();
  }

  async waitUntilSynced() {
    // The first call ends any attempt that started on a failing network.
    await this.session.sender.retryImmediately();
    this.networkState = 'online';
    this.losesLastHistoryPage = false;
    // After a launch, the outbox waits for the API's first response.
    await this.session.sync.requestSync();
    await this.session.sender.retryImmediately();
    await this.session.sync.requestSync();
  }

  /** Returns what a screen would show, without the writes that the server refused. */
  async listRecords(name: string) {
    const { cache, outbox, scope } = this.session;
    const records = await this.queryClient.fetchQuery({
      queryKey: cache.getQueryKey(name),
      queryFn: () => cache.listItems(name),
    });
    return applyPendingEntries(
      records,
      listAcceptedEntries(outbox.entries.filter(({ target }) => target === name)),
      scope,
    );
  }

  getFirstDate() {
    return this.session.cache.summary.getState().couple.createdOn;
  }

  /** Returns any value that is not the key of an upload unchanged. */
  getLocalKey(value) {
    return localKeysByServerKey.get(value) ?? value;
  }

  private async uploadPhoto({ url, headers, fileUri }) {
    const form = new FormData();
    form.set('file', PHOTO, 'photo.jpg');
    const response = await this.sendRequest(
      new Request(url, { method: 'POST', headers, body: form }),
    );
    const body = await response.text();
    localKeysByServerKey.set(JSON.parse(body).key, fileUri.replace('file:///documents/', ''));
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  private async sendRequest(request: Request) {
    if (['offline', 'losing-requests'].includes(this.networkState)) throw new Error('Request lost');
    const response = await fetch(request);
    const body = await response.clone().text();
    this.receivedBodies.push(body);
    const isPageLost = this.losesLastHistoryPage && isLastHistoryPage(body);
    if (this.networkState !== 'online' || isPageLost) throw new Error('Response lost');
    return response;
  }
}
