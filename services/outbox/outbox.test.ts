import { NOW, SCOPE } from '@/testing/fixtures';
import { MemoryStore } from '@/testing/memory-store';

import { Outbox, readOutboxEntries } from './outbox';

let store;
let outbox;

function enqueuePlan(operation, fields = {}) {
  return outbox.enqueueMutation({ target: 'plans', recordId: 'plan-id', operation, fields });
}

async function listStoredWrites() {
  return (await readOutboxEntries(store, SCOPE)).map(({ operation, fields }) => [
    operation,
    fields,
  ]);
}

beforeEach(async () => {
  store = new MemoryStore();
  outbox = new Outbox(store, SCOPE, { getNow: () => new Date(NOW) });
  await enqueuePlan('create', { title: 'Ramen', status: 'idea' });
});

test('an edit merges into an entry that was never sent', async () => {
  await enqueuePlan('update', { title: 'Udon' });

  expect(await listStoredWrites()).toEqual([['create', { title: 'Udon', status: 'idea' }]]);
});

test('an edit both merges into and follows an entry that may have been applied', async () => {
  await outbox.markEntrySent(outbox.entries[0]);

  await enqueuePlan('update', { title: 'Udon' });

  expect(await listStoredWrites()).toEqual([
    ['create', { title: 'Udon', status: 'idea' }],
    ['update', { title: 'Udon' }],
  ]);
});

test('an entry that was edited after it was read cannot be marked as sent', async () => {
  const [outdatedEntry] = outbox.entries;
  await enqueuePlan('update', { title: 'Udon' });

  expect(await outbox.markEntrySent(outdatedEntry)).toBe(false);
});

test('an edit queues a refused entry again', async () => {
  await outbox.updateEntry(outbox.entries[0].id, { status: 'failed' });

  await enqueuePlan('update', { title: 'Udon' });

  expect(outbox.entries).toMatchObject([{ status: 'queued' }]);
});

test('an edit queues a refused entry that has a later entry', async () => {
  await outbox.markEntrySent(outbox.entries[0]);
  await enqueuePlan('update', { title: 'Udon' });
  await outbox.updateEntry(outbox.entries[0].id, { status: 'failed' });

  await enqueuePlan('update', { title: 'Soba' });

  expect(outbox.entries).toMatchObject([{ status: 'queued' }, { status: 'queued' }]);
});

test('discarding an edit discards the later edit that was merged into it', async () => {
  await outbox.removeEntries([outbox.entries[0].id]);
  await enqueuePlan('update', { title: 'Udon' });
  await outbox.markEntrySent(outbox.entries[0]);
  await enqueuePlan('update', { title: 'Soba' });

  await outbox.discardEntry(outbox.entries[0]);

  expect(await listStoredWrites()).toEqual([]);
});

test('a delete cancels an entry that was never sent', async () => {
  await enqueuePlan('delete');

  expect(await listStoredWrites()).toEqual([]);
});

test('a delete replaces an entry that may have been applied', async () => {
  await outbox.markEntrySent(outbox.entries[0]);

  await enqueuePlan('delete');

  expect(await listStoredWrites()).toEqual([['delete', {}]]);
});

test('a mutation that cannot be stored rejects and changes nothing', async () => {
  jest.spyOn(store, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await expect(enqueuePlan('update', { title: 'Udon' })).rejects.toThrow('Disk is full');
  expect(outbox.entries[0].fields.title).toBe('Ramen');
});

test.each([{ userId: 'other-id' }, { coupleId: 'other-id' }])(
  'entries are invisible to scope %j',
  async (difference) => {
    expect(await readOutboxEntries(store, { ...SCOPE, ...difference })).toEqual([]);
  },
);

test.each(['comments', 'reactions'])('deleting a record cancels its unsent %s', async (target) => {
  const memory = { target: 'memories', recordId: 'memory-id', fields: {} };
  const fields = { targetId: memory.recordId };
  await outbox.enqueueMutation({ target, operation: 'create', recordId: 'response-id', fields });

  await outbox.enqueueMutation({ ...memory, operation: 'delete' });

  expect(outbox.entries.map((entry) => entry.target)).not.toContain(target);
});

describe('entries that are sent concurrently', () => {
  const markAllSent = () => outbox.entries.map((entry) => outbox.markEntrySent(entry));

  beforeEach(() =>
    outbox.enqueueMutation({
      target: 'plans',
      recordId: 'other-id',
      operation: 'create',
      fields: {},
    }),
  );

  test('are stored in one write', async () => {
    const multiSet = jest.spyOn(store, 'multiSet');

    await Promise.all(markAllSent());

    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(await readOutboxEntries(store, SCOPE)).toMatchObject([
      { mayBeApplied: true },
      { mayBeApplied: true },
    ]);
  });

  test('all fail if that write fails', async () => {
    jest.spyOn(store, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));

    const results = await Promise.allSettled(markAllSent());

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  });

  test('can be sent after a failed write', async () => {
    jest.spyOn(store, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));
    await Promise.allSettled(markAllSent());

    expect(await Promise.all(markAllSent())).toEqual([true, true]);
  });
});
