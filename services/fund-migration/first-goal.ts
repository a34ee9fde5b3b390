/**
 * Release 0.1.0 sent its first goal without an id. If the response was lost, the server can have
 * that goal under the couple's id, and the converted entry would create it a second time.
 */
import type { Outbox } from '@/services/outbox/outbox';
import type { OutboxEntry } from '@/services/outbox/outbox-entry';
import type { RecordCache } from '@/services/sync/record-cache';

import { isSameFund } from './entries';

/** Only `convertEntries` gives a record the id of its entry. */
export function isUnconfirmedFirstGoal(entry: OutboxEntry): boolean {
  return entry.target === 'funds' && entry.recordId === entry.id && entry.mayBeApplied;
}

/**
 * If the synced `cache` has the goal of `create`, moves the later entries to that goal, removes
 * `create` and resolves to true.
 */
export async function mergeFirstGoal(
  create: OutboxEntry,
  { cache, outbox, coupleId }: { cache: RecordCache; outbox: Outbox; coupleId: string },
): Promise<boolean> {
  const funds = await cache.listItems('funds');
  const migratedFund = funds.find(({ id }) => id === coupleId) ?? null;
  const isCreated = funds.some(({ id }) => id === create.recordId);
  if (isCreated || !isSameFund(create.fields, migratedFund)) return false;

  for (const { id, target, operation, recordId, fields, baseRecord } of outbox.entries) {
    if (fields.fundId === create.recordId)
      await outbox.updateEntry(id, { fields: { ...fields, fundId: coupleId } });
    if (recordId === create.recordId && id !== create.id)
      await outbox.enqueueMutation({ target, operation, recordId: coupleId, fields, baseRecord });
  }
  await outbox.discardEntry(create);
  return true;
}
