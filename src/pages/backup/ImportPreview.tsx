import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useGameText } from '@/hooks/useGameText';
import { sortForMerge } from '@/rules/backup/backupImport';
import { useContent } from '@/stores/content';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';
import type { ImportMode, Manifest } from '@/type/backup';
import type { GameRecord } from '@/type/logbook';
import { dottedDay } from '@/utils/dates';

import { Contents } from './Contents';

const FATES = ['added', 'updated', 'kept'] as const;
const MAX_LISTED = 10;

type Props = { manifest: Manifest; onChoose: (mode: ImportMode) => void };

export function ImportPreview({ manifest, onChoose }: Props) {
  const { t } = useTranslation();
  const logbook = useLogbook(whole => whole);
  const catalog = useContent(state => state.catalog);
  const merge = useMemo(
    () => sortForMerge(logbook, manifest, catalog),
    [logbook, manifest, catalog],
  );
  const count = logbook.records.size;

  async function replace() {
    const answer = await ask({
      title: t('backup.replace.question'),
      message: t('backup.replace.warning', { count }),
      choices: [
        { id: 'replace', label: t('backup.replace.confirm'), kind: 'danger' },
      ],
    });
    if (answer) {
      onChoose(answer);
    }
  }

  if (count === 0) {
    return (
      <>
        <Contents manifest={manifest} />
        <Button
          label={t('backup.import.restore')}
          onPress={() => onChoose('merge')}
        />
      </>
    );
  }
  return (
    <>
      <Contents manifest={manifest} />
      <View style={styles.option}>
        <Text variant="secondary">{t('backup.merge.explanation')}</Text>
        {FATES.filter(fate => merge[fate].length > 0).map(fate => (
          <Text key={fate} variant="label">
            {t(`backup.merge.${fate}`, { count: merge[fate].length })}
          </Text>
        ))}
        {merge.duplicates.length > 0 && (
          <Duplicates records={merge.duplicates} />
        )}
        <Button
          label={t('backup.merge.action')}
          onPress={() => onChoose('merge')}
        />
      </View>
      <View style={styles.option}>
        <Text variant="secondary">{t('backup.replace.explanation')}</Text>
        <Button
          kind="danger"
          label={t('backup.replace.action')}
          onPress={replace}
        />
      </View>
    </>
  );
}

function Duplicates({ records }: { records: GameRecord[] }) {
  const { t } = useTranslation();
  const words = useGameText();
  const unlisted = records.length - MAX_LISTED;
  const lines = [
    t('backup.merge.duplicates', { count: records.length }),
    ...records
      .slice(0, MAX_LISTED)
      .map(record => `${dottedDay(record.gameDate)} ${words.ofRecord(record)}`),
    ...(unlisted > 0 ? [t('backup.merge.more', { count: unlisted })] : []),
  ];
  return <Notice message={lines.join('\n')} />;
}

const styles = StyleSheet.create({ option: { gap: space.sm } });
