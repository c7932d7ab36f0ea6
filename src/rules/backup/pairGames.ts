import type { Catalog } from '@/rules/content/catalog';
import { notesBeyond } from '@/rules/records/combineNotes';
import { followContent, followForm } from '@/rules/records/followContent';
import { teamIdentity, type GameKey } from '@/rules/records/records';
import type { Manifest } from '@/type/backup';
import type { GameRecord, Logbook, Plan } from '@/type/logbook';
import { byId, compareText, groupBy } from '@/utils/collections';

/** Two rows are of the same game when they share one of these. */
export function gameKeys(game: GameKey): string[] {
  const teams = [game.homeTeamId, game.awayTeamId].map(teamIdentity).sort();
  const pairing = JSON.stringify([game.gameDate, ...teams]);
  return game.scheduleGameId ? [game.scheduleGameId, pairing] : [pairing];
}

/** Finds the rows that are of the same game as a given one. */
export function indexByGame<Row extends GameKey>(rows: Row[]) {
  const index = groupBy(
    rows.flatMap(row => gameKeys(row).map(key => ({ key, row }))),
    ({ key }) => key,
  );
  return (game: GameKey): Row[] =>
    gameKeys(game).flatMap(key => index.get(key)?.map(({ row }) => row) ?? []);
}

const gamesOf = (
  records: Iterable<GameRecord>,
  plans: Iterable<Plan>,
  catalog: Catalog,
) => [
  ...[...records].map(record => followContent(record, catalog)),
  ...[...plans].map(plan => ({
    ...followForm(plan.form, catalog),
    id: plan.id,
  })),
];

/** The id on this phone of each game that the file has under another id. */
function pairGames(logbook: Logbook, manifest: Manifest, catalog: Catalog) {
  const own = byId(
    gamesOf(logbook.records.values(), logbook.plans.values(), catalog),
  );
  const inFile = byId(gamesOf(manifest.records, manifest.plans, catalog));
  // Two records of one game in the same logbook were kept on purpose, so each pairs once at most.
  const onlyHere = indexByGame(
    [...own.values()]
      .filter(({ id }) => !inFile.has(id))
      // The order of rows changes between launches, and a second merge must pair them alike.
      .sort((first, second) => compareText(first.id, second.id)),
  );
  const ownIds = new Map<string, string>();
  const paired = new Set<string>();
  for (const game of inFile.values()) {
    const free = own.has(game.id)
      ? []
      : onlyHere(game).filter(({ id }) => !paired.has(id));
    const match = free.find(row => !notesBeyond(game, [row])) ?? free[0];
    if (match) {
      ownIds.set(game.id, match.id);
      paired.add(match.id);
    }
  }
  return ownIds;
}

/** The manifest with this phone's id for each game that both have. */
export function withOwnIds(
  logbook: Logbook,
  manifest: Manifest,
  catalog: Catalog,
): Manifest {
  const ownIds = pairGames(logbook, manifest, catalog);
  const ownId = (id: string) => ownIds.get(id) ?? id;
  const renamed = <Row extends { id: string }>(rows: Row[]) =>
    rows.map(row => ({ ...row, id: ownId(row.id) }));
  return {
    ...manifest,
    records: renamed(manifest.records),
    plans: renamed(manifest.plans),
    drafts: renamed(manifest.drafts),
    cards: renamed(manifest.cards),
    links: manifest.links.map(link => ({
      ...link,
      recordId: ownId(link.recordId),
    })),
  };
}
