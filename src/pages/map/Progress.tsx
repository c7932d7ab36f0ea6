import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Medal } from '@/components/badges/Medal';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useBadgeText } from '@/hooks/useBadgeText';
import { useProgress } from '@/hooks/useProgress';
import { goalsOf, type Goal } from '@/rules/map/badges';
import type { Tally } from '@/rules/map/progress';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { EarnedBadge } from '@/type/logbook';
import { dottedDay, todayInJapan } from '@/utils/dates';

export function Progress() {
  const { t } = useTranslation();
  const { arenas, visited, regions } = useProgress();
  const { catalog, status } = useContent();
  const logbook = useLogbook(whole => whole);
  return (
    <Screen scroll testID="progress" title={t('map.progress')}>
      {status === 'missing' && <Notice message={t('content.connectOnce')} />}
      {status === 'ready' && (
        <>
          <StickyNote tilt={-2} style={styles.note}>
            <Text centred variant="hand">
              <Text variant="handLarge">{visited.length}</Text>
              {t('map.ofAllArenas', { total: arenas.length })}
            </Text>
          </StickyNote>
          <Text role="heading" variant="heading">
            {t('map.byRegion')}
          </Text>
          <View style={styles.bars}>
            {regions.map(({ region, ...tally }) => (
              <Bar
                key={region}
                testID={`region-${region}`}
                name={t(`arenas.regions.${region}`)}
                {...tally}
              />
            ))}
          </View>
          <Text variant="caption">{t('map.whatCounts')}</Text>
        </>
      )}
      <Text role="heading" variant="heading">
        {t('map.badges.heading')}
      </Text>
      <View style={styles.grid}>
        {goalsOf(logbook, catalog).map(goal => (
          <Badge
            key={goal.id}
            goal={goal}
            earned={logbook.badges.get(goal.id)}
          />
        ))}
      </View>
    </Screen>
  );
}

type BarProps = Tally & { name: string; testID: string };

function Bar({ name, arenas, visited, testID }: BarProps) {
  const count = `${visited.length} / ${arenas.length}`;
  return (
    <View
      accessible
      testID={testID}
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={arenas.length}
      aria-valuenow={visited.length}
      aria-valuetext={count}>
      <View style={styles.barWords}>
        <Text variant="label">{name}</Text>
        <Text variant="secondary">{count}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.filled, { flexGrow: visited.length }]} />
        <View style={{ flexGrow: arenas.length - visited.length }} />
      </View>
    </View>
  );
}

type BadgeProps = { goal: Goal; earned: EarnedBadge | undefined };

function Badge({ goal, earned }: BadgeProps) {
  const { t } = useTranslation();
  const { title, condition } = useBadgeText()(goal);
  return (
    <View
      accessible
      tabIndex={0}
      testID={`badge-${goal.id}`}
      style={styles.badge}>
      <View
        role="img"
        aria-label={t(earned ? 'map.badges.unlocked' : 'map.badges.locked')}>
        <Medal goal={goal} locked={!earned} />
      </View>
      <Text centred variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {title}
      </Text>
      <Text centred variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {condition}
      </Text>
      <Text
        centred
        variant="caption"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        colour={earned && palette.link}>
        {earned
          ? dottedDay(todayInJapan(Date.parse(earned.unlockedAt)))
          : goal.needed > 0 && `${goal.reached} / ${goal.needed}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'center', paddingHorizontal: space.xl },
  bars: { gap: space.md },
  barWords: { flexDirection: 'row', justifyContent: 'space-between' },
  track: {
    flexDirection: 'row',
    height: 10,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.mist,
  },
  filled: { borderRadius: radius.pill, backgroundColor: palette.green },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.xl,
    marginHorizontal: -space.sm,
  },
  badge: {
    width: '33.3%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
});
