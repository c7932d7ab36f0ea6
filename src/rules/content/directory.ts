import { MAX_TEAM_NAME_LENGTH } from '@contract/cards';

import type { KnownArena, KnownTeam, Logbook } from '@/type/logbook';
import type { Language } from '@/type/settings';

import type { Catalog } from './catalog';

// A typed team or arena is its own id. The same name is then the same place in
// every record, draft and backup, with no table to keep in step.
const LOCAL_PREFIX = 'local:';
const LOCAL_TEAM_COLOUR = '#7a8691';

export const MAX_LOCAL_NAME_LENGTH = MAX_TEAM_NAME_LENGTH;

export const localId = (name: string): string =>
  LOCAL_PREFIX + name.trim().replace(/\s+/g, ' ');

export const isLocalId = (id: string): boolean => id.startsWith(LOCAL_PREFIX);

export const localName = (id: string): string =>
  isLocalId(id) ? id.slice(LOCAL_PREFIX.length) : id;

/** Finds any team or arena that a record can name: in the content, kept from earlier content, or typed. */
export type Directory = {
  team: (id: string) => KnownTeam;
  arena: (id: string) => KnownArena;
};

export const directoryOf = (
  catalog: Catalog,
  known: Pick<Logbook, 'teams' | 'arenas'>,
): Directory => ({
  team: id =>
    catalog.teams.get(id) ??
    known.teams.get(id) ?? {
      id,
      name: localName(id),
      shortName: localName(id),
      nameEn: '',
      shortNameEn: '',
      colour: LOCAL_TEAM_COLOUR,
      formerNames: [],
    },
  arena: id =>
    catalog.arenas.get(id) ??
    known.arenas.get(id) ?? {
      id,
      name: localName(id),
      nameEn: '',
      region: null,
      lat: null,
      lon: null,
    },
});

/** The English text where it is wanted and known, else the Japanese. */
export const inLanguage = (
  language: Language,
  japanese: string,
  english: string | undefined,
): string => (language === 'en' && english) || japanese;

/** A team's names in a season, or today's when no season is given. */
export function teamNames(
  team: KnownTeam,
  language: Language,
  season?: string,
): { full: string; short: string } {
  const former = season
    ? team.formerNames.find(({ untilSeason }) => season <= untilSeason)
    : undefined;
  const { name, shortName, nameEn } = former ?? team;
  // A former name has no short English form; today's serves if the short name never changed.
  const shortNameEn = shortName === team.shortName ? team.shortNameEn : nameEn;
  return {
    full: inLanguage(language, name, nameEn),
    short: inLanguage(language, shortName, shortNameEn),
  };
}

/** An arena's name on a day, or today's when no day is given. */
export function arenaName(
  arena: KnownArena,
  language: Language,
  day?: string | null,
): string {
  const former = day && arena.formerNames?.find(({ until }) => day <= until);
  const { name, nameEn } = former || arena;
  return inLanguage(language, name, nameEn);
}
