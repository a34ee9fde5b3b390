import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { getDefinition, isSingleton } from '@/services/sync/collections';

import { getExpectedValues, getWrittenFields } from './edit-merging';
import type { Fields, OutboxEntry } from './outbox-entry';
import { replaceLocalPhotoKeys } from './photo-keys';

interface WriteRequest {
  method: 'post' | 'patch' | 'delete';
  /** Relative to `/couples/{coupleId}`. */
  path: string;
  body?: Fields;
  /** Defaults to the entry's id. */
  idempotencyKey?: string;
}

type UntypedRequest = (
  method: string,
  path: string,
  options: object,
) => Promise<{ data?: unknown }>;

function buildBody(entry: OutboxEntry): Fields {
  const fields = replaceLocalPhotoKeys(entry, getWrittenFields(entry));
  const expectedValues = replaceLocalPhotoKeys(entry, getExpectedValues(entry));
  return Object.keys(expectedValues).length > 0 ? { ...fields, expectedValues } : fields;
}

function buildRequest(entry: OutboxEntry): WriteRequest {
  const { target, operation, recordId, createdAt } = entry;
  const body = buildBody(entry);
  const { route } = getDefinition(target);
  const targetPath = route && `/${route}`;
  if (isSingleton(target)) {
    return { method: 'patch', path: targetPath, body };
  }
  switch (operation) {
    case 'create':
      return {
        method: 'post',
        path: targetPath,
        body: { ...body, id: recordId, createdAt },
        // With this key, the server drops a create that arrives after the record's delete.
        idempotencyKey: recordId,
      };
    case 'update':
      return { method: 'patch', path: `${targetPath}/${recordId}`, body };
    case 'delete':
      return { method: 'delete', path: `${targetPath}/${recordId}` };
    case 'reminder':
      return { method: 'post', path: `${targetPath}/${recordId}/reminder` };
    case 'seen':
      return { method: 'post', path: '/seen', body };
  }
}

export async function sendEntry(
  api: ApiClient,
  coupleId: string,
  entry: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  const { method, path, body, idempotencyKey = entry.id } = buildRequest(entry);
  // The fields were checked against the API's types when they were enqueued.
  const sendRequest = api.request as UntypedRequest;
  await unwrapResponse(
    sendRequest(method, `/couples/${coupleId}${path}`, {
      body,
      signal,
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
  );
}
