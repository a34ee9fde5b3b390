/**
 * expo-image-manipulator can fill a background only on the web, and Android's JPEG encoder turns
 * transparent pixels black. An image that has any is therefore blended with white in JavaScript.
 */
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { decode, encode, toRGBA8 } from 'upng-js';

import { calculateUploadDimensions, JPEG_QUALITY } from '../photo-picker';

const SAMPLE_DIMENSIONS = { width: 64, height: 64 };
const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;
/** Resampling can round the alpha of an opaque image, such as a screenshot, to just below 255. */
const MIN_OPAQUE_ALPHA = 250;

/** Releases the bitmap after `callback`, because garbage collection would keep several in memory. */
async function withImage<Result>(
  source: string | ImageRef,
  dimensions: { width: number; height: number } | null,
  callback: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    if (dimensions) context.resize(dimensions);
    image = await context.renderAsync();
    return await callback(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function withPngFile<Result>(
  image: ImageRef,
  callback: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    return await callback(file);
  } finally {
    file.delete();
  }
}

/** Resolves to RGBA values. */
async function readPixels(pngFile: File): Promise<Uint8ClampedArray<ArrayBuffer>> {
  const [frame] = toRGBA8(decode(await pngFile.arrayBuffer()));
  if (!frame) throw new Error('pngFile has no frame');
  return new Uint8ClampedArray(frame);
}

/** Reads a small sample, because decoding a whole photo in JavaScript is slow. */
async function hasTransparency(image: ImageRef): Promise<boolean> {
  const pixels = await withImage(image, SAMPLE_DIMENSIONS, (sample) =>
    withPngFile(sample, readPixels),
  );
  return pixels.some(
    (value, index) => index % CHANNEL_COUNT === ALPHA_OFFSET && value < MIN_OPAQUE_ALPHA,
  );
}

function blendWithWhite(pixels: Uint8ClampedArray): void {
  for (let alphaIndex = ALPHA_OFFSET; alphaIndex < pixels.length; alphaIndex += CHANNEL_COUNT) {
    const opacity = (pixels[alphaIndex] ?? 0) / MAX_CHANNEL_VALUE;
    for (let index = alphaIndex - ALPHA_OFFSET; index < alphaIndex; index += 1) {
      pixels[index] = (pixels[index] ?? 0) * opacity + MAX_CHANNEL_VALUE * (1 - opacity);
    }
    pixels[alphaIndex] = MAX_CHANNEL_VALUE;
  }
}

async function saveJpeg(image: ImageRef): Promise<string> {
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

function saveJpegOnWhite(image: ImageRef): Promise<string> {
  return withPngFile(image, async (file) => {
    const pixels = await readPixels(file);
    blendWithWhite(pixels);
    // A colour count of 0 selects lossless encoding.
    file.write(new Uint8Array(encode([pixels.buffer], image.width, image.height, 0)));
    return withImage(file.uri, null, saveJpeg);
  });
}

export function convertToJpeg(sourceUri: string): Promise<string> {
  // The decoded image is upright, so its dimensions account for the EXIF orientation.
  return withImage(sourceUri, null, (original) =>
    withImage(original, calculateUploadDimensions(original), async (image) =>
      (await hasTransparency(image)) ? saveJpegOnWhite(image) : saveJpeg(image),
    ),
  );
}
