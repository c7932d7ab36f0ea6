import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Browsing } from '@/components/schedule/useGameBrowsing';
import { Button, TightButtons } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { selectableAtOnce } from '@/rules/records/recordMany';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { setTicked, useTickedGames } from '@/stores/tickedGames';
import { palette } from '@/style/palette';
import {
  shadow,
  space,
  TAB_BAR_OVERLAP,
  TIGHT_TEXT_SCALE,
} from '@/style/tokens';

import type { Selection } from './useSelection';

type Props = { browsing: Browsing; selection: Selection };

export function SelectionBar({ browsing: { query, day }, selection }: Props) {
  const { t } = useTranslation();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => logbook.records);
  const listed = useMemo(
    () => (day ? [] : selectableAtOnce(catalog, query, records)),
    [catalog, query, records, day],
  );
  const ticked = useTickedGames(({ ids }) => ids);
  const count = ticked.size;
  const hasAll = listed.every(id => ticked.has(id));
  return (
    <Bar>
      {listed.length > 1 && (
        <Button
          compact
          kind="text"
          label={t(`schedule.select.${hasAll ? 'none' : 'all'}`, {
            total: listed.length,
          })}
          onPress={() => setTicked(listed, !hasAll)}
        />
      )}
      <Button
        compact
        testID="record-selected"
        label={
          count > 0
            ? t('schedule.select.record', { count })
            : t('schedule.select.prompt')
        }
        disabled={count === 0}
        onPress={selection.record}
        style={styles.main}
      />
    </Bar>
  );
}

/** Stays until it is closed: a toast would be gone before a long batch was checked. */
export function BatchSummary({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  if (!selection.result) {
    return null;
  }
  const { created, skipped, withoutArena } = selection.result;
  const arenas = new Set(created.map(record => record.arenaId)).size;
  const details = (
    [
      ['arenas', arenas],
      ['skipped', skipped],
      ['withoutArena', withoutArena],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([detail, count]) => t(`schedule.summary.${detail}`, { count }));
  return (
    <Bar testID="batch-summary">
      <View style={styles.main}>
        <Text variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t('schedule.summary.recorded', { count: created.length })}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {details.join(' · ')}
        </Text>
      </View>
      {created.length > 0 && (
        <Button
          compact
          kind="text"
          label={t('schedule.summary.undo')}
          onPress={selection.undo}
        />
      )}
      <IconButton
        icon={X}
        label={t('schedule.summary.close')}
        onPress={selection.closeResult}
      />
    </Bar>
  );
}

function Bar({ children, ...view }: ViewProps) {
  return (
    <View {...view} style={styles.bar}>
      <TightButtons>{children}</TightButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: 6,
    paddingBottom: 6 + TAB_BAR_OVERLAP,
    backgroundColor: palette.white,
    boxShadow: shadow.bar,
  },
  main: { flex: 1 },
});
