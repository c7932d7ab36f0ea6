import fc from 'fast-check';

import { photoSchema } from '@/type/logbook';

import { jpegPhoto, pngPhoto, withJpegSegment } from '../../../test/photos';
import { captureTime, photoLocation, readPhotoFacts } from './photoFacts';

const SEEDED = { seed: 20241103, numRuns: 200 };
const factsSchema = photoSchema.pick({ takenAt: true, lat: true, lon: true });

test.each([
  ['2024:11:03 23:04:00', '2024-11-03T23:04:00'],
  ['2024-11-03T23:04:00+09:00', '2024-11-03T23:04:00'],
  [' 2024/11/03 23:04:00\0', '2024-11-03T23:04:00'],
  ['2024:02:29 12:00:00', '2024-02-29T12:00:00'],
  ['2025:01:01 14:05:00', '2025-01-01T14:05:00'],
  ['2023:02:29 12:00:00', null],
  ['2024:11:03 25:00:00', null],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['1970:01:01 09:00:00', null],
  ['2000:01:01 00:00:00', null],
  ['0006:11:03 19:05:12', null],
  ['2567:11:03 19:05:12', null],
  [undefined, null],
])('the capture time %p is %p', (written, expected) => {
  expect(captureTime(written)).toBe(expected);
});

test.each([
  [0, 0],
  [null, null],
  [undefined, undefined],
  [35, undefined],
  [NaN, 139],
  [91, 139],
  [35, 181],
])('%p/%p is no location', (lat, lon) => {
  expect(photoLocation(lat, lon)).toEqual({ lat: null, lon: null });
});

const EDITED =
  'xmp:ModifyDate="2025-03-01T10:00:00" xmp:CreateDate="2025-03-01T10:00:00"';
const CREATED = 'photoshop:DateCreated="2024-11-03T19:05:12.5+09:00"';

test.each([
  [{}, `<a ${EDITED} ${CREATED}/>`, '2024-11-03T19:05:12'],
  [{}, "<a photoshop:DateCreated='2024-11-03'/>", '2024-11-03T12:00:00'],
  [
    {},
    '<photoshop:DateCreated>\n 2024-11-03T19:05+09:00</photoshop:DateCreated>',
    '2024-11-03T19:05:00',
  ],
  [
    {},
    `<a ${CREATED} exif:DateTimeOriginal="2024-11-02T15:00:00"/>`,
    '2024-11-02T15:00:00',
  ],
  [{ digitizedAt: '2024:11:03 19:05:12' }, '', '2024-11-03T19:05:12'],
  [
    { takenAt: '2024:11:02 15:00:00', digitizedAt: '2024:11:04 09:00:00' },
    `<a ${CREATED}/>`,
    '2024-11-02T15:00:00',
  ],
  [{ modifiedAt: '2025:03:01 10:00:00' }, `<a ${EDITED}/>`, null],
  [{}, '<a photoshop:DateCreated="2024-11"/>', null],
])('EXIF %j with the XMP %j was taken at %p', (exif, xmp, takenAt) => {
  const packet = `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta>${xmp}</x:xmpmeta>`;
  const bytes = withJpegSegment(jpegPhoto(exif), 0xe1, Buffer.from(packet));
  expect(readPhotoFacts(bytes).takenAt).toBe(takenAt);
});

test('any time and place comes back as written, whatever the offset', () => {
  const coordinate = (limit: number) =>
    fc
      .integer({ min: -limit * 1000, max: limit * 1000 })
      .filter(Boolean)
      .map(value => value / 1000);
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('1990-01-02'),
        max: new Date('2099-12-31'),
        noInvalidDate: true,
      }),
      fc.constantFrom(undefined, '+09:00', '-08:00'),
      coordinate(90),
      coordinate(180),
      fc.constantFrom(jpegPhoto, pngPhoto),
      (date, offset, lat, lon, photo) => {
        const takenAt = date.toISOString().slice(0, 19);
        const bytes = photo({
          width: 8,
          height: 8,
          takenAt,
          offset,
          location: { lat, lon },
        });
        expect(readPhotoFacts(bytes)).toEqual({ takenAt, lat, lon });
      },
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test('damaged metadata never throws, and never gives a fact that cannot be stored', () => {
  const whole = jpegPhoto({
    takenAt: '2024:11:03 19:05:12',
    location: { lat: 39.7, lon: 140.1 },
  });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(300), fc.nat(255))),
      fc.nat(whole.length),
      (damage, length) => {
        const bytes = Uint8Array.from(whole);
        damage.forEach(([at, value]) => (bytes[at] = value));
        expect(
          factsSchema.safeParse(readPhotoFacts(bytes.slice(0, length))).success,
        ).toBe(true);
      },
    ),
    SEEDED,
  );
});
