import leven from 'leven';

import type { Arena, Team } from '../../contract/content';
import { InputError } from '../errors';
import { type CellParser, fold } from './cells';
import { quote } from './findings';

type Named = { id: string; name: string };

/** Past this, a file is wrong as a whole, and searching for each name would only be slow. */
const MAX_SUGGESTIONS = 200;
const LONGEST_NAME = 100;

export const teamFinder = (teams: Team[]) =>
  finder('team', teams, team => [
    team.nameEn,
    team.shortName,
    team.shortNameEn,
    ...team.aliases,
    ...team.formerNames.flatMap(old => [old.name, old.shortName, old.nameEn]),
  ]);

export const arenaFinder = (arenas: Omit<Arena, 'updatedAt'>[]) =>
  finder('arena', arenas, arena => [
    arena.nameEn,
    ...arena.aliases,
    ...(arena.formerNames ?? []).flatMap(old => [old.name, old.nameEn]),
  ]);

/** Gives the id that an id, name or alias stands for. It suggests, and never guesses. */
function finder<T extends Named>(
  kind: string,
  entries: T[],
  otherNames: (entry: T) => string[],
): CellParser<string> {
  const ids = new Set(entries.map(entry => entry.id));
  const byName = new Map<string, Named[]>();
  for (const entry of entries) {
    const names = [entry.id, entry.name, ...otherNames(entry)].map(fold);
    for (const name of new Set(names.filter(Boolean))) {
      byName.set(name, [...(byName.get(name) ?? []), entry]);
    }
  }
  const hints = new Map<string, string>();

  return text => {
    if (ids.has(text)) return text;
    const name = fold(text);
    const matches = byName.get(name) ?? [];
    const [first, second] = matches;
    if (first && !second) return first.id;
    if (second) {
      const choices = matches.map(label).join(' or ');
      throw new InputError(`${quote(text)} is ambiguous: use ${choices}`);
    }
    if (!hints.has(name) && hints.size < MAX_SUGGESTIONS) {
      hints.set(name, hintFor(name.slice(0, LONGEST_NAME), byName));
    }
    const hint = hints.get(name) ?? '';
    throw new InputError(`unknown ${kind} ${quote(text)}${hint}`);
  };
}

const label = ({ id, name }: Named) => `${id} (${name})`;

function hintFor(name: string, byName: Map<string, Named[]>): string {
  let nearest: Named | undefined;
  let shortest = Infinity;
  for (const [known, [entry]] of byName) {
    const distance = leven(name, known) / Math.max(name.length, known.length);
    if (distance < shortest) [nearest, shortest] = [entry, distance];
  }
  return nearest ? `; the nearest is ${label(nearest)}` : '';
}
