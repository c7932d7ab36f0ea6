import type { NavigatorScreenParams } from '@react-navigation/native';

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

export type TabRoutes = {
  Records: undefined;
  Map: undefined;
  Schedule: ScheduleParams | undefined;
  Arenas: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Paywall: { benefit: Benefit } | undefined;
  Stats: undefined;
  NewRecord: { game?: string } | undefined;
  /** The id of a record or of a draft. */
  EditRecord: { id: string };
  RecordDetail: { id: string };
  CardEditor: { id: string };
  CardReview: undefined;
  PhotoDiscovery: undefined;
  ArenaDetail: { id: string };
  Progress: undefined;
  Privacy: undefined;
  Credits: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
