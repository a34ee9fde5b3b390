import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import {
  type KeyValueStore,
  parseStoredJson,
  readItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';
import { hasDefinition } from '@/services/sync/collections';

import { FORMAT_VERSION, hasNewerFormat, migrateDraft, type StoredDraft } from './migrations';
import type { Fields, Mutation } from './outbox-entry';
import { getOwnText } from './own-text';
import { isLocalPhotoKey } from './photo-keys';

/** A draft under this key prefix is the JSON of a form's values. Any other is plain text. */
export const FORM_DRAFT_PREFIX = 'form/';
/** Follows `FORM_DRAFT_PREFIX`, and starts with what the form writes. */
export type FormDraftKey = `${Mutation['target']}/${string}`;

function parseFormValues(draftKey: string, draft: string): Fields | null {
  return draftKey.startsWith(FORM_DRAFT_PREFIX) ? (parseStoredJson<Fields>(draft) ?? {}) : null;
}

/** Returns what the user typed. The draft of an edit has what it replaces in `originalValues`. */
export function getDraftText(draftKey: string, draft: string): string {
  const values = parseFormValues(draftKey, draft);
  const [, target = ''] = draftKey.split('/');
  if (!values || !hasDefinition(target)) return draft;
  return getOwnText(target, values, values.originalValues as Fields | undefined);
}

/** The version is in the key, because a plain draft can be any text. Version 1 had none there. */
function parseStoredDraft(key: string, text: string): StoredDraft {
  const [, version = '1', draftKey = key] = /^v(\d+)\/(.*)$/s.exec(key) ?? [];
  return { formatVersion: Number(version), draftKey, text };
}

/** Text that has been typed and not yet sent. An empty string means that there is no draft. */
export class DraftStore {
  readonly state = createStore<Record<string, string>>(() => ({}));
  hasNewerDrafts = false;
  private readonly mutex = new Mutex();
  private readonly keyPrefix: string;
  /** A draft of an older format stays under its old storage key until it is next saved. */
  private readonly oldStorageKeysByDraftKey = new Map<string, string>();
  /** An open editor keeps saving the local keys that it opened with. */
  private readonly serverKeysByLocalKey: Record<string, string> = {};

  constructor(
    private readonly store: KeyValueStore,
    scope: StorageScope,
  ) {
    this.keyPrefix = buildScopePrefix('drafts', scope);
  }

  async loadDrafts(): Promise<void> {
    const migratedDrafts: Record<string, string> = {};
    const currentDrafts: Record<string, string> = {};
    for (const [key, value] of await readItemsByPrefix(this.store, this.keyPrefix)) {
      const storedDraft = parseStoredDraft(key, value);
      if (hasNewerFormat(storedDraft)) {
        this.hasNewerDrafts = true;
      } else if (storedDraft.formatVersion === FORMAT_VERSION) {
        currentDrafts[storedDraft.draftKey] = storedDraft.text;
      } else {
        const { draftKey, text } = migrateDraft(storedDraft);
        migratedDrafts[draftKey] = text;
        this.oldStorageKeysByDraftKey.set(draftKey, this.keyPrefix + key);
      }
    }
    this.state.setState({ ...migratedDrafts, ...currentDrafts });
  }

  getDraft(draftKey: string): string {
    return this.state.getState()[draftKey] ?? '';
  }

  saveDraft(draftKey: string, draft: string): Promise<void> {
    const text = this.applyServerKeys(draftKey, draft);
    this.state.setState({ [draftKey]: text });
    const storageKey = `${this.keyPrefix}v${FORMAT_VERSION}/${draftKey}`;
    return this.mutex.runExclusive(async () => {
      await (text ? this.store.setItem(storageKey, text) : this.store.removeItem(storageKey));
      const oldStorageKey = this.oldStorageKeysByDraftKey.get(draftKey);
      if (oldStorageKey) await this.store.removeItem(oldStorageKey);
      this.oldStorageKeysByDraftKey.delete(draftKey);
    });
  }

  /** Returns what the user typed in each draft. */
  listTexts(): string[] {
    return Object.entries(this.state.getState()).map(([draftKey, draft]) =>
      getDraftText(draftKey, draft),
    );
  }

  /** A form names its photo field freely, so each of its values is checked. */
  listLocalPhotoKeys(): string[] {
    return Object.entries(this.state.getState())
      .flatMap(([draftKey, draft]) => Object.values(parseFormValues(draftKey, draft) ?? {}))
      .flat()
      .filter(isLocalPhotoKey);
  }

  /** Keeps the draft of an edit comparable with a record whose queued photos have been uploaded. */
  async replaceOriginalPhotoKeys(serverKeysByLocalKey: Record<string, string>): Promise<void> {
    if (Object.keys(serverKeysByLocalKey).length === 0) return;
    Object.assign(this.serverKeysByLocalKey, serverKeysByLocalKey);
    for (const draftKey of Object.keys(this.state.getState())) {
      const draft = this.getDraft(draftKey);
      if (this.applyServerKeys(draftKey, draft) !== draft) await this.saveDraft(draftKey, draft);
    }
  }

  /** Replaces only the keys in `originalValues`, because a photo that `draft` adds needs its file. */
  private applyServerKeys(draftKey: string, draft: string): string {
    const originalValues = parseFormValues(draftKey, draft)?.originalValues ?? {};
    let replacedDraft = draft;
    for (const localKey of Object.values(originalValues).flat().filter(isLocalPhotoKey)) {
      const serverKey = this.serverKeysByLocalKey[localKey];
      if (serverKey) replacedDraft = replacedDraft.replaceAll(localKey, serverKey);
    }
    return replacedDraft;
  }
}
