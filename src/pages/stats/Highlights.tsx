import { compact } from 'es-toolkit/array/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useHomeName } from '@/hooks/useHomeName';
import { useNames } from '@/hooks/useNames';
import { kmText } from '@/rules/stats/numberText';
import { ROUTE_FACTOR, type Stats } from '@/rules/stats/stats';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import { Figure, StatsSection, type PartProps } from './StatsSection';

/** The biggest win, closest game, longest streak and farthest trip. */
export function Highlights({ stats, open }: PartProps) {
  const { t } = useTranslation();
  const tiles = useTiles(stats.highlights);
  const count = stats.leftOut.noPosition;
  return tiles.length === 0 ? null : (
    <StatsSection
      testID="stats-bests"
      title={t('stats.best.title')}
      notes={[
        stats.travel !== null &&
          t('stats.distanceRule', { factor: ROUTE_FACTOR }),
        count > 0 && t('stats.leftOut.noPosition', { count }),
      ]}>
      <View style={styles.tiles}>
        {tiles.map(({ id, testID, details, ...figure }) => {
          const title = t(`stats.best.${id}`);
          return (
            <Tap
              key={id}
              testID={testID}
              onPress={() => open({ list: 'highlights', id, title })}
              style={styles.tile}>
              <Text
                variant="label"
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={styles.title}>
                {title}
              </Text>
              <Figure {...figure} />
              <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                {details.join('\n')}
              </Text>
              <View style={styles.chevron}>
                <ChevronRight size={16} color={palette.muted} />
              </View>
            </Tap>
          );
        })}
      </View>
    </StatsSection>
  );
}

function useTiles(highlights: Stats['highlights']) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const home = useHomeName();
  const { longestStreak: streak, farthestTrip: trip } = highlights;

  function marginTile(id: 'biggestWin' | 'closestGame', testID: string) {
    const best = highlights[id];
    const more = (best?.records.length ?? 0) - 1;
    return (
      best && {
        id,
        testID,
        value: String(best.value),
        unit: t('stats.units.points', { count: best.value }),
        details: [
          words.ofRecord(best.latest),
          more > 0
            ? t('stats.best.ties', { more })
            : dates.long(best.latest.gameDate),
        ],
      }
    );
  }

  return compact([
    marginTile('biggestWin', 'stats-biggest-win'),
    marginTile('closestGame', 'stats-closest-game'),
    streak && {
      id: 'longestStreak' as const,
      testID: 'stats-streak',
      value: String(streak.value),
      unit: t('stats.units.wins'),
      details: [
        t('stats.best.since', {
          day: dates.long((streak.records.at(-1) ?? streak.latest).gameDate),
        }),
        t('stats.best.until', { day: dates.long(streak.latest.gameDate) }),
      ],
    },
    trip && {
      id: 'farthestTrip' as const,
      testID: 'stats-travel',
      value: kmText(trip.value),
      unit: 'km',
      details: [
        names.arena(trip.latest.arenaId, trip.latest.gameDate),
        t('stats.best.from', { home }),
      ],
    },
  ]);
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 10,
    borderRadius: radius.button,
    backgroundColor: palette.paper,
  },
  title: { paddingRight: space.xs },
  chevron: { position: 'absolute', top: 13, right: 2 },
});
