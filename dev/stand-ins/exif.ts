import piexif from 'piexifjs';

import type { ExifTags } from '@/services/platform/exif';

function readDataUrl(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** `rationals` are the degrees, minutes and seconds. */
function calculateDegrees(rationals: [number, number][] | undefined): number | undefined {
  return rationals?.reduce(
    (degrees, [numerator, denominator], index) => degrees + numerator / denominator / 60 ** index,
    0,
  );
}

/** Resolves to the tags in the shape of the iOS picker, and to none for a file that is no JPEG. */
export async function readExifTags(file: File): Promise<ExifTags> {
  try {
    const { Exif = {}, GPS = {} } = piexif.load(await readDataUrl(file));
    return {
      DateTimeOriginal: Exif[piexif.ExifIFD.DateTimeOriginal],
      GPSLatitude: calculateDegrees(GPS[piexif.GPSIFD.GPSLatitude]),
      GPSLatitudeRef: GPS[piexif.GPSIFD.GPSLatitudeRef],
      GPSLongitude: calculateDegrees(GPS[piexif.GPSIFD.GPSLongitude]),
      GPSLongitudeRef: GPS[piexif.GPSIFD.GPSLongitudeRef],
    };
  } catch {
    return {};
  }
}
