import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Records: undefined;
  Map: undefined;
  Schedule:
    | { season?: string; team?: string; month?: string; view?: string }
    | undefined;
  Arenas: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewRecord: { game?: string; draft?: string } | undefined;
  EditRecord: { id: string };
  RecordDetail: { id: string };
  ArenaDetail: { id: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
