import { getDefinition } from '@/services/sync/collections';

import { isConflict, type OutboxEntry } from './outbox-entry';

function getParentId(entry: OutboxEntry): string | undefined {
  const { parentField } = getDefinition(entry.target);
  const parentId = parentField ? entry.fields[parentField] : entry.parentId;
  return typeof parentId === 'string' ? parentId : undefined;
}

/** The two entries belong to one record, to a parent and its child, or to two siblings. */
function isBlockedBy(entry: OutboxEntry, earlierEntry: OutboxEntry): boolean {
  if (earlierEntry.status === 'queued') return true;
  // A failed entry blocks its own record, and its children only if the record was never created.
  return (
    earlierEntry.recordId === entry.recordId ||
    (earlierEntry.recordId === getParentId(entry) && earlierEntry.operation === 'create')
  );
}

/** Returns the queued entries that no earlier entry blocks. */
export function listSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  // Lists the entries of each record and its children, so that unrelated ones are never compared.
  const earlierEntriesById = new Map<string, OutboxEntry[]>();
  const sendableEntries = [];
  for (const entry of entries) {
    if (entry.status === 'acknowledged' || isConflict(entry)) continue;
    const relatedIds = [entry.recordId, getParentId(entry)].filter((id) => id !== undefined);
    const isBlocked = relatedIds.some((id) =>
      earlierEntriesById.get(id)?.some((earlierEntry) => isBlockedBy(entry, earlierEntry)),
    );
    if (entry.status === 'queued' && !isBlocked) sendableEntries.push(entry);
    for (const id of relatedIds) {
      const earlierEntries = earlierEntriesById.get(id);
      if (earlierEntries) earlierEntries.push(entry);
      else earlierEntriesById.set(id, [entry]);
    }
  }
  return sendableEntries;
}
