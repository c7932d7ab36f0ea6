import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { GameList, type GameListHandle } from '@/components/schedule/GameList';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { useGameBrowsing } from '@/components/schedule/useGameBrowsing';
import { ViewButtons } from '@/components/schedule/ViewButtons';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { useContent } from '@/stores/content';

import { FavouriteQuestion } from './FavouriteQuestion';
import { MissingArenas } from './MissingArenas';
import { RecordableRow, SelectableRow } from './ScheduleRows';
import { BatchSummary, SelectionBar } from './SelectionBar';
import { useRouteFilters } from './useRouteFilters';
import { useSelection } from './useSelection';

export function Schedule() {
  const { t } = useTranslation();
  const hasContent = useContent(state => state.status === 'ready');
  const browsing = useGameBrowsing(...useRouteFilters());
  const { today, view } = browsing.query;
  const selection = useSelection(today);
  const { selecting } = selection;
  const list = useRef<GameListHandle>(null);
  useScrollToTop(list);

  function startSelecting() {
    selection.start();
    if (view === 'upcoming') {
      browsing.choose({ view: 'finished' });
    }
  }

  return (
    <Page
      testID="schedule"
      title={t('tabs.Schedule')}
      actions={
        hasContent && (
          <>
            <ViewButtons browsing={browsing} />
            <Button
              compact
              kind="text"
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
          banner={<FavouriteQuestion />}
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
