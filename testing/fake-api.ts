import { randomUUID } from 'node:crypto';

import isEqual from 'lodash/isEqual';

import { API_VERSION, API_VERSION_HEADER } from '@/services/api/api-version';
import { buildPendingRecord } from '@/services/outbox/pending-records';
import { COLLECTIONS, getDefinition } from '@/services/sync/collections';
import { addDays, countDaysBetween } from '@/utils/dates';

import { ANN, BEN, buildQuestion, COUPLE, NOW, TODAY, USER } from './fixtures';
import { listUnknownFields } from './openapi';

export const API_HEADERS = { [API_VERSION_HEADER]: String(API_VERSION) };

export function buildErrorResponse(status: number, code: string) {
  return Response.json({ code, message: 'Refused by the test' }, { status, headers: API_HEADERS });
}

/** Returns what `FileStore.uploadFile` resolves to when the API answers. */
export function buildUploadResponse(status: number, body: object) {
  return { status, headers: API_HEADERS, body: JSON.stringify(body) };
}

function hasConflict(storedValues, expectedValues, newValues) {
  return Object.keys(expectedValues).some(
    (name) =>
      ![expectedValues, newValues].some((values) => isEqual(values[name], storedValues[name])),
  );
}

/**
 * A minimal in-memory API for component and unit tests. It stores records as sent and refuses only
 * unknown fields and conflicting edits; other rules are tested in `server/tests` and `e2e`.
 */
export class FakeApi {
  user = { ...USER };
  partner = { ...BEN };
  couple = { ...COUPLE };
  questionPacks = [];
  /** Every request so far, with `route` such as `POST /couples/couple-id/plans`. */
  readonly requests = [];
  /** If set, it answers every request in place of the API, as a proxy or another server does. */
  interceptRequest?: (request: Request) => Response;
  private readonly records = Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()]));
  private readonly tombstones = [];
  private readonly handlers = new Map(
    Object.entries({
      'POST /auth/request-code': () => undefined,
      'POST /auth/verify': () => ({ token: `token-${this.user.id}`, user: this.user }),
      'POST /auth/logout': () => undefined,
      'GET /me': () => this.user,
      'PATCH /me': (body) => Object.assign(this.user, body),
      'PUT /me/device': () => undefined,
      'GET /me/dissolved-couples': () => [],
      'GET /pair/invite': () => null,
      'PATCH /pair/invite': () => undefined,
      'GET /question-packs': () => this.questionPacks,
      'GET /daily-questions/first': () => buildQuestion(this.couple.createdOn),
      'GET /sync': (_body, query) => this.buildSyncPage(query.get('since')),
      'GET /daily-questions': (_body, query) => this.buildSchedule(query.get('fromDate')),
    }),
  );

  /** `handler(body, query)` returns a JSON body, undefined for 204, or a Response to send as it is. */
  setHandler(route: string, handler) {
    this.handlers.set(route, handler);
  }

  listRequestBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  /** Adds or replaces a record, with the server's fields filled in unless `fields` has them. */
  addRecord(collection: string, fields, author = ANN) {
    const entry = {
      target: collection,
      recordId: fields.id ?? randomUUID(),
      createdAt: NOW,
      fields,
    };
    const defaults = buildPendingRecord(entry, { userId: author.id, coupleId: this.couple.id });
    const record = (fields.isSealed ?? defaults.isSealed) ? defaults : { ...defaults, ...fields };
    this.records[collection].set(record.id, record);
    return record;
  }

  /** Makes `record` new for the user. `collection` is a route name, such as `check-ins`. */
  addUnseenItem(collection: string, { id, targetCollection = null, targetId = null }) {
    return this.addRecord('unseenItems', { collection, recordId: id, targetCollection, targetId });
  }

  removeRecord(collection: string, id: string) {
    this.records[collection].delete(id);
    this.tombstones.push({ collection: getDefinition(collection).route, id });
  }

  listRecords(collection: string) {
    return [...this.records[collection].values()];
  }

  buildSyncPage(since: string | null = null) {
    if (!this.user.coupleId) return buildErrorResponse(403, 'not_paired');
    const { couple, tombstones } = this;
    return {
      ...Object.fromEntries(COLLECTIONS.map((name) => [name, this.listRecords(name)])),
      ...{ couple, tombstones, coupleId: couple.id, members: [this.user, this.partner] },
      ...{ cursor: 'cursor', hasMore: false, isFullSync: !since, progress: 1 },
    };
  }

  async handleRequest(request: Request) {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const body = JSON.parse((await request.text()) || 'null');
    this.requests.push({ route, body, headers: request.headers, url: request.url });
    if (this.interceptRequest) return this.interceptRequest(request);
    const unknownFields = listUnknownFields(request.method, pathname, body);
    if (unknownFields.length > 0) return buildErrorResponse(422, 'invalid_request');
    const handler =
      this.handlers.get(route) ?? (() => this.applyWrite(request.method, pathname, body));
    const result = await handler(body, searchParams);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204, headers: API_HEADERS })
      : Response.json(result, { headers: API_HEADERS });
  }

  private removeUnseenItems({ collection, recordIds }) {
    for (const item of this.listRecords('unseenItems')) {
      const isSeen = item.collection === collection && recordIds.includes(item.recordId);
      if (isSeen) this.removeRecord('unseenItems', item.id);
    }
  }

  private buildSchedule(fromDate: string) {
    const length = Math.max(0, countDaysBetween(fromDate, TODAY) + 15);
    return Array.from({ length }, (_, offset) => buildQuestion(addDays(fromDate, offset)));
  }

  private applyWrite(method: string, pathname: string, requestBody) {
    const { expectedValues = {}, ...body } = requestBody ?? {};
    const [, root, , path, id, action] = pathname.split('/');
    const collection = COLLECTIONS.find((name) => getDefinition(name).route === path);
    const record = this.records[collection]?.get(id);
    if (root !== 'couples' || (id && !record)) return buildErrorResponse(404, 'not_found');
    const storedValues = record ?? this.couple;
    if (hasConflict(storedValues ?? {}, expectedValues, body))
      return buildErrorResponse(409, 'edit_conflict');

    if (!path) Object.assign(this.couple, body);
    else if (path === 'seen') this.removeUnseenItems(body);
    else if (action) record.remindedAt = NOW;
    else if (method === 'POST') this.addRecord(collection, body, this.user);
    else if (method === 'PATCH') Object.assign(record, body);
    else this.removeRecord(collection, id);
  }
}
