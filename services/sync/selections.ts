/** Small subsets of the collections. They are stored, so that a launch reads no large collection. */
import { type KeyValueStore, parseStoredJson } from '@/services/platform/storage';
import { isAnniversaryOf } from '@/utils/relationship-dates';

import type { CachedItem, CacheName } from './cached-items';

export const NEWEST_ITEM_COUNT = 60;

export type Selection<Name extends CacheName = CacheName> = { name: Name } & (
  | { kind: 'newest' }
  | { kind: 'ids'; ids: string[] }
  /** The items whose `dateField` is the month and day of `today` in an earlier year. */
  | { kind: 'onThisDay'; dateField: string; today: string }
);

const SELECTION_KINDS: Selection['kind'][] = ['newest', 'ids', 'onThisDay'];

/** `items` and the result are newest first. */
export function applySelection(selection: Selection, items: CachedItem[]): CachedItem[] {
  switch (selection.kind) {
    case 'newest':
      return items.slice(0, NEWEST_ITEM_COUNT);
    case 'ids': {
      const ids = new Set(selection.ids);
      return items.filter(({ id }) => ids.has(id));
    }
    case 'onThisDay':
      return items.filter((item: Record<string, unknown>) =>
        isAnniversaryOf(String(item[selection.dateField]), selection.today),
      );
  }
}

/** Holds the latest result of each kind of selection on each collection. */
export class SelectionStore {
  private isStopped = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  /** Resolves to undefined unless the stored result is readable and belongs to `selection`. */
  async readResult(selection: Selection): Promise<CachedItem[] | undefined> {
    const json = await this.store.getItem(this.buildKey(selection)).catch(() => null);
    const result = parseStoredJson<{ selection: Selection; items: CachedItem[] }>(json);
    const isMatch = JSON.stringify(result?.selection) === JSON.stringify(selection);
    return isMatch ? result?.items : undefined;
  }

  /** After a failure, the next read computes the result again. */
  async storeResult(selection: Selection, items: CachedItem[]): Promise<void> {
    if (this.isStopped) return;
    await this.store
      .setItem(this.buildKey(selection), JSON.stringify({ selection, items }))
      .catch(() => undefined);
  }

  /** A read that ends after sign-out must leave no records in storage. */
  stopStoring(): void {
    this.isStopped = true;
  }

  removeResults(name: CacheName): Promise<void> {
    return this.store.multiRemove(SELECTION_KINDS.map((kind) => this.buildKey({ name, kind })));
  }

  private buildKey({ name, kind }: Pick<Selection, 'name' | 'kind'>): string {
    return `${this.keyPrefix}${name}/${kind}`;
  }
}
