import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/ui/HeaderAction';
import { Segmented } from '@/components/ui/Segmented';
import { VIEWS } from '@/rules/schedule/findGames';

import type { Browsing } from './useGameBrowsing';

type Props = { browsing: Browsing };

/** The header's switches for the search box and the calendar. */
export function ViewButtons({ browsing }: Props) {
  const { t } = useTranslation();
  const { search, setSearch, inCalendar, setInCalendar } = browsing;
  const searching = search !== null;
  return (
    <>
      <HeaderAction
        icon={searching ? SearchX : Search}
        label={t(`schedule.actions.${searching ? 'close' : 'search'}`)}
        aria-label={t(
          searching ? 'schedule.closeSearch' : 'schedule.openSearch',
        )}
        onPress={() => setSearch(searching ? null : '')}
      />
      <HeaderAction
        icon={inCalendar ? List : CalendarDays}
        label={t(`schedule.actions.${inCalendar ? 'list' : 'calendar'}`)}
        aria-label={t(
          inCalendar ? 'schedule.showList' : 'schedule.showCalendar',
        )}
        onPress={() => setInCalendar(!inCalendar)}
      />
    </>
  );
}

/** Upcoming or finished. A calendar shows both, and only played games can be selected. */
export function ViewSwitch({
  browsing,
  compact,
}: Props & { compact?: boolean }) {
  const { t } = useTranslation();
  const { view, selecting } = browsing.query;
  return (
    view &&
    !selecting && (
      <Segmented
        compact={compact}
        label={t('schedule.filter.view')}
        options={VIEWS.map(value => ({
          value,
          label: t(`schedule.view.${value}`),
          shortLabel: t(`schedule.shortView.${value}`),
        }))}
        value={view}
        onChange={chosen => browsing.choose({ view: chosen })}
      />
    )
  );
}
