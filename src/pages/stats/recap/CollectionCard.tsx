import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NeedsContent } from '@/components/schedule/NeedsContent';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { useProgress } from '@/hooks/useProgress';
import { collectionOf, collectionScene } from '@/rules/stats/collectionScene';
import { summaryColour } from '@/rules/stats/summaryLayout';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { SummarySize } from '@/type/stats';

import { FittedCard, SummaryScreen } from './SummaryScreen';

/** The fan's map of Japan as a card. It is free. */
export function CollectionCard() {
  const { t } = useTranslation();
  const names = useNames();
  const { visited } = useProgress();
  const hasContent = useContent(state => state.status === 'ready');
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const colour = summaryColour(teamId === null ? null : names.team(teamId));
  const [size, setSize] = useState<SummarySize>('feed');
  const [area, setArea] = useState({ width: 0, height: 0 });
  const scene = useMemo(
    () => collectionScene(collectionOf(visited, colour), size, t),
    [visited, colour, size, t],
  );
  const screen = { testID: 'collection', title: t('stats.collection.title') };

  if (!hasContent) {
    return (
      <Screen {...screen}>
        <NeedsContent>{null}</NeedsContent>
      </Screen>
    );
  }
  return (
    <SummaryScreen {...screen} scene={scene} onSize={setSize}>
      <View
        testID="collection-area"
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        style={styles.area}>
        <FittedCard testID="collection-card" scene={scene} area={area} />
      </View>
      {visited.length === 0 && (
        <Text centred variant="secondary" style={styles.hint}>
          {t('stats.collection.empty')}
        </Text>
      )}
    </SummaryScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, backgroundColor: palette.backdrop },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
