import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NeedsContent } from '@/components/schedule/NeedsContent';
import { Page } from '@/components/ui/Page';
import { StickyNote } from '@/components/ui/StickyNote';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { startMapbox } from '@/device/map/mapbox';
import { useProgress } from '@/hooks/useProgress';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { OutlineMap } from './OutlineMap';
import { StreetMap } from './StreetMap';
import { VisitedList } from './VisitedList';

export function ArenaMap() {
  const { t } = useTranslation();
  return (
    <Page testID="map" title={t('tabs.Map')} actions={<Counter />}>
      <View style={styles.map}>
        <NeedsContent>
          {startMapbox ? <StreetMap start={startMapbox} /> : <OutlineMap />}
        </NeedsContent>
      </View>
      <VisitedList />
    </Page>
  );
}

function Counter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { arenas, visited } = useProgress();
  return (
    <Tap
      testID="map-counter"
      accessibilityHint={t('map.opensProgress')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.counter}>
      <StickyNote tilt={-1.5} style={styles.note}>
        <Text variant="hand" maxFontSizeMultiplier={1.1}>
          {arenas.length > 0
            ? t('map.counter', {
                visited: visited.length,
                total: arenas.length,
              })
            : t('map.progress')}
        </Text>
        <ChevronRight size={16} color={palette.ink} />
      </StickyNote>
    </Tap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: space.sm, overflow: 'hidden' },
  counter: { justifyContent: 'center', marginRight: space.xs },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
});
