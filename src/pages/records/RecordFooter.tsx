import { useNavigation } from '@react-navigation/native';
import CardIcon from 'lucide-react-native/icons/image';
import LinkIcon from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardSharing } from '@/components/cards/sharing/useCardSharing';
import { Button } from '@/components/ui/Button';
import type { GameRecord } from '@/type/logbook';

export function RecordFooter({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, busy, linkAction, shareAsLink } = useCardSharing(record);
  return (
    <>
      <Button
        compact
        kind="outline"
        icon={LinkIcon}
        label={t(linkAction === 'update' ? 'links.update' : 'links.share')}
        busy={busy !== null}
        onPress={shareAsLink}
        style={styles.button}
      />
      <Button
        compact
        icon={CardIcon}
        label={t('links.makeCard')}
        onPress={() => navigation.navigate('CardEditor', { id: record.id })}
        style={styles.button}
      />
      {stage}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 48 } });
