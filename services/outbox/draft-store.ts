import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { type KeyValueStore, readItemsByPrefix } from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';

/** A draft under this key prefix is the JSON of a form's values. Any other is plain text. */
export const FORM_DRAFT_PREFIX = 'form/';

/** Text that has been typed and not yet sent. An empty string means that there is no draft. */
export class DraftStore {
  readonly state = createStore<Record<string, string>>(() => ({}));
  private readonly mutex = new Mutex();
  private readonly keyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    scope: StorageScope,
  ) {
    this.keyPrefix = buildScopePrefix('drafts', scope);
  }

  async loadDrafts(): Promise<void> {
    this.state.setState(Object.fromEntries(await readItemsByPrefix(this.store, this.keyPrefix)));
  }

  getDraft(draftKey: string): string {
    return this.state.getState()[draftKey] ?? '';
  }

  saveDraft(draftKey: string, text: string): Promise<void> {
    this.state.setState({ [draftKey]: text });
    const storageKey = this.keyPrefix + draftKey;
    return this.mutex.runExclusive(() =>
      text ? this.store.setItem(storageKey, text) : this.store.removeItem(storageKey),
    );
  }
}
