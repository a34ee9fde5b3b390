import { MAX_PHOTO_PIXELS } from '@/constants/limits';

import type { PhotoMetadata } from './exif';
import type { FileStore } from './file-store';

const MAX_EDGE_PIXELS = 2048;
export const JPEG_QUALITY = 0.9;

export type PhotoSource = 'library' | 'camera';

export interface PhotoRejection {
  fileName: string | null;
  reason: 'too_many' | 'too_many_pixels' | 'unreadable';
}

export interface PickedFile extends PhotoMetadata {
  /** A temporary copy of the original, with its metadata, which the caller must move or delete. */
  uri: string;
  fileName: string | null;
  pixelCount: number;
}

export interface ConvertedPhoto extends PhotoMetadata {
  /** A temporary JPEG without metadata, which the caller must move or delete. */
  uri: string;
}

interface PhotoSelection {
  photos: ConvertedPhoto[];
  rejections: PhotoRejection[];
}

export interface ConversionProgress {
  convertedCount: number;
  totalCount: number;
}

export interface PhotoPicker {
  /**
   * Asks for permission if `source` needs it, and decodes nothing. The result is empty if the user
   * cancels, and longer than `maxCount` if the system's picker ignores that limit.
   */
  pickFiles(source: PhotoSource, maxCount: number): Promise<PickedFile[] | 'denied'>;
  /**
   * Resolves to the URI of a temporary JPEG of at most 2048 px, in which transparent areas are
   * white. Rejects if the file cannot be decoded.
   */
  convertToJpeg(uri: string): Promise<string>;
}

interface Dimensions {
  width: number;
  height: number;
}

/** Scales the longer edge down to 2048 px, and never scales up. */
export function calculateUploadDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Resolves to the URI of a temporary JPEG, or to the reason why there is none. */
export async function convertPickedFile(
  photoPicker: PhotoPicker,
  { uri, fileName, pixelCount }: Omit<PickedFile, keyof PhotoMetadata>,
): Promise<string | PhotoRejection> {
  if (pixelCount > MAX_PHOTO_PIXELS) return { fileName, reason: 'too_many_pixels' };
  return photoPicker.convertToJpeg(uri).catch(() => ({ fileName, reason: 'unreadable' }));
}

/**
 * Converts one file at a time, which bounds memory, and deletes the originals. A rejected file does
 * not affect the others. `onProgress` is called before each file.
 */
export async function convertPickedFiles(
  { photoPicker, fileStore }: { photoPicker: PhotoPicker; fileStore: FileStore },
  files: PickedFile[],
  maxCount: number,
  onProgress: (progress: ConversionProgress) => void,
): Promise<PhotoSelection> {
  const photos: ConvertedPhoto[] = [];
  const rejections: PhotoRejection[] = [];
  for (const [index, file] of files.entries()) {
    const { fileName, takenAt, location } = file;
    onProgress({ convertedCount: index, totalCount: files.length });
    if (photos.length === maxCount) {
      rejections.push({ fileName, reason: 'too_many' });
      continue;
    }
    const result = await convertPickedFile(photoPicker, file);
    if (typeof result === 'string') photos.push({ uri: result, takenAt, location });
    else rejections.push(result);
  }
  await Promise.allSettled(files.map(({ uri }) => fileStore.deleteTemporaryFile(uri)));
  return { photos, rejections };
}
