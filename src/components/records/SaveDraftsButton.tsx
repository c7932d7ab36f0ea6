import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/device/system/haptics';
import { useToday } from '@/hooks/useToday';
import { completeDrafts } from '@/rules/records/drafts';
import { useContent } from '@/stores/content';
import { saveCompleteDrafts } from '@/stores/drafts';
import { useLogbook } from '@/stores/logbook';
import { trySaveWithUndo } from '@/stores/undoOffer';
import type { Logbook } from '@/type/logbook';

/** How many discovered games can be saved as they are. */
export function useCompleteDraftCount(drafts: Logbook['drafts']): number {
  const records = useLogbook(logbook => logbook.records);
  const catalog = useContent(state => state.catalog);
  const today = useToday();
  return useMemo(
    () => completeDrafts({ records, drafts }, catalog, today).length,
    [records, drafts, catalog, today],
  );
}

type Props = { count: number; kind: 'primary' | 'quiet' };

export function SaveDraftsButton({ count, kind }: Props) {
  const { t } = useTranslation();
  async function save() {
    const done = t('discovery.savedAll', { count });
    if (await trySaveWithUndo(saveCompleteDrafts(), done, 'drafts.saveAll')) {
      playSuccessHaptic();
    }
  }
  return (
    <Button
      testID="save-complete-drafts"
      kind={kind}
      label={t('discovery.saveAll', { count })}
      onPress={save}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
