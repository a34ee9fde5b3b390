/** Gives each queued amount of release 0.1.0 the goal and currency that its editor showed. */
import type { StoredEntry } from '@/services/outbox/migrations';
import type { Fields } from '@/services/outbox/outbox-entry';
import { NO_CURRENCY } from '@/utils/money';

/** The one fund of release 0.1.0. */
export interface SingleFund {
  goalName: string;
  goalAmount: string;
  currency: string;
}

/** The fund that the release showed at one position of its outbox. */
export interface ActiveFund {
  id: string;
  currency: string;
}

/** An updated server gave the release `errorCode` only because a route or a shape had changed. */
function requeueEntry(entry: StoredEntry, errorCode: StoredEntry['errorCode']): StoredEntry {
  const isRefused = entry.status === 'failed' && entry.errorCode === errorCode;
  return isRefused ? { ...entry, status: 'queued', errorCode: null } : entry;
}

export function isSameFund({ goalName, currency }: Fields, fund: SingleFund | null): boolean {
  return goalName === fund?.goalName && currency === fund?.currency;
}

function convertFundEntry(
  entry: StoredEntry,
  activeFund: ActiveFund,
  cachedFund: SingleFund | null,
): StoredEntry {
  const { goalName, goalAmount, currency } = { ...entry.baseRecord, ...entry.fields } as Fields;
  const { currency: chosenCurrency, ...editedFields } = entry.fields;
  const isCached = isSameFund({ goalName, currency }, cachedFund);
  const isApplied = entry.status === 'acknowledged' || (entry.mayBeApplied && isCached);
  const changesCurrency = chosenCurrency !== undefined && chosenCurrency !== activeFund.currency;
  const fund = { goalName, goalAmount, currency, isFinished: false };
  const fundsEntry = { ...requeueEntry(entry, 'not_found'), target: 'funds' };

  // The release would have replaced the partner's goal, or relabelled its contributions.
  if (!isApplied && (entry.operation === 'create' || changesCurrency)) {
    return {
      ...fundsEntry,
      operation: 'create',
      recordId: entry.id,
      fields: fund,
      baseRecord: undefined,
    };
  }
  const { id } = activeFund;
  return entry.operation === 'create'
    ? { ...fundsEntry, recordId: id, fields: fund, status: 'acknowledged' }
    : {
        ...fundsEntry,
        recordId: id,
        fields: editedFields,
        baseRecord: { ...fund, ...entry.baseRecord, id, currency },
      };
}

/** Returns `entry` itself if it needs no change, as after an earlier conversion. */
function convertEntry(
  entry: StoredEntry,
  activeFund: ActiveFund,
  cachedFund: SingleFund | null,
): StoredEntry {
  const { target, operation, fields } = entry;
  const addFields = (newFields: Fields): StoredEntry => ({
    ...requeueEntry(entry, 'invalid_request'),
    fields: { ...fields, ...newFields },
  });
  if (target === 'fund') return convertFundEntry(entry, activeFund, cachedFund);
  if (target === 'contributions' && operation === 'create' && !fields.fundId) {
    return addFields({ fundId: activeFund.id });
  }
  if (target === 'wishItems' && fields.price && !fields.currency) {
    return addFields({ currency: activeFund.currency });
  }
  return entry;
}

/** `entries` are in sequence order. The server's migration gives the fund the id `coupleId`. */
export function convertEntries(
  entries: StoredEntry[],
  coupleId: string,
  cachedFund: SingleFund | null,
): { changedEntries: StoredEntry[]; activeFund: ActiveFund } {
  let activeFund = { id: coupleId, currency: cachedFund?.currency ?? NO_CURRENCY };
  const changedEntries = [];
  for (const storedEntry of entries) {
    const entry = convertEntry(storedEntry, activeFund, cachedFund);
    if (entry !== storedEntry) changedEntries.push(entry);
    if (entry.target === 'funds') {
      const { currency } = { ...entry.baseRecord, ...entry.fields } as Fields;
      activeFund = { id: entry.recordId, currency: String(currency) };
    }
  }
  return { changedEntries, activeFund };
}
