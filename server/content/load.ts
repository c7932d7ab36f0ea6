import { type Game, JAPAN_OFFSET, type Team } from '../../contract/content';
import { InputError } from '../errors';
import {
  type ArenaFacts,
  readArena,
  readArenaName,
  withArenaNames,
} from './arenas';
import {
  counted,
  describeFinding,
  describeNote,
  describePlace,
  type Finding,
  noFindings,
  shortPath,
} from './findings';
import { type Folder, readFolder } from './folder';
import { type Finders, type GameCells, readGame, toGame } from './games';
import { arenaFinder, teamFinder } from './names';
import type { Row } from './row';
import { withGameNumbers } from './series';
import { readFormerName, readTeam, withFormerNames } from './teams';

export type Content = { teams: Team[]; arenas: ArenaFacts[]; games: Game[] };

/** A value with the row that it came from. */
export type Sourced<T> = { value: T; place: Row<string>['place'] };

export type Loaded = {
  content: Content;
  folders: Folder[];
  games: Map<string, Sourced<GameCells>>;
  find: Finders;
  notes: Finding[];
};

/** Reads the folders in order. Throws an `InputError` that lists every fault. */
export async function loadContent(
  paths: string[],
  encoding?: string,
): Promise<Loaded> {
  const findings = noFindings();
  const { faults, notes } = findings;
  const folders: Folder[] = [];
  for (const folder of paths) {
    folders.push(await readFolder(folder, encoding, findings));
  }

  function merge<Column extends string, T extends { id: string }>(
    tablesOf: (folder: Folder) => { rows: Row<Column>[] }[],
    read: (row: Row<Column>) => T,
  ) {
    const rowsOf = (folder: Folder) => tablesOf(folder).flatMap(t => t.rows);
    return new Map(
      folders.flatMap(folder => [...readById(rowsOf(folder), read, faults)]),
    );
  }

  const currentTeams = valuesOf(merge(folder => folder.teams, readTeam));
  if (currentTeams.length === 0) {
    // Every game would be reported for its unknown teams.
    refuseFaults(faults);
    throw new InputError(
      `No teams in ${paths.map(shortPath).join(', ')}: list a folder that holds teams.csv too, such as content`,
    );
  }
  const findCurrentTeam = teamFinder(currentTeams);
  const formerNames = valuesOf(
    merge(
      folder => folder.formerNames,
      row => readFormerName(row, findCurrentTeam),
    ),
  );
  const teams = currentTeams.map(team => withFormerNames(team, formerNames));
  const findTeam = teamFinder(teams);
  const currentArenas = valuesOf(
    merge(
      folder => folder.arenas,
      row => readArena(row, findTeam),
    ),
  );
  const findCurrentArena = arenaFinder(currentArenas);
  const arenaNames = valuesOf(
    merge(
      folder => folder.arenaNames,
      row => readArenaName(row, findCurrentArena),
    ),
  );
  const arenas = currentArenas.map(arena => withArenaNames(arena, arenaNames));
  const find = { team: findTeam, arena: arenaFinder(arenas) };
  const games = merge(
    folder => folder.games,
    row => readGame(row, find),
  );
  refuseFaults(faults);

  const content = withGames({ teams, arenas }, valuesOf(games));
  return { content, folders, games, find, notes };
}

/** Reads the rows of one folder or import, in which an id may appear only once. */
export function readById<Column extends string, T extends { id: string }>(
  rows: Row<Column>[],
  read: (row: Row<Column>) => T,
  faults: Finding[],
): Map<string, Sourced<T>> {
  const byId = new Map<string, Sourced<T>>();
  for (const row of rows) {
    const value = read(row);
    const first = byId.get(value.id);
    if (first) {
      const cause = `repeated id ${value.id}, first used in ${describePlace(first.place)}`;
      faults.push({ ...row.place, column: 'id', cause });
    } else if (value.id) {
      byId.set(value.id, { value, place: row.place });
    }
  }
  return byId;
}

export function refuseFaults(faults: Finding[]): void {
  if (faults.length === 0) return;
  const total = counted(faults.length, 'fault');
  throw new InputError([...faults.map(describeFinding), total].join('\n'));
}

const valuesOf = <T>(byId: Map<string, Sourced<T>>): T[] =>
  [...byId.values()].map(({ value }) => value);

export function withGames(
  { teams, arenas }: Omit<Content, 'games'>,
  cells: GameCells[],
): Content {
  const offsets = new Map(arenas.map(arena => [arena.id, arena.utcOffset]));
  const leagues = new Map(teams.map(team => [team.id, team.league]));
  const games = cells.map(game =>
    toGame(
      game,
      offsets.get(game.arena) ?? JAPAN_OFFSET,
      leagues.get(game.home) === 'national' ? 'national' : 'league',
    ),
  );
  return { teams, arenas, games: withGameNumbers(games) };
}

export const countContent = (content: Record<keyof Content, unknown[]>) =>
  `${content.teams.length} teams, ${content.arenas.length} arenas, ${content.games.length} games`;

/** What was loaded from where, and the notes. */
export function describeLoaded({ folders, notes }: Loaded): string[] {
  const rowsOf = (tables: { rows: unknown[] }[]) => tables.flatMap(t => t.rows);
  return [
    ...folders.map(folder => {
      const counts = countContent({
        teams: rowsOf(folder.teams),
        arenas: rowsOf(folder.arenas),
        games: rowsOf(folder.games),
      });
      return `Loaded ${shortPath(folder.path)}: ${counts}`;
    }),
    ...notes.map(describeNote),
  ];
}
