import { scoreSchema } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { isLocalId, localName } from '@/rules/content/directory';
import { fold } from '@/rules/search/search';
import type { GameRecord, RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { withCompanion } from './recordForm';

export const MAX_MEMO_LENGTH = 2000;
export const MAX_COMPANION_LENGTH = 50;
export const MAX_TITLE_LENGTH = 40;

export type FormError =
  | 'dateRequired'
  | 'dateUnreadable'
  | 'dateInFuture'
  | 'arenaRequired'
  | 'teamRequired'
  | 'sameTeams'
  | 'scoreOutOfRange'
  | 'scoreOneSided'
  | 'companionTooLong'
  | 'memoTooLong';

export type FormErrors = Partial<Record<keyof RecordForm, FormError>>;
export type RecordFields = Omit<GameRecord, 'id' | 'createdAt' | 'updatedAt'>;

type FormContext = {
  today: string;
  catalog: Catalog;
  /** The record being edited, if any. */
  saved?: GameRecord;
};

/** Counts an emoji or a rare kanji as one character, as people do. */
export const lengthOf = (text: string): number => [...text].length;

/** Null when blank, NaN when it is not a score. Full-width digits count. */
function parseScore(text: string): number | null {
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
  const scheduled =
    catalog.games.get(form.scheduleGameId ?? '')?.status === 'scheduled';
  // A record made ahead stays editable after its game is called off or leaves the content.
  const alreadySaved =
    saved?.gameDate === day && saved.scheduleGameId === form.scheduleGameId;
  return day > today && !scheduled && !alreadySaved
    ? 'dateInFuture'
    : undefined;
}

function scoreError(score: number | null, other: number | null) {
  if (Number.isNaN(score)) {
    return 'scoreOutOfRange';
  }
  return score === null && other !== null ? 'scoreOneSided' : undefined;
}

const identityOf = (teamId: string) =>
  isLocalId(teamId) ? fold(localName(teamId)) : teamId;

function awayTeamError({ homeTeamId, awayTeamId }: RecordForm) {
  if (awayTeamId === null) {
    return 'teamRequired';
  }
  return homeTeamId !== null &&
    identityOf(homeTeamId) === identityOf(awayTeamId)
    ? 'sameTeams'
    : undefined;
}

/** The record's fields, or an error for each field that is wrong. */
export function validateForm(
  typed: RecordForm,
  context: FormContext,
): { fields: RecordFields | null; errors: FormErrors } {
  const form = withCompanion(typed);
  const { companionText, arenaId, homeTeamId, awayTeamId, ...rest } = form;
  const gameDate = parseDay(form.gameDate);
  const homeScore = parseScore(form.homeScore);
  const awayScore = parseScore(form.awayScore);
  const checks: FormErrors = {
    gameDate: dateError(form, context),
    arenaId: arenaId === null ? 'arenaRequired' : undefined,
    homeTeamId: homeTeamId === null ? 'teamRequired' : undefined,
    awayTeamId: awayTeamError(form),
    homeScore: scoreError(homeScore, awayScore),
    awayScore: scoreError(awayScore, homeScore),
    companionText: form.companions.some(
      name => lengthOf(name) > MAX_COMPANION_LENGTH,
    )
      ? 'companionTooLong'
      : undefined,
    memo: lengthOf(form.memo) > MAX_MEMO_LENGTH ? 'memoTooLong' : undefined,
  };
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
