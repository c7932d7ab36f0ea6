import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { suggestWiderFilters } from '@/rules/schedule/widerFilters';
import { useContent } from '@/stores/content';
import { space } from '@/style/tokens';

import type { Browsing } from './useGameBrowsing';

/** An empty list, with a button for each filter that is in the way. */
export function NoGames({ browsing }: { browsing: Browsing }) {
  const { t } = useTranslation();
  const catalog = useContent(state => state.catalog);
  const dates = useDateFormat();
  const { query, search, day, found } = browsing;
  const ways = found.length > 0 ? [] : suggestWiderFilters(catalog, query);
  const hint = ways.length > 0 ? 'loosen' : search && !day ? 'spelling' : null;
  return (
    <View testID="no-games" style={styles.area}>
      <Text centred variant="heading">
        {t(day ? 'schedule.empty.day' : 'schedule.empty.title')}
      </Text>
      {hint && (
        <Text centred variant="secondary">
          {t(`schedule.empty.${hint}`)}
        </Text>
      )}
      {ways.map(({ name, choice }) => (
        <Button
          key={name}
          kind="outline"
          label={t(`schedule.loosen.${name}`, {
            month: choice.month && dates.month(choice.month),
          })}
          onPress={() => browsing.choose(choice)}
        />
      ))}
      {day && found.length > 0 && (
        <Button
          kind="outline"
          label={t('schedule.loosen.day')}
          onPress={() => browsing.toggleDay(day)}
        />
      )}
      {Boolean(search) && (
        <Button
          kind="text"
          label={t('schedule.loosen.text')}
          onPress={() => browsing.setSearch(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.sm, padding: space.xl },
});
