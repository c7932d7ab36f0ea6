import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInputProps } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { dayTaken, withDate } from '@/rules/records/recordForm';
import { radius, shadow, space } from '@/style/tokens';
import { addDays, monthOf, parseDay, todayInJapan } from '@/utils/dates';

import { Field, type GameFieldProps } from './Field';

type Props = GameFieldProps & { onCalendarShown: () => void };

export function DateField({ onCalendarShown, ...props }: Props) {
  const { form, change, errors } = props;
  const { t } = useTranslation();
  const [shownMonth, setShownMonth] = useState<string | null>(null);
  const day = parseDay(form.gameDate);
  const today = todayInJapan();
  const setDate = (text: string) => change(current => withDate(current, text));
  const fromPhoto =
    day !== null && form.photos.some(photo => dayTaken(photo) === day);

  function toggleCalendar() {
    Keyboard.dismiss();
    setShownMonth(shownMonth ? null : monthOf(day ?? today));
  }

  return (
    <Field
      name="gameDate"
      label={t('editor.date')}
      source={form.scheduleGameId !== null ? 'schedule' : fromPhoto && 'photo'}
      error={errors.gameDate}>
      <View>
        <DateInput {...props} />
        <IconButton
          icon={CalendarDays}
          label={t('editor.calendar')}
          aria-expanded={shownMonth !== null}
          onPress={toggleCalendar}
          style={styles.opener}
        />
      </View>
      {shownMonth ? (
        <View onLayout={onCalendarShown} style={styles.calendar}>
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
      ) : (
        form.gameDate === '' && (
          <ChipRow>
            <Chip label={t('editor.today')} onPress={() => setDate(today)} />
            <Chip
              label={t('editor.yesterday')}
              onPress={() => setDate(addDays(today, -1))}
            />
          </ChipRow>
        )
      )}
    </Field>
  );
}

export function DateInput({
  form,
  change,
  errors,
  ...input
}: GameFieldProps & TextInputProps) {
  const { t } = useTranslation();
  const day = parseDay(form.gameDate);
  const setDate = (text: string) => change(current => withDate(current, text));
  return (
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
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  opener: { position: 'absolute', top: 0, right: space.xs, bottom: 0 },
  // Seven 44-point days need nearly all of a small phone's width.
  calendar: {
    marginHorizontal: -10,
    marginTop: space.xs,
    borderRadius: radius.panel,
    boxShadow: shadow.panel,
  },
});
