import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StickyNote } from '@/components/ui/StickyNote';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useProgress } from '@/hooks/useProgress';
import type { Tally } from '@/rules/map/progress';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import { BadgeGrid } from './BadgeGrid';

export function Progress() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { arenas, visited, regions, topDivision } = useProgress();
  const status = useContent(content => content.status);
  return (
    <Screen scroll testID="progress" title={t('map.progress')}>
      {status === 'missing' && <Notice message={t('content.connectOnce')} />}
      {status === 'ready' && (
        <>
          <View style={styles.top}>
            <StickyNote accessible tilt={-1.5} style={styles.note}>
              <Text variant="count">{visited.length} </Text>
              <Text variant="hand">
                {t('map.ofAllArenas', { total: arenas.length })}
              </Text>
            </StickyNote>
            <Button
              compact
              testID="progress-collection-card"
              icon={Share}
              label={t('map.share')}
              onPress={() => navigation.navigate('CollectionCard')}
              style={styles.share}
            />
          </View>
          <Bar
            goal="top-division"
            name={t('map.topDivision')}
            {...topDivision}
          />
          <View style={styles.bars}>
            <Text role="heading" variant="heading">
              {t('map.byRegion')}
            </Text>
            {regions.map(({ region, ...tally }) => (
              <Bar
                key={region}
                goal={`region-${region}`}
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
      <BadgeGrid />
    </Screen>
  );
}

type BarProps = Tally & { goal: string; name: string };

function Bar({ goal, name, arenas, visited }: BarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useAccent();
  return (
    <Tap
      testID={goal}
      accessibilityHint={t('map.toVisit.hint')}
      onPress={() => navigation.navigate('ArenasToVisit', { goal })}>
      <View style={styles.barWords}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="figure">{`${visited.length} / ${arenas.length}`}</Text>
        <ChevronRight size={18} color={palette.muted} />
      </View>
      <View style={styles.track}>
        <View
          style={[styles.filled, { backgroundColor, flexGrow: visited.length }]}
        />
        <View style={{ flexGrow: arenas.length - visited.length }} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  note: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  share: { flexGrow: 1 },
  bars: { gap: space.sm },
  barWords: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: 10,
    marginTop: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.mist,
  },
  filled: { borderRadius: radius.pill },
});
