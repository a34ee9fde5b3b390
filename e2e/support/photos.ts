import { expect } from '@playwright/test';
import piexif from 'piexifjs';

import type { AppDriver } from './app-driver';

interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Larger than the 2,048 px to which the app resizes. */
export const CAMERA_DIMENSIONS = { width: 3000, height: 2000 };

/** Resolves to a gradient, by default larger than the server's 1,080 px copy. */
export async function drawPhoto(
  app: AppDriver,
  mimeType = 'image/png',
  dimensions = { width: 1200, height: 800 },
): Promise<PhotoFile> {
  const dataUrl = await app.page.evaluate(
    ({ type, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
      gradient.addColorStop(0, 'skyblue');
      gradient.addColorStop(1, 'pink');
      context.fillStyle = gradient;
      context.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL(type);
    },
    { type: mimeType, ...dimensions },
  );
  return { name: 'photo', mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Returns a copy of `jpeg` with the EXIF time `takenAt`, such as `2024:09:14 23:50:00`. */
export function addExifTime(jpeg: PhotoFile, takenAt: string): PhotoFile {
  const exif = piexif.dump({ Exif: { [piexif.ExifIFD.DateTimeOriginal]: takenAt } });
  const buffer = Buffer.from(piexif.insert(exif, jpeg.buffer.toString('binary')), 'binary');
  return { ...jpeg, buffer };
}

export async function chooseFiles(app: AppDriver, buttonName: string, files: PhotoFile[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(files);
}

export async function pickFiles(app: AppDriver, files: PhotoFile[]) {
  await chooseFiles(app, 'Add photos', files);
  await expect(app.getButton('Remove photo 1')).toBeVisible();
}

/** Resolves to the decoded width of each image on the active screen. */
export function listImageWidths(app: AppDriver): Promise<number[]> {
  return app.page
    .locator('img:not([aria-hidden=true] *)')
    .evaluateAll((images: HTMLImageElement[]) => images.map(({ naturalWidth }) => naturalWidth));
}
