import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/device/sharing/share';
import { useDateFormat } from '@/hooks/useDateFormat';
import { readableWords } from '@/rules/backup/readableWords';
import { damagedLinks, deleteDamage } from '@/stores/damage';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import { reportFailure, trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import { space } from '@/style/tokens';
import type { Damage } from '@/type/logbook';
import { todayInJapan } from '@/utils/dates';

import { OrphanPhotos } from './OrphanPhotos';
import { useOrphanFiles } from './useOrphanFiles';

const NAMED_SOURCES = [
  'records',
  'drafts',
  'plans',
  'cards',
  'links',
  'settings',
  'database',
] as const;

export function DamageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const damage = useLogbook(logbook => logbook.damage);
  const orphans = useOrphanFiles();

  async function deleteAll() {
    const hasLinks = damagedLinks(useLogbook.getState()).length > 0;
    const answer = await ask({
      title: t('backup.damage.deleteQuestion'),
      message: [
        t('backup.damage.deleteWarning'),
        ...(hasLinks ? [t('backup.damage.deleteLinks')] : []),
      ].join('\n\n'),
      choices: [{ id: 'delete', label: t('common.delete'), kind: 'danger' }],
    });
    if (answer && (await trySave(deleteDamage(orphans), 'damage.delete'))) {
      onClose();
    }
  }

  return (
    <Sheet scroll title={t('backup.damage.title')} onClose={onClose}>
      <Text variant="secondary">{t('backup.damage.intro')}</Text>
      <ShowMore items={[...damage.values()]}>
        {item => <DamagedItem key={item.id} {...item} />}
      </ShowMore>
      {orphans.length > 0 && <OrphanPhotos files={orphans} />}
      <Button
        kind="danger"
        label={t('backup.damage.delete')}
        onPress={deleteAll}
      />
    </Sheet>
  );
}

function DamagedItem({ source, rowId, text, mended, foundAt }: Damage) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const day = dates.long(todayInJapan(Date.parse(foundAt)));
  const name = NAMED_SOURCES.find(named => named === source) ?? 'other';
  // A card outlives its damaged record, and its caption shows nowhere else.
  const caption = useLogbook(
    ({ cards }) => source === 'records' && cards.get(rowId)?.caption,
  );
  const words = [...readableWords(text), ...(caption ? [caption] : [])];

  async function copy() {
    await copyText(text);
    showToast('success', t('backup.damage.copied'));
  }

  return (
    <View style={styles.item}>
      <Text role="heading" variant="strong">
        {t(`backup.damage.sources.${name}`)}
      </Text>
      <Text variant="secondary">
        {t(mended ? 'backup.damage.mended' : 'backup.damage.unreadable', {
          day,
        })}
      </Text>
      {words.length > 0 && <Notice message={words.join('\n')} />}
      {text !== '' && (
        <Button
          compact
          kind="quiet"
          label={t('backup.damage.copy')}
          onPress={() =>
            copy().catch(error => reportFailure('damage.copy', error))
          }
          style={styles.copy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xs },
  copy: { alignSelf: 'flex-start' },
});
