import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Cog from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { InertWhenCovered } from '@/components/ui/InertWhenCovered';
import { TabBar } from '@/components/ui/TabBar';
import { discoveryEnabled } from '@/device/system/config';
import { PAYWALL_SLIDE_MS } from '@/hooks/useGate';
import { ArenaDetail } from '@/pages/arenas/ArenaDetail';
import { Arenas } from '@/pages/arenas/Arenas';
import { CardEditor } from '@/pages/cards/editor/CardEditor';
import { CardReview } from '@/pages/cards/review/CardReview';
import { PhotoDiscovery } from '@/pages/discovery/PhotoDiscovery';
import { ArenaMap } from '@/pages/map/ArenaMap';
import { ArenasToVisit } from '@/pages/map/ArenasToVisit';
import { Progress } from '@/pages/map/Progress';
import { EditRecord, NewRecord } from '@/pages/records/editor/RecordEditor';
import { RecordDetail } from '@/pages/records/RecordDetail';
import { Records } from '@/pages/records/Records';
import { Schedule } from '@/pages/schedule/Schedule';
import { Credits } from '@/pages/settings/about/Credits';
import { Privacy } from '@/pages/settings/about/Privacy';
import { Settings } from '@/pages/settings/Settings';
import { CollectionCard } from '@/pages/stats/recap/CollectionCard';
import { Recap } from '@/pages/stats/recap/Recap';
import { Stats } from '@/pages/stats/Stats';
import { StatsGames } from '@/pages/stats/StatsGames';
import { Paywall } from '@/pages/subscription/Paywall';
import { Terms } from '@/pages/subscription/Terms';
import { palette } from '@/style/palette';
import type { Icon } from '@/type/icon';
import type { RootRoutes, TabRoutes } from '@/type/navigation';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const inBrowser = Platform.OS === 'web';

const LINKING: LinkingOptions<RootRoutes> = {
  enabled: inBrowser,
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Records: 'records',
          Map: 'map',
          Schedule: 'schedule',
          Arenas: 'arenas',
          Settings: 'settings',
        },
      },
      Paywall: 'subscribe',
      Stats: 'stats',
      // A row can name a companion, and a reload would send the address to the server.
      StatsGames: { path: 'stats/games', stringify: { row: () => '' } },
      Recap: 'recap',
      CollectionCard: 'map/card',
      NewRecord: 'records/new',
      EditRecord: 'records/:id/edit',
      CardEditor: 'records/:id/card',
      RecordDetail: 'records/:id',
      CardReview: 'review',
      PhotoDiscovery: 'discovery',

      ArenaDetail: 'arenas/:id',
      Progress: 'map/progress',
      ArenasToVisit: 'map/progress/:goal',
      Privacy: 'settings/privacy',
      Terms: 'settings/terms',
      Credits: 'settings/credits',
    },
  },
};

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.white },
};

// No screen is a native modal: iOS could not show a dialog or a toast over one.
const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere would go back, and fight every sideways pan.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: palette.white },
  // A browser hides a covered screen, and a hidden list loses its place.
  ...(inBrowser && { presentation: 'transparentModal' }),
};

const PAYWALL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: PAYWALL_SLIDE_MS,
};

const tabIcon =
  (Glyph: Icon) =>
  ({ color, size }: { color: string; size: number }) => (
    <Glyph color={color} size={size} strokeWidth={1.8} />
  );

const TABS = [
  { name: 'Records', getComponent: () => Records, icon: tabIcon(NotebookPen) },
  { name: 'Map', getComponent: () => ArenaMap, icon: tabIcon(MapIcon) },
  {
    name: 'Schedule',
    getComponent: () => Schedule,
    icon: tabIcon(CalendarDays),
  },
  { name: 'Arenas', getComponent: () => Arenas, icon: tabIcon(Landmark) },
  { name: 'Settings', getComponent: () => Settings, icon: tabIcon(Cog) },
] as const;

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const screenLayout = ({ children }: { children: ReactElement }) =>
  inBrowser ? <InertWhenCovered>{children}</InertWhenCovered> : children;

// With Metro's inline requires, `getComponent` loads a screen when it is first opened.
export function Router() {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      linking={LINKING}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Paywall"
          getComponent={() => Paywall}
          options={PAYWALL_OPTIONS}
        />
        <Stack.Screen name="Stats" getComponent={() => Stats} />
        <Stack.Screen name="StatsGames" getComponent={() => StatsGames} />
        <Stack.Screen name="Recap" getComponent={() => Recap} />
        <Stack.Screen
          name="CollectionCard"
          getComponent={() => CollectionCard}
        />
        <Stack.Screen name="NewRecord" getComponent={() => NewRecord} />
        <Stack.Screen name="EditRecord" getComponent={() => EditRecord} />
        <Stack.Screen
          name="CardEditor"
          getComponent={() => CardEditor}
          // Dragging a part to the right must not swipe the screen away.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="RecordDetail" getComponent={() => RecordDetail} />
        <Stack.Screen name="CardReview" getComponent={() => CardReview} />
        {discoveryEnabled && (
          <Stack.Screen
            name="PhotoDiscovery"
            getComponent={() => PhotoDiscovery}
          />
        )}

        <Stack.Screen name="ArenaDetail" getComponent={() => ArenaDetail} />
        <Stack.Screen name="Progress" getComponent={() => Progress} />
        <Stack.Screen name="ArenasToVisit" getComponent={() => ArenasToVisit} />
        <Stack.Screen name="Privacy" getComponent={() => Privacy} />
        <Stack.Screen name="Terms" getComponent={() => Terms} />
        <Stack.Screen name="Credits" getComponent={() => Credits} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, getComponent, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: t(`tabs.${name}`), tabBarIcon: icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
