import type { Game } from '@contract/content';

import { officialScore, samePairing } from '@/rules/schedule/games';
import type { GameRecord, Photo, RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { sideOf, teamOn } from './result';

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

const NO_SCORE = { homeScore: '', awayScore: '', scoreTyped: false };

export function formOf(record: GameRecord): RecordForm {
  const { id, createdAt, updatedAt, homeScore, awayScore, ...fields } = record;
  return {
    ...fields,
    homeScore: String(homeScore ?? ''),
    awayScore: String(awayScore ?? ''),
    companionText: '',
  };
}

/** Whether the form holds anything that the schedule could not fill in again. */
export const hasOwnContent = (form: RecordForm): boolean =>
  form.photos.length + form.companions.length > 0 ||
  `${form.memo}${form.companionText}`.trim() !== '';

export const dayTaken = (photo: Photo): string | null =>
  photo.takenAt?.slice(0, 10) ?? null;

/** Whether the form already describes this game, so that what was typed about it still holds. */
const describes = (form: RecordForm, game: Game) =>
  form.scheduleGameId === null
    ? parseDay(form.gameDate) === game.date && samePairing(form, game)
    : form.scheduleGameId === game.id;

function scoreAfterPick(form: RecordForm, game: Game) {
  const official = officialScore(game);
  if (official) {
    return {
      homeScore: String(official.homeScore),
      awayScore: String(official.awayScore),
      scoreTyped: false,
    };
  }
  if (!describes(form, game)) {
    return NO_SCORE;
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
  | { kind: 'setsDate' | 'conflicts'; day: string };

/** What a form's new first photo means for its date. */
export function datingBy(photo: Photo, form: RecordForm): PhotoDating {
  const day = dayTaken(photo);
  const linked = form.scheduleGameId !== null;
  if (day === null) {
    return { kind: linked ? 'unchanged' : 'noDate' };
  }
  if (linked) {
    return day === form.gameDate
      ? { kind: 'unchanged' }
      : { kind: 'conflicts', day };
  }
  return { kind: 'setsDate', day };
}
