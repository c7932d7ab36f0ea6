import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { OpenBackup } from '@/stores/backup';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';
import type { ImportMode } from '@/type/backup';

import { Contents } from './Contents';
import { MergeChanges } from './MergeChanges';

type Props = {
  backup: OpenBackup;
  onChoose: (mode: ImportMode) => Promise<void>;
};

export function ImportPreview({ backup, onChoose }: Props) {
  const { t } = useTranslation();
  const count = useLogbook(({ records }) => records.size);
  const { manifest } = backup;

  async function replace() {
    const answer = await ask({
      title: t('backup.replace.question'),
      message: t('backup.replace.warning', { count }),
      choices: [
        { id: 'replace', label: t('backup.replace.confirm'), kind: 'danger' },
      ],
    });
    if (answer) {
      await onChoose(answer);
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
        <MergeChanges backup={backup} />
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

const styles = StyleSheet.create({ option: { gap: space.sm } });
