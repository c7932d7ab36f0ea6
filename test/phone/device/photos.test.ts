import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { load } from 'exifreader';
import { decode } from 'jpeg-js';

import { fileUri } from '@/device/files/files';
import { pickPhotos } from '@/device/photos/photoPicker';
import { keepLibraryPhoto, keepPhoto } from '@/storage/photoFiles';
import { photoPaths, photoSchema } from '@/type/logbook';

import { transparentPng, uprightSize } from '../../fakes/images';
import { phone } from '../../fakes/phone';
import { jpegPhoto, pngPhoto } from '../../photos';

const AKITA = { lat: 39.7236, lon: 140.0947 };

async function pickAndKeep(bytes) {
  phone.picker.willPick(bytes);
  const { files } = await pickPhotos(1);
  return keepPhoto(files[0]);
}

function expectNothingLeft() {
  expect(phone.files.documents()).toEqual([]);
  expect(phone.files.temporary()).toEqual([]);
  expect(phone.bitmaps.held.size).toBe(0);
}

describe('the photo picker', () => {
  test('gives each original untouched, and leaves no other copy', async () => {
    const photos = [jpegPhoto({ takenAt: '2024-11-03T14:05:00' }), pngPhoto()];
    phone.picker.willPick(...photos);
    const { files } = await pickPhotos(5);
    expect(files.map(file => phone.files.read(file.uri))).toEqual(photos);
    expect(phone.files.temporary()).toHaveLength(2);
    expect(phone.permissions.requested).toEqual([]);
  });

  test('keeps the files of an earlier pick that is still being read', async () => {
    phone.picker.willPick(jpegPhoto());
    phone.picker.willPick(jpegPhoto());
    const { files } = await pickPhotos(1);
    await pickPhotos(1);
    expect(phone.files.read(files[0].uri)).toBeDefined();
  });

  test('is not launched again while a photo is still coming from the cloud', async () => {
    const arrive = phone.picker.willPickSlowly(jpegPhoto());
    const first = pickPhotos(1);
    expect(await pickPhotos(1)).toEqual({ status: 'busy' });
    await arrive();
    expect((await first).files).toHaveLength(1);
    expect(await pickPhotos(1)).toEqual({ status: 'cancelled' });
    expect(phone.picker.requests).toHaveLength(2);
  });

  test('survives a swipe down', async () => {
    phone.picker.willSwipeDown();
    expect(await pickPhotos(1)).toEqual({ status: 'cancelled' });
  });

  test('never turns a limit of 0 into no limit', async () => {
    phone.picker.willPick(jpegPhoto(), jpegPhoto());
    expect((await pickPhotos(0)).files).toHaveLength(1);
  });

  test('tells a cancel, a refusal and a failure apart', async () => {
    expect(await pickPhotos(1)).toEqual({ status: 'cancelled' });
    phone.picker.willDeny();
    expect(await pickPhotos(1)).toEqual({ status: 'denied' });
    phone.picker.willFail();
    await expect(pickPhotos(1)).rejects.toThrow('Activity error');
  });
});

