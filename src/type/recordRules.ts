// The rules that every stored record keeps. The editor shows them as errors,
// and `recordSchema` holds rows and backups to them.

export const MAX_MEMO_LENGTH = 2000;
export const MAX_COMPANION_LENGTH = 50;
export const MAX_TITLE_LENGTH = 40;

/** Counts an emoji or a rare kanji as one character, as people do. */
export const lengthOf = (text: string): number => [...text].length;

export const isWithin = (text: string, limit: number): boolean =>
  text.length <= limit || lengthOf(text) <= limit;

type RuledFields = {
  homeTeamId: string | null;
  awayTeamId: string | null;
  homeScore: number | null;
  awayScore: number | null;
  title: string;
  companions: string[];
  memo: string;
};

const RULES = [
  {
    field: 'awayTeamId',
    error: 'sameTeams',
    holds: ({ homeTeamId, awayTeamId }) => homeTeamId !== awayTeamId,
  },
  {
    field: 'homeScore',
    error: 'scoreOneSided',
    holds: ({ homeScore, awayScore }) =>
      homeScore !== null || awayScore === null,
  },
  {
    field: 'awayScore',
    error: 'scoreOneSided',
    holds: ({ homeScore, awayScore }) =>
      awayScore !== null || homeScore === null,
  },
  {
    field: 'title',
    error: 'titleTooLong',
    holds: ({ title }) => isWithin(title, MAX_TITLE_LENGTH),
  },
  {
    field: 'companions',
    error: 'companionTooLong',
    holds: ({ companions }) =>
      companions.every(name => isWithin(name, MAX_COMPANION_LENGTH)),
  },
  {
    field: 'memo',
    error: 'memoTooLong',
    holds: ({ memo }) => isWithin(memo, MAX_MEMO_LENGTH),
  },
] as const satisfies {
  field: keyof RuledFields;
  error: string;
  holds: (record: RuledFields) => boolean;
}[];

export type RecordRule = (typeof RULES)[number];

export const brokenRules = (record: RuledFields): RecordRule[] =>
  RULES.filter(rule => !rule.holds(record));
