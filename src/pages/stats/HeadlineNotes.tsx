import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HomePicker } from '@/components/pickers/HomePicker';
import { Button } from '@/components/ui/Button';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { countText, kmText, lapsOf } from '@/rules/stats/numberText';
import type { Stats } from '@/rules/stats/stats';
import { useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';

import { Figure } from './StatsSection';

/** Games and distance, on two sticky notes. */
export function HeadlineNotes({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const hasHome = useSettings(settings => settings.home !== null);
  const [picking, setPicking] = useState(false);
  const { travel, arenas, totals } = stats;
  const count = totals.games.records.length;
  const laps = lapsOf(travel?.km ?? 0);
  return (
    <View style={styles.notes}>
      <Note
        testID="stats-count"
        tilt={-1.5}
        title={t('stats.attended')}
        remark={t('stats.arenaCount', { count: arenas.length })}>
        <Figure
          value={countText(count)}
          unit={t('stats.units.games', { count })}
        />
      </Note>
      <Note
        testID="stats-distance"
        tilt={1.5}
        title={t('stats.distance')}
        remark={
          !travel
            ? hasHome && t('stats.noPositions')
            : t('stats.trips', { count: travel.trips }) +
              (laps > 0 ? `\n${t('stats.laps', { laps })}` : '')
        }>
        {travel && <Figure value={kmText(travel.km)} unit="km" />}
        {!hasHome && (
          <Button
            compact
            kind="outline"
            label={t('stats.setHome')}
            onPress={() => setPicking(true)}
            style={styles.offer}
          />
        )}
      </Note>
      {picking && <HomePicker onClose={() => setPicking(false)} />}
    </View>
  );
}

type NoteProps = {
  testID: string;
  tilt: number;
  title: string;
  remark: string | false;
  children: ReactNode;
};

function Note({ title, remark, children, ...note }: NoteProps) {
  return (
    <StickyNote {...note} style={styles.note}>
      <Text centred variant="hand">
        {title}
      </Text>
      {children}
      {remark !== false && (
        <Text centred variant="caption">
          {remark}
        </Text>
      )}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: space.md },
  note: { flex: 1, alignItems: 'center', padding: space.sm },
  offer: { marginTop: space.sm },
});
