import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { dayTaken, withDate } from '@/rules/records/recordForm';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import { addDays, monthOf, parseDay, todayInJapan } from '@/utils/dates';

import { Field } from './Field';
import type { FieldProps } from './fieldProps';

export function DateField({ form, change, errors, ref }: FieldProps) {
  const { t } = useTranslation();
  const [shownMonth, setShownMonth] = useState<string | null>(null);
  const day = parseDay(form.gameDate);
  const today = todayInJapan();
  const setDate = (text: string) => change(current => withDate(current, text));
  const fromPhoto =
    day !== null && form.photos.some(photo => dayTaken(photo) === day);

  return (
    <Field
      ref={ref}
      label={t('editor.date')}
      source={form.scheduleGameId !== null ? 'schedule' : fromPhoto && 'photo'}
      error={errors.gameDate}>
      <View>
        <Input
          testID="field-date"
          label={t('editor.date')}
          placeholder="YYYY-MM-DD"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={form.gameDate}
          invalid={!!errors.gameDate}
          onChangeText={setDate}
          onBlur={() => day && day !== form.gameDate && setDate(day)}
        />
        <IconButton
          icon={CalendarDays}
          label={t('editor.calendar')}
          aria-expanded={shownMonth !== null}
          onPress={() =>
            setShownMonth(shownMonth ? null : monthOf(day ?? today))
          }
          style={styles.opener}
        />
      </View>
      {shownMonth && (
        <View style={styles.calendar}>
          <MonthCalendar
            month={shownMonth}
            onMonthChange={setShownMonth}
            selectedDay={day}
            onDayPress={picked => {
              setDate(picked);
              setShownMonth(null);
            }}
          />
        </View>
      )}
      {form.gameDate === '' && !shownMonth && (
        <ChipRow>
          <Chip label={t('editor.today')} onPress={() => setDate(today)} />
          <Chip
            label={t('editor.yesterday')}
            onPress={() => setDate(addDays(today, -1))}
          />
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { position: 'absolute', top: 0, right: space.xs, bottom: 0 },
  // Seven 44-point days need nearly all of a small phone's width.
  calendar: {
    marginHorizontal: -space.lg,
    padding: 6,
    borderRadius: radius.button,
    backgroundColor: palette.softGreen,
  },
});
