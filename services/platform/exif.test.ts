import { parseExifTags } from './exif';

const IOS_TAGS = {
  DateTime: '2025:02:01 10:00:00',
  DateTimeOriginal: '2024:09:14 23:50:00',
  OffsetTimeOriginal: '-03:00',
  SubsecTimeOriginal: '482',
  GPSLatitude: 34.6037,
  GPSLatitudeRef: 'S',
  GPSLongitude: 58.3816,
  GPSLongitudeRef: 'W',
  GPSDateStamp: '2024:09:15',
};
const ANDROID_TAGS = {
  DateTime: '2025:02:01 10:00:00',
  DateTimeOriginal: '2024:09:14 23:50:00',
  GPSLatitude: -34.6037,
  GPSLatitudeRef: 'S',
  GPSLongitude: -58.3816,
  GPSLongitudeRef: 'W',
};

describe.each([
  ['iOS', IOS_TAGS],
  ['Android', ANDROID_TAGS],
])('the tags of the %s picker', (_platform, tags) => {
  test('keep a photo taken at 23:50 on its local date', () => {
    expect(parseExifTags(tags).takenAt).toBe('2024-09-14T23:50:00');
  });

  test('give negative degrees in the south and west', () => {
    expect(parseExifTags(tags).location).toEqual({ lat: -34.6037, lng: -58.3816 });
  });
});

test.each([
  '0000:00:00 00:00:00',
  '0000:00:00',
  '    :  :     :  :  ',
  '2023:02:29 12:00:00',
  '',
  undefined,
])('DateTimeOriginal=%j gives no time', (DateTimeOriginal) => {
  expect(parseExifTags({ DateTimeOriginal }).takenAt).toBeNull();
});

test.each([
  { DateTimeOriginal: '2024-09-14T08:00:00+02:00' },
  { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2024:09:14 08:00:00' },
  { DateTime: '2024:09:14 08:00:00' },
])('%j gives a time', (tags) => {
  expect(parseExifTags(tags).takenAt).toBe('2024-09-14T08:00:00');
});

test.each([
  { GPSLatitude: 0, GPSLongitude: 0 },
  { GPSLatitude: NaN, GPSLongitude: NaN },
  { GPSLatitude: 91, GPSLongitude: 10 },
  { GPSLatitude: 59.9 },
])('%p gives no location', (tags) => {
  expect(parseExifTags(tags).location).toBeNull();
});
