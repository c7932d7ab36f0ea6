import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ArenaRow } from '@/components/arenas/ArenaRow';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { StickyNote } from '@/components/ui/StickyNote';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { startMapbox } from '@/device/map/mapbox';
import { useProgress } from '@/hooks/useProgress';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { BuiltInMap } from './BuiltInMap';
import { StreetMap } from './StreetMap';
import { VisitedList } from './VisitedList';

export function ArenaMap() {
  const { t } = useTranslation();
  const isMissing = useContent(content => content.status === 'missing');
  const [listed, setListed] = useState<string[]>();
  const map = (
    <NeedsContent>
      {startMapbox ? (
        <StreetMap start={startMapbox} onList={setListed} />
      ) : (
        <BuiltInMap onList={setListed} />
      )}
    </NeedsContent>
  );
  return (
    <Page testID="map" title={t('tabs.Map')} actions={<Counter />}>
      {isMissing ? (
        // A small phone has no room for both the offline message and the list.
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.offline}>
          {map}
          <VisitedList />
        </ScrollView>
      ) : (
        <>
          <View style={styles.map}>{map}</View>
          <VisitedList />
        </>
      )}
      {listed && (
        <ArenasHere ids={listed} onClose={() => setListed(undefined)} />
      )}
    </Page>
  );
}

function ArenasHere({ ids, onClose }: { ids: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const arenas = useContent(content => content.catalog.arenas);
  return (
    <Sheet testID="arenas-here" title={t('map.arenasHere')} onClose={onClose}>
      <List
        data={ids.flatMap(id => arenas.get(id) ?? [])}
        keyExtractor={arena => arena.id}
        renderItem={({ item }) => <ArenaRow arena={item} onOpen={onClose} />}
      />
    </Sheet>
  );
}

function Counter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { arenas, visited } = useProgress();
  const text =
    arenas.length > 0
      ? t('map.counter', { visited: visited.length, total: arenas.length })
      : t('map.progress');
  return (
    <Tap
      testID="map-counter"
      accessibilityHint={t('map.opensProgress')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.counter}>
      <StickyNote tilt={-1.5} style={styles.note}>
        <Text variant="hand" maxFontSizeMultiplier={1.1} style={styles.words}>
          {text.split(/(\d+)/).map((part, at) =>
            at % 2 ? (
              <Text key={at} variant="figure" maxFontSizeMultiplier={1.1}>
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
        <ChevronRight size={16} color={palette.ink} />
      </StickyNote>
    </Tap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: space.sm, overflow: 'hidden' },
  offline: { flexGrow: 1 },
  counter: { justifyContent: 'center', marginRight: space.xs },
  words: { lineHeight: 28 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
});
