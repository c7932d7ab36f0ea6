import type { Team } from '../../contract/content';
import { asCode, asColour, asId, asList, asSeason, asText } from './cells';
import type { CellParser } from './cells';
import { TEAM_HEADERS } from './japanese';
import type { Row } from './row';

export const TEAMS = {
  columns: [
    'id',
    'name',
    'shortName',
    'nameEn',
    'shortNameEn',
    'league',
    'colour',
    'prefecture',
    'aliases',
    'reading',
  ],
  required: ['id', 'name', 'colour'],
  headers: TEAM_HEADERS,
} as const;

const HIRAGANA = /^[\p{Script=Hiragana}ー]+$/u;

export function readTeam(row: Row<(typeof TEAMS.columns)[number]>): Team {
  const id = row.required('id', asId) ?? '';
  const name = row.required('name', asText) ?? '';
  const aliases = row.optional('aliases', asList) ?? [];
  const readings =
    row.optional('reading', asList) ??
    aliases.filter(alias => HIRAGANA.test(alias));
  return {
    id,
    name,
    shortName: row.text('shortName') || name,
    nameEn: row.text('nameEn'),
    shortNameEn: row.text('shortNameEn') || row.text('nameEn'),
    league: row.optional('league', asCode) ?? '',
    colour: row.required('colour', asColour) ?? '',
    prefecture: row.optional('prefecture', asText),
    aliases,
    ...(readings.length > 0 && { readings }),
    formerNames: [],
  };
}

export const FORMER_NAMES = {
  columns: ['teamId', 'name', 'shortName', 'nameEn', 'untilSeason'],
  required: ['teamId', 'name', 'untilSeason'],
  headers: TEAM_HEADERS,
} as const;

export function readFormerName(
  row: Row<(typeof FORMER_NAMES.columns)[number]>,
  findTeam: CellParser<string>,
) {
  const teamId = row.required('teamId', findTeam);
  const name = row.required('name', asText) ?? '';
  const untilSeason = row.required('untilSeason', asSeason) ?? '';
  return {
    id: teamId && untilSeason ? `${teamId} until ${untilSeason}` : '',
    teamId,
    former: {
      name,
      shortName: row.text('shortName') || name,
      nameEn: row.text('nameEn'),
      untilSeason,
    },
  };
}

export const withFormerNames = (
  team: Team,
  names: ReturnType<typeof readFormerName>[],
): Team => ({
  ...team,
  formerNames: names
    .filter(({ teamId }) => teamId === team.id)
    .map(({ former }) => former)
    .sort((a, b) => a.untilSeason.localeCompare(b.untilSeason)),
});
