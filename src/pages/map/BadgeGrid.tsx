import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Medal } from '@/components/badges/Medal';
import { Text } from '@/components/ui/Text';
import { useBadgeText } from '@/hooks/useBadgeText';
import { useDateFormat } from '@/hooks/useDateFormat';
import { earnedOn, goalsOf, type Goal } from '@/rules/map/badges';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { EarnedBadge } from '@/type/logbook';

export function BadgeGrid() {
  const catalog = useContent(content => content.catalog);
  const logbook = useLogbook();
  return (
    <View style={styles.grid}>
      {goalsOf(logbook, catalog).map(goal => (
        <Badge key={goal.id} goal={goal} earned={logbook.badges.get(goal.id)} />
      ))}
    </View>
  );
}

const tight = { centred: true, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

type BadgeProps = { goal: Goal; earned: EarnedBadge | undefined };

function Badge({ goal, earned }: BadgeProps) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { title, condition } = useBadgeText()(goal);
  const day = earned && earnedOn(earned);
  return (
    <View
      accessible
      tabIndex={0}
      testID={`badge-${goal.id}`}
      style={styles.badge}>
      <View
        role="img"
        aria-label={t(day ? 'map.badges.unlocked' : 'map.badges.locked')}>
        <Medal goal={goal} locked={!day} />
      </View>
      <Text {...tight} variant="label">
        {title}
      </Text>
      <Text {...tight} variant="caption">
        {condition}
      </Text>
      <Text {...tight} variant="caption" colour={day && palette.link}>
        {day
          ? dates.short(day)
          : goal.needed > 0 && `${goal.reached} / ${goal.needed}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xl,
    marginHorizontal: -space.sm,
  },
  badge: {
    width: '50%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
});
