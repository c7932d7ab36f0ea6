import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CardSize, CardTheme } from './card';
import type { StatsRow } from './stats';
import type { Benefit } from './subscription';

/** As a link gives them, so any of them may be missing or nonsense. */
export type ScheduleParams = Partial<
  Record<
    | 'season'
    | 'team'
    | 'month'
    | 'view'
    | 'side'
    | 'arena'
    | 'competition'
    | 'select',
    string
  >
>;

/** What a lock was on, for the paywall to show. `record` is the id of a record, a draft or a plan. */
export type PaywallSubject = {
  record?: string;
  theme?: CardTheme;
  size?: CardSize;
  season?: string;
};

export type TabRoutes = {
  Records: undefined;
  Map: undefined;
  Schedule: ScheduleParams | undefined;
  Arenas: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Paywall: ({ benefit: Benefit } & PaywallSubject) | undefined;
  Stats: undefined;
  StatsGames: { row: StatsRow } | undefined;
  /** Without a season, all time. */
  Recap: { season?: string } | undefined;
  CollectionCard: undefined;
  NewRecord: { game?: string } | undefined;
  /** The id of a record or of a draft. */
  EditRecord: { id: string };
  RecordDetail: { id: string };
  CardEditor: { id: string };
  CardReview: undefined;
  PhotoDiscovery: undefined;
  ArenaDetail: { id: string };
  Progress: undefined;
  /** The id of a badge that asks for a set of arenas. */
  ArenasToVisit: { goal: string };
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
