import { type Collection, getDefinition } from '@/services/sync/collections';

import { API_HEADERS, buildErrorResponse, type FakeApi } from './fake-api';

/** Makes a full sync start with a recent page, which a history of two pages follows. */
export class LongHistory {
  /** Runs before the last page. If it returns a response, that is sent instead. */
  interceptLastPage: () => Response | undefined | Promise<Response | undefined> = () => undefined;
  private readonly buildRecentPage: () => object;

  /** Only the history holds `oldRecordIds` of `collection`. */
  constructor(api: FakeApi, collection: Collection, oldRecordIds: string[]) {
    const omitOldRecords = (page) => ({
      ...page,
      [collection]: page[collection].filter(({ id }) => !oldRecordIds.includes(id)),
    });
    this.buildRecentPage = () => ({
      ...omitOldRecords(api.buildSyncPage()),
      historyCursor: 'history-1',
      partialCollections: [getDefinition(collection).route],
    });
    api.setHandler('GET /sync', async (_body, query) => {
      const cursor = query.get('since');
      const response = cursor === 'history-2' && (await this.interceptLastPage());
      const page = api.buildSyncPage(cursor);
      if (cursor === 'history-2') return response ?? omitOldRecords(page);
      if (cursor === 'history-1')
        return { ...page, cursor: 'history-2', hasMore: true, progress: 0.4 };
      return cursor ? omitOldRecords(page) : this.buildRecentPage();
    });
  }

  failLastPage() {
    this.interceptLastPage = () => buildErrorResponse(503, 'service_unavailable');
  }

  /** Answers with the recent page of a restored server, whose last page then fails. */
  rollBackAtLastPage() {
    this.interceptLastPage = () => {
      this.failLastPage();
      const page = { ...this.buildRecentPage(), isRolledBack: true };
      return Response.json(page, { headers: API_HEADERS });
    };
  }

  serveLastPage() {
    this.interceptLastPage = () => undefined;
  }

  /** Returns the function that ends the delay. */
  delayLastPage() {
    let endDelay;
    const delay = new Promise<undefined>((resolve) => (endDelay = resolve));
    this.interceptLastPage = () => delay;
    return () => endDelay();
  }
}
