import { scoreSchema } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import type { GameRecord, RecordForm } from '@/type/logbook';
import { brokenRules, type RecordRule } from '@/type/recordRules';
import { parseDay } from '@/utils/dates';

import { withCompanion } from './recordForm';
import { teamIdentity } from './records';

/** An earlier year is a slip of the finger, such as 1024 for 2024. */
export const EARLIEST_YEAR = 1900;

/** The rules of every stored record, and what only the editor refuses. */
export type FormError =
  | RecordRule['error']
  | 'dateRequired'
  | 'dateUnreadable'
  | 'dateTooEarly'
  | 'dateInFuture'
  | 'arenaRequired'
  | 'teamRequired'
  | 'scoreOutOfRange'
  | 'scoreBeforeGame';

export type FormErrors = Partial<Record<keyof RecordForm, FormError>>;
export type RecordFields = Omit<GameRecord, 'id' | 'createdAt' | 'updatedAt'>;

type FormContext = {
  today: string;
  catalog: Catalog;
  /** The record being edited, if any. */
  saved?: GameRecord;
};

/** Null when blank, NaN when it is not a score. Full-width digits count. */
export function parseScore(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return null;
  }
  const score = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return scoreSchema.safeParse(score).success ? score : NaN;
}

function dateError(
  form: RecordForm,
  { today, catalog, saved }: FormContext,
): FormError | undefined {
  const day = parseDay(form.gameDate);
  if (day === null) {
    return form.gameDate.trim() === '' ? 'dateRequired' : 'dateUnreadable';
  }
  if (Number(day.slice(0, 4)) < EARLIEST_YEAR) {
    return 'dateTooEarly';
  }
  const game = catalog.games.get(form.scheduleGameId ?? '');
  const scheduled = game !== undefined && game.status !== 'final';
  // A record made ahead stays editable after its game leaves the content.
  const alreadySaved =
    saved?.gameDate === day && saved.scheduleGameId === form.scheduleGameId;
  return day > today && !scheduled && !alreadySaved
    ? 'dateInFuture'
    : undefined;
}

/** The record's fields, or an error for each field that is wrong. */
export function validateForm(
  typed: RecordForm,
  context: FormContext,
): { fields: RecordFields | null; errors: FormErrors } {
  const form = { ...withCompanion(typed), title: typed.title.trim() };
  const { companionText, arenaId, homeTeamId, awayTeamId, ...rest } = form;
  const gameDate = parseDay(form.gameDate);
  const homeScore = parseScore(form.homeScore);
  const awayScore = parseScore(form.awayScore);
  const broken: FormErrors = Object.fromEntries(
    brokenRules({
      ...form,
      homeTeamId: teamIdentity(homeTeamId),
      awayTeamId: teamIdentity(awayTeamId),
      homeScore,
      awayScore,
    }).map(({ field, error }) => [field, error]),
  );
  const checks: FormErrors = {
    gameDate: dateError(form, context),
    arenaId: arenaId === null ? 'arenaRequired' : undefined,
    homeTeamId: homeTeamId === null ? 'teamRequired' : undefined,
    awayTeamId: awayTeamId === null ? 'teamRequired' : broken.awayTeamId,
    homeScore: Number.isNaN(homeScore) ? 'scoreOutOfRange' : broken.homeScore,
    awayScore: Number.isNaN(awayScore) ? 'scoreOutOfRange' : broken.awayScore,
    title: broken.title,
    companionText: broken.companions,
    memo: broken.memo,
  };
  const isAhead = !checks.gameDate && (gameDate ?? '') > context.today;
  if (isAhead && (homeScore ?? awayScore) !== null) {
    checks.homeScore = 'scoreBeforeGame';
    checks.awayScore = undefined;
  }
  const failed = Object.entries(checks).filter(([, error]) => error);
  if (failed.length > 0 || !(gameDate && arenaId && homeTeamId && awayTeamId)) {
    return { fields: null, errors: Object.fromEntries(failed) };
  }
  return {
    errors: {},
    fields: {
      ...rest,
      gameDate,
      arenaId,
      homeTeamId,
      awayTeamId,
      homeScore,
      awayScore,
      scoreTyped: form.scoreTyped && homeScore !== null,
    },
  };
}
