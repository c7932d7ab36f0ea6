import {
  useNavigation,
  useRoute,
  useScrollToTop,
} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { GameList, type GameListHandle } from '@/components/schedule/GameList';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { useGameBrowsing } from '@/components/schedule/useGameBrowsing';
import { ViewButtons, ViewSwitch } from '@/components/schedule/ViewButtons';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { Page } from '@/components/ui/Page';
import { useLanguage } from '@/hooks/useLanguage';
import { useContent } from '@/stores/content';

import { FavouriteQuestion } from './FavouriteQuestion';
import { MissingArenas } from './MissingArenas';
import { RecordableRow, SelectableRow } from './ScheduleRows';
import { BatchSummary, SelectionBar } from './SelectionBar';
import { useRouteFilters, type ScheduleTab } from './useRouteFilters';
import { useSelection } from './useSelection';

/** The width at which the header has room for the switch between upcoming and finished. */
const VIEW_IN_HEADER_FROM = { ja: 380, en: 480 };

export function Schedule() {
  const { t } = useTranslation();
  const navigation = useNavigation<ScheduleTab['navigation']>();
  const { params } = useRoute<ScheduleTab['route']>();
  const hasContent = useContent(state => state.status === 'ready');
  const selection = useSelection();
  const { selecting } = selection;
  const browsing = useGameBrowsing(...useRouteFilters(), selecting);
  const { today } = browsing.query;
  const list = useRef<GameListHandle>(null);
  useScrollToTop(list);
  const { width, fontScale } = useWindowDimensions();
  const language = useLanguage();
  const viewInHeader = fontScale <= 1 && width >= VIEW_IN_HEADER_FROM[language];

  function startSelecting() {
    selection.start();
    // So that the list still shows the games once they are recorded.
    if (browsing.query.view === 'upcoming') {
      browsing.choose({ view: 'finished' });
    }
  }

  const openSelecting = useEffectEvent(() => {
    startSelecting();
    navigation.setParams({ select: undefined });
  });
  useEffect(() => {
    if (params?.select) {
      openSelecting();
    }
  }, [params?.select]);

  return (
    <Page
      testID="schedule"
      title={t('tabs.Schedule')}
      actions={
        hasContent && (
          <>
            {viewInHeader && <ViewSwitch compact browsing={browsing} />}
            <ViewButtons browsing={browsing} />
            <HeaderAction
              icon={selecting ? X : ListChecks}
              label={t(selecting ? 'common.cancel' : 'schedule.select.start')}
              onPress={selecting ? selection.cancel : startSelecting}
            />
          </>
        )
      }>
      <NeedsContent>
        <GameList
          browsing={browsing}
          list={list}
          viewInHeader={viewInHeader}
          banner={
            !selecting && browsing.search === null && <FavouriteQuestion />
          }
          onAddManually={() => navigation.getParent()?.navigate('NewRecord')}
          renderGame={game =>
            selecting ? (
              <SelectableRow game={game} today={today} />
            ) : (
              <RecordableRow game={game} today={today} />
            )
          }
        />
        {selecting ? (
          <SelectionBar browsing={browsing} selection={selection} />
        ) : (
          <BatchSummary selection={selection} />
        )}
        {selection.asking && (
          <MissingArenas plan={selection.asking} selection={selection} />
        )}
      </NeedsContent>
    </Page>
  );
}
