import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';

import { DamageSheet } from './DamageSheet';
import { useOrphanFiles } from './useOrphanFiles';

/** Shown while anything is kept aside. It needs no subscription. */
export function DamageRow() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const hasDamage = useLogbook(({ damage }) => damage.size > 0);
  const orphans = useOrphanFiles(isOpen);
  if (!hasDamage && orphans.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        testID="damage"
        label={t('backup.damage.title')}
        detail={t('backup.damage.detail')}
        leading={<TriangleAlert size={20} color={palette.danger} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DamageSheet onClose={() => setOpen(false)} />}
    </>
  );
}
