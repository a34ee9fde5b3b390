/**
 * Converts what release 0.1.0 stored about its one fund. The outbox and drafts depend on the cached
 * fund, which the first sync removes, so this rewrites storage before any of them is opened.
 */
import type { StoredEntry } from '@/services/outbox/migrations';
import type { Fields } from '@/services/outbox/outbox-entry';
import {
  type KeyValueStore,
  parseStoredJson,
  readItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';
import { NO_CURRENCY } from '@/utils/money';

import { type ActiveFund, convertEntries, type SingleFund } from './entries';

interface ReleaseSummary {
  /** Absent once the conversion is complete. */
  fund?: SingleFund | null;
  couple: { createdAt: string; memberIds: string[] } | null;
}

async function readReleaseEntries(store: KeyValueStore, prefix: string): Promise<StoredEntry[]> {
  return Array.from((await readItemsByPrefix(store, prefix)).values())
    .flatMap((json) => parseStoredJson<StoredEntry>(json) ?? [])
    .filter(({ formatVersion }) => formatVersion === 1)
    .sort((first, second) => first.sequence - second.sequence);
}

async function convertDrafts(
  store: KeyValueStore,
  scope: StorageScope,
  fund: ActiveFund,
): Promise<void> {
  const prefix = `${buildScopePrefix('drafts', scope)}form/`;
  const newKeys: Record<string, string> = {
    'fund/new': 'funds/new',
    'fund/edit': `funds/${fund.id}`,
    'contributions/new': `contributions/${fund.id}/new`,
  };
  for (const [key, json] of await readItemsByPrefix(store, prefix)) {
    const values = parseStoredJson<Fields>(json);
    if (key in newKeys) {
      // An edit can no longer change a fund's currency.
      const keptValues = key === 'fund/edit' ? { ...values, currency: undefined } : values;
      await store.setItem(prefix + newKeys[key], JSON.stringify(keptValues));
      await store.removeItem(prefix + key);
    } else if (key.startsWith('wishItems/') && values?.price && fund.currency !== NO_CURRENCY) {
      await store.setItem(prefix + key, JSON.stringify({ currency: fund.currency, ...values }));
    }
  }
}

async function mapCachedRecords(
  store: KeyValueStore,
  prefix: string,
  convertRecord: (record: Fields) => Fields,
): Promise<void> {
  for (const [chunkIndex, json] of await readItemsByPrefix(store, prefix)) {
    const records = parseStoredJson<Fields[]>(json);
    if (records)
      await store.setItem(prefix + chunkIndex, JSON.stringify(records.map(convertRecord)));
  }
}

/** Applies the server's migration to the cache, so that it shows the same offline. */
async function convertCache(
  store: KeyValueStore,
  scope: StorageScope,
  { fund, couple }: ReleaseSummary,
): Promise<void> {
  if (!fund || !couple) return;
  const prefix = `${buildScopePrefix('cache', scope)}chunks/`;
  const fundRecord = {
    ...fund,
    id: scope.coupleId,
    authorId: couple.memberIds[0],
    createdAt: couple.createdAt,
    isFinished: false,
    finishedAt: null,
  };
  await store.setItem(`${prefix}funds/0`, JSON.stringify([fundRecord]));
  await mapCachedRecords(store, `${prefix}contributions/`, (contribution) => ({
    ...contribution,
    fundId: fundRecord.id,
  }));
  await mapCachedRecords(store, `${prefix}wishItems/`, (wish) => ({
    ...wish,
    currency: wish.price ? fund.currency : null,
  }));
}

/** It is safe to repeat, also after an interruption. */
export async function migrateSingleFund(store: KeyValueStore, scope: StorageScope): Promise<void> {
  const summaryKey = `${buildScopePrefix('cache', scope)}summary`;
  // A sign-out leaves the outbox and drafts without a summary.
  const summary = parseStoredJson<ReleaseSummary>(
    await store.getItem(summaryKey).catch(() => null),
  );
  if (summary && summary.fund === undefined) return;

  const outboxPrefix = buildScopePrefix('outbox', scope);
  const entries = await readReleaseEntries(store, outboxPrefix);
  const { changedEntries, activeFund } = convertEntries(
    entries,
    scope.coupleId,
    summary?.fund ?? null,
  );
  for (const entry of changedEntries) {
    await store.setItem(outboxPrefix + entry.id, JSON.stringify(entry));
  }
  await convertDrafts(store, scope, activeFund);
  if (!summary) return;
  // An unreadable chunk must not stop the launch. The full sync that follows replaces the cache.
  await convertCache(store, scope, summary).catch(() => undefined);
  await store.setItem(summaryKey, JSON.stringify({ ...summary, fund: undefined }));
}
