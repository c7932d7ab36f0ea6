import { Platform } from 'react-native';

import { captureView } from '@/device/sharing/capture';
import { requireWholeImage } from '@/device/photos/bitmap';
import { saveToPhotos } from '@/device/photos/saveToPhotos';
import {
  clearSharedCopies,
  copyText,
  shareFile,
  shareLink,
} from '@/device/sharing/share';
import { appendToForm, discardTempFile } from '@/device/files/tempFiles';

import { transparentPng, uprightSize } from '../../fakes/images';
import { phone } from '../../fakes/phone';

const view = { current: {} };
const capture = () => captureView(view, { width: 108, height: 135 }, 'jpg');

describe('capturing a view', () => {
  test('gives a JPEG of exactly the pixels asked for', async () => {
    const image = await captureView(view, { width: 1080, height: 1350 }, 'jpg');
    expect(image.uri).toMatch(/^file:\/\/\/.*\.jpg$/);
    expect(uprightSize(phone.files.read(image.uri))).toEqual({
      width: 1080,
      height: 1350,
    });
  });

  test('fails on a full disk instead of giving half an image', async () => {
    phone.files.fillDisk();
    await expect(capture()).rejects.toThrow();
    expect(phone.files.temporary()).toEqual([]);
  });

  test('gives a file that can be uploaded', async () => {
    const image = await capture();
    const form = new FormData();
    await appendToForm(form, 'image', image);
    const part = form.get('image');
    expect(part.type).toBe('image/jpeg');
    expect(Buffer.from(await part.arrayBuffer())).toEqual(
      phone.files.read(image.uri),
    );
  });
});

describe('the share sheet', () => {
  test('gets each image under its name, in a copy that outlives the original', async () => {
    for (const image of [await capture(), await capture()]) {
      const bytes = phone.files.read(image.uri);
      expect(await shareFile({ ...image, name: '秋田 72-65.jpg' })).toBe(
        'shared',
      );
      await discardTempFile(image.uri);
      const sent = phone.share.sent.at(-1);
      expect(sent).toMatchObject({
        name: '秋田 72-65.jpg',
        type: 'image/jpeg',
      });
      expect(phone.files.read(sent.url)).toEqual(bytes);
    }
  });

  test('tells a cancel from a failure', async () => {
    const url = 'https://cards.example/c/abc';
    phone.share.willCancel();
    expect(await shareLink(url)).toBe('cancelled');
    phone.share.willFail();
    await expect(shareLink(url)).rejects.toThrow();
    expect(await shareLink(url)).toBe('shared');
    expect(phone.share.sent).toEqual([{ url }]);
  });
});

describe('the copy of a shared file', () => {
  const copies = () =>
    phone.files.temporary().filter(path => path.includes('/shared/'));
  const share = () =>
    shareFile({
      uri: phone.files.writeTemporary('export', 'revoke keys'),
      name: 'backup.zip',
      type: 'application/zip',
    });
  afterEach(() => jest.useRealTimers());

  test('goes at once after a cancel or a failure', async () => {
    phone.share.willCancel();
    await share();
    expect(copies()).toEqual([]);
    phone.share.willFail();
    await expect(share()).rejects.toThrow();
    expect(copies()).toEqual([]);
  });

  test('stays half an hour for the app that was chosen', async () => {
    jest.useFakeTimers();
    await share();
    jest.advanceTimersByTime(29 * 60_000);
    await clearSharedCopies();
    expect(copies()).toHaveLength(1);
    jest.advanceTimersByTime(60_000);
    await clearSharedCopies();
    expect(copies()).toEqual([]);
  });
});

test('a transparent PNG is shared and saved byte for byte, and refused when cut short', async () => {
  const bytes = transparentPng({ width: 20, height: 20 });
  const uri = phone.files.writeTemporary('sticker.png', bytes);
  const image = { uri, name: 'sticker.png', type: 'image/png' };
  await requireWholeImage(uri);
  await shareFile(image);
  await saveToPhotos(image);
  expect(phone.share.sent).toMatchObject([{ type: 'image/png', bytes }]);
  expect(phone.library.saved).toEqual([bytes]);
  phone.files.write(uri, bytes.subarray(0, -1));
  await expect(requireWholeImage(uri)).rejects.toThrow('not written in full');
});

test('a link can be copied', async () => {
  await copyText('https://cards.example/c/abc');
  expect(phone.clipboard).toBe('https://cards.example/c/abc');
});

describe('saving to the photo library', () => {
  test.each(['granted', 'limited'])(
    'saves once with %s access',
    async answer => {
      phone.permissions.willAnswer('photos', answer);
      const image = await capture();
      expect(await saveToPhotos(image)).toBe('saved');
      expect(phone.library.saved).toEqual([phone.files.read(image.uri)]);
      expect(phone.permissions.requested).toEqual(
        Platform.OS === 'ios' ? ['ios.permission.PHOTO_LIBRARY'] : [],
      );
    },
  );

  test('is denied on iOS and Android 9 until the fan allows it', async () => {
    phone.system.androidApi = 28;
    const topic = Platform.OS === 'ios' ? 'photos' : 'addPhotos';
    phone.permissions.willAnswer(topic, 'refused');
    expect(await saveToPhotos(await capture())).toBe('denied');
    expect(phone.library.saved).toEqual([]);
    phone.permissions.set(topic, 'granted');
    expect(await saveToPhotos(await capture())).toBe('saved');
  });

  test('reports a full disk', async () => {
    const image = await capture();
    phone.files.fillDisk();
    await expect(saveToPhotos(image)).rejects.toThrow('ENOSPC');
  });
});
