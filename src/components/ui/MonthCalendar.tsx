import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';

import { useDateFormat } from '@/hooks/useDateFormat';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import { addMonths, isHoliday, todayInJapan, weekdayOf } from '@/utils/dates';

import { IconButton } from './IconButton';
import { Tap } from './Tap';
import { Text } from './Text';

type Props = {
  /** `YYYY-MM`. */
  month: string;
  onMonthChange: (month: string) => void;
  selectedDay: string | null;
  onDayPress: (day: string) => void;
  /** What to draw under a day's number, and what a screen reader says of it. */
  markOf?: (day: string) => { mark: ReactNode; label: string } | null;
};

const weekdayColour = (weekday: number): string =>
  ({ 0: palette.sunday, 6: palette.saturday })[weekday] ?? palette.ink;

/** As on a Japanese calendar: Saturdays blue, Sundays and holidays red. */
export const dayColour = (day: string): string =>
  isHoliday(day) ? palette.sunday : weekdayColour(weekdayOf(day));

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

// The library memoises its days, so they read the props from here.
const CalendarProps = createContext<Props | null>(null);

/** The white calendar panel. */
export function MonthCalendar(props: Props) {
  return (
    <CalendarProps value={props}>
      <View style={styles.panel}>
        <MonthHeader {...props} />
        <Calendar
          key={props.month}
          initialDate={`${props.month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={THEME}
          style={styles.grid}
        />
      </View>
    </CalendarProps>
  );
}

const THEME = { weekVerticalMargin: 0 };
const NoHeader = () => null;

function MonthHeader({ month, onMonthChange }: Props) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const step = (months: number) => ({
    colour: palette.link,
    onPress: () => onMonthChange(addMonths(month, months)),
  });
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={ChevronsLeft}
          label={t('dates.previousYear')}
          {...step(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('dates.previousMonth')}
          {...step(-1)}
        />
        <Text centred variant="strong" aria-live="polite" style={styles.cell}>
          {dates.month(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('dates.nextMonth')}
          {...step(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label={t('dates.nextYear')}
          {...step(12)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {MONDAY_FIRST.map(weekday => (
          <Text
            key={weekday}
            centred
            variant="caption"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            colour={weekdayColour(weekday)}
            style={styles.cell}>
            {dates.weekdays[weekday]}
          </Text>
        ))}
      </View>
    </>
  );
}

function Day({ date }: { date?: DateData }) {
  const { t } = useTranslation();
  const calendar = use(CalendarProps);
  const dates = useDateFormat();
  if (!date || !calendar) {
    return null;
  }
  const day = date.dateString;
  const marked = calendar.markOf?.(day);
  const selected = day === calendar.selectedDay;
  const isToday = day === todayInJapan();
  const spoken = [
    dates.long(day),
    isToday && t('schedule.today'),
    isHoliday(day) && t('schedule.holiday'),
    marked?.label,
  ];
  return (
    <Tap
      testID={`day-${day}`}
      role="radio"
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => calendar.onDayPress(day)}
      style={[
        styles.day,
        calendar.markOf && styles.markable,
        selected && styles.selected,
      ]}>
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          centred
          variant="figure"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          colour={isToday ? palette.white : dayColour(day)}
          style={styles.figure}>
          {date.day}
        </Text>
      </View>
      {marked?.mark}
    </Tap>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: palette.white,
  },
  grid: { paddingLeft: 0, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  selected: { backgroundColor: palette.mint },
  markable: { justifyContent: 'flex-start', paddingVertical: 2 },
  number: { minWidth: 26, borderRadius: radius.pill },
  today: { backgroundColor: palette.ink },
  figure: { fontSize: 18, lineHeight: 24 },
});