describe('keeping a photo', () => {
  test('stores an upright 2,048 px copy and a thumbnail, without metadata', async () => {
    const photo = await pickAndKeep(
      jpegPhoto({
        width: 2560,
        height: 320,
        orientation: 6,
        takenAt: '2024:11:03 19:05:12',
        location: AKITA,
      }),
    );
    expect(photoSchema.parse(photo)).toMatchObject({
      width: 256,
      height: 2048,
      takenAt: '2024-11-03T19:05:12',
      ...AKITA,
    });
    const stored = photoPaths(photo).map(phone.files.read);
    expect(stored.map(uprightSize)).toEqual([
      { width: 256, height: 2048 },
      { width: 50, height: 400 },
    ]);
    for (const bytes of stored) {
      expect(load(bytes, { expanded: true }).exif).toBeUndefined();
    }
    expect(phone.files.temporary()).toEqual([]);
    expect(phone.bitmaps.held.size).toBe(0);
  });

  test('does not enlarge a small photo, or flatten a thin one to nothing', async () => {
    const photo = await pickAndKeep(pngPhoto({ width: 1000, height: 1 }));
    expect(photo).toMatchObject({ width: 1000, height: 1 });
    expect(uprightSize(phone.files.read(photo.thumbnailUri))).toEqual({
      width: 400,
      height: 1,
    });
  });

  test.each([
    [
      'late at night',
      { takenAt: '2024:11:03 23:04:00' },
      '2024-11-03T23:04:00',
    ],
    [
      'in another zone',
      { takenAt: '2020:05:04 18:39:11', offset: '-04:00' },
      '2020-05-04T18:39:11',
    ],
    [
      'and edited later',
      { takenAt: '2024:11:03 14:05:00', modifiedAt: '2024:12:01 09:00:00' },
      '2024-11-03T14:05:00',
    ],
    ['with only an edit time', { modifiedAt: '2024:12:01 09:00:00' }, null],
    ['with an unset clock', { takenAt: '0000:00:00 00:00:00' }, null],
    [
      'in a year of the Japanese calendar',
      { takenAt: '0006:11:03 19:05:12' },
      null,
    ],
    ['with no metadata', {}, null],
  ])('dates a photo taken %s', async (_, options, takenAt) => {
    expect(await pickAndKeep(jpegPhoto(options))).toMatchObject({ takenAt });
    expect(await pickAndKeep(pngPhoto(options))).toMatchObject({ takenAt });
  });

  test('stores what was transparent as white', async () => {
    const photo = await pickAndKeep(transparentPng({ width: 64, height: 48 }));
    for (const bytes of photoPaths(photo).map(phone.files.read)) {
      expect(Math.min(...decode(bytes).data.subarray(0, 3))).toBeGreaterThan(
        250,
      );
    }
    expect(phone.files.temporary()).toEqual([]);
  });

  test('takes 0/0 as no location', async () => {
    const photo = await pickAndKeep(
      jpegPhoto({ location: { lat: 0, lon: 0 } }),
    );
    expect(photo).toMatchObject({ lat: null, lon: null });
  });

  test('finds a date at the end of a file too large for one read', async () => {
    const png = pngPhoto({ takenAt: '2024:11:03 14:05:00' });
    const padding = Buffer.alloc(12 + 9_000_000);
    padding.writeUInt32BE(9_000_000);
    padding.write('paDd', 4);
    const afterHeader = 33;
    const photo = await pickAndKeep(
      Buffer.concat([
        png.subarray(0, afterHeader),
        padding,
        png.subarray(afterHeader),
      ]),
    );
    expect(photo.takenAt).toBe('2024-11-03T14:05:00');
  });

  test('survives emptied caches and a moved app folder', async () => {
    const photo = await pickAndKeep(jpegPhoto());
    const before = await fileUri(photo.localUri);
    phone.betweenLaunches();
    expect(phone.files.read(before)).toBeUndefined();
    for (const stored of photoPaths(photo)) {
      expect(phone.files.read(await fileUri(stored))).toBeDefined();
    }
  });

  test.each([
    ['text', Buffer.from('not a photo')],
    ['an empty file', Buffer.alloc(0)],
    ['a photo that is still in the cloud', 'not-downloaded'],
  ])('refuses %s as unreadable', async (_, bytes) => {
    await expect(pickAndKeep(bytes)).rejects.toMatchObject({
      name: 'PhotoError',
      reason: 'unreadable',
    });
    expectNothingLeft();
  });

  test.each([1, 2, 3, 4])('leaves nothing when write %i fails', async nth => {
    phone.files.failWrite(nth);
    await expect(pickAndKeep(jpegPhoto())).rejects.toMatchObject({
      reason: 'storage',
    });
    expectNothingLeft();
  });
});

test('copying from the library tells a full disk from a deleted photo', async () => {
  phone.permissions.set('photos', 'granted');
  const uri = phone.library.add({ takenAt: '2024-11-03T14:05:00+09:00' });
  phone.files.failWrite();
  await expect(keepLibraryPhoto(uri)).rejects.toMatchObject({
    reason: 'storage',
  });
  phone.library.remove(uri);
  await expect(keepLibraryPhoto(uri)).rejects.toMatchObject({
    reason: 'unreadable',
  });
  expectNothingLeft();
});

test('a library photo whose fetch from the cloud fails is unreadable', async () => {
  phone.permissions.set('photos', 'granted');
  const uri = phone.library.add({ takenAt: 0, fetchFails: true });
  await expect(keepLibraryPhoto(uri)).rejects.toMatchObject({
    reason: 'unreadable',
  });
  expect(phone.system.crashes).toEqual([]);
  expectNothingLeft();
});

const SAMPLES = path.resolve('../shared/photos');
const sample = name => readFileSync(path.join(SAMPLES, name));
const withSamples = existsSync(SAMPLES) ? test : test.skip;
if (!existsSync(SAMPLES)) {
  console.info(`Skipping the real cameras' photos: ${SAMPLES} is absent.`);
}

withSamples.each([
  ['gps-no-offset.jpg', '2011-01-13T14:33:39', 41.853],
  ['gps-zero-rotated.jpg', '2011-04-02T18:30:10', null],
  ['edited-later.jpg', '2002-08-24T13:59:08', 48.857833],
  ['offset-no-gps.heic', '2020-05-04T18:39:11', null],
  ['zero-date.jpg', null, null],
  ['no-exif.png', null, null],
])('reads the real photo %s', async (name, takenAt, lat) => {
  const photo = await pickAndKeep(sample(name));
  expect(photo).toMatchObject({ takenAt, lat: lat && expect.closeTo(lat, 5) });
  if (name.includes('rotated')) {
    expect(photo.height).toBeGreaterThan(photo.width);
  }
});

// Its header gives a height of 0 and leaves the real one to a DNL marker, which libjpeg refuses.
withSamples('refuses the real photo no-exif.jpg as unreadable', async () => {
  await expect(pickAndKeep(sample('no-exif.jpg'))).rejects.toMatchObject({
    reason: 'unreadable',
  });
  expectNothingLeft();
});
