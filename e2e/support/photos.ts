import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Resolves to a gradient of 3000 by 2000 pixels. */
export async function drawPhoto(app: AppDriver, mimeType = 'image/png'): Promise<PhotoFile> {
  const dataUrl = await app.page.evaluate((type) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const context = canvas.getContext('2d');
    const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
    gradient.addColorStop(0, 'skyblue');
    gradient.addColorStop(1, 'pink');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL(type);
  }, mimeType);
  return { name: 'photo', mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

export async function pickFiles(app: AppDriver, files: PhotoFile[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add photos');
  await (await fileChooser).setFiles(files);
  await expect(app.getButton('Remove photo 1')).toBeVisible();
}

/** Resolves to the decoded width of each image on the active screen. */
export function listImageWidths(app: AppDriver): Promise<number[]> {
  return app.page
    .locator('img:not([aria-hidden=true] *)')
    .evaluateAll((images: HTMLImageElement[]) => images.map(({ naturalWidth }) => naturalWidth));
}
