import { type Arena, JAPAN_OFFSET, REGIONS } from '../../contract/content';
import {
  asCountry,
  asDegrees,
  asId,
  asList,
  asOneOf,
  asText,
  asUtcOffset,
  asWebsite,
  asWholeNumber,
  type CellParser,
  withWords,
} from './cells';
import { asDate } from './dates';
import { ARENA_HEADERS, REGION_WORDS } from './japanese';
import type { Row } from './row';

/** `updatedAt` is stamped when the arena is published. */
export type ArenaFacts = Omit<Arena, 'updatedAt'>;

export const ARENAS = {
  columns: [
    'id',
    'name',
    'nameEn',
    'aliases',
    'country',
    'region',
    'prefecture',
    'city',
    'cityEn',
    'lat',
    'lon',
    'utcOffset',
    'capacity',
    'homeOf',
    'access',
    'accessEn',
    'parking',
    'parkingEn',
    'barrierFree',
    'tips',
    'tipsEn',
    'website',
    'reading',
  ],
  required: ['id', 'name', 'lat', 'lon'],
  headers: ARENA_HEADERS,
  unpublished: ['coordBasis', 'factsBasis'],
} as const;

type ArenaColumn = (typeof ARENAS.columns)[number];

const asRegion = withWords(REGION_WORDS, asOneOf(REGIONS));

export function readArena(
  row: Row<ArenaColumn>,
  findTeam: CellParser<string>,
): ArenaFacts {
  const country = row.optional('country', asCountry) ?? 'JP';
  const inJapan = country === 'JP';
  if (!inJapan && row.text('region')) {
    row.fault('region', 'must be empty for an arena outside Japan');
  }
  const listOf = (column: ArenaColumn) => row.optional(column, asList) ?? [];
  const utcOffset = inJapan
    ? row.optional('utcOffset', asUtcOffset)
    : row.required('utcOffset', asUtcOffset);
  const readings = listOf('reading');
  return {
    id: row.required('id', asId) ?? '',
    name: row.required('name', asText) ?? '',
    nameEn: row.text('nameEn'),
    aliases: listOf('aliases'),
    ...(readings.length > 0 && { readings }),
    country,
    region: inJapan ? row.required('region', asRegion) : null,
    prefecture: row.optional('prefecture', asText),
    city: row.text('city'),
    ...(row.text('cityEn') && { cityEn: row.text('cityEn') }),
    lat: row.required('lat', asDegrees(90)) ?? 0,
    lon: row.required('lon', asDegrees(180)) ?? 0,
    utcOffset: utcOffset ?? JAPAN_OFFSET,
    capacity: row.optional('capacity', asWholeNumber(1, 200_000)),
    homeOf: row.optional('homeOf', text => asList(text).map(findTeam)) ?? [],
    access: row.text('access'),
    accessEn: row.text('accessEn'),
    parking: row.text('parking'),
    parkingEn: row.text('parkingEn'),
    barrierFree: listOf('barrierFree'),
    tips: listOf('tips'),
    tipsEn: listOf('tipsEn'),
    website: row.optional('website', asWebsite),
  };
}

export const ARENA_NAMES = {
  columns: ['arenaId', 'name', 'nameEn', 'until'],
  required: ['arenaId', 'name', 'until'],
  headers: ARENA_HEADERS,
} as const;

export function readArenaName(
  row: Row<(typeof ARENA_NAMES.columns)[number]>,
  findArena: CellParser<string>,
) {
  const arenaId = row.required('arenaId', findArena);
  const until = row.required('until', asDate) ?? '';
  const name = row.required('name', asText) ?? '';
  return {
    id: arenaId && until ? `${arenaId} until ${until}` : '',
    arenaId,
    former: { name, nameEn: row.text('nameEn'), until },
  };
}

export function withArenaNames(
  arena: ArenaFacts,
  names: ReturnType<typeof readArenaName>[],
): ArenaFacts {
  const formerNames = names
    .filter(({ arenaId }) => arenaId === arena.id)
    .map(({ former }) => former)
    .sort((a, b) => a.until.localeCompare(b.until));
  return formerNames.length > 0 ? { ...arena, formerNames } : arena;
}
