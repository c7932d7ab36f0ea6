import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { seasonOf } from '@contract/season';

import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { previewMerge, type RecordChange } from '@/rules/backup/mergePreview';
import {
  directoryOf,
  teamNames,
  type Directory,
} from '@/rules/content/directory';
import type { OpenBackup } from '@/stores/backup';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

/** Names each record that a merge would change or add. */
export function MergeChanges({ backup }: { backup: OpenBackup }) {
  const { t } = useTranslation();
  const logbook = useLogbook(whole => whole);
  const catalog = useContent(state => state.catalog);
  const preview = useMemo(
    () => previewMerge(logbook, backup.manifest, backup.lostPhotoIds, catalog),
    [logbook, backup, catalog],
  );
  // The file may name teams that this phone does not know yet.
  const directory = directoryOf(catalog, preview.after);
  const lists = (['changed', 'added'] as const).filter(
    name => preview[name].length > 0,
  );
  const counts = (['plans', 'drafts'] as const).filter(
    name => preview[name] > 0,
  );

  return (
    <View testID="merge-changes" style={styles.changes}>
      {lists.length === 0 && (
        <Text variant="label">{t('backup.merge.nothing')}</Text>
      )}
      {lists.map(name => (
        <View key={name}>
          <Text variant="label">
            {t(`backup.merge.${name}`, { count: preview[name].length })}
          </Text>
          <ShowMore items={preview[name]}>
            {change => (
              <Change
                key={change.record.id}
                {...change}
                directory={directory}
              />
            )}
          </ShowMore>
        </View>
      ))}
      {counts.map(name => (
        <Text key={name} variant="label">
          {t(`backup.merge.${name}`, { count: preview[name] })}
        </Text>
      ))}
    </View>
  );
}

function Change({
  record,
  parts,
  overflows,
  directory,
}: RecordChange & { directory: Directory }) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const language = useLanguage();
  const teams = [record.homeTeamId, record.awayTeamId].map(
    id =>
      teamNames(directory.team(id), language, seasonOf(record.gameDate)).short,
  );
  return (
    <View style={styles.change}>
      <View style={styles.game}>
        <Text variant="secondary">{dates.short(record.gameDate)}</Text>
        <Text style={styles.teams}>{teams.join(' vs ')}</Text>
      </View>
      {parts.length > 0 && (
        <Text variant="secondary" colour={palette.link}>
          {parts.map(part => t(`backup.merge.parts.${part}`)).join(' · ')}
        </Text>
      )}
      {overflows && (
        <Text variant="secondary">{t('backup.merge.overflow')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: space.md, paddingVertical: space.sm },
  change: {
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  game: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  teams: { flexShrink: 1 },
});
