import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useProgress } from '@/hooks/useProgress';
import { recordsByArena } from '@/rules/records/records';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';

export function Counts() {
  const records = useLogbook(logbook => logbook.records);
  // Only the content knows an arena's prefecture.
  const hasContent = useContent(state => state.status === 'ready');
  const { visited } = useProgress();
  const prefectures = new Set(visited.map(arena => arena.prefecture));
  return (
    <View style={styles.notes}>
      <Count tilt={-1.5} unit="games" count={records.size} />
      <Count tilt={1} unit="arenas" count={recordsByArena(records).size} />
      <Count
        tilt={-1}
        unit="prefectures"
        count={hasContent ? prefectures.size : null}
      />
    </View>
  );
}

type CountProps = {
  count: number | null;
  unit: 'games' | 'arenas' | 'prefectures';
  tilt: number;
};

function Count({ count, unit, tilt }: CountProps) {
  const { t } = useTranslation();
  return (
    <StickyNote
      accessible
      testID={`count-${unit}`}
      tilt={tilt}
      style={styles.note}>
      <Text variant="count" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {count ?? '–'}{' '}
      </Text>
      <Text
        variant="hand"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.unit}>
        {t(`records.${unit}`, { count: count ?? 0 })}
      </Text>
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: space.sm, paddingVertical: 2 },
  note: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    padding: space.xs,
  },
  unit: { fontSize: 14 },
});
