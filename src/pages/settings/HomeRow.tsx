import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { HomePicker } from '@/components/pickers/HomePicker';
import { useHomeName } from '@/hooks/useHomeName';
import { useTranslation } from '@/i18n/useTranslation';

export function HomeRow() {
  const { t } = useTranslation();
  const name = useHomeName();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        testID="home-location"
        label={t('settings.home.title')}
        detail={name ?? t('settings.notSet')}
        onPress={() => setPicking(true)}
      />
      {picking && <HomePicker onClose={() => setPicking(false)} />}
    </>
  );
}
