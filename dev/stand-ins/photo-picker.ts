import {
  calculateUploadDimensions,
  type ConversionListener,
  convertPickedFiles,
  JPEG_QUALITY,
  type PhotoPicker,
  type PhotoSelection,
  type PhotoSource,
  type PickedFile,
} from '@/services/platform/photo-picker';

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
async function readPixelCount(file: File): Promise<number> {
  const image = new Image();
  await new Promise((resolve) => {
    Object.assign(image, { onload: resolve, onerror: resolve, src: URL.createObjectURL(file) });
  });
  URL.revokeObjectURL(image.src);
  return image.naturalWidth * image.naturalHeight;
}

async function convertToJpeg(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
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
  return {
    fileName: file.name,
    pixelCount: await readPixelCount(file),
    convertToJpeg: () => convertToJpeg(file),
  };
}

/** Opens the file chooser for both sources. Chromium cannot decode HEIC, which phones can. */
export class BrowserPhotoPicker implements PhotoPicker {
  isPermissionDenied = false;

  async pickPhotos(
    source: PhotoSource,
    maxCount: number,
    onProgress?: ConversionListener,
  ): Promise<PhotoSelection | 'denied'> {
    if (this.isPermissionDenied) return 'denied';
    const files = await chooseFiles(source === 'library' && maxCount > 1);
    return convertPickedFiles(await Promise.all(files.map(inspectFile)), maxCount, onProgress);
  }
}
