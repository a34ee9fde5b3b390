import moment from 'moment';

import type { Coordinates } from './location';

/** The standard is `2024:09:14 23:50:00`. Some apps write the separators of ISO 8601. */
const TIMESTAMP_PATTERN = /^((?:19|20)\d\d)[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;

/** The values by tag name, as expo-image-picker returns them. */
export type ExifTags = Record<string, unknown>;

export interface PhotoMetadata {
  /** `YYYY-MM-DDTHH:mm:ss` on the camera's clock. It is local time, so it is never converted. */
  takenAt: string | null;
  location: Coordinates | null;
}

function parseTimestamp(value: unknown): string | null {
  const match = TIMESTAMP_PATTERN.exec(String(value));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const date = `${year}-${month}-${day}`;
  // eslint-disable-next-line lingui/no-unlocalized-strings -- An ISO 8601 timestamp.
  return moment.utc(date, moment.ISO_8601).isValid() ? `${date}T${time}` : null;
}

/** iOS returns unsigned degrees, and Android signed ones. Both return the hemisphere. */
function parseLocation(tags: ExifTags): Coordinates | null {
  const { GPSLatitude: lat, GPSLongitude: lng } = tags;
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // Android's picker overwrites a location that it withholds with zeros.
  if (!isInRange || (lat === 0 && lng === 0)) return null;
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(lat) : lat,
    lng: tags.GPSLongitudeRef === 'W' ? -Math.abs(lng) : lng,
  };
}

export function parseExifTags(tags: ExifTags): PhotoMetadata {
  return {
    // `DateTime` is when the file last changed, so it comes last.
    takenAt:
      parseTimestamp(tags.DateTimeOriginal) ??
      parseTimestamp(tags.DateTimeDigitized) ??
      parseTimestamp(tags.DateTime),
    location: parseLocation(tags),
  };
}
