import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { CAMERA_DIMENSIONS, drawPhoto, listImageWidths, pickFiles } from './support/photos';

let app: AppDriver;

test.beforeEach(async ({ server, openApp }) => {
  app = await openApp((await server.createPairedUsers()).ann);
  await app.openTab('Memories');
  await app.pressButton('New memory');
});

test('a 17 MB JPEG is resized and added', async () => {
  const photo = await drawPhoto(app, 'image/jpeg', CAMERA_DIMENSIONS);

  await pickFiles(app, [{ ...photo, buffer: Buffer.concat([photo.buffer], 17_000_000) }]);

  await expect.poll(() => listImageWidths(app)).toEqual([2048]);
});

test('a black drawing on a transparent ground is shown on white', async () => {
  const dataUrl = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 96, height: 96 });
    canvas.getContext('2d').fillRect(32, 32, 32, 32);
    return canvas.toDataURL();
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');

  await pickFiles(app, [{ name: 'drawing.png', mimeType: 'image/png', buffer }]);

  const redValues = await app.page
    .locator('img[src^="blob:"]')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(96, 96).getContext('2d');
      context.drawImage(image, 0, 0);
      return [0, 48].map((offset) => context.getImageData(offset, offset, 1, 1).data[0]);
    });
  expect(redValues).toEqual([255, 0]);
});
