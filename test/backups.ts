import path from 'node:path';

import AdmZip from 'adm-zip';

import { formOf } from '../src/rules/records/recordForm';
import type { Manifest } from '../src/type/backup';
import { cardSchema } from '../src/type/card';
import type { Link } from '../src/type/link';
import type { Draft, GameRecord, Photo, Plan } from '../src/type/logbook';
import { jpegPhoto, withJpegSegment } from './photos';

export type BackupContents = Partial<Omit<Manifest, 'settings'>> & {
  settings?: Partial<Manifest['settings']>;
};

export const VERSION_1_EXPORT = path.join(__dirname, 'backups/version-1.zip');

export const aManifest = (contents: BackupContents = {}) =>
  ({
    format: 'arena-logbook',
    version: 1,
    exportedAt: '2027-01-05T03:00:00.000Z',
    settings: {},
    records: [],
    drafts: [],
    plans: [],
    cards: [],
    links: [],
    badges: [],
    teams: [],
    arenas: [],
    missingFiles: [],
    ...contents,
  }) as Manifest;

export const aDraft = (id: string, photos: Photo[] = []): Draft => ({
  id,
  origin: 'editor',
  updatedAt: '2024-11-04T10:00:00.000Z',
  form: {
    gameDate: '2024/11',
    arenaId: null,
    homeTeamId: 'local:町内会',
    awayTeamId: null,
    homeScore: '8',
    awayScore: '',
    scoreTyped: true,
    arenaChosen: false,
    scheduleGameId: null,
    title: '',
    companions: [],
    companionText: 'ゆ',
    memo: '書きかけ',
    favouriteSide: null,
    photos,
  },
});

export const aPlanFor = (record: GameRecord): Plan => ({
  id: record.id,
  form: formOf(record),
  createdAt: record.createdAt,
  updatedAt: record.updatedAt,
});

export const aMovedCard = (
  id: string,
  updatedAt = '2024-11-04T10:00:00.000Z',
) =>
  cardSchema.parse({
    id,
    updatedAt,
    layout: ['photo', 'score', 'venue', 'map', 'date'].map((part, at) => ({
      part,
      x: at / 10,
      y: at / 8,
      w: 0.5,
      h: 0.25,
      visible: part !== 'map',
    })),
  });

/** `digit` fills the handle. */
export const aLiveLink = (digit: string, recordId: string): Link => ({
  id: digit.repeat(64),
  recordId,
  url: `https://cards.example/c/${digit}`,
  homeTeam: '秋田',
  awayTeam: '千葉J',
  date: '2024-11-03',
  sharedAt: '2024-11-04T10:00:00.000Z',
  revoking: false,
});

const PLAIN_JPEG = jpegPhoto({ width: 64, height: 48 });

/** A small real JPEG whose bytes differ for each name. */
export const jpegNamed = (name: string): Buffer =>
  withJpegSegment(PLAIN_JPEG, 0xfe, Buffer.from(name));

export const filePathsOf = ({
  records = [],
  drafts = [],
  plans = [],
}: BackupContents) =>
  [...records, ...[...drafts, ...plans].map(({ form }) => form)]
    .flatMap(({ photos }) => photos)
    .flatMap(photo => [photo.localUri, photo.thumbnailUri]);

function without(paths: string[], missing: string[] = []) {
  const absent = new Set(missing);
  return paths.filter(file => !absent.has(file));
}

/** The files of an export with these contents, by name. */
export const backupFiles = (
  contents: BackupContents,
  bytesAt: (path: string) => Buffer = jpegNamed,
): Record<string, Buffer> => ({
  'logbook.json': Buffer.from(JSON.stringify(aManifest(contents))),
  ...Object.fromEntries(
    without(filePathsOf(contents), contents.missingFiles).map(file => [
      path.basename(file),
      bytesAt(file),
    ]),
  ),
});

/** Deflated, and under exactly these names, however unsafe. */
export function zipOf(files: Record<string, Buffer>): Buffer {
  const zip = new AdmZip({ noSort: true });
  Object.entries(files).forEach(([name, bytes], at) => {
    zip.addFile(name.endsWith('/') ? `${at}/` : `${at}`, bytes).entryName =
      name;
  });
  return zip.toBuffer();
}

export const filesIn = (zip: Buffer): Record<string, Buffer> =>
  Object.fromEntries(
    new AdmZip(zip).getEntries().map(file => [file.entryName, file.getData()]),
  );

export const backupZip = (...parts: Parameters<typeof backupFiles>) =>
  zipOf(backupFiles(...parts));

/** The zip with one wrong byte inside that file's data. */
export function withByteChanged(zip: Buffer, name: string): Buffer {
  const changed = Buffer.from(zip);
  changed[zip.indexOf(name) + 60] += 1;
  return changed;
}

/** The zip with a directory that gives that file a false size. */
export function withSizeStated(
  zip: Buffer,
  name: string,
  size: number,
): Buffer {
  const changed = Buffer.from(zip);
  changed.writeUInt32LE(size, zip.lastIndexOf(name) - 22);
  return changed;
}

/** The directory says that this entry is compressed with bzip2. */
export function withBzip2Stated(zip: Buffer, name: string): Buffer {
  const changed = Buffer.from(zip);
  changed.writeUInt16LE(12, zip.lastIndexOf(name) - 36);
  return changed;
}
