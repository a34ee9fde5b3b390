/** An import is stored as a form draft, which keeps it and its files across a restart. */
import { FORM_DRAFT_PREFIX } from '@/services/outbox/draft-store';
import type { PhotoRejection } from '@/services/platform/photo-picker';
import { parseStoredJson } from '@/services/platform/storage';

import type { PhotoGroup } from './photo-groups';

export const MAX_IMPORT_PHOTO_COUNT = 200;
export const IMPORT_DRAFT_KEY = `${FORM_DRAFT_PREFIX}memories/import`;

/** A picked original that has not been converted yet. It is never uploaded. */
export interface PendingFile {
  path: string;
  fileName: string | null;
  pixelCount: number;
  date: string | null;
}

export interface ImportDraft {
  pendingFiles: PendingFile[];
  groups: PhotoGroup[];
  rejections: PhotoRejection[];
}

export const EMPTY_DRAFT: ImportDraft = { pendingFiles: [], groups: [], rejections: [] };

export function listFilePaths({ pendingFiles, groups }: ImportDraft): string[] {
  return [...pendingFiles.map(({ path }) => path), ...groups.flatMap(({ photoKeys }) => photoKeys)];
}

export function parseImportDraft(text: string): ImportDraft {
  return parseStoredJson<ImportDraft>(text) ?? EMPTY_DRAFT;
}

export function serializeImportDraft(draft: ImportDraft): string {
  const photoKeys = listFilePaths(draft);
  if (photoKeys.length === 0 && draft.rejections.length === 0) return '';
  const titles = draft.groups.map(({ title }) => title).filter(Boolean);
  // DraftStore finds a draft's files and typed text only among its top-level values.
  return JSON.stringify({ ...draft, photoKeys, title: titles.join('\n') });
}
