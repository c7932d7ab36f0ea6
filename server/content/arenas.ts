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
} from './cells';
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
  ],
  required: ['id', 'name', 'lat', 'lon'],
  unpublished: ['coordBasis', 'factsBasis'],
} as const;

export function readArena(
  row: Row<(typeof ARENAS.columns)[number]>,
  findTeam: CellParser<string>,
): ArenaFacts {
  const country = row.optional('country', asCountry) ?? 'JP';
  const inJapan = country === 'JP';
  if (!inJapan && row.text('region')) {
    row.fault('region', 'must be empty for an arena outside Japan');
  }
  const listOf = (column: 'aliases' | 'barrierFree' | 'tips' | 'tipsEn') =>
    row.optional(column, asList) ?? [];
  const utcOffset = inJapan
    ? row.optional('utcOffset', asUtcOffset)
    : row.required('utcOffset', asUtcOffset);
  return {
    id: row.required('id', asId) ?? '',
    name: row.required('name', asText) ?? '',
    nameEn: row.text('nameEn'),
    aliases: listOf('aliases'),
    country,
    region: inJapan ? row.required('region', asOneOf(REGIONS)) : null,
    prefecture: row.optional('prefecture', asText),
    city: row.text('city'),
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
