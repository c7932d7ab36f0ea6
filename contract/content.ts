import { z } from 'zod';

export const REGIONS = [
  'hokkaido',
  'tohoku',
  'kanto',
  'chubu',
  'kinki',
  'chugoku',
  'shikoku',
  'kyushu',
] as const;

/** The app leaves out the games of any other competition. */
export const KNOWN_COMPETITIONS = new Set(['league', 'national', 'cup']);

export const MAX_SCORE = 200;

/** Of every arena in Japan, and of a game with no arena. */
export const JAPAN_OFFSET = '+09:00';

const id = z.string().min(1);
const instant = z.iso.datetime({ offset: true });

/** How the names are read, in hiragana. For search, not for display. */
const readings = z.array(z.string()).optional();

export const seasonSchema = z.string().regex(/^\d{4}-\d{2}$/);
export const scoreSchema = z.int().min(0).max(MAX_SCORE);

export const teamSchema = z.object({
  id,
  name: z.string().min(1),
  shortName: z.string().min(1),
  nameEn: z.string(),
  shortNameEn: z.string(),
  league: z.string(),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  prefecture: z.string().nullable(),
  aliases: z.array(z.string()),
  readings,
  /** Oldest first. `untilSeason` is the last season in which the name was used. */
  formerNames: z.array(
    z.object({
      name: z.string(),
      shortName: z.string(),
      nameEn: z.string(),
      untilSeason: seasonSchema,
    }),
  ),
});

/** Empty text or an empty list means unknown, never "none". */
export const arenaSchema = z.object({
  id,
  name: z.string().min(1),
  nameEn: z.string(),
  aliases: z.array(z.string()),
  readings,
  /** Oldest first. `until` is the last day on which the name was used. */
  formerNames: z
    .array(
      z.object({ name: z.string(), nameEn: z.string(), until: z.iso.date() }),
    )
    .optional(),
  country: z.string(),
  /** Null abroad. */
  region: z.enum(REGIONS).nullable(),
  prefecture: z.string().nullable(),
  city: z.string(),
  cityEn: z.string().optional(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  utcOffset: z.string().regex(/^[+-]\d{2}:\d{2}$/),
  capacity: z.int().positive().nullable(),
  homeOf: z.array(id),
  access: z.string(),
  accessEn: z.string(),
  parking: z.string(),
  parkingEn: z.string(),
  barrierFree: z.array(z.string()),
  tips: z.array(z.string()),
  tipsEn: z.array(z.string()),
  website: z.url({ protocol: /^https?$/ }).nullable(),
  updatedAt: instant,
});

export const gameSchema = z.object({
  id,
  season: seasonSchema,
  /** The calendar day at the arena. */
  date: z.iso.date(),
  /** Local midnight when `timeKnown` is false. */
  tipoff: instant,
  timeKnown: z.boolean(),
  arenaId: id.nullable(),
  homeTeamId: id,
  awayTeamId: id,
  status: z.enum(['scheduled', 'final', 'postponed']),
  /** Only beside `status: "postponed"`. */
  cancelled: z.boolean().optional(),
  homeScore: scoreSchema.nullable(),
  awayScore: scoreSchema.nullable(),
  competition: z.string(),
  division: z.string().optional(),
  /** The round: `regular`, `group`, `playoff`, `quarterfinal`, `semifinal`, `final` and others. */
  stage: z.string().optional(),
  /** The game's place in a play-off series: 2 for "GAME2". */
  gameNumber: z.int().positive().optional(),
  /** The tournament. A league game has none. */
  event: z.string().optional(),
  eventEn: z.string().optional(),
});

export const contentReplySchema = z.object({
  teams: z.array(teamSchema),
  arenas: z.array(arenaSchema),
  games: z.array(gameSchema),
  removed: z.object({
    teams: z.array(id),
    arenas: z.array(id),
    games: z.array(id),
  }),
  /** The snapshot's time, and the next `since`. */
  cursor: instant,
  /** True when the reply is all of the content, so that it replaces a cache instead of amending it. */
  complete: z.boolean().optional(),
});

export type Region = (typeof REGIONS)[number];
export type Team = z.infer<typeof teamSchema>;
export type Arena = z.infer<typeof arenaSchema>;
export type Game = z.infer<typeof gameSchema>;
export type ContentReply = z.infer<typeof contentReplySchema>;
