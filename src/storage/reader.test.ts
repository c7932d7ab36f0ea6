import fc from 'fast-check';

import { readableWords } from '@/rules/backup/readableWords';
import { recordSchema } from '@/type/logbook';

import { aManifest } from '../../test/backups';
import { aPhoto, aRecord } from '../../test/builders';
import { readManifest, readRow } from './reader';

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
    ['newerVersion', bytesOf({ ...manifest, version: 3, records: 'other' })],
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
    ['photos[1].id', { photos: [aPhoto(), aPhoto()] }],
    ['photos', { photos: [...'123456'].map(id => aPhoto({ id })) }],
    ['photos[0].localUri', { photos: [aPhoto({ localUri: '../a.jpg' })] }],
  ])('names a bad %s', (field, fields) => {
    expect(() => readManifest(bytesOf(withRecord(fields)))).toThrow(
      new Error(`badField: records[1].${field}`),
    );
  });
});

describe('a row', () => {
  const record = aRecord({ memo: '第4Qの"逆転"\nすごい', photos: [aPhoto()] });
  const whole = JSON.stringify(record);
  const read = (body: string) =>
    readRow({ table: 'records', id: record.id, body });

  test('stored before a field existed takes its default, and is not damaged', () => {
    const { title, ...older } = record;
    expect(read(JSON.stringify(older))).toEqual({
      value: record,
      damaged: false,
    });
  });

  test('with any character changed is a valid record or is reported', () => {
    fc.assert(
      fc.property(
        fc.nat(whole.length - 1),
        fc.constantFrom(...'\0"{}[],:9xあ'),
        (at, mark) => {
          const { value, damaged } = read(
            whole.slice(0, at) + mark + whole.slice(at + 1),
          );
          expect(value ? recordSchema.safeParse(value).success : damaged).toBe(
            true,
          );
        },
      ),
      { seed: 13, numRuns: 500 },
    );
  });

  test('that is cut short still shows its day and words', () => {
    expect(readableWords(whole.slice(0, whole.indexOf('ごい')))).toEqual([
      '2024-11-03',
      '第4Qの"逆転"\nす',
    ]);
  });
});
