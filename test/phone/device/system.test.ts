import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { openDatabase } from '@/device/files/database';
import {
  fileUri,
  keepFile,
  knownFileUri,
  listFiles,
  removeFile,
} from '@/device/files/files';
import { playLightHaptic, playSuccessHaptic } from '@/device/system/haptics';
import { newId, newSecret } from '@/device/system/ids';
import { keyValue } from '@/device/files/keyValue';
import { phoneLanguage } from '@/device/system/locale';
import { currentPosition } from '@/device/map/position';
import { openInMaps, openSystemSettings } from '@/device/system/otherApps';
import { readTempFile, rethrowWriteFailure } from '@/device/files/tempFiles';
import { isStorageFull } from '@/utils/storageFull';

import { phone } from '../../fakes/phone';

test('files are kept, listed and removed by relative path', async () => {
  expect(await listFiles('photos')).toEqual([]);
  await keepFile(
    phone.files.writeTemporary('写真 1.jpg', 'bytes'),
    'photos/a.jpg',
  );
  expect(phone.files.temporary()).toEqual([]);
  phone.betweenLaunches();
  expect(await listFiles('photos')).toEqual(['photos/a.jpg']);
  expect(knownFileUri('photos/a.jpg')).toBe(await fileUri('photos/a.jpg'));
  expect(String(phone.files.read(knownFileUri('photos/a.jpg')))).toBe('bytes');
  await removeFile('photos/a.jpg');
  await removeFile('photos/a.jpg');
  expect(await listFiles('photos')).toEqual([]);
});

test.each([
  [0, 3],
  [2, 99],
  [-2, undefined],
  [-99, undefined],
  [6, undefined],
  [9, 12],
  [0, 0],
])('a temporary file is read as slice(%p, %p) would', async (start, end) => {
  const uri = phone.files.writeTemporary('digits', '012345');
  const bytes = await readTempFile(uri, start, end);
  expect(String(Buffer.from(bytes))).toBe('012345'.slice(start, end));
});

test('a write that hides its cause is blamed on storage only while the disk is full', async () => {
  const failure = () =>
    rethrowWriteFailure(new Error('Could not save')).catch(isStorageFull);
  expect(await failure()).toBe(false);
  phone.files.fillDisk();
  expect(await failure()).toBe(true);
});

test('a full disk is recognised from files, values and the database alike', async () => {
  const database = await openDatabase();
  const file = phone.files.writeTemporary('a.jpg', 'bytes');
  phone.files.fillDisk();
  const blamed = [
    keepFile(file, 'photos/a.jpg'),
    keyValue.set('a', 'b'),
    database.execAsync('CREATE TABLE notes (text TEXT)'),
    keepFile(`${file}.absent`, 'photos/b.jpg'),
    database.getAllAsync('SELECT * FROM absent'),
  ].map(write => write.catch(isStorageFull));
  expect(await Promise.all(blamed)).toEqual([true, true, true, false, false]);
});

test('values are set, listed and removed', async () => {
  await keyValue.set('a', '秋田');
  await keyValue.set('b', '');
  await keyValue.remove([]);
  expect(await keyValue.keys()).toEqual(['a', 'b']);
  await keyValue.remove(['b', 'absent']);
  expect([await keyValue.get('a'), await keyValue.get('b')]).toEqual([
    '秋田',
    null,
  ]);
});

test('ids and secrets are well formed and new, without a global crypto', () => {
  expect(globalThis.crypto).toBeUndefined();
  const ids = Array.from({ length: 200 }, newId);
  expect(new Set(z.array(z.uuidv4()).parse(ids)).size).toBe(200);
  expect(newSecret()).toMatch(/^[0-9a-f]{64}$/);
  expect(newSecret()).not.toBe(newSecret());
});

test('each haptic has its own feel', () => {
  playSuccessHaptic();
  playLightHaptic();
  expect(phone.haptics).toEqual(['notificationSuccess', 'impactLight']);
});

test.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['en-JP', 'ja-JP'], 'en'],
  [['ko-KR', 'ja-JP'], 'ja'],
  [['fr-FR'], 'en'],
])('a phone set to %j speaks %s', (languages, language) => {
  phone.system.languages = languages;
  expect(phoneLanguage()).toBe(language);
});

test('the system settings open', async () => {
  await openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a place opens in the phone's map app, and its name stays a name", async () => {
  await openInMaps({ name: 'A&ll=0 (旧)', lat: 39.7236, lon: -140.0947 });
  const label = encodeURIComponent('A&ll=0 （旧）');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=39.7236,-140.0947&q=${label}`
      : `geo:39.7236,-140.0947?q=39.7236,-140.0947(${label})`,
  );
});

describe('the current position', () => {
  test('needs only the approximate, in-use permission', async () => {
    phone.position.fix = { lat: 35.6, lon: 140.1 };
    expect(await currentPosition()).toEqual({
      status: 'found',
      lat: 35.6,
      lon: 140.1,
    });
    expect(phone.permissions.requested).toEqual([
      Platform.OS === 'ios'
        ? 'ios.permission.LOCATION_WHEN_IN_USE'
        : 'android.permission.ACCESS_COARSE_LOCATION',
    ]);
    expect(phone.position.asksItself).toBe(false);
  });

  test('can be denied', async () => {
    phone.permissions.willAnswer('location', 'refused');
    expect(await currentPosition()).toEqual({ status: 'denied' });
  });

  test.each(['unavailable', 'timeout'])(
    'is unavailable after %s',
    async fix => {
      phone.position.fix = fix;
      expect(await currentPosition()).toEqual({ status: 'unavailable' });
    },
  );
});
