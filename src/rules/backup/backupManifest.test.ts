import { buildCatalog } from '@/rules/content/catalog';
import { EMPTY_LOGBOOK } from '@/rules/records/logbookChange';
import { settingsSchema } from '@/type/settings';

import { aManifest } from '../../../test/backups';
import { aPhoto, aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { findManifest, findPhotoFiles } from './backupEntries';
import { BACKUP_LIMITS } from './backupLimits';
import { manifestOf, readManifest } from './backupManifest';

const bytesOf = (json: unknown) => Buffer.from(JSON.stringify(json));
const withRecord = fields =>
  aManifest({ records: [aRecord({ id: 'fine' }), aRecord(fields)] });

describe('the manifest', () => {
  const manifest = withRecord({ memo: '𠮷田さんと🏀' });

  test('reads the same after an editor added a byte order mark and CRLF', () => {
    const resaved = `\ufeff${JSON.stringify(manifest, null, 2)}\n`;
    expect(readManifest(Buffer.from(resaved.replace(/\n/g, '\r\n')))).toEqual(
      readManifest(bytesOf(manifest)),
    );
  });

  test.each([
    ['notUtf8', Buffer.from(`\ufeff${JSON.stringify(manifest)}`, 'utf16le')],
    ['notUtf8', Buffer.from('{"memo":"\x8f\x9f\x82\xbf"}', 'latin1')],
    ['notJson', bytesOf(manifest).subarray(0, -1)],
    ['notJson', Buffer.alloc(0)],
    ['foreign', bytesOf(null)],
    ['foreign', bytesOf({ ...manifest, format: 'diary' })],
    ['newerVersion', bytesOf({ ...manifest, version: 2, records: 'other' })],
    ['badField: records', bytesOf({ ...manifest, records: undefined })],
    ['badField: version', bytesOf({ ...manifest, version: '1' })],
  ])('is refused as %s', (refusal, bytes) => {
    expect(() => readManifest(bytes)).toThrow(refusal);
  });

  test.each([
    ['homeScore', { homeScore: 201 }],
    ['awayScore', { awayScore: null }],
    ['gameDate', { gameDate: '2025-02-30' }],
    ['awayTeamId', { homeTeamId: 'chiba-jets' }],
    ['memo', { memo: 'あ'.repeat(2001) }],
    ['companions', { companions: ['あ'.repeat(51)] }],
    ['id', { id: 'fine' }],
    ['photos', { photos: [aPhoto(), aPhoto()] }],
    ['photos', { photos: [...'123456'].map(id => aPhoto({ id })) }],
    ['photos[0].localUri', { photos: [aPhoto({ localUri: '@/a.jpg' })] }],
  ])('names a bad %s', (field, fields) => {
    expect(() => readManifest(bytesOf(withRecord(fields)))).toThrow(
      new Error(`badField: records[1].${field}`),
    );
  });

  test("has the favourite team's name, and none of this install's bookkeeping", async () => {
    const exportedAt = '2027-01-06T00:00:00.000Z';
    const { teams, settings } = manifestOf(
      EMPTY_LOGBOOK,
      settingsSchema.parse({
        favouriteTeamId: 'chiba-jets',
        lastExportAt: exportedAt,
      }),
      buildCatalog(await contentOf()),
      exportedAt,
    );
    expect(teams).toMatchObject([{ name: '千葉ジェッツ' }]);
    expect(settings).not.toHaveProperty('lastExportAt');
  });
});

describe("an archive's directory", () => {
  const entry = (name: string, fields = {}) => ({
    name,
    size: 1,
    encrypted: false,
    ...fields,
  });
  const many = (length: number, size: number) =>
    Array.from({ length }, (_, at) => entry(`${at}.jpg`, { size }));

  test.each(['', '観戦帳/', 'a..b\\c\\'])(
    'may put the files in "%s"',
    folder => {
      const photo = entry(`${folder}a.jpg`);
      const entries = [
        entry(`__MACOSX/${folder}._logbook.json`),
        entry('elsewhere/a.jpg'),
        entry(`${folder}logbook.json`),
        photo,
      ];
      expect([...findPhotoFiles(entries, ['photos/a.jpg'])]).toEqual([
        ['photos/a.jpg', photo],
      ]);
      expect(() => findPhotoFiles(entries, ['photos/b.jpg'])).toThrow(
        'missingPhoto: b.jpg',
      );
    },
  );

  test.each([
    ...['@/a', 'a/../../b', '..\\a', '/a', '\\a', 'C:a', 'a/..'].map(name => [
      `unsafePath: ${name}`,
      [entry(name)],
    ]),
    ['severalBackups', [entry('old/logbook.json')]],
    ['encrypted', [entry('a.jpg', { encrypted: true })]],
    ['fileTooLarge: 0.jpg', many(1, BACKUP_LIMITS.fileBytes + 1)],
    ['tooLarge', many(1024, BACKUP_LIMITS.fileBytes)],
    ['tooManyFiles: 100000', many(BACKUP_LIMITS.files, 1)],
  ])('is refused as %s', (refusal, others) => {
    expect(() => findManifest([entry('logbook.json'), ...others])).toThrow(
      new Error(refusal),
    );
  });
});
