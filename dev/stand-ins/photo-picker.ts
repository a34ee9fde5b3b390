import { parseExifTags } from '@/services/platform/exif';
import {
  calculateUploadDimensions,
  JPEG_QUALITY,
  type PhotoPicker,
  type PhotoSource,
  type PickedFile,
} from '@/services/platform/photo-picker';

import { readExifTags } from './exif';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Resolves to 0 for a file that is not an image. */
async function readPixelCount(uri: string): Promise<number> {
  const image = new Image();
  await new Promise((resolve) => {
    Object.assign(image, { onload: resolve, onerror: resolve, src: uri });
  });
  return image.naturalWidth * image.naturalHeight;
}

async function convertToJpeg(uri: string): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = calculateUploadDimensions(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}

async function inspectFile(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    fileName: file.name,
    pixelCount: await readPixelCount(uri),
    ...parseExifTags(await readExifTags(file)),
  };
}

/** Opens the file chooser for both sources. Chromium cannot decode HEIC, which phones can. */
export class BrowserPhotoPicker implements PhotoPicker {
  isPermissionDenied = false;
  readonly convertToJpeg = convertToJpeg;

  async pickFiles(source: PhotoSource, maxCount: number): Promise<PickedFile[] | 'denied'> {
    if (this.isPermissionDenied) return 'denied';
    const files = await chooseFiles(source === 'library' && maxCount > 1);
    const pickedFiles = [];
    for (const file of files) pickedFiles.push(await inspectFile(file));
    return pickedFiles;
  }
}
