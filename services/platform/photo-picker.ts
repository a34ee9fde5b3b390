import { MAX_PHOTO_PIXELS } from '@/constants/limits';

const MAX_EDGE_PIXELS = 2048;
export const JPEG_QUALITY = 0.9;

export type PhotoSource = 'library' | 'camera';

export interface PhotoRejection {
  fileName: string | null;
  reason: 'too_many' | 'too_many_pixels' | 'unreadable';
}

export interface PhotoSelection {
  /** Temporary JPEG files of at most 2048 px, which the caller must move or delete. */
  uris: string[];
  rejections: PhotoRejection[];
}

export interface ConversionProgress {
  convertedCount: number;
  totalCount: number;
}

/** Called before each picked file is converted. */
export type ConversionListener = (progress: ConversionProgress) => void;

export interface PhotoPicker {
  /** Asks for permission if `source` needs it. The selection is empty if the user cancels. */
  pickPhotos(
    source: PhotoSource,
    maxCount: number,
    onProgress?: ConversionListener,
  ): Promise<PhotoSelection | 'denied'>;
}

interface Dimensions {
  width: number;
  height: number;
}

export interface PickedFile {
  fileName: string | null;
  pixelCount: number;
  /**
   * Resolves to the URI of a temporary file, in which transparent areas are white. Rejects if the
   * file cannot be decoded.
   */
  convertToJpeg: () => Promise<string>;
}

/** Scales the longer edge down to 2048 px, and never scales up. */
export function calculateUploadDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function findExceededLimit(
  file: PickedFile,
  remainingCount: number,
): PhotoRejection['reason'] | null {
  if (remainingCount === 0) return 'too_many';
  return file.pixelCount > MAX_PHOTO_PIXELS ? 'too_many_pixels' : null;
}

/** Converts one file at a time, which bounds memory. A rejected file does not affect the others. */
export async function convertPickedFiles(
  files: PickedFile[],
  maxCount: number,
  onProgress?: ConversionListener,
): Promise<PhotoSelection> {
  const uris: string[] = [];
  const rejections: PhotoRejection[] = [];
  for (const [index, file] of files.entries()) {
    onProgress?.({ convertedCount: index, totalCount: files.length });
    const exceededLimit = findExceededLimit(file, maxCount - uris.length);
    const uri = exceededLimit ? null : await file.convertToJpeg().catch(() => null);
    if (uri) uris.push(uri);
    else rejections.push({ fileName: file.fileName, reason: exceededLimit ?? 'unreadable' });
  }
  return { uris, rejections };
}
