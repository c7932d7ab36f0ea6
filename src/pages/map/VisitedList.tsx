import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { NotPlayedMark } from '@/components/arenas/NotPlayedMark';
import { Polaroid } from '@/components/records/Polaroid';
import { Button, TightButtons } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { visitedArenas, type VisitedArena } from '@/rules/map/visits';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space, TAB_BAR_OVERLAP, TIGHT_TEXT_SCALE } from '@/style/tokens';

const tight = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

/** Drawn from the records alone, so it needs neither the content nor a map. */
export function VisitedList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visited = useLogbook(logbook => visitedArenas(logbook.records));
  return (
    <View testID="visited-list" style={styles.shelf}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="label"
          colour={palette.muted}
          {...tight}
          style={styles.title}>
          {t('map.visited')}
        </Text>
        {visited.length > 0 && (
          <TightButtons>
            <Button
              compact
              kind="text"
              testID="collection-card-open"
              icon={Share}
              label={t('map.share')}
              onPress={() => navigation.navigate('CollectionCard')}
            />
          </TightButtons>
        )}
      </View>
      {visited.length === 0 ? (
        <Text variant="secondary" style={styles.empty}>
          {t('map.noneVisited')}
        </Text>
      ) : (
        <FlatList
          horizontal
          data={visited}
          initialNumToRender={3}
          contentContainerStyle={styles.row}
          renderItem={({ item, index }) => (
            <Visited visit={item} tilt={index % 2 ? 1.5 : -2} />
          )}
        />
      )}
    </View>
  );
}

function Visited({ visit, tilt }: { visit: VisitedArena; tilt: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const { id, records, latest, photo } = visit;
  const offMap = names.directory.arena(id).region === null;
  return (
    <Tap
      testID={`visited-${id}`}
      onPress={() => navigation.navigate('ArenaDetail', { id })}
      style={styles.visit}>
      <Polaroid
        photo={photo}
        colour={names.team(latest.homeTeamId).colour}
        tilt={tilt}
      />
      <View style={styles.words}>
        <Text {...tight} variant="label" numberOfLines={2}>
          {names.arena(id)}
        </Text>
        <View style={styles.facts}>
          <Text {...tight} variant="secondary">
            {t('arenas.games', { count: records.length })}
          </Text>
          <NotPlayedMark records={records} />
          {offMap && (
            <Text {...tight} variant="caption">
              {t('map.offMap')}
            </Text>
          )}
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingBottom: TAB_BAR_OVERLAP },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
  empty: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: { gap: space.md, paddingHorizontal: space.lg },
  visit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  words: { maxWidth: 220 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
