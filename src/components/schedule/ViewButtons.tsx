import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import type { Browsing } from './useGameBrowsing';

/** The header's switches for the search box and the calendar. */
export function ViewButtons({ browsing }: { browsing: Browsing }) {
  const { t } = useTranslation();
  const { search, setSearch, inCalendar, setInCalendar } = browsing;
  const searching = search !== null;
  return (
    <>
      <IconButton
        icon={searching ? SearchX : Search}
        label={t(searching ? 'schedule.closeSearch' : 'schedule.openSearch')}
        onPress={() => setSearch(searching ? null : '')}
      />
      <IconButton
        icon={inCalendar ? List : CalendarDays}
        label={t(inCalendar ? 'schedule.showList' : 'schedule.showCalendar')}
        onPress={() => setInCalendar(!inCalendar)}
      />
    </>
  );
}
