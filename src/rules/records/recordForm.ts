import type { Game } from '@contract/content';

import { officialScore, samePairing } from '@/rules/schedule/games';
import type { GameRecord, Photo, RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { sideOf, teamOn, type Pairing } from './result';

export const BLANK_FORM: RecordForm = {
  gameDate: '',
  arenaId: null,
  homeTeamId: null,
  awayTeamId: null,
  homeScore: '',
  awayScore: '',
  scoreTyped: false,
  arenaChosen: false,
  scheduleGameId: null,
  title: '',
  companions: [],
  companionText: '',
  memo: '',
  favouriteSide: null,
  photos: [],
};

export const NO_SCORE = { homeScore: '', awayScore: '', scoreTyped: false };

export function formOf(record: GameRecord): RecordForm {
  const { id, createdAt, updatedAt, homeScore, awayScore, ...fields } = record;
  return {
    ...fields,
    homeScore: String(homeScore ?? ''),
    awayScore: String(awayScore ?? ''),
    companionText: '',
  };
}

/** The part of a form that says which game it is about, and how that ended. */
export type GameFields = Omit<
  RecordForm,
  'title' | 'companions' | 'companionText' | 'memo'
>;

export const gameFieldsOf = ({
  title,
  companions,
  companionText,
  memo,
  ...fields
}: RecordForm): GameFields => fields;

/** Whether a team that is at home in one is away in the other. */
export const isTurned = (first: Pairing, second: Pairing): boolean =>
  sideOf(second, first.homeTeamId) === 'away' ||
  sideOf(second, first.awayTeamId) === 'home';

/** Exchanges home and away. */
export const turned = <Entry extends GameRecord | RecordForm>(
  entry: Entry,
): Entry => ({
  ...entry,
  homeTeamId: entry.awayTeamId,
  awayTeamId: entry.homeTeamId,
  homeScore: entry.awayScore,
  awayScore: entry.homeScore,
  favouriteSide:
    entry.favouriteSide && (entry.favouriteSide === 'home' ? 'away' : 'home'),
});

export const dayTaken = (photo: Photo): string | null =>
  photo.takenAt?.slice(0, 10) ?? null;

/** Whether the form already describes this game, so that what was typed about it still holds. */
const describes = (form: RecordForm, game: Game) =>
  form.scheduleGameId === null
    ? parseDay(form.gameDate) === game.date && samePairing(form, game)
    : form.scheduleGameId === game.id;

/** The score fields as the schedule fills them: empty until there is a result. */
export function scoreOf(game: Game) {
  const official = officialScore(game);
  return {
    homeScore: String(official?.homeScore ?? ''),
    awayScore: String(official?.awayScore ?? ''),
    scoreTyped: false,
  };
}

function scoreAfterPick(form: RecordForm, game: Game) {
  if (officialScore(game) || !describes(form, game)) {
    return scoreOf(game);
  }
  return form.homeTeamId === game.homeTeamId
    ? {}
    : { homeScore: form.awayScore, awayScore: form.homeScore };
}

/** Fills the form from a game. Photos, memo and companions stay, and a missing arena is never guessed. */
export function withGame(
  form: RecordForm,
  game: Game,
  favouriteTeamId: string | null,
): RecordForm {
  const keepsArena =
    game.arenaId === null &&
    form.arenaChosen &&
    (form.scheduleGameId === null || form.scheduleGameId === game.id);
  return {
    ...form,
    ...scoreAfterPick(form, game),
    gameDate: game.date,
    homeTeamId: game.homeTeamId,
    awayTeamId: game.awayTeamId,
    arenaId: keepsArena ? form.arenaId : game.arenaId,
    arenaChosen: keepsArena,
    scheduleGameId: game.id,
    favouriteSide:
      sideOf(game, teamOn(form, form.favouriteSide)) ??
      sideOf(game, favouriteTeamId),
  };
}

function unlinked(form: RecordForm): RecordForm {
  return form.scheduleGameId === null
    ? form
    : { ...form, ...(!form.scoreTyped && NO_SCORE), scheduleGameId: null };
}

/** Another day unlinks the game; another spelling of the same day does not. */
export function withDate(form: RecordForm, gameDate: string): RecordForm {
  const sameDay = parseDay(gameDate) === parseDay(form.gameDate);
  return { ...(sameDay ? form : unlinked(form)), gameDate };
}

/**
 * Gives a form back the link and score that it had as `picked`, while its teams
 * are the same and its date is the same or half typed.
 */
export function withPickKept(form: RecordForm, picked: RecordForm): RecordForm {
  const day = parseDay(form.gameDate);
  const isPicked =
    form.scheduleGameId === null &&
    form.homeTeamId === picked.homeTeamId &&
    form.awayTeamId === picked.awayTeamId &&
    (day === null || day === parseDay(picked.gameDate));
  const { scheduleGameId, homeScore, awayScore } = picked;
  return isPicked
    ? {
        ...form,
        scheduleGameId,
        ...(!form.scoreTyped && { homeScore, awayScore }),
      }
    : form;
}

/** Moves to a photo's day. A linked game's teams and arena come along only if those teams met on that day too. */
export function withPhotoDay(
  form: RecordForm,
  day: string,
  gamesThatDay: Game[],
): RecordForm {
  const dated = withDate(form, day);
  if (
    form.scheduleGameId === null ||
    gamesThatDay.some(game => samePairing(form, game))
  ) {
    return dated;
  }
  return {
    ...dated,
    homeTeamId: null,
    awayTeamId: null,
    favouriteSide: null,
    arenaId: form.arenaChosen ? form.arenaId : null,
  };
}

export function withTeam(
  form: RecordForm,
  field: 'homeTeamId' | 'awayTeamId',
  teamId: string,
  favouriteTeamId: string | null,
): RecordForm {
  if (form[field] === teamId) {
    return form;
  }
  const changed = { ...unlinked(form), [field]: teamId };
  return {
    ...changed,
    favouriteSide:
      sideOf(changed, teamOn(form, form.favouriteSide)) ??
      sideOf(changed, favouriteTeamId),
  };
}

export const withArena = (form: RecordForm, arenaId: string): RecordForm =>
  form.arenaId === arenaId ? form : { ...form, arenaId, arenaChosen: true };

export const withScore = (
  form: RecordForm,
  field: 'homeScore' | 'awayScore',
  text: string,
): RecordForm => ({ ...form, [field]: text, scoreTyped: true });

/** Turns the name in the companion box, or the one given, into a chip. */
export function withCompanion(
  form: RecordForm,
  text = form.companionText,
): RecordForm {
  const name = text.trim();
  const isNew = name !== '' && !form.companions.includes(name);
  return {
    ...form,
    companions: isNew ? [...form.companions, name] : form.companions,
    companionText: '',
  };
}

type PhotoDating =
  | { kind: 'unchanged' | 'noDate' }
  | { kind: 'setsDate'; day: string }
  | { kind: 'conflicts'; day: string; formDay: string };

/** What a form's new first photo means for its date. Only the fan moves a linked or a saved one. */
export function datingBy(
  photo: Photo,
  form: RecordForm,
  isSaved = false,
): PhotoDating {
  const day = dayTaken(photo);
  const isSettled = isSaved || form.scheduleGameId !== null;
  if (day === null) {
    return { kind: isSettled ? 'unchanged' : 'noDate' };
  }
  const formDay = parseDay(form.gameDate);
  if (day === formDay) {
    return { kind: 'unchanged' };
  }
  return isSettled && formDay
    ? { kind: 'conflicts', day, formDay }
    : { kind: 'setsDate', day };
}
