import { z } from 'zod';

import { scoreSchema, teamSchema, arenaSchema } from '@contract/content';

import { cardSchema } from './card';
import { linkSchema } from './link';
import { brokenRules } from './recordRules';
import { portableSettingsSchema } from './settings';

export const MAX_PHOTOS = 5;

const id = z.string().min(1).max(200);
const instant = z.iso.datetime();

export const PHOTO_FOLDER = 'photos';

/** A list in which no id comes twice. */
export const distinctRows = <Item extends { id: string }>(
  item: z.ZodType<Item>,
) =>
  z.array(item).superRefine((items, context) => {
    const seen = new Set<string>();
    const at = items.findIndex(row => seen.size === seen.add(row.id).size);
    if (at >= 0) {
      context.addIssue({
        code: 'custom',
        path: [at, 'id'],
        message: 'repeated',
      });
    }
  });

/** A path under the documents folder, whose absolute form changes between launches on iOS. */
const photoPath = z.string().regex(/^photos\/[\w-]+\.jpg$/);

export const photoSchema = z.object({
  id,
  /** Our own upright copy: long side at most 2,048 px, no metadata. */
  localUri: photoPath,
  thumbnailUri: photoPath,
  libraryUri: z.string().nullable(),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The clock time written in the photo, `YYYY-MM-DDTHH:mm:ss`, in no zone. */
  takenAt: z.iso.datetime({ local: true }).nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
});

export const photoPaths = (
  photo: Pick<Photo, 'localUri' | 'thumbnailUri'>,
): string[] => [photo.localUri, photo.thumbnailUri];

const sideSchema = z.enum(['home', 'away']);

const recordFieldsSchema = z.object({
  id,
  gameDate: z.iso.date(),
  arenaId: id,
  homeTeamId: id,
  awayTeamId: id,
  homeScore: scoreSchema.nullable(),
  awayScore: scoreSchema.nullable(),
  /** Sync may correct a score that came from the schedule, never a typed one. */
  scoreTyped: z.boolean(),
  /** Likewise for the arena: true when the fan chose it. */
  arenaChosen: z.boolean(),
  scheduleGameId: id.nullable(),
  /** The fan's own name for the game, such as a cup round. */
  title: z.string().default(''),
  /** The schedule's title for that game, kept in case the game is withdrawn. */
  listedTitle: z
    .object({ gameId: id, ja: z.string(), en: z.string() })
    .optional(),
  companions: z.array(z.string()),
  memo: z.string(),
  favouriteSide: sideSchema.nullable(),
  /** In display order; the first is the cover. */
  photos: distinctRows(photoSchema).max(MAX_PHOTOS),
  createdAt: instant,
  /** The fan's last edit. Sync leaves it alone, so that a merge compares edits only. */
  updatedAt: instant,
});

export const recordSchema = recordFieldsSchema.superRefine((record, context) =>
  brokenRules(record).forEach(({ field, error }) =>
    context.addIssue({ code: 'custom', path: [field], message: error }),
  ),
);

/** The editor's fields as typed, valid or not. */
export const recordFormSchema = recordFieldsSchema
  .pick({
    scoreTyped: true,
    arenaChosen: true,
    scheduleGameId: true,
    title: true,
    listedTitle: true,
    companions: true,
    memo: true,
    favouriteSide: true,
    photos: true,
  })
  .extend({
    gameDate: z.string(),
    arenaId: id.nullable(),
    homeTeamId: id.nullable(),
    awayTeamId: id.nullable(),
    homeScore: z.string(),
    awayScore: z.string(),
    /** Text in the companion box that is not a chip yet. */
    companionText: z.string(),
  });

export const draftSchema = z.object({
  /** The id that the record has, or will have once saved. */
  id,
  /** A `merge` draft holds what did not fit when two records were combined. */
  origin: z.enum(['editor', 'discovery', 'merge']),
  form: recordFormSchema,
  /** The record or plan as it was when the edit began, so that only the edit is applied. */
  base: recordFormSchema.optional(),
  updatedAt: instant,
});

/** A game that the fan means to attend. It counts as no visit. */
export const planSchema = z.object({
  /** The id that its record will have. */
  id,
  form: recordFormSchema,
  createdAt: instant,
  updatedAt: instant,
});

/** What a record needs of a team, kept beside it so that it outlives the content. */
export const knownTeamSchema = teamSchema.pick({
  id: true,
  name: true,
  shortName: true,
  nameEn: true,
  shortNameEn: true,
  colour: true,
  formerNames: true,
});

/** The same for an arena. A typed one has no region and no position. */
export const knownArenaSchema = arenaSchema
  .pick({ id: true, name: true, nameEn: true, formerNames: true, region: true })
  .extend({
    lat: arenaSchema.shape.lat.nullable(),
    lon: arenaSchema.shape.lon.nullable(),
  });

export const earnedBadgeSchema = z.object({
  id,
  unlockedAt: instant,
  /** The arenas that completed a collection, so that one published later cannot take the badge back. */
  arenaIds: z.array(id),
});

/**
 * The latest import. Settings live outside SQLite, so the ones it brings are
 * committed here with its records and copied out afterwards.
 */
const importSchema = z.object({ id, settings: portableSettingsSchema });

/** Something stored that could not be read as it was. Only the fan deletes it. */
const damageSchema = z.object({
  id,
  /** A table's name, `settings`, or `database` for the file as a whole. */
  source: z.string(),
  rowId: z.string(),
  /** Exactly what was stored. */
  text: z.string(),
  /** Whether the row opened without its bad fields. */
  mended: z.boolean(),
  /** The photo files that it may have held. */
  files: z.array(z.string()),
  foundAt: instant,
  /** Whether the fan has been told. */
  seen: z.boolean(),
});

/** One SQLite table each, with one JSON document a row. */
export const tableSchemas = {
  records: recordSchema,
  drafts: draftSchema,
  plans: planSchema,
  cards: cardSchema,
  links: linkSchema,
  badges: earnedBadgeSchema,
  teams: knownTeamSchema,
  arenas: knownArenaSchema,
  imports: importSchema,
  damage: damageSchema,
  /** So that an older export cannot list them as public again. */
  revokedLinks: linkSchema.pick({ id: true }),
  /** Imported, and perhaps revoked since on another phone: the server is yet to be asked. */
  uncheckedLinks: linkSchema.pick({ id: true }),
};

export type Photo = z.infer<typeof photoSchema>;
export type Side = z.infer<typeof sideSchema>;
export type GameRecord = z.infer<typeof recordSchema>;
export type RecordForm = z.infer<typeof recordFormSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Damage = z.infer<typeof damageSchema>;
export type KnownTeam = z.infer<typeof knownTeamSchema>;
export type KnownArena = z.infer<typeof knownArenaSchema>;
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export type TableName = keyof typeof tableSchemas;
export type Row<Name extends TableName> = z.infer<(typeof tableSchemas)[Name]>;

export const TABLE_NAMES = Object.keys(tableSchemas) as TableName[];

/** Everything that the fan has stored, by id. A table that did not change keeps its identity. */
export type Logbook = { [Name in TableName]: ReadonlyMap<string, Row<Name>> };

/** Written in one transaction: removals first, then rows. */
export type LogbookChange = {
  remove?: { [Name in TableName]?: string[] };
  put?: { [Name in TableName]?: Row<Name>[] };
};
