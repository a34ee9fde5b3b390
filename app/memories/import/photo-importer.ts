import { Mutex } from 'async-mutex';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { PlatformAdapters } from '@/services/platform/adapters';
import {
  convertPickedFile,
  type PhotoRejection,
  type PickedFile,
} from '@/services/platform/photo-picker';
import type { CoupleSession } from '@/services/session/couple-session';
import type { CreateFields } from '@/services/sync/collections';

import { formatDefaultTitle, getPhotoDate } from '../memory';
import {
  EMPTY_DRAFT,
  IMPORT_DRAFT_KEY,
  type ImportDraft,
  listFilePaths,
  MAX_IMPORT_PHOTO_COUNT,
  parseImportDraft,
  type PendingFile,
  serializeImportDraft,
} from './import-draft';
import { addPhoto, type DatedPhotoGroup, listIncludedGroups } from './photo-groups';

/** Shared by all importers, because a closed screen's last conversion can outlive it. */
const conversionMutex = new Mutex();

function buildMemoryFields({
  title,
  happenedOn,
  photoKeys,
}: DatedPhotoGroup): CreateFields<'memories'> {
  return {
    title: title || formatDefaultTitle(happenedOn),
    happenedOn,
    photoKeys,
    note: null,
    placeName: null,
    lat: null,
    lng: null,
    isCapsule: false,
    opensAt: null,
  };
}

/** Turns picked files into groups, and groups into outbox entries. Its only state is the draft. */
export class PhotoImporter {
  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'photoPicker' | 'fileStore'>,
    private readonly session: Pick<CoupleSession, 'drafts' | 'photos' | 'outbox'>,
  ) {}

  getDraft(): ImportDraft {
    return parseImportDraft(this.session.drafts.getDraft(IMPORT_DRAFT_KEY));
  }

  /** Stores the changes, and then deletes the files that nothing refers to any more. */
  async updateDraft(getChanges: (draft: ImportDraft) => Partial<ImportDraft>): Promise<void> {
    const { drafts, photos } = this.session;
    const previousDraft = this.getDraft();
    const draft = { ...previousDraft, ...getChanges(previousDraft) };
    await drafts.saveDraft(IMPORT_DRAFT_KEY, serializeImportDraft(draft));
    await photos.deleteUnusedFiles(difference(listFilePaths(previousDraft), listFilePaths(draft)));
  }

  getRemainingCapacity(): number {
    return MAX_IMPORT_PHOTO_COUNT - listFilePaths(this.getDraft()).length;
  }

  /** Moves the originals to durable storage, so that their conversion can resume after a restart. */
  async enqueueFiles(files: PickedFile[], today: string): Promise<void> {
    const capacity = this.getRemainingCapacity();
    const newFiles: PendingFile[] = [];
    const rejections: PhotoRejection[] = [];
    for (const { uri, fileName, pixelCount, takenAt } of sortBy(
      files.slice(0, capacity),
      'takenAt',
    )) {
      const path = await this.session.photos.importPhoto(uri).catch(() => null);
      if (path) newFiles.push({ path, fileName, pixelCount, date: getPhotoDate(takenAt, today) });
      else rejections.push({ fileName, reason: 'unreadable' });
    }
    for (const { uri, fileName } of files.slice(capacity)) {
      rejections.push({ fileName, reason: 'too_many' });
      await this.adapters.fileStore.deleteTemporaryFile(uri);
    }
    await this.updateDraft((draft) => ({
      pendingFiles: [...draft.pendingFiles, ...newFiles],
      rejections: [...draft.rejections, ...rejections],
    }));
  }

  /** Decodes one photo at a time, until none is pending or `signal` is aborted. */
  convertPendingFiles(signal: AbortSignal): Promise<void> {
    return conversionMutex.runExclusive(async () => {
      while (!signal.aborted) {
        const [file] = this.getDraft().pendingFiles;
        if (!file) return;
        const result = await this.convertFile(file);
        if (!signal.aborted) await this.storeResult(file, result);
        else if (typeof result === 'string')
          await this.adapters.fileStore.deleteTemporaryFile(result);
      }
    });
  }

  /** Queues a memory for each included group, and discards the rest. */
  async submitGroups(): Promise<void> {
    const { outbox } = this.session;
    for (const group of listIncludedGroups(this.getDraft().groups)) {
      // An interrupted submission can have queued a group that is still in the draft.
      if (outbox.entries.some(({ recordId }) => recordId === group.id)) continue;
      await outbox.enqueueMutation({
        target: 'memories',
        operation: 'create',
        recordId: group.id,
        fields: buildMemoryFields(group),
      });
    }
    await this.discardDraft();
  }

  discardDraft(): Promise<void> {
    return this.updateDraft(() => EMPTY_DRAFT);
  }

  private async convertFile(file: PendingFile): Promise<string | PhotoRejection> {
    const uri = await this.adapters.fileStore.getFileUri(file.path);
    if (!uri) return { fileName: file.fileName, reason: 'unreadable' };
    return convertPickedFile(this.adapters.photoPicker, { ...file, uri });
  }

  /** One write replaces `file` with its result, so a restart neither loses nor repeats it. */
  private async storeResult(file: PendingFile, result: string | PhotoRejection): Promise<void> {
    const outcome =
      typeof result === 'string' ? await this.session.photos.importPhoto(result) : result;
    await this.updateDraft(({ pendingFiles: [firstFile, ...pendingFiles], groups, rejections }) => {
      // The draft was discarded during the conversion.
      if (firstFile?.path !== file.path) return {};
      return typeof outcome === 'string'
        ? { pendingFiles, groups: addPhoto(groups, outcome, file.date) }
        : { pendingFiles, rejections: [...rejections, outcome] };
    });
  }
}
