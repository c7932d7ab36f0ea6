import { buildCatalog } from '@/rules/content/catalog';
import { EMPTY_LOGBOOK } from '@/rules/records/logbookChange';
import { settingsSchema } from '@/type/settings';

import { contentOf } from '../../../test/content';
import { BACKUP_LIMITS, findManifest, findPhotoFiles } from './backupEntries';
import { manifestOf } from './backupManifest';

describe('the manifest', () => {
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
    ...['../a', 'a/../../b', '..\\a', '/a', '\\a', 'C:a', 'a/..'].map(name => [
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
